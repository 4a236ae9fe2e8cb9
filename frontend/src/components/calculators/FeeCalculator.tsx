import { calculateProfit } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInputFormatters } from '../../hooks/calculators/useInputFormatters';
import { findProfitInput, type OfferForm } from '../../hooks/calculators/useOfferForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Notice, RowGroup } from '../common';
import { Screen } from '../layout';
import { ToolRow } from '../tools/ToolRow';
import { CategoryField } from './CategoryField';
import { CollapsibleFields } from './CollapsibleFields';
import { CostFields } from './CostFields';
import { FeeResult } from './FeeResult';
import { FulfilmentFields } from './FulfilmentFields';
import { OfferCard } from './OfferCard';
import { ResultSummary } from './ResultSummary';
import { SizeFields } from './SizeFields';

export function FeeCalculator({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { formatAmountInput } = useInputFormatters();
  const {
    inputs,
    table: { currency },
  } = form;
  const input = findProfitInput(form);
  const result = input && calculateProfit(input);
  const isLoss = result !== undefined && result.profit < 0;
  const lowerPrice = result?.betterLowerPrice;

  return (
    <Screen
      worksOffline
      title={t('tools.names.fees')}
      pinned={
        <ResultSummary
          isLoss={isLoss}
          figures={[
            {
              label: t(isLoss ? 'calculators.lossPerUnit' : 'calculators.profitPerUnit'),
              value: result && formatMoney(result.profit, currency),
            },
            {
              label: t('calculators.fees.margin'),
              value: result && formatPercent(result.marginRatio, 1),
            },
            {
              label: t('calculators.fees.breakEven'),
              value: result && formatMoney(result.breakEvenPrice, currency),
            },
          ]}
        />
      }
    >
      <OfferCard form={form}>
        <SizeFields form={form} />
        <CategoryField form={form} />
        <CollapsibleFields
          label={t('calculators.offer.moreCosts')}
          summary={t('calculators.offer.moreCostsSummary', { vatPercent: inputs.vatPercent.value })}
          isIncomplete={[inputs.vatPercent, inputs.storageMonths, inputs.inboundShipping].some(
            ({ value }) => value === undefined,
          )}
        >
          <CostFields form={form} />
        </CollapsibleFields>
      </OfferCard>
      <FulfilmentFields form={form} />
      {lowerPrice && (
        <Notice
          tone="warning"
          icon="bulb"
          title={t('calculators.fees.lowerPriceTitle')}
          message={t('calculators.fees.lowerPrice', {
            price: formatMoney(lowerPrice.price, currency),
            profit: formatMoney(lowerPrice.profit, currency),
          })}
          action={{
            label: t('calculators.useAmount', {
              amount: formatMoney(lowerPrice.price, currency),
            }),
            onPress: () => form.updateValues({ price: formatAmountInput(lowerPrice.price) }),
          }}
        />
      )}
      {result ? (
        <>
          <FeeResult form={form} result={result} />
          <RowGroup title={t('calculators.fees.nextTools')}>
            <ToolRow
              toolId="ppc"
              onOpen={() => form.updateValues({ profitBeforeAds: undefined })}
            />
            <ToolRow toolId="deal" />
            <ToolRow toolId="coupon" />
          </RowGroup>
        </>
      ) : (
        <Notice icon="calculator" message={t('calculators.fees.incomplete')} />
      )}
    </Screen>
  );
}
