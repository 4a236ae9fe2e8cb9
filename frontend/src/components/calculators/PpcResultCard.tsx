import type { PpcInput, PpcResult } from '@shelfgrade/core/calculators';
import type { Currency } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, FigureRow, Notice } from '../common';
import { ComparisonBars } from './ComparisonBars';

export function PpcResultCard({
  result,
  currency,
}: {
  result: PpcInput & PpcResult;
  currency: Currency;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormatters();
  const { breakEven } = result;
  if (!breakEven) {
    return <Notice tone="error" message={t('calculators.ppc.lossBeforeAds')} />;
  }
  const targetRatio = result.targetAcosPercent / 100;
  const isLoss = result.profitAfterAds < 0;
  return (
    <Card gap="md">
      <AppText role="heading" variant="subheading">
        {t('calculators.ppc.resultTitle')}
      </AppText>
      <ComparisonBars
        bars={[
          {
            label: t('calculators.ppc.targetAcos'),
            value: targetRatio,
            valueText: formatPercent(targetRatio, 1),
            tone: isLoss ? 'error' : 'primary',
          },
          {
            label: t('calculators.ppc.breakEvenAcos'),
            value: breakEven.acosRatio,
            valueText: formatPercent(breakEven.acosRatio, 1),
            tone: 'neutral',
          },
        ]}
      />
      <Divider />
      <FigureRow
        color="text"
        figures={[
          {
            label: t('calculators.ppc.clicksPerOrder'),
            value: formatNumber(
              result.clicksPerOrder,
              Number.isInteger(result.clicksPerOrder) ? 0 : 1,
            ),
          },
          {
            label: t('calculators.ppc.adCostPerOrder'),
            value: formatMoney(result.adCostPerOrder, currency),
          },
        ]}
      />
      <Notice
        tone={isLoss ? 'warning' : 'primary'}
        message={t(isLoss ? 'calculators.ppc.aboveBreakEven' : 'calculators.ppc.belowBreakEven', {
          bid: formatMoney(breakEven.bid, currency),
        })}
      />
    </Card>
  );
}
