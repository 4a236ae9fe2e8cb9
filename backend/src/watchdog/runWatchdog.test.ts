import { HOUR_MS, MINUTE_MS } from '@shelfgrade/core/time';
import { describe, expect, it } from 'vitest';
import { setCondition } from '../../../dev/mock-server/seller/conditions';
import { runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import {
  getStandInSellerId,
  revokeSellerGrant,
  setSellerOptions,
} from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createWatchedSeller } from '../../../dev/testing/watchedSeller';
import { scheduleWatchdogRuns } from './functions';
import { runWatchdog } from './runWatchdog';
import { getTermListReference } from './termStore';

const BOTTLE = 'NV-BOTTLE-750';
const backend = await setUpTestBackend();

/** Returns a context that awaits `onResponse` with the operation's name after each Amazon response. */
function interceptAmazon(context, onResponse) {
  const callOperation = async (access, request) => {
    const body = await context.amazon.callOperation(access, request);
    await onResponse(request.operation.name);
    return body;
  };
  return { ...context, amazon: { ...context.amazon, callOperation } };
}

describe('concurrent runs', () => {
  it('raise one alert and send one push', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', BOTTLE);

    await Promise.all([seller.runOnce(), seller.runOnce(), seller.runOnce()]);

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
    expect(seller.listPushes()).toHaveLength(1);
  });

  it('discard the outdated readings of a run whose lease expired', async () => {
    const seller = await createWatchedSeller(backend);
    const stalledContext = interceptAmazon(seller.context, async (operationName) => {
      if (operationName === 'getInventorySummaries') {
        backend.setNowMs(Date.now() + 10 * MINUTE_MS);
        await seller.setCondition('suppressed', BOTTLE);
        await seller.runOnce();
      }
    });

    await runWatchdog(stalledContext);

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
  });

  it('do not bring back an alert that is dismissed while one is running', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', BOTTLE);
    await seller.runOnce();
    const [{ id: alertId }] = await seller.listOpenAlerts();

    await runWatchdog(
      interceptAmazon(
        seller.context,
        (operationName) =>
          operationName === 'getInventorySummaries' &&
          seller.api.dismissAlert({ alertId, version: 1 }),
      ),
    );
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual([]);
  });

  it('store nothing after the seller unlinks', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', BOTTLE);
    await seller.runOnce();

    await runWatchdog(
      interceptAmazon(
        seller.context,
        (operationName) => operationName === 'getInventorySummaries' && seller.api.unlinkSeller(),
      ),
    );

    expect(await Promise.all([seller.listOpenAlerts(), seller.api.listTrackedTerms()])).toEqual([
      [],
      [],
    ]);
  });
});

it('does not confirm a Buy Box loss through a task that is delivered twice', async () => {
  const seller = await createWatchedSeller(backend);
  await seller.setCondition('buyBoxLost', BOTTLE);
  const payloads = [];
  await scheduleWatchdogRuns({
    ...backend.dependencies,
    taskQueue: { enqueueTask: async (_name, payload) => payloads.push(payload) },
  });
  const payload = payloads.find(({ uid }) => uid === seller.uid);

  await backend.dependencies.taskQueue.enqueueTask('runWatchdog', payload);
  await backend.dependencies.taskQueue.enqueueTask('runWatchdog', payload);
  expect(await seller.describeOpenAlerts()).toEqual([]);
  await seller.runOnce();

  expect(await seller.describeOpenAlerts()).toEqual(['buyBoxLost DE v1']);
});

describe('a catalogue that does not fit in one run', () => {
  async function countAlertsPerRun(type, slowOperationName, durationMs, runCount) {
    const seller = await createWatchedSeller(backend);
    await setSellerOptions(seller, { offerCount: 60 });
    await seller.runOnce();
    await seller.setCondition(type, 'NV-YOGA-6MM');
    await seller.setCondition(type, 'ZZ-00052');
    const slowContext = interceptAmazon(seller.context, (operationName) =>
      backend.setNowMs(
        seller.context.getNowMs() + (operationName === slowOperationName ? durationMs : 0),
      ),
    );
    const alertCounts = [];
    while (alertCounts.length < runCount) {
      await runWatchdog(slowContext);
      alertCounts.push((await seller.listOpenAlerts()).length);
    }
    return alertCounts;
  }

  it("reads a top seller's Buy Box on every run, and the last of three batches on the third", async () => {
    expect(await countAlertsPerRun('buyBoxLost', 'getListingOffersBatch', 60_000, 4)).toEqual([
      0, 1, 1, 2,
    ]);
  });

  it("reads a top seller's listing first, and resumes the scan on the next run", async () => {
    expect(await countAlertsPerRun('suppressed', 'searchListingsItems', 30_000, 2)).toEqual([1, 2]);
  });
});

it('stores 120 simultaneous alerts, pages them and sends one summary', async () => {
  const seller = await createWatchedSeller(backend);
  await setSellerOptions(seller, { offerCount: 127 });
  for (let index = 0; index < 120; index += 1) {
    setCondition(backend.standIn, getStandInSellerId(seller.uid), {
      type: 'suppressed',
      sku: `ZZ-${String(index).padStart(5, '0')}`,
      marketplace: 'DE',
      isActive: true,
    });
  }

  await seller.runOnce();

  const pages = [await seller.api.listAlerts({ state: 'open' })];
  while (pages.at(-1).nextCursor) {
    pages.push(await seller.api.listAlerts({ state: 'open', cursor: pages.at(-1).nextCursor }));
  }
  expect(new Set(pages.flatMap(({ alerts }) => alerts.map(({ id }) => id))).size).toBe(120);
  expect(pages[0].typeCounts).toContainEqual({ type: 'suppressed', count: 120 });
  expect(seller.listPushes()).toMatchObject([
    { title: '120 new alerts', body: 'Offer suppressed (120)', data: { screen: 'home' } },
  ]);
});

it('reports an hour without a successful read once, until a read succeeds', async () => {
  const startMs = Date.now();
  backend.setNowMs(startMs);
  const seller = await createWatchedSeller(backend);
  backend.standIn.faults.push({ service: 'amazon', mode: 'forbidden' });
  const runAtMinute = async (minute) => {
    backend.setNowMs(startMs + minute * MINUTE_MS);
    await seller.runOnce();
    return [(await seller.api.getWatchStatus()).hasOutage, seller.listPushes().length];
  };

  expect(await runAtMinute(59)).toEqual([false, 0]);
  expect(await runAtMinute(60)).toEqual([true, 1]);
  expect(await runAtMinute(70)).toEqual([true, 1]);
  backend.standIn.faults.length = 0;
  expect(await runAtMinute(80)).toEqual([false, 1]);
});

it('says once that watching has stopped, and keeps the alerts through a renewal', async () => {
  const seller = await createWatchedSeller(backend);
  await seller.setCondition('suppressed', BOTTLE);
  await seller.runOnce();

  await revokeSellerGrant(seller);
  await seller.runOnce();
  await seller.runOnce();
  await seedSeller(seller);
  await seller.runOnce();

  expect(seller.listPushes().map(({ title }) => title)).toEqual([
    'Offer suppressed · DE',
    'Watching has stopped',
  ]);
  expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
});

describe('tracked terms', () => {
  const TARGET = { term: 'trinkflasche edelstahl isoliert', asin: 'B0ABCDE123', marketplace: 'DE' };

  it('start with one per top seller, and a removed one stays removed', async () => {
    const seller = await createWatchedSeller(backend);
    const { term } = (await seller.api.listTrackedTerms()).find(({ asin }) => asin === TARGET.asin);

    await seller.api.removeTrackedTerm({ ...TARGET, term });
    await runSellerSync(seller);

    expect((await seller.api.listTrackedTerms()).map(({ asin }) => asin).sort()).toEqual([
      'B0BOARD001',
      'B0LAMP0001',
      'B0YOGA0001',
    ]);
  });

  it('alert at the next four-hourly search after leaving page 1, until they are removed', async () => {
    const seller = await createWatchedSeller(backend, { offerCount: 0 });
    await setSellerOptions(seller, { offerCount: 1 });
    await seller.api.addTrackedTerm(TARGET);
    await seller.api.addTrackedTerm({ ...TARGET, term: 'yogamatte' });
    await seller.setCondition('rankDrop', BOTTLE);
    await seller.runOnce();
    expect(await seller.describeOpenAlerts()).toEqual([]);

    backend.setNowMs(Date.now() + 4 * HOUR_MS);
    await seller.runOnce();
    expect(await seller.listOpenAlerts()).toMatchObject([{ term: TARGET.term }]);
    await seller.api.removeTrackedTerm(TARGET);

    expect(await seller.describeOpenAlerts()).toEqual(['rankDrop DE v1 resolved']);
  });

  it('are stored once whatever their letter case and spacing', async () => {
    const seller = await createWatchedSeller(backend, { offerCount: 0 });
    await seller.api.addTrackedTerm(TARGET);

    const terms = await seller.api.addTrackedTerm({
      ...TARGET,
      term: ' Trinkflasche  EDELSTAHL isoliert ',
    });

    expect(terms).toMatchObject([{ ...TARGET, isOnFirstPage: true }]);
  });

  it('accept the 100th and refuse the 101st', async () => {
    const seller = await createWatchedSeller(backend, { offerCount: 0 });
    const terms = Array.from({ length: 99 }, (_, index) => ({
      ...TARGET,
      term: `term ${index}`,
      title: '',
      isOnFirstPage: false,
    }));
    await getTermListReference(seller.context).set({ terms, hasMainTerms: true });

    expect(await seller.api.addTrackedTerm({ ...TARGET, term: 'a'.repeat(100) })).toHaveLength(100);
    await expect(seller.api.addTrackedTerm(TARGET)).rejects.toThrow('trackedTermLimitReached');
  });

  it('refuse an empty or overlong term and a marketplace outside the link', async () => {
    const { api } = await createWatchedSeller(backend, { offerCount: 0 });

    await expect(api.addTrackedTerm({ ...TARGET, term: ' ' })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
    await expect(api.addTrackedTerm({ ...TARGET, term: 'a'.repeat(101) })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
    await expect(api.addTrackedTerm({ ...TARGET, marketplace: 'FR' })).rejects.toThrow(
      'termMarketplaceNotLinked',
    );
  });

  it('and the watch status are out of reach of another user', async () => {
    const seller = await createWatchedSeller(backend, { offerCount: 0 });
    await seller.api.addTrackedTerm(TARGET);
    const { api } = await backend.createUser();

    await api.removeTrackedTerm(TARGET);

    await expect(api.addTrackedTerm(TARGET)).rejects.toThrow('sellerLinkRequired');
    expect(await api.listTrackedTerms()).toEqual([]);
    expect(await api.getWatchStatus()).toMatchObject({ checkedAtMs: null });
    expect(await seller.api.listTrackedTerms()).toHaveLength(1);
  });
});
