import type { BadgeId } from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { IconTile, type IconName } from '../common';

export const BADGE_STYLES = {
  firstCheck: { icon: 'ribbon', tone: 'primary' },
  firstRaise: { icon: 'trending-up', tone: 'warning' },
  firstAlert: { icon: 'flash', tone: 'info' },
  firstReply: { icon: 'chatbubbles', tone: 'ai' },
  firstAnalysis: { icon: 'star-half', tone: 'warning' },
  firstLesson: { icon: 'book', tone: 'info' },
  firstChallenge: { icon: 'flag', tone: 'error' },
  tenChecks: { icon: 'search', tone: 'primary' },
  fiveRaises: { icon: 'trophy', tone: 'warning' },
  allLessons: { icon: 'school', tone: 'ai' },
} satisfies Record<BadgeId, { icon: IconName; tone: Tone }>;

export function BadgeMedallion({
  badgeId,
  isEarned,
}: {
  badgeId: BadgeId;
  isEarned: boolean;
}): ReactNode {
  const { icon, tone } = BADGE_STYLES[badgeId];
  return (
    <IconTile
      icon={isEarned ? icon : `${icon}-outline`}
      tone={isEarned ? tone : 'neutral'}
      size={56}
      isRound
    />
  );
}
