import { isConditionActive, type Condition } from '@shelfgrade/core/alerts';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertText } from '../../hooks/alerts/useAlertText';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, Row, Tag } from '../common';

/** Renders nothing for an unknown value. */
function EvidenceRow({ label, value }: { label: string; value: string | undefined }): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <Row wrap justify="space-between">
      <AppText color="neutral">{label}</AppText>
      <AppText variant="label" selectable>
        {value}
      </AppText>
    </Row>
  );
}

export function EvidenceCard({
  condition,
  term,
}: {
  condition: Condition;
  term: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { getCause, formatDailyRevenue } = useAlertText();
  const { formatMoney, formatNumber } = useFormatters();
  const { marketplace, evidence, dailySales, skus, asin } = condition;
  const { currency } = MARKETPLACE_DETAILS[marketplace];
  const formatPrice = (price: number | undefined): string | undefined =>
    price === undefined ? undefined : formatMoney(price, currency);

  return (
    <Card>
      <Row>
        <AppText variant="subheading" fill>
          {t(`common.marketplaces.${marketplace}`)}
        </AppText>
        {!isConditionActive(condition) && (
          <Tag label={t('alerts.resolved')} tone="primary" icon="checkmark" />
        )}
      </Row>
      <AppText selectable>{getCause(condition, term)}</AppText>
      {evidence.type === 'buyBoxLost' && (
        <>
          <EvidenceRow label={t('alerts.detail.ownPrice')} value={formatPrice(evidence.ownPrice)} />
          <EvidenceRow
            label={t('alerts.detail.winnerPrice')}
            value={formatPrice(evidence.winnerPrice)}
          />
        </>
      )}
      <EvidenceRow
        label={t('alerts.detail.dailyRevenue')}
        value={dailySales && formatDailyRevenue(dailySales.revenue, currency)}
      />
      {evidence.type === 'outOfStock' && (
        <EvidenceRow
          label={t('alerts.detail.dailyUnits')}
          value={dailySales && formatNumber(dailySales.unitCount, 1)}
        />
      )}
      <EvidenceRow label={term ? 'ASIN' : 'SKU'} value={term ? asin : skus.join(', ')} />
    </Card>
  );
}
