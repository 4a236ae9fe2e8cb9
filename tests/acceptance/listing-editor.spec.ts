import { listingCheckContract } from '@shelfgrade/core/checks';
import { seedSeller } from '../../dev/seed/seedSeller';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

function checkBottle(user) {
  return user.completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin: 'B0ABCDE123', marketplace: 'UK' },
  });
}

async function openEditor(page, user) {
  const { job, output } = await checkBottle(user);
  await signIn(page, user);
  await openRoute(page, `/checks/${job.id}`);
  await getButton(page, 'Fix this listing').click();
  return output;
}

test('fixes raise the score, can be undone, and survive a restart', async ({ page, user }) => {
  const { listing, result } = await openEditor(page, user);
  await expect(page.getByRole('img', { name: `Score ${result.score} out of 100` })).toBeVisible();

  await getButton(page, /^Fix: Title is \d+ characters too long/).click();
  await expect(getField(page, 'Title')).toHaveValue(/^Norvik Steel Water Bottle 750 ml.{0,43}$/);
  await expect(getVisibleText(page, `Up from ${result.score}`)).toBeVisible();
  await getButton(page, 'Undo fix: Title too long').click();
  await expect(getField(page, 'Title')).toHaveValue(listing.title);

  await getButton(page, 'Fix all').click();
  await expect(page.getByRole('dialog').getByText(listing.title)).toBeVisible();
  await getButton(page, 'Use these changes').click();
  await expect(getField(page, 'Item Highlights')).toHaveValue(/Cold for 24 Hours/);
  await expect(getButton(page, 'Fix all')).toBeHidden();

  await getButton(page, /^Add metal flask\./).click();
  await getField(page, 'Bullet 2').fill('Cold all day: with free shipping');
  await expect(getButton(page, /^“free shipping”/)).toBeVisible();

  await page.goto('/check');
  await getButton(page, /Continue your draft/).click();
  await expect(getField(page, 'Bullet 2')).toHaveValue('Cold all day: with free shipping');
  await getButton(page, 'Copy Search terms').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('metal flask');
});

test('an AI rewrite is retried after an outage, labelled, and used in the draft', async ({
  page,
  user,
}) => {
  await openEditor(page, user);
  await setFaults([{ service: 'ai', mode: 'malformed' }]);
  await getButton(page, 'AI rewrite').click();
  await expect(getVisibleText(page, "The AI isn't answering right now")).toBeVisible();

  await setFaults([]);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Use this text').click();

  await expect(getField(page, 'Bullet 5')).toHaveValue(/^Light to carry/);
  await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue your draft')).toBeVisible();
});

test('"Apply and next" submits an own offer and opens the next in the editor', async ({
  page,
  user,
}) => {
  await seedSeller(user, { marketplaces: ['UK'] });
  await user.api.updateSettings({ assistantWriteAllowed: true });
  await openEditor(page, user);
  await getButton(page, /^Fix: Title is \d+ characters too long/).click();

  await getButton(page, 'Apply and next').click();
  await getButton(page, 'Apply').click();

  await expect(getField(page, 'Title')).not.toHaveValue(/Water Bottle 750 ml/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Fix this listing')).toBeVisible();
  expect((await checkBottle(user)).output.changes.fixedFindings).toContainEqual(
    expect.objectContaining({ ruleId: 'titleTooLong' }),
  );
});
