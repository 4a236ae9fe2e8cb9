import { runOfferChecks, runSellerSync, seedSeller } from '../../dev/seed/seedSeller';
import {
  expireSellerGrant,
  getStandInSellerId,
  setSellerOptions,
} from '../../dev/seed/sellerControls';
import { getStackUrls } from '../../dev/stack/addresses';
import { expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';

async function openConsentPage(page, buttonName) {
  const [consentPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return consentPage;
}

/** The app closes the consent page as soon as it redirects, so the click waits for no navigation. */
async function submitConsent(consentPage, user, buttonName) {
  await consentPage.getByLabel('Seller account').selectOption(getStandInSellerId(user.uid));
  await consentPage.getByRole('button', { name: buttonName }).dispatchEvent('click');
}

test('a seller cancels, refuses and then links, and the task queue syncs and scores the offers', async ({
  page,
  user,
}) => {
  await setSellerOptions(user, { marketplaces: ['DE', 'UK'], offerCount: 2 });
  await signIn(page, user);

  await (await openConsentPage(page, 'Link seller account')).close();
  await submitConsent(await openConsentPage(page, 'Link seller account'), user, 'Refuse');
  await expect(page.getByText('Access wasn’t granted on Amazon’s page.')).toBeVisible();
  await submitConsent(await openConsentPage(page, 'Try again'), user, 'Confirm');

  await expect(getVisibleText(page, '4 offers · see what to fix first')).toBeVisible();
  await expect(getVisibleText(page, /^€[\d,]+$/)).toBeVisible();
  await expect(getVisibleText(page, /^£[\d,]+$/)).toBeVisible();
  const listProvisionalFlags = async () =>
    (await user.api.listSellerProducts({})).items.flatMap(({ offers }) =>
      offers.map(({ audit }) => audit.isProvisional),
    );
  await expect.poll(listProvisionalFlags).toEqual([false, false, false, false]);
});

test('Home leads to a day, the issues and a check with the score of the offer list', async ({
  page,
  user,
}) => {
  await seedSeller(user, { marketplaces: ['DE', 'UK'] });
  await runOfferChecks(user);
  await signIn(page, user);

  await page.getByRole('radio', { name: 'Germany' }).click();
  const firstDay = (await user.api.getSellerDashboard()).marketplaces[0].sales.days[30];
  await page
    .getByRole('slider', { name: 'Sales per day' })
    .locator('canvas')
    .click({ position: { x: 3, y: 30 } });
  await expect(
    page.getByText(
      `€${Math.round(firstDay.revenue).toLocaleString('en-GB')} · ${firstDay.unitCount} units`,
    ),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Open issues: 2' }).click();
  await expect(page.getByText('The manufacturer’s contact details required')).toBeVisible();
  await expect(page.getByText('under Manage Your Compliance')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'My offers' }).click();
  await page.getByRole('radio', { name: 'Title too long · 3' }).click();
  await page.getByRole('textbox', { name: 'Search title, ASIN or SKU' }).fill('lampe');
  await expect(page.getByText('1 product', { exact: true })).toBeVisible();
  const offerRow = page.getByRole('button', { name: /^Germany/ });
  const scoreLabel = await offerRow.getByRole('img', { name: /^Score/ }).getAttribute('aria-label');
  await offerRow.click();
  await expect(page).toHaveURL(/\/checks\//);
  await expect(page.getByRole('img', { name: scoreLabel })).toBeVisible();
});

test('Home draws from the cache before any response, refreshes in one request and dates its data offline', async ({
  page,
  context,
  user,
}) => {
  await seedSeller(user, { marketplaces: ['DE'] });
  await signIn(page, user);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('syncedAtMs')),
  );
  const heldRoutes = [];
  await page.route(/\/api\/.*batch=1/, (route) => heldRoutes.push(route));

  await page.reload();

  await expect(page.getByText('Sales, last 30 days')).toBeVisible();
  await expect
    .poll(() => heldRoutes.map((route) => route.request().url()))
    .toEqual([expect.stringContaining('getSellerDashboard')]);
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText(/^Updated \d+ \w+, \d\d:\d\d$/)).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
});

test("an expired link is renewed through Amazon's login URI, and then unlinked", async ({
  page,
  request,
  user,
}) => {
  const { sellerId } = await seedSeller(user, { marketplaces: ['DE'], offerCount: 1 });
  await expireSellerGrant(user);
  await runSellerSync(user);
  await signIn(page, user);
  await expect(page.getByText('Your Amazon link has expired')).toBeVisible();
  await expect(page.getByText('Sales, last 30 days')).toBeHidden();

  const loginPage = await request.get(
    `${getStackUrls().standIn}/control/sellers/${sellerId}/renewal`,
  );
  const [, deepLinkPath] = (await loginPage.text()).match(/href="shelfgrade:\/([^"]+)"/);
  await openRoute(page, deepLinkPath.replaceAll('&amp;', '&'));
  await submitConsent(await openConsentPage(page, 'Continue to Amazon'), user, 'Confirm');
  await expect(getVisibleText(page, 'Sales, last 30 days')).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Unlink seller account' }).click();
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Manage Your Apps' })).toBeVisible();
  expect((await user.api.getSellerDashboard()).link).toBeNull();
});
