import { addDraftSearchTerm } from '@shelfgrade/core/checks';
import { MAX_SEARCH_TERM_BYTES, type CompetitorTerm } from '@shelfgrade/core/search-terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { showToast } from '../../../store/toastStore';
import { spacing } from '../../../theme';
import { AppText, Chip, Column, Row } from '../../common';
import type { DraftProps } from './EditorScreen';

const MAX_CHIP_COUNT = 10;

/** The best missing terms. A tap adds one to the search terms, and the next takes its place. */
export function TermChips({
  terms,
  draft,
  onChange,
}: DraftProps & { terms: CompetitorTerm[] }): ReactNode {
  const { t } = useTranslation();
  const { getTermReason } = useFindingText();
  if (terms.length === 0) {
    return null;
  }

  function addTerm(term: string): void {
    const nextDraft = addDraftSearchTerm(draft, term);
    if (nextDraft) {
      onChange(nextDraft);
    } else {
      showToast(t('checks.terms.doesNotFit', { limit: MAX_SEARCH_TERM_BYTES }));
    }
  }

  return (
    <Column gap="none" style={styles.container}>
      <AppText variant="caption" color="neutral">
        {t('checks.terms.addHint')}
      </AppText>
      <Row wrap style={styles.chips}>
        {terms.slice(0, MAX_CHIP_COUNT).map((term) => (
          <Chip
            key={term.term}
            icon="add"
            label={term.term}
            accessibilityLabel={t('checks.terms.add', {
              term: term.term,
              reason: getTermReason(term),
            })}
            onPress={() => addTerm(term.term)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.sm }, chips: { rowGap: 0 } });
