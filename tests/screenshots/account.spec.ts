import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';

test('sign-in screens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'sign-up-invalid');

  await openRoute(page, '/reset-password');
  await captureScreen(page, 'reset-password');
});

test('settings screens', async ({ page, user }) => {
  await signIn(page, user);
  await openRoute(page, '/settings');
  await expect(getVisibleText(page, 'Your plan')).toBeVisible();
  await captureScreen(page, 'settings', { height: 1_900 });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings-deletion');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Theme' }).click();
  await captureScreen(page, 'settings-theme');
  await page.getByRole('button', { name: 'Close' }).click();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('button', { name: 'About Shelfgrade' }).click();
  await captureScreen(page, 'about');

  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await captureScreen(page, 'licenses');

  await page.reload();
  await expect(getVisibleText(page, 'Shelfgrade is locked')).toBeVisible();
  await captureScreen(page, 'lock');
});
