import { expect, it } from 'vitest';
import { applyAcademyAction, getLevel, getWeeklyChallenge, INITIAL_PROGRESS } from '.';

const THURSDAY_MS = Date.parse('2027-01-07T12:00Z');
const FOUR_WEEKS_LATER_MS = Date.parse('2027-02-04T12:00Z');

function checkListings(count, progress = INITIAL_PROGRESS, nowMs = THURSDAY_MS) {
  return Array.from({ length: count }).reduce(
    (current, _, index) =>
      applyAcademyAction(current, { type: 'listingChecked', key: String(index) }, nowMs),
    progress,
  );
}

it('awards the points of an action and of its first badge', () => {
  expect(checkListings(1)).toMatchObject({ points: 20, badgeIds: ['firstCheck'] });
});

it('awards a badge once', () => {
  expect(checkListings(2)).toMatchObject({ points: 30, badgeIds: ['firstCheck'] });
});

it('queues the celebrations of a challenge, its badge and the new level', () => {
  expect(checkListings(3).pendingAwards.map(({ id }) => id)).toEqual([
    'firstCheck',
    'week-0',
    'firstChallenge',
    'level-2',
  ]);
});

it('completes the challenge once in a week', () => {
  expect(checkListings(6).actionCounts.challengeCompleted).toBe(1);
});

it('does not carry challenge progress into a later week', () => {
  const progress = checkListings(1, checkListings(2), FOUR_WEEKS_LATER_MS);

  expect(progress.challenge).toEqual({ weekIndex: 4, actionCount: 1 });
});

it('does not count another action type towards the challenge', () => {
  const progress = applyAcademyAction(
    INITIAL_PROGRESS,
    { type: 'replyDrafted', key: 'a' },
    THURSDAY_MS,
  );

  expect(progress.challenge).toBeUndefined();
});

it.each([
  ['2027-01-10T23:59Z', 'checkListings'],
  ['2027-01-11T00:00Z', 'draftReplies'],
  ['2027-01-03T23:59Z', 'analyzeReviews'],
])('at %s the challenge is %s', (time, expectedId) => {
  expect(getWeeklyChallenge(Date.parse(time)).id).toBe(expectedId);
});

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [600, 4],
])('%i points are level %i', (points, expectedLevel) => {
  expect(getLevel(points)).toBe(expectedLevel);
});
