import { listingCheckContract } from '@shelfgrade/core/checks';
import { expect, it } from 'vitest';
import { seedAlerts } from '../../../dev/seed/seedAlerts';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createWatchedSeller } from '../../../dev/testing/watchedSeller';

const BOTTLE = 'NV-BOTTLE-750';
const backend = await setUpTestBackend();

async function createAlertedSeller() {
  const seller = await createWatchedSeller(backend);
  await seller.setCondition('suppressed', BOTTLE);
  await seller.runOnce();
  const [{ id: alertId }] = await seller.listOpenAlerts();
  return { seller, alertId };
}

it('moves an alert to the handled list and back, and ignores a double tap', async () => {
  const { seller, alertId } = await createAlertedSeller();

  await seller.api.dismissAlert({ alertId, version: 1 });
  await seller.api.dismissAlert({ alertId, version: 1 });
  expect((await seller.api.listAlerts({ state: 'dismissed' })).alerts).toMatchObject([
    { id: alertId },
  ]);
  await seller.api.restoreAlert({ alertId, version: 1 });

  expect(await seller.listOpenAlerts()).toMatchObject([
    { timeline: [{ kind: 'raised' }, { kind: 'dismissed' }, { kind: 'restored' }] },
  ]);
});

it('refuses a late dismissal of an alert that recurred', async () => {
  const { seller, alertId } = await createAlertedSeller();
  for (const isActive of [false, true]) {
    await seller.setCondition('suppressed', BOTTLE, { isActive });
    await seller.runOnce();
  }

  await expect(seller.api.dismissAlert({ alertId, version: 1 })).rejects.toThrow(
    'alertRaisedAgain',
  );

  expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v2']);
});

it("keeps a user's alerts out of reach of another user", async () => {
  const { alertId } = await createAlertedSeller();
  const { api } = await backend.createUser();

  expect((await api.listAlerts({ state: 'open' })).alerts).toEqual([]);
  await expect(api.getAlert({ alertId })).rejects.toThrow('notFound');
  await expect(api.dismissAlert({ alertId, version: 1 })).rejects.toThrow('notFound');
  await expect(api.restoreAlert({ alertId, version: 1 })).rejects.toThrow('notFound');
});

it.each([
  ['B0ABCDE123', 'done'],
  ['B0UNKNOWN0', 'failed'],
])('raises an alert for the check of %s, which is %s, until it is seen', async (asin, status) => {
  const { api, completeJob } = await backend.createUser();
  const { job } = await completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin, marketplace: 'DE' },
  });
  expect((await api.listAlerts({ state: 'open' })).alerts).toMatchObject([
    { type: 'jobDone', job: { id: job.id, status } },
  ]);

  await api.markJobSeen({ jobId: job.id });

  expect((await api.listAlerts({ state: 'open' })).alerts).toEqual([]);
});

it('lists the seeded alerts by sales at stake, and filters them by type', async () => {
  const seller = await createWatchedSeller(backend, { marketplaces: ['DE', 'UK', 'FR'] });

  await seedAlerts(seller);

  expect(await seller.describeOpenAlerts()).toEqual([
    'suppressed DE v1',
    'buyBoxLost DE,FR v2',
    'outOfStock UK v1',
    'rankDrop FR v1',
    expect.stringContaining('jobDone'),
  ]);
  expect((await seller.api.listAlerts({ state: 'open', type: 'outOfStock' })).alerts).toMatchObject(
    [{ type: 'outOfStock' }],
  );
});
