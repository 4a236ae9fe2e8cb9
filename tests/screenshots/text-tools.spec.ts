import {
  categoryCheckContract,
  indexCheckContract,
  shoppingAiCheckContract,
  textCheckContract,
} from '@shelfgrade/core/text-tools';
import { createDevUser } from '../../dev/seed/devUser';
import { seedSeller } from '../../dev/seed/seedSeller';
import { captureScreen } from '../support/captureScreen';
import { dependencies, expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';

const bottle = { asin: 'B0ABCDE123', marketplace: 'UK' };
const RISKY_TEXT =
  'Our best-selling back support is made of eco-friendly neoprene and closes with a wide Velcro strap. It relieves lower back pain and comes with a 2 year warranty. Order now!';

async function captureResult(page, user, { name, path, contract, input, expectedText, height }) {
  const { job } = await user.completeJob(contract, input);
  await openRoute(page, `${path}/${job.id}`);
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name, { height });
}

test('text tools', async ({ page, user, context }) => {
  test.slow();
  await seedSeller(user);
  await signIn(page, user);
  await openRoute(page, '/index-check');
  await page.getByRole('button', { name: 'Check terms' }).click();
  await captureScreen(page, 'index-check-invalid');

  const index = { path: '/index-check', contract: indexCheckContract };
  const text = { path: '/text-check', contract: textCheckContract };
  const category = { path: '/category-check', contract: categoryCheckContract };
  const terms = [
    'water bottle',
    'insulated steel bottle for hot and cold drinks',
    'canteen',
    'toddler beaker',
    'bottle with filter',
  ];
  for (const result of [
    {
      ...index,
      name: 'index-check-result',
      input: { product: bottle, terms },
      expectedText: /^Found for/,
      height: 1100,
    },
    {
      path: '/shopping-ai-check',
      contract: shoppingAiCheckContract,
      name: 'shopping-ai-result',
      input: { source: 'amazon', product: bottle },
      expectedText: 'questions answered',
      height: 1600,
    },
    {
      ...text,
      name: 'text-check-result',
      input: { source: 'text', marketplace: 'UK', text: RISKY_TEXT },
      expectedText: 'risky phrases',
      height: 1900,
    },
    {
      ...text,
      name: 'text-check-clean',
      input: { source: 'amazon', product: { ...bottle, asin: 'B0BOARD001' } },
      expectedText: 'No risky wording found',
    },
    {
      ...category,
      name: 'category-check-differs',
      input: { product: { ...bottle, asin: 'B0LAMP0001' } },
      expectedText: 'Probably in the wrong place',
      height: 1300,
    },
    {
      ...category,
      name: 'category-check-matches',
      input: { product: bottle },
      expectedText: 'In the right place',
    },
    {
      ...category,
      name: 'category-check-failed',
      input: { product: { ...bottle, asin: 'B0UNKNOWN0' } },
      expectedText: 'Product not found',
    },
  ]) {
    await captureResult(page, user, result);
  }

  for (const name of ['category-check', 'shopping-ai-check', 'text-check']) {
    await openRoute(page, `/${name}`);
    await captureScreen(page, `${name}-form`);
  }
  await page.getByRole('textbox', { name: 'Your text' }).fill(RISKY_TEXT);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Check text' }).click();
  await captureScreen(page, 'text-check-offline');
});

test('text tools without catalogue access', async ({ page, standInUrl }) => {
  const configuration = { ...dependencies.configuration, operatorRefreshToken: undefined };
  const user = await createDevUser({ ...dependencies, configuration }, standInUrl);
  await signIn(page, user);

  await captureResult(page, user, {
    name: 'index-check-unlinked',
    path: '/index-check',
    contract: indexCheckContract,
    input: { product: bottle, terms: ['water bottle', 'flask'] },
    expectedText: 'water bottle',
  });
});
