import { seedSeller } from '../../dev/seed/seedSeller';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function openToolsTab(page, user) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Tools' }).click();
}

async function returnToToolsTab(page) {
  await clickButton(page, /^Back$/);
  await expect(page.getByRole('textbox').first()).toBeVisible();
  await clickButton(page, /^Back$/);
}

function enterProduct(page, asin) {
  return page.getByRole('textbox', { name: /ASIN/ }).fill(`https://www.amazon.co.uk/dp/${asin}`);
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Registers one flow for each text tool. Two flows share a sign-in. */
export function registerTextToolTests() {
  test('the index check ranks and tracks terms, and the category check finds a misplaced product', async ({
    page,
    user,
  }) => {
    await seedSeller(user);
    await openToolsTab(page, user);
    await clickButton(page, /^Index check/);
    await enterProduct(page, 'B0ABCDE123');
    await page.getByRole('textbox', { name: 'Search terms' }).fill('Norvik forest\ntoddler beaker');
    await clickButton(page, 'Check terms');

    await expect(page.getByRole('heading', { name: 'Found for 1 of 2 terms' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Position 1' })).toBeVisible();
    await expect(
      getVisibleText(page, /first 20 results of Amazon's catalogue search/),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Not in the listing: toddler, beaker')).toBeVisible();
    await clickButton(page, /^Track.*norvik forest/);
    await expect(page.getByRole('button', { name: /^Stop tracking.*norvik forest/ })).toBeVisible();

    await returnToToolsTab(page);
    await clickButton(page, /^Category check/);
    await enterProduct(page, 'B0LAMP0001');
    await clickButton(page, 'Check category');

    await expect(page.getByRole('heading', { name: 'Probably in the wrong place' })).toBeVisible();
    await clickButton(page, 'Copy Category');
    expect(await readClipboard(page)).toContain('Lighting > Indoor Lighting > Desk Lamps');
  });

  test('the text check writes safer wording, and the shopping-AI check the sentences to add', async ({
    page,
    user,
  }) => {
    await openToolsTab(page, user);
    await clickButton(page, /^Text check/);
    await page
      .getByRole('textbox', { name: 'Your text' })
      .fill('An eco-friendly belt with a Velcro strap. Relieves back pain.');
    await clickButton(page, 'Check text');

    await expect(page.getByRole('heading', { name: '3 risky phrases' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Medical claim' })).toBeVisible();
    await page.getByRole('radio', { name: 'Safer version' }).click();
    await clickButton(page, 'Copy Safer version');
    expect(await readClipboard(page)).toBe(
      'A belt with a hook-and-loop strap. Relieves back pain.',
    );

    await returnToToolsTab(page);
    await clickButton(page, /^Shopping-AI check/);
    await enterProduct(page, 'B0ABCDE123');
    await clickButton(page, 'Check answers');

    await expect(page.getByRole('heading', { name: '4 of 8 questions answered' })).toBeVisible();
    await expect(getVisibleText(page, 'It is 26 cm tall and 7.8 cm wide.')).toBeVisible();
    await expect(getVisibleText(page, 'Made in [country].')).toBeVisible();
    await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
  });
}
