import { listingCheckContract } from '@shelfgrade/core/checks';
import { seedChecks } from '../../dev/seed/seedChecks';
import { seedSeller } from '../../dev/seed/seedSeller';
import { setSellerCondition } from '../../dev/seed/sellerControls';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

const PASTED_TEXT = `Norvik Picnic Blanket 200 x 150 cm, Waterproof, Foldable with Carry Handle, for Beach, Park and Camping, BEST SELLER!
• ✅ STAYS DRY - a waterproof base keeps damp grass out
• Folds to the size of a laptop bag
• Eco-friendly fleece with a 100% money back guarantee

A soft fleece blanket with room for four adults.`;

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function openCheck(page, user, asin, marketplace = 'UK') {
  const { job } = await user.completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin, marketplace },
  });
  await openRoute(page, `/checks/${job.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

test('check tab and pasted text', async ({ page, user, context }) => {
  await signIn(page, user);
  await openRoute(page, '/check');
  await expect(getVisibleText(page, 'No checks yet')).toBeVisible();
  await captureScreen(page, 'check-empty');

  await page.getByRole('textbox', { name: 'ASIN or product link' }).fill('12345');
  await clickButton(page, 'Check listing');
  await captureScreen(page, 'check-invalid');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'ASIN or product link' }).fill('B0ABCDE123');
  await clickButton(page, 'Check listing');
  await captureScreen(page, 'check-offline');
  await context.setOffline(false);

  await clickButton(page, 'Paste listing text instead');
  await captureScreen(page, 'check-paste-empty');
  await page.getByRole('textbox', { name: 'Listing text' }).fill(PASTED_TEXT);
  await captureScreen(page, 'check-paste');
  await clickButton(page, 'Correct or add fields');
  await page.getByRole('textbox', { name: 'Star rating' }).fill('45');
  await clickButton(page, 'Check this text');
  await captureScreen(page, 'check-paste-fields', { height: 1500 });

  await page.getByRole('textbox', { name: 'Star rating' }).clear();
  await clickButton(page, 'Check this text');
  await expect(getVisibleText(page, 'Start here')).toBeVisible();
  await captureScreen(page, 'check-result-pasted');
  await clickButton(page, /^Reviews/);
  await captureScreen(page, 'check-additions');
  await clickButton(page, 'Close');

  await clickButton(page, 'Fix this listing');
  await clickButton(page, 'Fix all');
  await clickButton(page, 'Use these changes');
  await clickButton(page, 'Save to history');
  await expect(getVisibleText(page, 'Score over time')).toBeVisible();
  await captureScreen(page, 'check-result-improved');
});

test('check results', async ({ page, user }) => {
  await seedChecks(user);
  await signIn(page, user);
  await openRoute(page, '/check');
  await expect(getVisibleText(page, /B0ABCDE123/)).toBeVisible();
  await captureScreen(page, 'check-history');

  await clickButton(page, /B0ABCDE123/);
  await expect(getVisibleText(page, 'Start here')).toBeVisible();
  await captureScreen(page, 'check-result');
  await captureScreen(page, 'check-result-full', { height: 3700 });

  await clickButton(page, 'Back');
  await clickButton(page, /Kids Water Bottle/);
  await getVisibleText(page, /^Changes count only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-score-history');

  await openCheck(page, user, 'B0PARENT01');
  await captureScreen(page, 'check-variations');
  await openCheck(page, user, 'B0UNKNOWN1');
  await captureScreen(page, 'check-not-found');
  await setFaults([{ service: 'amazon', mode: 'error', urlPart: 'keywords' }]);
  await openCheck(page, user, 'B0ABCDE123', 'IT');
  await captureScreen(page, 'check-result-partial');
  await setFaults([{ service: 'amazon', mode: 'error' }]);
  await openCheck(page, user, 'B0ABCDE123');
  await captureScreen(page, 'check-failed');
});

test('listing editor', async ({ page, user }) => {
  await signIn(page, user);
  await openCheck(page, user, 'B0ABCDE123');
  await clickButton(page, 'Fix this listing');
  await captureScreen(page, 'editor');

  await clickButton(page, /^Fix: /);
  await clickButton(page, /Details$/);
  await captureScreen(page, 'editor-full', { height: 3000 });

  await clickButton(page, 'Undo last change');
  await clickButton(page, 'Fix all');
  await captureScreen(page, 'editor-fix-all');
  await clickButton(page, 'Close');

  await clickButton(page, 'AI rewrite');
  await expect(page.getByRole('button', { name: 'Use this text' })).toBeVisible();
  await captureScreen(page, 'editor-rewrite');
  await clickButton(page, 'Use this text');
  await captureScreen(page, 'editor-rewritten');
});

test("a linked seller's own offer", async ({ page, user }) => {
  await seedSeller(user);
  await user.api.updateSettings({ assistantWriteAllowed: true });
  await signIn(page, user);
  await openRoute(page, '/offers');
  await openRoute(page, '/check?asin=B0CREAM001&marketplace=DE');
  await clickButton(page, /^Bullet points/);
  const heading = page.getByRole('heading', { name: 'Bullet points' });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(75);
  await captureScreen(page, 'check-result-category');
  await clickButton(page, 'Fix this listing');
  await clickButton(page, /^Fix: /);
  await captureScreen(page, 'editor-own-offer');

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'My offers' })).toBeVisible();
  await clickButton(page, 'Back');
  await setSellerCondition(user, {
    type: 'suppressed',
    sku: 'NV-BOARD-40',
    marketplace: 'UK',
    isActive: true,
  });
  await openCheck(page, user, 'B0BOARD001');
  await captureScreen(page, 'check-result-suppressed');
  await clickButton(page, 'Remove from history');
  await captureScreen(page, 'check-remove');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('tablist')).toBeVisible();

  await setFaults([{ service: 'amazon', mode: 'stall' }]);
  await openRoute(page, '/check?asin=B0BOARD001&marketplace=UK');
  await expect(page.getByRole('heading', { name: 'Listing check' })).toBeVisible();
  await captureScreen(page, 'check-progress');
  await clickButton(page, 'Back');
  await captureScreen(page, 'check-linked');
});
