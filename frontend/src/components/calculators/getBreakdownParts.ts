import type { Breakdown } from '@shelfgrade/core/fees';
import type { TFunction } from 'i18next';
import type { AmountPart } from './AmountBreakdown';

/** Returns everything that is subtracted from the gross revenue of one sale. */
export function getBreakdownParts(breakdown: Breakdown, t: TFunction): AmountPart[] {
  const parts: AmountPart[] = [
    { label: t('calculators.amounts.vat'), amount: breakdown.vat, tone: 'neutral' },
    {
      label: t('calculators.amounts.sellingFees'),
      amount: breakdown.sellingFees,
      tone: 'warning',
      items: [
        { label: t('calculators.amounts.referralFee'), amount: breakdown.referralFee },
        { label: t('calculators.amounts.closingFee'), amount: breakdown.closingFee },
        {
          label: t('calculators.amounts.digitalServicesFee'),
          amount: breakdown.digitalServicesFeeOnSellingFees,
        },
      ],
    },
    {
      label: t('calculators.amounts.fbaFees'),
      amount: breakdown.fbaFees,
      tone: 'info',
      items: [
        { label: t('calculators.amounts.fulfilmentFee'), amount: breakdown.fulfilmentFee },
        {
          label: t('calculators.amounts.oversizePackagingFee'),
          amount: breakdown.oversizePackagingFee,
        },
        {
          label: t('calculators.amounts.digitalServicesFee'),
          amount: breakdown.digitalServicesFeeOnFbaFees,
        },
        { label: t('calculators.amounts.storageFee'), amount: breakdown.storageFee },
      ],
    },
    {
      label: t('calculators.offer.merchantShippingCost'),
      amount: breakdown.merchantShippingCost,
      tone: 'info',
    },
    {
      label: t(
        breakdown.inboundShipping > 0
          ? 'calculators.amounts.ownCosts'
          : 'calculators.offer.unitCost',
      ),
      amount: breakdown.unitCost + breakdown.inboundShipping,
      tone: 'ai',
      items: [
        { label: t('calculators.offer.unitCost'), amount: breakdown.unitCost },
        { label: t('calculators.offer.inboundShipping'), amount: breakdown.inboundShipping },
      ],
    },
  ];
  return parts.filter(({ amount }) => amount > 0);
}

export function getProfitRemainder(
  profit: number,
  t: TFunction,
): { label: string; amount: number } {
  return {
    label: t(profit < 0 ? 'calculators.amounts.loss' : 'calculators.amounts.profit'),
    amount: profit,
  };
}
