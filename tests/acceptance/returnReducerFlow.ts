import { expect, getVisibleText } from '../support/fixtures';

/** Starts on the Tools tab. Turns Amazon's return topics and pasted reasons into changes. */
export async function runReturnReducerFlow(page) {
  await page
    .getByRole('button', { name: /^Return reducer/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: /ASIN/ }).fill('https://www.amazon.co.uk/dp/B0ABCDE123');
  await page
    .getByRole('textbox', { name: 'Your return reasons' })
    .fill('3x lid leaks\nAPPAREL_TOO_LARGE');
  await page.getByRole('button', { name: 'Find the causes' }).click();

  await expect(page.getByRole('heading', { name: 'Lid leaks' })).toBeVisible();
  await expect(getVisibleText(page, '3 returns')).toBeVisible();
  await expect(getVisibleText(page, '31% of category returns')).toBeVisible();
  await expect(getVisibleText(page, 'Change the packaging')).toBeVisible();
  await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
  await page.getByRole('button', { name: 'Copy Lid leaks' }).click();
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
}
