import type { PromotionKind } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferForm } from '../../hooks/calculators/useOfferForm';
import { usePromotionForm } from '../../hooks/calculators/usePromotionForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Notice } from '../common';
import { Screen } from '../layout';
import { CompactOfferCard } from './CompactOfferCard';
import { PromotionFields } from './PromotionFields';
import { PromotionResultCards } from './PromotionResultCards';
import { ResultSummary } from './ResultSummary';

export function PromotionCalculator({ kind }: { kind: PromotionKind }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatSigned } = useFormatters();
  const offerForm = useOfferForm();
  const form = usePromotionForm(kind, offerForm);
  const { result } = form;
  const { table } = offerForm;
  const isLoss = result !== undefined && result.profitPerUnit < 0;

  return (
    <Screen
      worksOffline
      title={t(`tools.names.${kind}`)}
      pinned={
        <ResultSummary
          isLoss={isLoss}
          figures={[
            {
              label: t(isLoss ? 'calculators.lossPerUnit' : 'calculators.profitPerUnit'),
              value: result && formatMoney(result.profitPerUnit, table.currency),
            },
            {
              label: t('calculators.promotion.extraUnits'),
              value: result?.breakEven && formatSigned(result.breakEven.extraUnitCount),
            },
            {
              label: t('calculators.promotion.uplift'),
              value: result?.breakEven && formatSigned(result.breakEven.upliftRatio, formatPercent),
            },
          ]}
        />
      }
    >
      <CompactOfferCard form={offerForm} />
      <PromotionFields form={form} table={table} />
      {result ? (
        <PromotionResultCards kind={kind} result={result} table={table} />
      ) : (
        <Notice icon="calculator" message={t('calculators.promotion.incomplete')} />
      )}
    </Screen>
  );
}
