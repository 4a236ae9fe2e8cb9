import type { ReorderResult } from '@shelfgrade/core/calculators';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { ListRow, Notice, RowGroup, type ListRowProps } from '../common';
import { FULL_DATE_FORMAT } from './RateNote';

const MAX_PLANNED_YEARS = 5;

export function ReorderTimeline({ result }: { result: ReorderResult }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nowMs = useNowMs();
  if (result.daysOfCover > MAX_PLANNED_YEARS * 365) {
    return (
      <Notice message={t('calculators.reorder.noOrderNeeded', { years: MAX_PLANNED_YEARS })} />
    );
  }

  const hasStockOut = result.stockOutDays > 0;
  const events: (ListRowProps & { dayOffset: number })[] = [
    {
      dayOffset: result.daysUntilOrder,
      icon: 'cart',
      tone: 'primary',
      title: t('calculators.reorder.orderEvent', { count: result.orderQuantity }),
    },
    {
      dayOffset: result.daysUntilArrival,
      icon: 'boat',
      tone: 'info',
      title: t('calculators.reorder.arrivalEvent'),
    },
    {
      dayOffset: result.daysOfCover,
      icon: 'hourglass',
      tone: hasStockOut ? 'error' : 'neutral',
      title: t('calculators.reorder.stockOutEvent'),
    },
  ];
  events.sort((first, second) => first.dayOffset - second.dayOffset);

  return (
    <>
      {result.daysUntilOrder === 0 && (
        <Notice
          tone={hasStockOut ? 'error' : 'warning'}
          title={t('calculators.reorder.orderToday')}
          message={
            hasStockOut
              ? t('calculators.reorder.stockOut', { count: result.stockOutDays })
              : t('calculators.reorder.atReorderPoint')
          }
        />
      )}
      <RowGroup title={t('calculators.reorder.timeline')}>
        {events.map(({ dayOffset, ...rowProps }) => (
          <ListRow
            key={rowProps.icon}
            description={formatDate(addDays(nowMs, dayOffset).getTime(), {
              ...FULL_DATE_FORMAT,
              weekday: 'short',
            })}
            value={
              dayOffset === 0
                ? t('common.today')
                : t('calculators.reorder.inDays', { count: dayOffset })
            }
            {...rowProps}
          />
        ))}
      </RowGroup>
    </>
  );
}
