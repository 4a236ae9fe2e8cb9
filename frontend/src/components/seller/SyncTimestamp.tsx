import { HOUR_MS } from '@shelfgrade/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useNowMs } from '../../hooks/common/useNowMs';
import { AppText } from '../common';

/** Data this old has missed an hourly sync. */
const STALE_AGE_MS = 2 * HOUR_MS;

/** Shows the age of current data, and the date and time of data that may be out of date. */
export function SyncTimestamp({
  syncedAtMs,
  hasRefreshFailed,
}: {
  syncedAtMs: number;
  hasRefreshFailed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatters();
  const nowMs = useNowMs();
  const isStale = !useIsOnline() || hasRefreshFailed || nowMs - syncedAtMs > STALE_AGE_MS;
  return (
    <AppText variant={isStale ? 'tag' : 'caption'} color={isStale ? 'warning' : 'neutral'}>
      {t('seller.home.updated', {
        time: isStale ? formatDateTime(syncedAtMs) : formatAge(syncedAtMs, nowMs),
      })}
    </AppText>
  );
}
