import { marketCheckContract } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { seedSeller } from '../../dev/seed/seedSeller';
import { captureScreen } from '../support/captureScreen';
import {
  expect,
  getVisibleText,
  openRoute,
  setFaults,
  setPreviewValue,
  signIn,
  test,
} from '../support/fixtures';
import { fillFields, LONG_KEYWORD_TEXT, scanBarcode } from '../support/toolActions';

test('calculator and keyword screens', async ({ page, user }) => {
  await seedSeller(user);
  await signIn(page, user);
  await openRoute(page, '/fees');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await captureScreen(page, 'fees-empty');
  await fillFields(page, { 'Selling price': '24.99', 'Unit cost': '6' });
  await captureScreen(page, 'fees', { height: 1400 });

  await openRoute(page, '/ppc');
  await captureScreen(page, 'ppc', { height: 1100 });
  await openRoute(page, '/deal');
  await fillFields(page, { 'Units sold a day': '10' });
  await captureScreen(page, 'deal', { height: 1400 });
  await openRoute(page, '/coupon');
  await expect(page.getByRole('heading', { name: 'Coupon' })).toBeVisible();
  await fillFields(page, { Discount: '60' });
  await captureScreen(page, 'coupon-loss', { height: 1400 });
  await page.getByRole('radio', { name: 'Poland' }).click();
  await fillFields(page, { Discount: '-5' });
  await captureScreen(page, 'coupon-missing-rates', { height: 1400 });

  await openRoute(
    page,
    '/fees?marketplace=UK&sku=NV-LAMP-10W&title=LED Desk Lamp&price=20.49&categoryId=home-products&lengthCm=20&widthCm=15&heightCm=8&weightG=350',
  );
  await expect(page.getByRole('heading', { name: 'Fees and profit' })).toBeVisible();
  await fillFields(page, { 'Unit cost': '11' });
  await page.getByRole('button', { name: 'More costs' }).click();
  await captureScreen(page, 'fees-loss', { height: 2000 });
  await page.getByRole('radio', { name: 'I ship it myself' }).click();
  await fillFields(page, { 'Selling price': '29.99', 'Your postage': '3.9' });
  await captureScreen(page, 'fees-merchant', { height: 2000 });

  await openRoute(page, '/reorder?sku=NV-BOTTLE-750&dailySales=12.5&stock=240');
  await captureScreen(page, 'reorder', { height: 1100 });

  await openRoute(page, '/keywords');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await captureScreen(page, 'keywords-empty');
  await page.getByRole('button', { name: 'Brand and prohibited words' }).click();
  await fillFields(page, {
    Keywords: `best norvik trinkflasche ${LONG_KEYWORD_TEXT}`,
    'Product title (optional)': 'Edelstahl Trinkflasche 750 ml',
    'Your brand (optional)': 'Norvik',
  });
  await captureScreen(page, 'keywords', { height: 1500 });
});

test('scanner screens', async ({ page, context, user }) => {
  const scanAnotherCode = async (code) => {
    await page.getByRole('button', { name: 'Scan another' }).click();
    await scanBarcode(page, code);
  };
  await signIn(page, user);
  await openRoute(page, '/scanner');
  await captureScreen(page, 'scanner');
  await scanBarcode(page, '4006381333932');
  await captureScreen(page, 'scanner-invalid');
  await scanBarcode(page, '4260000000028');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await expect(getVisibleText(page, 'B0YOGA0002')).toBeVisible();
  await captureScreen(page, 'scanner-matches');
  await scanAnotherCode('5901234123457');
  await expect(getVisibleText(page, 'Not listed')).toBeVisible();
  await captureScreen(page, 'scanner-not-listed');
  await context.setOffline(true);
  await scanAnotherCode('96385074');
  await captureScreen(page, 'scanner-offline');
  await context.setOffline(false);

  await setPreviewValue(page, 'cameraPermission', 'denied');
  await page.reload();
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page, 'scanner-denied');
});

test('market check screens and the Tools tab', async ({ page, user }) => {
  await signIn(page, user);
  await openRoute(page, '/tool-results');
  await expect(getVisibleText(page, 'No results yet')).toBeVisible();
  await captureScreen(page, 'tool-results-empty');

  await openRoute(page, '/market-check');
  await captureScreen(page, 'market-check-photo');
  await page.getByRole('radio', { name: 'From text' }).click();
  await page.getByRole('button', { name: 'Check the market' }).click();
  await captureScreen(page, 'market-check-invalid');
  await fillFields(page, { Product: '???' });
  await setFaults([{ service: 'ai', mode: 'slow' }]);
  await page.getByRole('button', { name: 'Check the market' }).click();
  await expect(getVisibleText(page, 'Checking the market')).toBeVisible();
  await captureScreen(page, 'market-check-running');
  await expect(getVisibleText(page, 'Which product is it?')).toBeVisible();
  await captureScreen(page, 'market-check-not-recognized');

  await setFaults([{ service: 'amazon', mode: 'error', urlPart: MARKETPLACE_DETAILS.IT.id }]);
  const { job } = await user.completeJob(marketCheckContract, {
    text: 'yoga mat',
    marketplaces: ['DE', 'UK', 'FR', 'BE', 'IT'],
  });
  await openRoute(page, `/market-check/${job.id}`);
  await expect(getVisibleText(page, 'Price band')).toBeVisible();
  await captureScreen(page, 'market-check', { height: 1600 });
  await page.getByRole('radio', { name: 'Belgium' }).click();
  await captureScreen(page, 'market-check-no-fees', { height: 1600 });
  await page.getByRole('radio', { name: 'Italy' }).click();
  await captureScreen(page, 'market-check-marketplace-failed');

  await openRoute(page, '/tool-results');
  await captureScreen(page, 'tool-results');
  await openRoute(page, '/tools');
  await captureScreen(page, 'tools');
  await captureScreen(page, 'tools-full', { height: 1600 });
});
