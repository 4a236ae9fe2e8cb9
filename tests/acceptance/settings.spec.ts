import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createFullAccount } from '../support/createFullAccount';
import { findDocumentPaths } from '../support/findDocumentPaths';
import { findEnglishTexts } from '../support/findEnglishTexts';
import { dependencies, expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';
import { listScreenRoutes } from '../support/listScreenRoutes';
import { setAppVisibility } from '../support/setAppVisibility';

/** Content rather than interface text: Amazon's own reason, and a topic named from buyers' words. */
const QUOTED_CONTENT_PATTERN = /^The main image is missing or incorrect|^Size$/;

async function switchToFrench(page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
}

test('acceptance 9: after two minutes in the background, the fingerprint prompt precedes any content', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openRoute(page, '/settings');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  const prompts = [];
  page.on('dialog', (dialog) => {
    prompts.push(dialog.message());
    return dialog.dismiss();
  });

  await setAppVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setAppVisibility(page, 'visible');

  await expect.poll(() => prompts).toEqual(['Fingerprint: Unlock Shelfgrade']);
  await expect(page.getByRole('heading')).toHaveText(['Shelfgrade is locked']);
});

test('acceptance 11: French applies to every screen and its history without a restart', async ({
  page,
  user,
}) => {
  test.slow();
  const account = await createFullAccount(user);
  await signIn(page, user);

  await switchToFrench(page);

  for (const route of listScreenRoutes(account)) {
    await page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('preview:replace', { detail })),
      route,
    );
    await expect(page.getByRole('progressbar', { name: 'Chargement' })).toHaveCount(0);
    expect.soft(await getVisibleText(page, 'Cela n’a pas fonctionné').count(), route).toBe(0);
    const englishTexts = await findEnglishTexts(page);
    expect
      .soft(
        englishTexts.filter((text) => !QUOTED_CONTENT_PATTERN.test(text)),
        route,
      )
      .toEqual([]);
  }
});

test('the language and time zone are stored on the account', async ({ page, user }) => {
  await user.api.updateSettings({ timeZone: 'Europe/London' });
  await signIn(page, user);

  await switchToFrench(page);

  await expect
    .poll(async () => (await user.api.getAccount()).settings)
    .toMatchObject({ locale: 'fr', timeZone: 'Europe/Berlin' });
});

test('a purchase through the fake Billing raises the AI quota on the server', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openRoute(page, '/settings');

  await page.getByRole('button', { name: 'Get Pro' }).click();

  await expect(getVisibleText(page, '0 of 1,000')).toBeVisible();
  expect((await user.api.getEntitlements()).planId).toBe('pro');
});

test('platform sign-in opens a session that survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('deleting an account that used every feature leaves its uid nowhere', async ({
  page,
  user,
}) => {
  await createFullAccount(user);
  expect((await findDocumentPaths(user.uid)).length).toBeGreaterThan(100);
  await signIn(page, user);
  await openRoute(page, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Forgot password?' })).toBeVisible();
  expect(await findDocumentPaths(user.uid)).toEqual([]);
  expect((await dependencies.auth.getUsers([{ uid: user.uid }])).users).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.uid);
});
