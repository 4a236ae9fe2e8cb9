import { seedSeller } from '../../dev/seed/seedSeller';
import {
  expect,
  getVisibleText,
  listStandInRequests,
  openRoute,
  signIn,
  test,
} from '../support/fixtures';
import { fillFields, LONG_KEYWORD_TEXT, scanBarcode } from '../support/toolActions';
import { runReturnReducerFlow } from './returnReducerFlow';
import { registerTextToolTests } from './textToolFlows';

/** Fees depend on the date, so the browser's clock starts on a day of the 2026 peak rates. */
const RATE_CARD_TIME = '2027-01-07T12:00:00Z';

async function openToolsTab(page, user) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Tools' }).click();
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function expectFigures(page, names) {
  for (const name of names) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
}

async function chooseProduct(page, sku) {
  await pressButton(page, 'Choose my product');
  await page.getByRole('dialog').getByRole('textbox').fill(sku);
  const offerButtons = page.getByRole('dialog').getByRole('button', { name: 'UK' });
  await expect(offerButtons).toHaveCount(1);
  await offerButtons.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function countLookups(code) {
  return (await listStandInRequests()).filter(({ url }) => url.includes(`identifiers=${code}`))
    .length;
}

test('the calculators and the keyword tool work in airplane mode', async ({
  page,
  context,
  user,
}) => {
  await page.clock.setSystemTime(RATE_CARD_TIME);
  await openToolsTab(page, user);
  await context.setOffline(true);

  await test.step('acceptance check 3: fees show profit, margin and break-even', async () => {
    await pressButton(page, 'Fees and profit');
    await page.getByRole('radio', { name: 'Germany' }).click();
    await fillFields(page, { 'Selling price': '24.99', 'Unit cost': '6' });
    await expect(page.getByRole('button', { name: 'Size: Standard parcel' })).toBeVisible();
    await expectFigures(page, ['Profit per unit: €7.40', 'Margin: 35.2%', 'Break-even: €14.27']);
  });

  await test.step('PPC continues from the fee result', async () => {
    await pressButton(page, 'PPC');
    await fillFields(page, { 'Target ACOS': '25', 'Conversion rate': '12' });
    await expectFigures(page, ['Break-even ACOS: 29.6%', 'Highest bid: €0.75']);
    await pressButton(page, 'Back');
  });

  await test.step('a deal shows its profit and the extra units', async () => {
    await pressButton(page, /^Deal/);
    await fillFields(page, { Discount: '20', 'Units sold a day': '10' });
    await expectFigures(page, ['Profit per unit: €3.80', 'Extra units needed: +74']);
    await pressButton(page, 'Back');
  });

  await test.step('a coupon shows its profit and the extra units', async () => {
    await pressButton(page, /^Coupon/);
    await page.getByRole('radio', { name: 'Money off' }).click();
    await fillFields(page, { Discount: '5', 'Runs for': '7' });
    await expectFigures(page, ['Profit per unit: €3.80', 'Extra units needed: +68']);
  });

  await test.step('reorder shows the reorder point and the order date', async () => {
    await openRoute(page, '/reorder?dailySales=10&stock=500&inbound=100');
    await expectFigures(page, ['Reorder point: 440', 'Days of cover: 60', 'Units to order: 600']);
    await expect(getVisibleText(page, '23 Jan 2027')).toBeVisible();
  });

  await test.step('acceptance check 4: keywords lose duplicates and fit 249 bytes', async () => {
    await openRoute(page, '/keywords');
    await fillFields(page, { Keywords: LONG_KEYWORD_TEXT });
    await expect(getVisibleText(page, '300 bytes typed')).toBeVisible();
    await expect(getVisibleText(page, '232 / 249 bytes')).toBeVisible();
    await expect(getVisibleText(page, "1 word didn't fit in 249 bytes")).toBeVisible();
    await pressButton(page, 'Copy Search terms');
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(
        /^thermosflasche wasserflasche isolierkanne .* fahrradflasche büro .* pulverbeschichtet$/,
      );
  });
});

test('a scanned product leads to a market check and its fees', async ({ page, user }) => {
  await page.clock.setSystemTime(RATE_CARD_TIME);
  await openToolsTab(page, user);
  await pressButton(page, 'Scanner');
  const previousLookupCount = await countLookups('4006381333931');

  await test.step('acceptance check 5: only a valid code is looked up', async () => {
    await scanBarcode(page, '4006381333931');
    await expect(getVisibleText(page, 'Valid code', { exact: true })).toBeVisible();
    await expect(getVisibleText(page, 'B0ABCDE123')).toBeVisible();

    await pressButton(page, 'Scan another');
    await scanBarcode(page, '4006381333932');
    await expect(getVisibleText(page, 'Invalid code')).toBeVisible();
  });

  await test.step('the market check compares two marketplaces', async () => {
    await scanBarcode(page, '4006381333931');
    await pressButton(page, 'Market check');
    await page.getByRole('checkbox', { name: 'Germany' }).click();
    await pressButton(page, 'Check the market');
    await page.getByRole('radio', { name: /^Germany.*fees/ }).click();
    await expect(page.getByRole('heading', { name: 'High demand' })).toBeVisible();
    await expectFigures(page, ['Typical: €21.49']);
  });

  await test.step('the fee calculator starts from the typical price and size', async () => {
    await pressButton(page, 'Work out my profit');
    await fillFields(page, { 'Unit cost': '5' });
    await expectFigures(page, ['Profit per unit: €6.11']);
  });

  expect(await countLookups('4006381333931')).toBe(previousLookupCount + 1);
  expect(await countLookups('4006381333932')).toBe(0);
});

test("a seller's product fills the calculators, which store its cost", async ({ page, user }) => {
  await seedSeller(user, { marketplaces: ['UK'] });
  await openToolsTab(page, user);
  await pressButton(page, 'Fees and profit');

  await chooseProduct(page, 'NV-YOGA-6MM');
  await expect(page.getByRole('textbox', { name: 'Selling price' })).toHaveValue('28.99');
  await expect(page.getByRole('textbox', { name: 'Packaged weight' })).toHaveValue('1100');
  await fillFields(page, { 'Unit cost': '7,75' });
  await pressButton(page, 'Save cost for this product');

  await expect(getVisibleText(page, 'Saved for every calculator')).toBeVisible();
  expect(await user.api.getUnitCost({ sku: 'NV-YOGA-6MM', currency: 'GBP' })).toBe(7.75);

  await openRoute(page, '/reorder');
  await chooseProduct(page, 'NV-YOGA-6MM');
  await expect(page.getByRole('heading', { name: 'Your dates' })).toBeVisible();
});

test('the return reducer turns causes into changes', async ({ page, user }) => {
  await openToolsTab(page, user);
  await runReturnReducerFlow(page);
});

registerTextToolTests();
