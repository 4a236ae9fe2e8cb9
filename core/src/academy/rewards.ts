import { z } from 'zod';
import { DAY_MS } from '../time';
import { LESSON_IDS } from './curriculum';

export const actionTypeSchema = z.enum([
  'lessonCompleted',
  'listingChecked',
  'scoreRaised',
  'alertHandled',
  'replyDrafted',
  'reviewsAnalyzed',
  'challengeCompleted',
]);
export type AcademyActionType = z.infer<typeof actionTypeSchema>;

export const ACTION_POINTS: Record<AcademyActionType, number> = {
  lessonCompleted: 30,
  listingChecked: 10,
  scoreRaised: 20,
  alertHandled: 5,
  replyDrafted: 10,
  reviewsAnalyzed: 10,
  challengeCompleted: 50,
};

export const BADGE_IDS = [
  'firstCheck',
  'firstRaise',
  'firstAlert',
  'firstReply',
  'firstAnalysis',
  'firstLesson',
  'firstChallenge',
  'tenChecks',
  'fiveRaises',
  'allLessons',
] as const;
export const badgeIdSchema = z.enum(BADGE_IDS);
export type BadgeId = z.infer<typeof badgeIdSchema>;

interface Requirement {
  actionType: AcademyActionType;
  requiredCount: number;
}

export const BADGES: Record<BadgeId, Requirement & { points: number }> = {
  firstCheck: { actionType: 'listingChecked', requiredCount: 1, points: 10 },
  firstRaise: { actionType: 'scoreRaised', requiredCount: 1, points: 20 },
  firstAlert: { actionType: 'alertHandled', requiredCount: 1, points: 10 },
  firstReply: { actionType: 'replyDrafted', requiredCount: 1, points: 10 },
  firstAnalysis: { actionType: 'reviewsAnalyzed', requiredCount: 1, points: 10 },
  firstLesson: { actionType: 'lessonCompleted', requiredCount: 1, points: 10 },
  firstChallenge: { actionType: 'challengeCompleted', requiredCount: 1, points: 20 },
  tenChecks: { actionType: 'listingChecked', requiredCount: 10, points: 50 },
  fiveRaises: { actionType: 'scoreRaised', requiredCount: 5, points: 50 },
  allLessons: { actionType: 'lessonCompleted', requiredCount: LESSON_IDS.length, points: 100 },
};

/** Every challenge can be met without a seller link and after the last lesson. */
const CHALLENGES = [
  { id: 'checkListings', actionType: 'listingChecked', requiredCount: 3 },
  { id: 'draftReplies', actionType: 'replyDrafted', requiredCount: 2 },
  { id: 'raiseScore', actionType: 'scoreRaised', requiredCount: 1 },
  { id: 'analyzeReviews', actionType: 'reviewsAnalyzed', requiredCount: 1 },
] as const;

const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY_MS = Date.UTC(2027, 0, 4);

export interface WeeklyChallenge extends Requirement {
  id: (typeof CHALLENGES)[number]['id'];
  weekIndex: number;
  endsAtMs: number;
}

/** Weeks start on Monday at 00:00 UTC, so that a change of time zone cannot repeat one. */
export function getWeeklyChallenge(nowMs: number): WeeklyChallenge {
  const weekIndex = Math.floor((nowMs - FIRST_MONDAY_MS) / WEEK_MS);
  const challenge = CHALLENGES.at(weekIndex % CHALLENGES.length) ?? CHALLENGES[0];
  return { ...challenge, weekIndex, endsAtMs: FIRST_MONDAY_MS + (weekIndex + 1) * WEEK_MS };
}

/** Level 2 starts at 100 points, and each level takes 100 more than the one before. */
export function getLevelStartPoints(level: number): number {
  return 50 * level * (level - 1);
}

export function getLevel(points: number): number {
  let level = 1;
  while (points >= getLevelStartPoints(level + 1)) {
    level += 1;
  }
  return level;
}
