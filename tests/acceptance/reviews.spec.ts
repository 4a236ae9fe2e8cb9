import { BOTTLE_REVIEWS_PATH, LAMP_REVIEW_PAGE } from '../../dev/seed/seedReviews';
import { chooseReviewFile } from '../support/chooseReviewFile';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';
import { defineReplyTests } from './replyFlows';

test('an imported file shows the costliest complaint, its reviews and the promise that it disputes', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openRoute(page, '/reviews');
  await page.getByRole('button', { name: /Import a file/ }).click();

  await chooseReviewFile(page, {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('sku,price\nA1,9.99'),
  });
  await expect(getVisibleText(page, /No column with the review text/)).toBeVisible();
  await chooseReviewFile(page, BOTTLE_REVIEWS_PATH);
  await page.getByRole('textbox', { name: /ASIN/ }).fill('https://www.amazon.co.uk/dp/B0ABCDE123');
  await page.getByRole('button', { name: 'Analyse 42 reviews' }).click();

  await expect(page.getByRole('button', { name: 'Lid leaks, 8 reviews, −0.5 ★' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Safety reports' })).toBeVisible();
  await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
  await expect(getVisibleText(page, 'Your title says “Leak-Proof”.')).toBeVisible();
  await page.getByRole('button', { name: 'Edit listing' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/Leak-Proof/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Listing check' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Read these 8 reviews' }).click();
  await expect(getVisibleText(page, 'Soaked gym kit')).toBeVisible();
  await page.getByRole('button', { name: 'Draft a reply' }).first().click();
  await expect(page.getByRole('textbox').first()).toHaveValue(/The lid is hard to line up/);
});

test('pastes add up offline, are analysed with the AI down, and can be deleted', async ({
  page,
  context,
  user,
}) => {
  await signIn(page, user);
  await openRoute(page, '/reviews/import');
  const reviewsField = page.getByRole('textbox', { name: 'Reviews' });
  await reviewsField.fill(LAMP_REVIEW_PAGE);
  await context.setOffline(true);
  await reviewsField.fill('The arm broke on the first day.');
  await page.getByRole('button', { name: 'Analyse 5 reviews' }).click();
  await expect(getVisibleText(page, /This needs a connection/)).toBeVisible();

  await setFaults([{ service: 'ai', mode: 'error' }]);
  await context.setOffline(false);
  await expect(getVisibleText(page, "You're offline")).toBeHidden();
  expect((await user.api.listJobs({ kinds: ['reviewAnalysis'] })).jobs).toEqual([]);
  await page.getByRole('button', { name: 'Analyse 5 reviews' }).click();

  await expect(page.getByRole('button', { name: /Durability, 3 reviews/ })).toBeVisible();
  await expect(getVisibleText(page, 'Made without AI')).toBeVisible();
  await expect(getVisibleText(page, 'Small sample')).toBeVisible();

  await page.getByRole('button', { name: 'Delete this analysis' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getVisibleText(page, 'Analysis deleted')).toBeVisible();
  expect((await user.api.listJobs({ kinds: ['reviewAnalysis'] })).jobs).toEqual([]);
});

test("Amazon's topics can be retried after a failure, and their absence offers the other ways", async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await setFaults([{ service: 'amazon', mode: 'malformed', urlPart: 'customerFeedback' }]);
  await openRoute(page, '/reviews?asin=B0ABCDE123&marketplace=UK');
  await expect(getVisibleText(page, /Amazon isn't answering/)).toBeVisible();

  await setFaults([]);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Lid leaks, 23 mentions, 12%' })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Share of reviews by month' })).toBeVisible();

  await openRoute(page, '/reviews?asin=B0CREAM001&marketplace=UK');
  await expect(getVisibleText(page, /Amazon has no review topics/)).toBeVisible();
  await page.getByRole('button', { name: /Paste reviews/ }).click();
  await expect(page.getByRole('textbox', { name: /ASIN/ })).toHaveValue('B0CREAM001');
});

defineReplyTests();
