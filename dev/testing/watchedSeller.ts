import { sendUserNotifications } from '@shelfgrade/backend/src/notifications/sendNotifications';
import { runWatchdog } from '@shelfgrade/backend/src/watchdog/runWatchdog';
import { isAlertResolved, listAlertMarketplaces, type Alert } from '@shelfgrade/core/alerts';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { ReceivedPush } from '../mock-server/push/routes';
import type { Condition } from '../mock-server/seller/conditions';
import type { SellerOptions } from '../mock-server/seller/state';
import type { DevUser } from '../seed/devUser';
import { seedSeller } from '../seed/seedSeller';
import { setSellerCondition } from '../seed/sellerControls';
import type { TestBackend } from './testBackend';

interface WatchedSeller extends DevUser {
  token: string;
  setCondition: (
    type: Condition['type'],
    sku: string,
    options?: { marketplace?: Marketplace; isActive?: boolean },
  ) => Promise<void>;
  /** Runs the watchdog once and sends the due notifications. */
  runOnce: () => Promise<void>;
  listOpenAlerts: () => Promise<Alert[]>;
  /** Returns each open alert as text such as "outOfStock DE,FR v1 resolved". */
  describeOpenAlerts: () => Promise<string[]>;
  /** Returns the pushes that the seller's device received after the first sync's summary. */
  listPushes: () => ReceivedPush[];
}

function describeAlert(alert: Alert): string {
  const marketplaces = alert.type === 'jobDone' ? [] : listAlertMarketplaces(alert);
  return `${alert.type} ${marketplaces.join()} v${alert.version}${isAlertResolved(alert) ? ' resolved' : ''}`;
}

/** Returns a linked seller with a registered device, after the first watchdog run. */
export async function createWatchedSeller(
  backend: TestBackend,
  options: SellerOptions = {},
): Promise<WatchedSeller> {
  const user = await backend.createUser();
  const token = `ExponentPushToken[${user.uid}]`;
  await seedSeller(user, { marketplaces: ['DE'], ...options });
  await sendUserNotifications(user.context);
  await user.api.registerPushToken({ token });
  const listOpenAlerts = async (): Promise<Alert[]> =>
    (await user.api.listAlerts({ state: 'open' })).alerts;

  return {
    ...user,
    token,
    listOpenAlerts,
    setCondition: (type, sku, { marketplace = 'DE', isActive = true } = {}) =>
      setSellerCondition(user, { type, sku, marketplace, isActive }),
    runOnce: async () => {
      await runWatchdog(user.context);
      await sendUserNotifications(user.context);
    },
    describeOpenAlerts: async () => (await listOpenAlerts()).map(describeAlert),
    listPushes: () => backend.standIn.push.messages.filter(({ to }) => to === token),
  };
}
