import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import { buildSearchTerms } from '@shelfgrade/core/search-terms';
import {
  MAX_SEARCHED_POSITION,
  TERM_STATUSES,
  type IndexCheckOutput,
} from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSellerLink } from '../../hooks/seller/useSellerLink';
import { AppText, Card, Column, CopyButton, Notice, Row, RowGroup } from '../common';
import { LinkSellerCard } from '../seller/LinkSellerCard';
import { StatusBreakdown } from './StatusBreakdown';
import { SummaryCard } from './SummaryCard';
import { TERM_STATUS_STYLES, TermResultRow } from './TermResultRow';

function WordsToAdd({ output }: { output: IndexCheckOutput }): ReactNode {
  const { t } = useTranslation();
  // A term that finds the product is indexed, even through a field that cannot be read.
  const words = output.results
    .filter(({ status }) => status === 'notFound')
    .flatMap(({ missingWords }) => missingWords);
  const { searchTerms } = buildSearchTerms({
    text: words.join(' '),
    marketplace: output.product.marketplace,
    shouldRemoveProhibited: true,
  });
  if (searchTerms === '') {
    return null;
  }
  const title = t('textTools.indexCheck.wordsToAdd');
  return (
    <Card tone="primary">
      <Row align="flex-start">
        <Column gap="xs" fill>
          <AppText role="heading" variant="subheading" color="primary">
            {title}
          </AppText>
          <AppText variant="bodyLarge" selectable>
            {searchTerms}
          </AppText>
        </Column>
        <CopyButton text={searchTerms} subject={title} />
      </Row>
      <AppText variant="caption" color="neutral">
        {t('textTools.indexCheck.wordsToAddHint')}
      </AppText>
    </Card>
  );
}

export function IndexCheckResult({ output }: { output: IndexCheckOutput }): ReactNode {
  const { t } = useTranslation();
  const sellerLink = useSellerLink();
  const { product, results, hasCatalogAccess, hasBackendTerms } = output;
  const groups = TERM_STATUSES.map((status) => ({
    ...TERM_STATUS_STYLES[status],
    status,
    label: t(`textTools.indexCheck.statuses.${status}`),
    results: results
      .filter((result) => result.status === status)
      .sort((first, second) => (first.position ?? 0) - (second.position ?? 0)),
  })).filter((group) => group.results.length > 0);
  const foundCount = results.filter(({ position }) => position !== undefined).length;
  const report = groups
    .flatMap(({ label, results: groupResults }) =>
      groupResults.map(({ term, position }) => `${position ?? label}: ${term}`),
    )
    .join('\n');

  return (
    <>
      <SummaryCard product={product}>
        {hasCatalogAccess ? (
          <>
            <StatusBreakdown
              headline={t('textTools.indexCheck.summary', {
                foundCount,
                count: results.filter(({ status }) => status !== 'unchecked').length,
              })}
              parts={groups.map((group) => ({ ...group, count: group.results.length }))}
            />
            <Row>
              <AppText variant="caption" color="neutral" fill>
                {t('alerts.terms.positionNote', { pageSize: SEARCH_PAGE_SIZE })}
              </AppText>
              <CopyButton hasLabel text={report} subject={t('textTools.indexCheck.positions')} />
            </Row>
          </>
        ) : (
          <AppText>{t('textTools.indexCheck.noAccess')}</AppText>
        )}
      </SummaryCard>
      {groups.some(({ status }) => status === 'unchecked') && (
        <Notice tone="info" message={t('textTools.indexCheck.manualCheck')} />
      )}
      {groups.map((group) => (
        <RowGroup key={group.status} title={group.label}>
          {group.results.map((result) => (
            <TermResultRow key={result.term} result={result} product={product} />
          ))}
        </RowGroup>
      ))}
      {groups.some(({ status }) => status === 'notFound') && (
        <AppText variant="caption" color="neutral">
          {t('textTools.indexCheck.notFoundNote', { limit: MAX_SEARCHED_POSITION })}{' '}
          {hasBackendTerms ? '' : t('textTools.indexCheck.backendUnknown')}
        </AppText>
      )}
      <WordsToAdd output={output} />
      {sellerLink.isSuccess && sellerLink.data?.status !== 'linked' && (
        <LinkSellerCard message={t('textTools.indexCheck.linkBenefit')} />
      )}
    </>
  );
}
