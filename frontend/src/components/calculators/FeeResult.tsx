import { calculateProfit, type ProfitResult } from '@shelfgrade/core/fees';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProfitInput, type OfferForm } from '../../hooks/calculators/useOfferForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, Notice, Row, SwitchRow, Tag } from '../common';
import { AmountBreakdown } from './AmountBreakdown';
import { getBreakdownParts, getProfitRemainder } from './getBreakdownParts';
import { RateNote } from './RateNote';

function OtherChannelNotice({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const otherChannel = form.values.fulfilmentChannel === 'fba' ? 'merchant' : 'fba';
  const input = findProfitInput(form, otherChannel);
  if (!input) {
    return null;
  }
  const { profit, currency } = calculateProfit(input);
  return (
    <Notice
      icon="swap-horizontal"
      message={t(`calculators.fees.otherChannel.${otherChannel}`, {
        profit: formatMoney(profit, currency),
      })}
    />
  );
}

function RateChangeNotice({
  form,
  currentProfit,
}: {
  form: OfferForm;
  currentProfit: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  if (!form.table.endDate) {
    return null;
  }
  const date = formatISO(addDays(parseISO(form.table.endDate), 1), { representation: 'date' });
  const input = findProfitInput({ ...form, date });
  const profit = input && calculateProfit(input).profit;
  if (profit === undefined || profit === currentProfit) {
    return null;
  }
  return (
    <Notice
      icon="calendar"
      message={t('calculators.fees.rateChange', {
        date: formatDate(date),
        profit: formatMoney(profit, form.table.currency),
      })}
    />
  );
}

export function FeeResult({ form, result }: { form: OfferForm; result: ProfitResult }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency, fulfilmentRow: row } = result;
  return (
    <>
      <Card gap="md">
        <AppText role="heading" variant="subheading">
          {t('calculators.fees.breakdownTitle', {
            price: formatMoney(result.grossRevenue, currency),
          })}
        </AppText>
        <AmountBreakdown
          parts={getBreakdownParts(result, t)}
          remainder={getProfitRemainder(result.profit, t)}
          currency={currency}
        />
        {row && (
          <Row wrap gap="xs">
            <Tag icon="cube-outline" label={t(`calculators.tiers.${row.tierId}`)} />
            <Tag label={t('calculators.fees.billedWeight', { weightG: row.billedWeightG })} />
            {row.programme === 'lowPrice' && (
              <Tag tone="primary" label={t('calculators.fees.lowPrice')} />
            )}
            {row.isPeak && <Tag tone="warning" label={t('calculators.fees.peak')} />}
          </Row>
        )}
        {result.canIncurOversizePackagingFee && (
          <SwitchRow
            title={t('calculators.fees.oversizePackaging')}
            description={t('calculators.fees.oversizePackagingDescription')}
            isOn={form.values.hasOversizePackagingFee ?? false}
            onChange={(hasOversizePackagingFee) => form.updateValues({ hasOversizePackagingFee })}
          />
        )}
        <RateNote table={form.table} />
      </Card>
      <OtherChannelNotice form={form} />
      <RateChangeNotice form={form} currentProfit={result.profit} />
    </>
  );
}
