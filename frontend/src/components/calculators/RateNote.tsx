import type { FeeTable } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText } from '../common';

export const FULL_DATE_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

export function RateNote({ table: { version, endDate } }: { table: FeeTable }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(version, FULL_DATE_FORMAT);
  return (
    <AppText variant="caption" color="neutral">
      {endDate
        ? t('calculators.fees.ratesUntil', { date, endDate: formatDate(endDate, FULL_DATE_FORMAT) })
        : t('calculators.fees.ratesAsOf', { date })}
    </AppText>
  );
}
