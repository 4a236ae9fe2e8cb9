import { runWatchdog } from '@shelfgrade/backend/src/watchdog/runWatchdog';
import { createDevUser } from '../../dev/seed/devUser';
import { seedSeller } from '../../dev/seed/seedSeller';
import { setSellerCondition } from '../../dev/seed/sellerControls';
import { dependencies } from '../support/fixtures';

const MARKETPLACES = ['DE', 'UK', 'FR', 'BE', 'IE'];
const USUAL_OFFER_COUNT = 500;
const USUAL_ALERT_COUNT = 5;

/** Returns a linked seller with `alertCount` open alerts and as many dismissed ones. */
export async function createSizedSeller(standInUrl, sizeFactor) {
  const offerCount = USUAL_OFFER_COUNT * sizeFactor;
  const alertCount = USUAL_ALERT_COUNT * sizeFactor;
  // The tasks that a first sync enqueues would run during the measurements.
  const taskQueue = { enqueueTask: async () => {} };
  const user = await createDevUser({ ...dependencies, taskQueue }, standInUrl);
  await seedSeller(user, {
    marketplaces: MARKETPLACES,
    offerCount: offerCount / MARKETPLACES.length,
  });

  for (let index = 0; index < 2 * alertCount; index += 1) {
    const sku = `ZZ-${String(index).padStart(5, '0')}`;
    await setSellerCondition(user, { type: 'suppressed', sku, marketplace: 'DE', isActive: true });
  }
  await runWatchdog(user.context);
  for (let index = 0; index < alertCount; index += 1) {
    const [{ id, version }] = (await user.api.listAlerts({ state: 'open' })).alerts;
    await user.api.dismissAlert({ alertId: id, version });
  }
  return { user, offerCount, alertCount };
}
