import type { CompetitorTerm } from '@shelfgrade/core/search-terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { useCopyText } from '../../../hooks/common/useCopyText';
import { Button, Column, CopyButton, ListRow, RowGroup, SectionHeader } from '../../common';

const COLLAPSED_TERM_COUNT = 5;

export function MissingTerms({ terms }: { terms: CompetitorTerm[] }): ReactNode {
  const { t } = useTranslation();
  const { getTermReason } = useFindingText();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTerms = isExpanded ? terms : terms.slice(0, COLLAPSED_TERM_COUNT);
  if (terms.length === 0) {
    return null;
  }
  return (
    <Column gap="none">
      <SectionHeader
        title={t('checks.terms.title')}
        action={
          <Button
            variant="text"
            icon="copy-outline"
            label={t('checks.fields.copyAll')}
            accessibilityLabel={t('checks.terms.copyAll')}
            onPress={() => void copyText(terms.map(({ term }) => term).join(' '))}
          />
        }
      />
      <RowGroup>
        {shownTerms.map((term) => (
          <ListRow
            key={term.term}
            title={term.term}
            description={getTermReason(term)}
            trailing={<CopyButton text={term.term} subject={term.term} />}
          />
        ))}
        {shownTerms.length < terms.length && (
          <Button
            variant="text"
            label={t('checks.terms.showAll', { termCount: terms.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Column>
  );
}
