import type { NotificationType } from '@shelfgrade/core/account';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';

/** The icon tile of each type, on alert cards and in Settings. */
export const NOTIFICATION_APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  suppressed: { icon: 'eye-off', tone: 'error' },
  outOfStock: { icon: 'cube', tone: 'info' },
  buyBoxLost: { icon: 'cart', tone: 'warning' },
  rankDrop: { icon: 'trending-down', tone: 'warning' },
  jobDone: { icon: 'document-text', tone: 'primary' },
  watchStatus: { icon: 'pulse', tone: 'neutral' },
};
