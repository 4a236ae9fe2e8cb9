import { listingCheckContract } from '@shelfgrade/core/checks';
import { JOB_KINDS } from '@shelfgrade/core/jobs';
import { HOUR_MS, MINUTE_MS } from '@shelfgrade/core/time';
import type { Condition } from '../mock-server/seller/conditions';
import type { DevUser } from './devUser';
import { runWatchdogNow } from './runWatchdogNow';
import { runSellerSync } from './seedSeller';
import { setSellerCondition } from './sellerControls';

type PastCondition = Condition & { ageMs: number };

const HANDLED_CONDITION: PastCondition = {
  type: 'outOfStock',
  sku: 'NV-LAMP-10W',
  marketplace: 'UK',
  isActive: true,
  ageMs: 30 * HOUR_MS,
};

/** Oldest first. */
const PAST_CONDITIONS: PastCondition[] = [
  { ...HANDLED_CONDITION, isActive: false, ageMs: 26 * HOUR_MS },
  { type: 'rankDrop', sku: 'NV-BOARD-40', marketplace: 'FR', isActive: true, ageMs: 7 * HOUR_MS },
  { type: 'outOfStock', sku: 'NV-YOGA-6MM', marketplace: 'UK', isActive: true, ageMs: 3 * HOUR_MS },
  { type: 'buyBoxLost', sku: 'NV-LAMP-10W', marketplace: 'DE', isActive: true, ageMs: 2 * HOUR_MS },
  { type: 'buyBoxLost', sku: 'NV-LAMP-10W', marketplace: 'FR', isActive: true, ageMs: HOUR_MS },
  {
    type: 'suppressed',
    sku: 'NV-BOTTLE-750',
    marketplace: 'DE',
    isActive: true,
    ageMs: 12 * MINUTE_MS,
  },
];

async function applyPastCondition(
  user: DevUser,
  { ageMs, ...condition }: PastCondition,
): Promise<void> {
  await setSellerCondition(user, condition);
  await runWatchdogNow({ ...user.context, getNowMs: () => user.context.getNowMs() - ageMs });
}

/** Gives a linked seller one alert of each type and a handled one, all raised by the real watchdog. */
export async function seedAlerts(user: DevUser): Promise<void> {
  const { jobs } = await user.api.listJobs({ kinds: [...JOB_KINDS], pageSize: 50 });
  for (const { id } of jobs.filter(({ isSeen }) => !isSeen)) {
    await user.api.markJobSeen({ jobId: id });
  }
  // This check stays unseen, which keeps its jobDone alert open.
  await user.completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin: 'B0CREAM001', marketplace: 'DE' },
  });

  await applyPastCondition(user, HANDLED_CONDITION);
  const { alerts } = await user.api.listAlerts({ state: 'open', type: 'outOfStock' });
  for (const condition of PAST_CONDITIONS) {
    await applyPastCondition(user, condition);
  }
  for (const { id, version } of alerts) {
    await user.api.dismissAlert({ alertId: id, version });
  }
  await runSellerSync(user);
  await runWatchdogNow(user.context);
}
