import type { CategoryShare } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, ProgressBar, Row, Tag } from '../common';

const MAX_SHOWN_CATEGORY_COUNT = 5;

export function CompetitorCategories({
  shares,
  searchTerm,
}: {
  shares: CategoryShare[];
  searchTerm: string;
}): ReactNode {
  const { t } = useTranslation();
  const count = shares.reduce((sum, { listingCount }) => sum + listingCount, 0);
  const shownShares = shares.filter(
    ({ isCurrent }, index) => isCurrent || index < MAX_SHOWN_CATEGORY_COUNT,
  );
  return (
    <Card gap="md">
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {t('textTools.categoryCheck.competitorsTitle')}
        </AppText>
        <AppText variant="caption" color="neutral">
          {t('textTools.categoryCheck.competitorsBasis', { count, searchTerm })}
        </AppText>
      </Column>
      {shownShares.map(({ browsePath, listingCount, isCurrent }) => (
        <Column key={browsePath.at(-1)?.id} gap="xs">
          <Row>
            <AppText fill>
              {browsePath
                .slice(-2)
                .map(({ name }) => name)
                .join(' › ')}
            </AppText>
            {isCurrent && <Tag tone="info" label={t('textTools.categoryCheck.yours')} />}
            <AppText variant="label">{listingCount}</AppText>
          </Row>
          <ProgressBar ratio={listingCount / count} />
        </Column>
      ))}
    </Card>
  );
}
