import { listingCheckContract } from '@shelfgrade/core/checks';
import { getWeeklyChallenge } from '@shelfgrade/core/academy';
import { seedChecks } from '../../dev/seed/seedChecks';
import { seedReplies } from '../../dev/seed/seedReplies';
import { seedReviews } from '../../dev/seed/seedReviews';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';
import { passTitleQuiz } from '../support/passTitleQuiz';

/** Each function performs the real actions that its challenge asks for. */
const CHALLENGE_ACTIONS = {
  checkListings: seedChecks,
  raiseScore: seedChecks,
  draftReplies: seedReplies,
  analyzeReviews: seedReviews,
};

test('a lesson earns points and ends in its tool', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Academy' }).click();
  await page.getByRole('button', { name: 'A title in 75 characters' }).click();
  await page.getByRole('button', { name: 'Take the quiz' }).click();

  await passTitleQuiz(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('group', { name: 'Points: 40' })).toBeVisible();
  await page.getByRole('button', { name: 'Check a listing' }).click();
  await expect(page.getByRole('tab', { name: 'Check', selected: true })).toBeVisible();
});

test('a first check earns a badge, which is celebrated once', async ({ page, user }) => {
  await user.completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin: 'B0ABCDE123', marketplace: 'UK' },
  });
  await signIn(page, user);

  await page.getByRole('tab', { name: 'Academy' }).click();

  await expect(getVisibleText(page, 'New badge: First check')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(async () => (await user.api.getAcademyProgress()).pendingAwards).toEqual([]);
});

test("real actions complete this week's challenge", async ({ page, user }) => {
  await CHALLENGE_ACTIONS[getWeeklyChallenge(Date.now()).id](user);
  await signIn(page, user);

  await page.getByRole('tab', { name: 'Academy' }).click();

  await expect(getVisibleText(page, 'Weekly challenge complete')).toBeVisible();
});
