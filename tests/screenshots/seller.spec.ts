import { setSyncStatus } from '@shelfgrade/backend/src/seller/syncStatus';
import { runOfferChecks, runSellerSync, seedSeller } from '../../dev/seed/seedSeller';
import { expireSellerGrant, setSellerCondition } from '../../dev/seed/sellerControls';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

async function captureWithText(page, text, screenName, options) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, screenName, options);
}

test('linking', async ({ page, user }) => {
  await signIn(page, user);
  await captureWithText(page, 'Link seller account', 'home-unlinked');
  await openRoute(page, '/offers');
  await captureWithText(page, 'Link your seller account to get this', 'offers-unlinked');
  await openRoute(page, '/seller-link?failure=consentRefused');
  await captureWithText(page, 'Your account wasn’t linked', 'seller-link-refused');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openRoute(page, '/seller-link?amazonCallbackUri=uri&amazonState=state');
  await captureWithText(page, 'Confirm your Amazon link', 'seller-link-renewal');
});

test('the first sync', async ({ page, user }) => {
  await setFaults([{ service: 'amazon', mode: 'forbidden', urlPart: 'marketplaceIds' }]);
  await seedSeller(user);
  await setSyncStatus(user.context, 'pending');
  await signIn(page, user);
  await captureWithText(page, 'Getting your figures', 'home-first-sync');
});

test('a linked seller', async ({ page, context, user }) => {
  await setSellerCondition(user, {
    type: 'suppressed',
    sku: 'NV-BOTTLE-750',
    marketplace: 'DE',
    isActive: true,
  });
  await seedSeller(user);
  await signIn(page, user);
  await captureWithText(page, 'Sales, last 30 days', 'home-all');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'home-marketplace');

  await openRoute(page, '/issues');
  await captureWithText(page, 'Next step', 'issues', { height: 1_100 });
  await openRoute(page, '/offers');
  await captureWithText(page, 'Provisional until', 'offers-provisional');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await runOfferChecks(user);
  await openRoute(page, '/offers');
  await captureWithText(page, 'most to gain first', 'offers');
  await page.getByRole('textbox').fill('kettle');
  await captureWithText(page, 'No matching offer', 'offers-no-match');

  await openRoute(page, '/settings');
  await captureWithText(page, 'Norvik Home', 'seller-settings');
  await page.getByRole('button', { name: 'Unlink seller account' }).click();
  await captureWithText(page, 'Watching stops.', 'seller-unlink');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openRoute(page, '/check');
  await page.getByRole('button', { name: 'Choose my product' }).click();
  await captureWithText(page, 'B0ABCDE123', 'product-picker');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await context.setOffline(true);
  await captureWithText(page, "You're offline", 'home-offline-sales');
  await openRoute(page, '/issues?marketplace=FR');
  await captureWithText(page, 'No connection', 'issues-offline');
});

test('a failed sync, too many offers and an expired link', async ({ page, user }) => {
  await seedSeller(user, { marketplaces: ['SE'], offerCount: 1_001 });
  await setFaults([{ service: 'amazon', mode: 'forbidden' }]);
  await runSellerSync(user);
  await setFaults([]);
  await signIn(page, user);
  await captureWithText(page, 'Amazon isn’t answering', 'home-sync-failed');
  await openRoute(page, '/issues');
  await captureWithText(page, 'No open issues', 'issues-empty');

  await expireSellerGrant(user);
  await runSellerSync(user);
  await page.goto('/');
  await captureWithText(page, 'Your Amazon link has expired', 'home-link-expired');
});
