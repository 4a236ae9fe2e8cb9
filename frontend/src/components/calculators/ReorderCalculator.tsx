import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReorderForm } from '../../hooks/calculators/useReorderForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Card, Notice } from '../common';
import { Screen } from '../layout';
import { FieldRow, NumberField } from './NumberField';
import { ProductChoice } from './ProductChoice';
import { ReorderTimeline } from './ReorderTimeline';
import { ResultSummary } from './ResultSummary';

export function ReorderCalculator({ form }: { form: ReorderForm }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { inputs, result } = form;
  const daysSuffix = t('calculators.daysSuffix');
  return (
    <Screen
      worksOffline
      title={t('tools.names.reorder')}
      pinned={
        <ResultSummary
          figures={[
            {
              label: t('calculators.reorder.reorderPoint'),
              value: result && formatNumber(result.reorderPoint),
            },
            {
              label: t('calculators.reorder.daysOfCover'),
              value: result && formatNumber(result.daysOfCover),
            },
            {
              label: t('calculators.reorder.orderQuantity'),
              value: result && formatNumber(result.orderQuantity),
            },
          ]}
        />
      }
    >
      <Card gap="md">
        <ProductChoice
          product={form.product}
          onChoose={form.setProduct}
          onRemove={form.removeProductName}
        />
        <FieldRow>
          <NumberField
            label={t('calculators.dailyUnitCount')}
            input={inputs.dailyUnitCount}
            hint={
              form.product.sku && inputs.dailyUnitCount.value
                ? t('calculators.reorder.pooledSales')
                : undefined
            }
          />
          <NumberField label={t('calculators.reorder.stockCount')} input={inputs.stockCount} />
        </FieldRow>
        <FieldRow>
          <NumberField label={t('calculators.reorder.inboundCount')} input={inputs.inboundCount} />
          <NumberField
            label={t('calculators.reorder.leadDays')}
            input={inputs.leadDays}
            suffix={daysSuffix}
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            label={t('calculators.reorder.safetyDays')}
            input={inputs.safetyDays}
            suffix={daysSuffix}
          />
          <NumberField
            label={t('calculators.reorder.orderCoverDays')}
            input={inputs.orderCoverDays}
            suffix={daysSuffix}
          />
        </FieldRow>
      </Card>
      {result ? (
        <ReorderTimeline result={result} />
      ) : (
        <Notice icon="calculator" message={t('calculators.reorder.incomplete')} />
      )}
    </Screen>
  );
}
