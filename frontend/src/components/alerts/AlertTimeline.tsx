import type { AlertEvent } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { Tone } from '../../theme';
import { ListRow, RowGroup, SectionHeader, type IconName } from '../common';

const EVENT_APPEARANCES: Record<AlertEvent['kind'], { icon: IconName; tone: Tone }> = {
  raised: { icon: 'alert-circle', tone: 'error' },
  resolved: { icon: 'checkmark-circle', tone: 'primary' },
  removed: { icon: 'remove-circle', tone: 'neutral' },
  dismissed: { icon: 'checkmark-done', tone: 'neutral' },
  restored: { icon: 'arrow-undo', tone: 'neutral' },
};

export function AlertTimeline({ events }: { events: AlertEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <SectionHeader title={t('alerts.detail.timeline')} />
      <RowGroup>
        {events
          .map(({ kind, atMs, marketplaces }, index) => (
            <ListRow
              key={index}
              {...EVENT_APPEARANCES[kind]}
              title={t(`alerts.events.${kind}`)}
              description={formatDateTime(atMs)}
              value={marketplaces.join(' · ')}
            />
          ))
          .reverse()}
      </RowGroup>
    </>
  );
}
