import { captureScreen } from '../support/captureScreen';
import { expect, openRoute, signIn, test } from '../support/fixtures';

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
  await captureScreen(page, 'tabs');
  await openRoute(page, '/settings');
  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Theme' }).click();
  await captureScreen(page, 'settings-theme');
});
