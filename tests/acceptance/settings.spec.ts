import { expect, signIn, test } from '../support/fixtures';

test('acceptance 11: French applies without a restart and is stored on the account', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect.poll(async () => (await user.api.getAccount()).settings.locale).toBe('fr');
});
