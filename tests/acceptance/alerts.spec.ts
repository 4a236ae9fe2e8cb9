import { sendUserNotifications } from '@shelfgrade/backend/src/notifications/sendNotifications';
import { listingCheckContract } from '@shelfgrade/core/checks';
import { createDevUser } from '../../dev/seed/devUser';
import { runWatchdogNow } from '../../dev/seed/runWatchdogNow';
import { seedSeller } from '../../dev/seed/seedSeller';
import { setSellerCondition } from '../../dev/seed/sellerControls';
import { getStackUrls } from '../../dev/stack/addresses';
import { createInProcessDependencies } from '../../dev/stack/inProcessDependencies';
import { expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';
import { startTouchDrag } from '../support/startTouchDrag';

function getSuppressionCard(page) {
  return page.getByRole('button', { name: /^Hidden from search/ });
}

async function swipeCard(card, movement = { deltaX: -220 }) {
  const liftFinger = await startTouchDrag(card, movement);
  await liftFinger();
}

test('acceptance 6: a suppression alerts and notifies, and a swipe dismisses it for good', async ({
  page,
  user,
  standInUrl,
}) => {
  await seedSeller(user, { marketplaces: ['DE'] });
  await signIn(page, user);
  page.on('dialog', (dialog) => dialog.accept());
  await Promise.all([
    page.waitForResponse(/registerPushToken/),
    page.getByRole('button', { name: 'Turn on notifications' }).click(),
  ]);

  const controlPage = await page.context().newPage();
  await controlPage.goto(`${standInUrl}/control`);
  const suppressionButton = controlPage
    .getByRole('region', { name: user.email })
    .getByRole('row', { name: 'DE NV-BOTTLE-750' })
    .getByRole('button', { name: 'Suppressed' });

  // The banner is short-lived, and can appear before the control page has reloaded.
  await Promise.all([
    suppressionButton.click(),
    page.getByRole('button', { name: 'Notification: Offer suppressed · DE' }).click(),
  ]);
  await expect(page.getByRole('heading', { name: 'How to fix it' })).toBeVisible();
  await page.goBack();
  await swipeCard(getSuppressionCard(page));

  await expect(getSuppressionCard(page)).toBeHidden();
  await expect
    .poll(async () => (await user.api.listAlerts({ state: 'dismissed' })).alerts)
    .toMatchObject([{ type: 'suppressed' }]);
  await runWatchdogNow(user.context);
  expect((await user.api.listAlerts({ state: 'open' })).alerts).toEqual([]);
  await page.reload();
  await expect(getVisibleText(page, 'Nothing needs you right now')).toBeVisible();
});

test('a card survives scrolling, an offline swipe and an undone swipe', async ({ page, user }) => {
  await setSellerCondition(user, {
    type: 'suppressed',
    sku: 'NV-BOTTLE-750',
    marketplace: 'DE',
    isActive: true,
  });
  await seedSeller(user, { marketplaces: ['DE'] });
  await page.setViewportSize({ width: 390, height: 600 });
  await signIn(page, user);
  const card = getSuppressionCard(page);

  await swipeCard(card, { deltaX: -130, deltaY: 240 });
  await expect.poll(async () => (await card.boundingBox()).y).toBeGreaterThan(380);

  await page.context().setOffline(true);
  await swipeCard(card);
  await expect(getVisibleText(page, 'This needs a connection.')).toBeVisible();
  await expect.poll(async () => (await card.boundingBox()).x).toBeGreaterThan(0);

  await page.context().setOffline(false);
  await swipeCard(card);
  await expect(card).toBeHidden();
  await Promise.all([
    page.waitForResponse(/restoreAlert/),
    page.getByRole('button', { name: 'Undo' }).click(),
  ]);

  await expect(card).toBeVisible();
  expect((await user.api.listAlerts({ state: 'open' })).alerts).toMatchObject([
    { timeline: [{ kind: 'raised' }, { kind: 'dismissed' }, { kind: 'restored' }] },
  ]);
});

test('acceptance 7: a job that finishes at 23:00 sends no notification until 07:00', async ({
  page,
  user,
  standInUrl,
}) => {
  await user.api.updateSettings({ quietStart: '12:00', quietEnd: '13:00' });
  await signIn(page, user);
  await openRoute(page, '/settings');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'Start and end' }).click();
  await page.getByRole('textbox', { name: 'Start' }).fill('22h');
  await page.getByRole('textbox', { name: 'End' }).fill('7');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await user.api.getAccount()).settings)
    .toMatchObject({ quietStart: '22:00', quietEnd: '07:00' });

  // The emulator's job worker runs on real time, so the night passes in a database that it does not watch.
  let nowMs = Date.parse('2027-01-07T23:00+01:00');
  const nightUser = await createDevUser(
    { ...createInProcessDependencies(getStackUrls(), 'demo-quiet-hours'), getNowMs: () => nowMs },
    standInUrl,
  );
  const token = `ExponentPushToken[${nightUser.uid}]`;
  await nightUser.api.updateSettings((await user.api.getAccount()).settings);
  await nightUser.api.registerPushToken({ token });
  await nightUser.completeJob(listingCheckContract, {
    source: 'text',
    listing: { marketplace: 'UK', title: 'Steel water bottle' },
  });
  const listPushesAt = async (time) => {
    nowMs = Date.parse(time);
    await sendUserNotifications(nightUser.context);
    return (await fetch(`${standInUrl}/control/pushes?token=${token}`)).json();
  };

  expect(await listPushesAt('2027-01-07T23:01+01:00')).toEqual([]);
  expect(await listPushesAt('2027-01-08T06:59+01:00')).toEqual([]);
  expect(await listPushesAt('2027-01-08T07:00+01:00')).toMatchObject([
    { title: 'Your result is ready' },
  ]);
});
