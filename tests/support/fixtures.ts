import { test as base, expect } from '@playwright/test';
import { createDevUser } from '../../dev/seed/devUser';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getStackUrls } from '../../dev/stack/addresses';
import { createInProcessDependencies } from '../../dev/stack/inProcessDependencies';

const urls = getStackUrls();

/** The backend, in the test's process, on the running stack's emulators and stand-in server. */
export const dependencies = createInProcessDependencies(urls);

/** Replaces the stand-in server's faults. They are cleared after each test. */
export async function setFaults(faults) {
  await fetch(`${urls.standIn}/control/faults`, { method: 'PUT', body: JSON.stringify(faults) });
}

export async function listStandInRequests() {
  return (await fetch(`${urls.standIn}/control/requests`)).json();
}

/** Sets a value that steers a device stand-in of the browser preview. */
export function setPreviewValue(page, name, value) {
  return page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`preview.${name}`, value],
  );
}

/** Earlier screens stay in the document, hidden. This matches text on the current screen only. */
export function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

/** Opens `route` as a link inside the app does, without reloading the page. */
export function openRoute(page, route) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('preview:navigate', { detail })),
    route,
  );
}

export async function signIn(page, user) {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export const test = base.extend({
  standInUrl: urls.standIn,
  /** A new account without a seller link. `await seedSeller(user)` links one. */
  user: async ({ standInUrl }, use) => {
    await use(await createDevUser(dependencies, standInUrl));
  },
  page: async ({ page }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await use(page);
    await setFaults([]);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
