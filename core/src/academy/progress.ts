import { z } from 'zod';
import { lessonIdSchema } from './curriculum';
import {
  ACTION_POINTS,
  actionTypeSchema,
  BADGE_IDS,
  badgeIdSchema,
  BADGES,
  getLevel,
  getWeeklyChallenge,
  type AcademyActionType,
  type WeeklyChallenge,
} from './rewards';

/** Celebrations that a user never opens are dropped, oldest first. */
const MAX_PENDING_AWARD_COUNT = 5;

const awardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('badge'), id: badgeIdSchema }),
  z.object({ kind: z.literal('challenge'), id: z.string() }),
  z.object({ kind: z.literal('level'), id: z.string(), level: z.number() }),
]);
export type Award = z.infer<typeof awardSchema>;

export const academyProgressSchema = z.object({
  points: z.number(),
  actionCounts: z.partialRecord(actionTypeSchema, z.number()),
  completedLessonIds: z.array(lessonIdSchema),
  badgeIds: z.array(badgeIdSchema),
  /** The most recent week in which an action counted towards the challenge. */
  challenge: z.object({ weekIndex: z.number(), actionCount: z.number() }).optional(),
  /** Awards that the app has not celebrated yet. */
  pendingAwards: z.array(awardSchema),
});
export type AcademyProgress = z.infer<typeof academyProgressSchema>;

export const INITIAL_PROGRESS: AcademyProgress = {
  points: 0,
  actionCounts: {},
  completedLessonIds: [],
  badgeIds: [],
  pendingAwards: [],
};

export interface AcademyAction {
  type: Exclude<AcademyActionType, 'challengeCompleted'>;
  /** Identifies the action among those of its type. For a lesson it is the lesson's ID. */
  key: string;
}

export function getChallengeActionCount(
  progress: AcademyProgress,
  challenge: WeeklyChallenge,
): number {
  return progress.challenge?.weekIndex === challenge.weekIndex ? progress.challenge.actionCount : 0;
}

/** Returns `progress` after a new action, with the challenge, badges and level that it earns. */
export function applyAcademyAction(
  progress: AcademyProgress,
  action: AcademyAction,
  nowMs: number,
): AcademyProgress {
  let next = countAction(progress, action.type);
  if (action.type === 'lessonCompleted') {
    next = {
      ...next,
      completedLessonIds: [...next.completedLessonIds, lessonIdSchema.parse(action.key)],
    };
  }
  next = awardBadges(advanceChallenge(next, action.type, getWeeklyChallenge(nowMs)));
  const level = getLevel(next.points);
  return level > getLevel(progress.points)
    ? addAward(next, { kind: 'level', id: `level-${level}`, level })
    : next;
}

function countAction(progress: AcademyProgress, actionType: AcademyActionType): AcademyProgress {
  const actionCount = (progress.actionCounts[actionType] ?? 0) + 1;
  return {
    ...progress,
    points: progress.points + ACTION_POINTS[actionType],
    actionCounts: { ...progress.actionCounts, [actionType]: actionCount },
  };
}

function addAward(progress: AcademyProgress, award: Award): AcademyProgress {
  return {
    ...progress,
    pendingAwards: [...progress.pendingAwards, award].slice(-MAX_PENDING_AWARD_COUNT),
  };
}

function advanceChallenge(
  progress: AcademyProgress,
  actionType: AcademyActionType,
  challenge: WeeklyChallenge,
): AcademyProgress {
  const actionCount = getChallengeActionCount(progress, challenge) + 1;
  if (actionType !== challenge.actionType || actionCount > challenge.requiredCount) {
    return progress;
  }
  const next = { ...progress, challenge: { weekIndex: challenge.weekIndex, actionCount } };
  if (actionCount < challenge.requiredCount) {
    return next;
  }
  return addAward(countAction(next, 'challengeCompleted'), {
    kind: 'challenge',
    id: `week-${challenge.weekIndex}`,
  });
}

function awardBadges(progress: AcademyProgress): AcademyProgress {
  let next = progress;
  for (const id of BADGE_IDS) {
    const { actionType, requiredCount, points } = BADGES[id];
    if (!next.badgeIds.includes(id) && (next.actionCounts[actionType] ?? 0) >= requiredCount) {
      next = addAward(
        { ...next, points: next.points + points, badgeIds: [...next.badgeIds, id] },
        { kind: 'badge', id },
      );
    }
  }
  return next;
}
