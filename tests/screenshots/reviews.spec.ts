import { returnReducerContract, reviewTopicsContract } from '@shelfgrade/core/review-results';
import {
  BOTTLE_REVIEWS_PATH,
  completeAnalysis,
  LAMP_REVIEW_PAGE,
  readBottleReviews,
} from '../../dev/seed/seedReviews';
import { captureScreen } from '../support/captureScreen';
import { chooseReviewFile } from '../support/chooseReviewFile';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

const BOTTLE = { asin: 'B0ABCDE123', marketplace: 'UK' };
const CREAM = { asin: 'B0CREAM001', marketplace: 'UK' };

async function captureRoute(page, route, expectedText, screenName, height) {
  await openRoute(page, route);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, screenName, { height });
}

test('review import screens', async ({ page, context, user }) => {
  await signIn(page, user);
  await captureRoute(page, '/reviews', 'No analyses yet', 'reviews-empty');
  await captureRoute(page, '/reviews/import', 'Paste from clipboard', 'reviews-import-empty');
  for (const text of [LAMP_REVIEW_PAGE, LAMP_REVIEW_PAGE.slice(150)]) {
    await page.getByRole('textbox', { name: 'Reviews' }).fill(text);
  }
  await page.getByRole('radio', { name: 'Import a file' }).click();
  await chooseReviewFile(page, BOTTLE_REVIEWS_PATH);
  await expect(getVisibleText(page, 'bottle-reviews.csv')).toBeVisible();
  await page.getByRole('button', { name: 'See how they were read' }).click();
  await captureScreen(page, 'reviews-import', { height: 1500 });

  await context.setOffline(true);
  await page.getByRole('button', { name: /Analyse \d+ reviews/ }).click();
  await captureScreen(page, 'reviews-import-offline');
});

test('review analysis screens', async ({ page, user }) => {
  const { job } = await completeAnalysis(user, await readBottleReviews(), BOTTLE);
  await setFaults([{ service: 'ai', mode: 'error' }]);
  const unrated = await completeAnalysis(user, [
    { text: 'The strap is too short and it smells of glue.' },
    { text: 'Zu klein.' },
  ]);
  await signIn(page, user);
  await captureRoute(page, `/reviews/analyses/${job.id}`, 'Lid leaks', 'review-analysis');
  await captureScreen(page, 'review-analysis-full', { height: 1900 });
  for (const section of ['Praise', 'Trend', 'Variants']) {
    await page.getByRole('radio', { name: section }).click();
    await captureScreen(page, `review-analysis-${section.toLowerCase()}`, { height: 1500 });
  }
  await captureRoute(
    page,
    `/reviews/list?jobId=${job.id}&topicId=complaint-1`,
    'Soaked gym kit',
    'review-list',
  );
  await page.getByRole('radio', { name: '5 ★' }).click();
  await captureScreen(page, 'review-list-empty');
  await captureRoute(
    page,
    `/reviews/analyses/${unrated.job.id}`,
    'Made without AI',
    'review-analysis-without-ai',
  );
  await page.getByRole('button', { name: 'Delete this analysis' }).click();
  await captureScreen(page, 'review-analysis-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureRoute(page, '/reviews', 'Norvik Steel', 'reviews');
});

test("screens of Amazon's topics", async ({ page, user }) => {
  const done = await user.completeJob(reviewTopicsContract, { product: BOTTLE });
  const missing = await user.completeJob(reviewTopicsContract, { product: CREAM });
  await setFaults([{ service: 'amazon', mode: 'malformed' }]);
  const failed = await user.completeJob(reviewTopicsContract, { product: BOTTLE });
  await setFaults([]);
  await signIn(page, user);
  await captureRoute(page, `/reviews/topics/${done.job.id}`, 'Lid leaks', 'review-topics', 1250);
  await captureRoute(
    page,
    `/reviews/topics/${missing.job.id}`,
    'Nothing to analyse yet',
    'review-topics-none',
  );
  await captureRoute(page, `/reviews/topics/${failed.job.id}`, 'Try again', 'review-topics-failed');
});

test('return reducer screens', async ({ page, user }) => {
  const analysis = await completeAnalysis(user, await readBottleReviews(), BOTTLE);
  const done = await user.completeJob(returnReducerContract, {
    product: BOTTLE,
    analysisJobId: analysis.job.id,
    reasonsText: '5x The lid leaks\n2x zu groß\nDAMAGED_BY_CARRIER\nMy son lost interest',
  });
  const missing = await user.completeJob(returnReducerContract, {
    product: CREAM,
    reasonsText: '',
  });
  await signIn(page, user);
  await captureRoute(page, '/return-reducer', 'Saved review analysis', 'return-reducer');
  await captureRoute(
    page,
    `/return-reducer/${done.job.id}`,
    'Changes to make',
    'return-report',
    1900,
  );
  await captureRoute(
    page,
    `/return-reducer/${missing.job.id}`,
    'Nothing to analyse yet',
    'return-report-none',
  );
});
