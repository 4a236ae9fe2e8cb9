import type { MarketAssessment } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AmountBreakdown } from '../calculators/AmountBreakdown';
import { ResultSummary } from '../calculators/ResultSummary';
import { AppText, Card, Notice } from '../common';

export function PriceCard({
  assessment: { marketplace, priceBand, fees, categoryId, packageSize },
}: {
  assessment: MarketAssessment;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { currency } = MARKETPLACE_DETAILS[marketplace];
  if (!priceBand) {
    return <Notice title={t('market.prices.noneTitle')} message={t('market.prices.none')} />;
  }
  return (
    <Card gap="md">
      <AppText role="heading" variant="subheading">
        {t('market.prices.title')}
      </AppText>
      <ResultSummary
        figures={(['low', 'typical', 'high'] as const).map((name) => ({
          label: t(`market.prices.${name}`),
          value: formatMoney(priceBand[name], currency),
        }))}
      />
      <AppText variant="caption" color="neutral">
        {priceBand.offerCount === undefined
          ? t('market.prices.aiBasis')
          : t('market.prices.basis', { count: priceBand.offerCount })}
      </AppText>
      <Divider />
      {fees && packageSize ? (
        <>
          <AppText role="heading" variant="subheading">
            {t('calculators.fees.breakdownTitle', {
              price: formatMoney(priceBand.typical, currency),
            })}
          </AppText>
          <AmountBreakdown
            currency={currency}
            parts={[
              { label: t('calculators.amounts.vat'), amount: fees.vat, tone: 'neutral' },
              {
                label: t('calculators.amounts.sellingFees'),
                amount: fees.sellingFees,
                tone: 'warning',
              },
              { label: t('calculators.amounts.fbaFees'), amount: fees.fbaFees, tone: 'info' },
            ]}
            remainder={{ label: t('market.netProceeds'), amount: fees.netProceeds }}
          />
          <AppText variant="caption" color="neutral">
            {t('market.feeBasis', {
              category: t(`calculators.categories.${categoryId}`),
              dimensions: packageSize.dimensionsCm
                .map((sideCm) => formatNumber(sideCm, Number.isInteger(sideCm) ? 0 : 1))
                .join(' × '),
              weightG: packageSize.unitWeightG,
            })}
          </AppText>
        </>
      ) : (
        <AppText color="neutral">{t('market.noFees')}</AppText>
      )}
    </Card>
  );
}
