import type { FeeTable, PromotionKind, PromotionResult } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, Notice } from '../common';
import { AmountBreakdown } from './AmountBreakdown';
import { ComparisonBars } from './ComparisonBars';
import { getBreakdownParts, getProfitRemainder } from './getBreakdownParts';
import { RateNote } from './RateNote';

interface PromotionResultCardsProps {
  kind: PromotionKind;
  result: PromotionResult;
  table: FeeTable;
}

export function PromotionResultCards({
  kind,
  result,
  table,
}: PromotionResultCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { breakEven, regularUnitCount, discounted } = result;
  const { currency } = table;
  return (
    <>
      {breakEven ? (
        <Card gap="md">
          <AppText role="heading" variant="subheading">
            {t('calculators.promotion.unitsTitle')}
          </AppText>
          <ComparisonBars
            bars={[
              {
                label: t(`calculators.${kind}.without`),
                value: regularUnitCount,
                valueText: t('calculators.unitCount', { count: Math.round(regularUnitCount) }),
                tone: 'neutral',
              },
              {
                label: t(`calculators.${kind}.needed`),
                value: breakEven.unitCount,
                valueText: t('calculators.unitCount', { count: breakEven.unitCount }),
                tone: 'primary',
              },
            ]}
          />
          <AppText color="neutral">
            {t(`calculators.${kind}.explanation`, {
              regularProfit: formatMoney(result.regular.profit, currency),
              totalFee: formatMoney(breakEven.totalPromotionFee, currency),
              fixedFee: formatMoney(result.totalFixedFee, currency),
            })}
          </AppText>
        </Card>
      ) : (
        <Notice tone="error" message={t('calculators.promotion.neverPaysOff')} />
      )}
      <Card gap="md">
        <AppText role="heading" variant="subheading">
          {t('calculators.fees.breakdownTitle', {
            price: formatMoney(discounted.grossRevenue, currency),
          })}
        </AppText>
        <AmountBreakdown
          parts={[
            ...getBreakdownParts(discounted, t),
            {
              label: t(`calculators.${kind}.variableFee`),
              amount: result.variableFeePerUnit,
              tone: 'error',
            },
          ]}
          remainder={getProfitRemainder(result.profitPerUnit, t)}
          currency={currency}
        />
        <RateNote table={table} />
      </Card>
    </>
  );
}
