import { getWatchStateReference } from '@shelfgrade/backend/src/watchdog/watchState';
import { listingCheckContract } from '@shelfgrade/core/checks';
import { HOUR_MS } from '@shelfgrade/core/time';
import { runWatchdogNow } from '../../dev/seed/runWatchdogNow';
import { seedAlerts } from '../../dev/seed/seedAlerts';
import { seedSeller } from '../../dev/seed/seedSeller';
import { setSellerCondition } from '../../dev/seed/sellerControls';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';
import { startTouchDrag } from '../support/startTouchDrag';

test('alert screens', async ({ page, user, standInUrl }) => {
  await seedSeller(user);
  await user.completeJob(listingCheckContract, {
    source: 'text',
    listing: { marketplace: 'UK', title: 'Steel water bottle' },
  });
  await seedAlerts(user);
  await signIn(page, user);
  await expect(getVisibleText(page, 'Hidden from search')).toBeVisible();
  await captureScreen(page, 'alerts-permission');
  page.on('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await captureScreen(page, 'alerts-home', { height: 1600 });

  const liftFinger = await startTouchDrag(page.getByRole('button', { name: /^Buy Box lost/ }), {
    deltaX: -135,
  });
  await page.screenshot({ path: 'output/screenshots/alerts-swipe.light.png' });
  await liftFinger();
  await page.getByRole('button', { name: 'Undo' }).click();

  for (const type of ['suppressed', 'outOfStock', 'rankDrop', 'buyBoxLost']) {
    const { alerts } = await user.api.listAlerts({ state: 'open', type });
    await openRoute(page, `/alerts/${alerts[0].id}`);
    await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    await captureScreen(page, `alert-${type}`, { height: 1400 });
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await openRoute(page, '/alerts/handled');
  await expect(getVisibleText(page, 'It is back in stock.')).toBeVisible();
  await captureScreen(page, 'alerts-handled');

  await openRoute(page, '/tracked-terms');
  await expect(getVisibleText(page, 'Your terms')).toBeVisible();
  await captureScreen(page, 'tracked-terms');
  await page.getByRole('button', { name: 'Track', exact: true }).click();
  await captureScreen(page, 'tracked-terms-invalid');

  await page.setViewportSize({ width: 900, height: 1400 });
  await page.goto(`${standInUrl}/control`);
  await page.screenshot({ path: 'output/screenshots/control-page.png' });
});

test('alert states', async ({ page, user }) => {
  await seedSeller(user, { marketplaces: ['DE'] });
  await page.addInitScript(() => localStorage.setItem('preview.pushPermission', 'denied'));
  await signIn(page, user);
  await expect(getVisibleText(page, 'Nothing needs you right now')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
  await openRoute(page, '/alerts/handled');
  await expect(getVisibleText(page, 'Nothing handled yet')).toBeVisible();
  await captureScreen(page, 'alerts-handled-empty');
  await openRoute(page, '/alerts/deleted');
  await expect(getVisibleText(page, 'This is no longer available.')).toBeVisible();
  await captureScreen(page, 'alert-failed');

  for (const isActive of [true, false]) {
    await setSellerCondition(user, {
      type: 'suppressed',
      sku: 'NV-BOARD-40',
      marketplace: 'DE',
      isActive,
    });
    await runWatchdogNow(user.context);
  }
  const pastMs = Date.now() - 2 * HOUR_MS;
  await getWatchStateReference(user.context).update({
    checkedAtMs: pastMs,
    watchedSinceMs: pastMs,
  });
  await page.goto('/');
  await expect(getVisibleText(page, "We can't check your offers")).toBeVisible();
  await captureScreen(page, 'alerts-outage-resolved');

  await page.context().setOffline(true);
  await captureScreen(page, 'alerts-offline');
  await openRoute(page, '/tracked-terms');
  await captureScreen(page, 'tracked-terms-offline');
  await page.context().setOffline(false);

  await openRoute(page, '/settings');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await captureScreen(page, 'notification-settings', { height: 1700 });
  await page.getByRole('button', { name: 'Start and end' }).click();
  await page.getByRole('textbox', { name: 'End' }).fill('25');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'quiet-hours');
});
