import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferForm } from '../../hooks/calculators/useOfferForm';
import { usePpcForm } from '../../hooks/calculators/usePpcForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Card, Notice } from '../common';
import { Screen } from '../layout';
import { CompactOfferCard } from './CompactOfferCard';
import { FieldRow, NumberField } from './NumberField';
import { PpcResultCard } from './PpcResultCard';
import { ResultSummary } from './ResultSummary';

export function PpcCalculator(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const offerForm = useOfferForm();
  const { inputs, calculatedProfit, result } = usePpcForm(offerForm);
  const { currency } = offerForm.table;
  const isLoss = result !== undefined && result.profitAfterAds < 0;

  return (
    <Screen
      worksOffline
      title={t('tools.names.ppc')}
      pinned={
        <ResultSummary
          isLoss={isLoss}
          figures={[
            {
              label: t('calculators.ppc.breakEvenAcos'),
              value: result?.breakEven && formatPercent(result.breakEven.acosRatio, 1),
            },
            {
              label: t('calculators.ppc.highestBid'),
              value: result && formatMoney(result.highestBid, currency),
            },
            {
              label: t(isLoss ? 'calculators.ppc.lossAfterAds' : 'calculators.ppc.profitAfterAds'),
              value: result && formatMoney(result.profitAfterAds, currency),
            },
          ]}
        />
      }
    >
      <CompactOfferCard form={offerForm} />
      <Card gap="md">
        <NumberField
          label={t('calculators.ppc.profitBeforeAds')}
          hint={t('calculators.ppc.profitBeforeAdsHint')}
          input={inputs.profitBeforeAds}
          currency={currency}
        />
        {calculatedProfit !== undefined && calculatedProfit !== inputs.profitBeforeAds.value && (
          <Notice
            message={t('calculators.ppc.differentProfit')}
            action={{
              label: t('calculators.useAmount', {
                amount: formatMoney(calculatedProfit, currency),
              }),
              onPress: () => offerForm.updateValues({ profitBeforeAds: undefined }),
            }}
          />
        )}
        <FieldRow>
          <NumberField
            label={t('calculators.ppc.targetAcos')}
            hint={t('calculators.ppc.targetAcosHint')}
            input={inputs.targetAcosPercent}
            suffix="%"
          />
          <NumberField
            label={t('calculators.ppc.conversion')}
            hint={t('calculators.ppc.conversionHint')}
            input={inputs.conversionPercent}
            suffix="%"
          />
        </FieldRow>
      </Card>
      {result ? (
        <PpcResultCard result={result} currency={currency} />
      ) : (
        <Notice icon="calculator" message={t('calculators.ppc.incomplete')} />
      )}
    </Screen>
  );
}
