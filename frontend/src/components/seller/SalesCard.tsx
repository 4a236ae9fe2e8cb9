import {
  getSalesTotals,
  sumSales,
  type MarketplaceSales,
  type SalesTotal,
} from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText, Card, Column, Icon, Row, Tag, Touchable } from '../common';
import { SalesChart } from './SalesChart';
import { SyncTimestamp } from './SyncTimestamp';

const UNKNOWN_VALUE = '–';

function ChangeTag({ changeRatio }: { changeRatio: number }): ReactNode {
  const { formatPercent, formatSigned } = useFormatters();
  const roundedRatio = Math.round(changeRatio * 100) / 100;
  const label = formatSigned(roundedRatio, formatPercent);
  if (roundedRatio === 0) {
    return <Tag label={label} />;
  }
  return <Tag label={label} tone={roundedRatio > 0 ? 'primary' : 'error'} />;
}

function Totals({ totals }: { totals: SalesTotal[] }): ReactNode {
  const { formatMoney } = useFormatters();
  if (totals.length === 0) {
    return <AppText variant="display">{UNKNOWN_VALUE}</AppText>;
  }
  return totals.map(({ currency, revenue, changeRatio }) => (
    <Row key={currency} wrap style={styles.total}>
      <AppText variant={totals.length > 1 ? 'headline' : 'display'}>
        {formatMoney(revenue, currency, 0)}
      </AppText>
      {changeRatio !== undefined && <ChangeTag changeRatio={changeRatio} />}
    </Row>
  ));
}

interface SalesCardProps {
  allSales: MarketplaceSales[];
  /** Undefined until the offers have been read. */
  issueCount: number | undefined;
  hasRefreshFailed: boolean;
  onOpenIssues: () => void;
}

export function SalesCard({
  allSales,
  issueCount,
  hasRefreshFailed,
  onOpenIssues,
}: SalesCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totals = getSalesTotals(allSales);
  const issueText = issueCount === undefined ? UNKNOWN_VALUE : formatNumber(issueCount);
  const issueColor = issueCount ? 'error' : 'text';
  return (
    <Card gap="md">
      <Row align="stretch" justify="space-between" wrap>
        <Column gap="none" style={styles.totals}>
          <AppText variant="caption" color="neutral">
            {t('seller.home.sales')}
          </AppText>
          <Totals totals={totals} />
          {totals.some(({ changeRatio }) => changeRatio !== undefined) && (
            <AppText variant="caption" color="neutral">
              {t('seller.home.changeCaption')}
            </AppText>
          )}
        </Column>
        <Column gap="none" justify="space-between">
          <Row align="flex-start" gap="md">
            <Column gap="xs" accessible>
              <AppText variant="caption" color="neutral">
                {t('seller.home.units')}
              </AppText>
              <AppText variant="title">
                {totals.length > 0 ? formatNumber(sumSales(totals).unitCount) : UNKNOWN_VALUE}
              </AppText>
            </Column>
            <Touchable
              aria-label={`${t('seller.home.openIssues')}: ${issueText}`}
              disabled={issueCount === undefined}
              onPress={onOpenIssues}
              style={styles.issues}
            >
              <AppText variant="caption" color="neutral">
                {t('seller.home.openIssues')}
              </AppText>
              <Row gap="none">
                <AppText variant="title" color={issueColor}>
                  {issueText}
                </AppText>
                <Icon name="chevron-forward" size={16} color={issueColor} />
              </Row>
            </Touchable>
          </Row>
          {allSales.length > 0 && (
            <SyncTimestamp
              syncedAtMs={Math.min(...allSales.map(({ syncedAtMs }) => syncedAtMs))}
              hasRefreshFailed={hasRefreshFailed}
            />
          )}
        </Column>
      </Row>
      <SalesChart allSales={allSales} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexShrink: 1 },
  total: { rowGap: 0, columnGap: 6 },
  issues: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: spacing.xs },
});
