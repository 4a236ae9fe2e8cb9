import { DAY_MS, HOUR_MS } from '@shelfgrade/core/time';
import { describe, expect, it, vi } from 'vitest';
import { runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import { setSellerOptions } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { listStoredOffers } from './offerStore';
import { listSkuSales } from './salesStore';

vi.mock('firebase-functions/logger');

const backend = await setUpTestBackend();
const NOW_MS = Date.parse('2027-01-07T12:00Z');

async function createSeller(options, nowMs = NOW_MS) {
  backend.setNowMs(nowMs);
  const user = await backend.createUser({ taskQueue: { enqueueTask: vi.fn(async () => {}) } });
  await seedSeller(user, { marketplaces: ['DE'], ...options });
  return user;
}

function countRequests(method, urlPart) {
  return backend.standIn.requests.filter(
    (request) => request.method === method && request.url.includes(urlPart),
  ).length;
}

async function listTopSkus(user) {
  return (await listSkuSales(user.context))
    .filter(({ isTopSeller }) => isTopSeller)
    .map(({ sku }) => sku);
}

describe('daily sales', () => {
  it("ends on each marketplace's own date", async () => {
    const user = await createSeller(
      { marketplaces: ['DE', 'UK'] },
      Date.parse('2027-01-07T23:30Z'),
    );

    const { marketplaces } = await user.api.getSellerDashboard();

    expect(
      marketplaces.map(({ sales: { days } }) => [days[0].date, days.at(-1).date, days.length]),
    ).toEqual([
      ['2026-11-10', '2027-01-08', 60],
      ['2026-11-09', '2027-01-07', 60],
    ]);
  });

  it('gives each end of the interval its own UTC offset across a daylight-saving change', async () => {
    await createSeller({}, Date.parse('2027-04-10T12:00Z'));

    const { url } = backend.standIn.requests.find((request) =>
      request.url.includes('orderMetrics'),
    );

    expect(new URL(url).searchParams.get('interval')).toBe(
      '2027-02-10T00:00:00+01:00--2027-04-11T00:00:00+02:00',
    );
  });
});

describe('marketplaces', () => {
  it('follows a seller who leaves one and joins another', async () => {
    const user = await createSeller({ offerCount: 1 });
    await setSellerOptions(user, { marketplaces: ['UK'] });

    await runSellerSync(user);

    expect((await user.api.getSellerDashboard()).link).toMatchObject({
      marketplaces: ['UK'],
      region: 'uk',
    });
    expect(await listStoredOffers(user.context)).toMatchObject([{ marketplace: 'UK' }]);
  });

  it('leaves one without offers or sales off the dashboard', async () => {
    const user = await createSeller({ offerCount: 0 });

    expect(await user.api.getSellerDashboard()).toMatchObject({
      syncStatus: 'done',
      marketplaces: [],
    });
  });

  it('stores 1,000 of 1,001 offers and reports that more exist', async () => {
    const user = await createSeller({ offerCount: 1_001 });

    const { marketplaces } = await user.api.getSellerDashboard();

    expect(marketplaces[0].offers).toMatchObject({ offerCount: 1_000, hasMoreOffers: true });
  });
});

describe('when Amazon fails', () => {
  it.each(['error', 'throttle', 'malformed'])(
    'keeps the last data and its timestamp after the fault %s',
    async (mode) => {
      const user = await createSeller();
      const { marketplaces } = await user.api.getSellerDashboard();
      backend.setNowMs(NOW_MS + HOUR_MS);
      backend.standIn.faults.push({ service: 'amazon', mode });

      await runSellerSync(user);

      expect(await user.api.getSellerDashboard()).toMatchObject({
        link: { status: 'linked' },
        syncStatus: 'failed',
        marketplaces,
      });
    },
  );

  it('keeps every offer when the second page fails', async () => {
    const user = await createSeller({ offerCount: 25 });
    backend.standIn.faults.push({ service: 'amazon', mode: 'error', urlPart: 'pageToken' });

    await runSellerSync(user);

    expect(await listStoredOffers(user.context)).toHaveLength(25);
  });

  it('syncs the other marketplaces and leaves the failed one unknown', async () => {
    backend.standIn.faults.push({
      service: 'amazon',
      mode: 'forbidden',
      urlPart: 'A1F83G8C2ARO7P',
    });
    const user = await createSeller({ marketplaces: ['DE', 'UK'] });

    expect((await user.api.getSellerDashboard()).marketplaces).toMatchObject([
      { marketplace: 'DE', offers: { offerCount: 7 } },
      { marketplace: 'UK', offers: undefined, sales: undefined },
    ]);
  });

  it('stores FBA stock as unknown, not as zero', async () => {
    backend.standIn.faults.push({
      service: 'amazon',
      mode: 'malformed',
      urlPart: '/fba/inventory',
    });
    const user = await createSeller({ offerCount: 1 });

    const [offer] = await listStoredOffers(user.context);

    expect([offer.sku, offer.stockCount]).toEqual(['NV-BOTTLE-750', undefined]);
  });

  it('starts one sync for repeated taps on retry', async () => {
    backend.standIn.faults.push({ service: 'amazon', mode: 'forbidden', urlPart: '/listings/' });
    const user = await createSeller();

    await user.api.retrySellerSync();
    await user.api.retrySellerSync();

    expect(user.context.taskQueue.enqueueTask.mock.calls).toEqual([
      ['syncSeller', { uid: user.uid }],
    ]);
  });
});

describe('sales by SKU', () => {
  const TOP_SKUS = ['NV-BOTTLE-750', 'NV-YOGA-6MM', 'NV-BOARD-40', 'NV-LAMP-10W'];

  it('come from one report a day', async () => {
    const user = await createSeller();
    backend.setNowMs(NOW_MS + HOUR_MS);

    await runSellerSync(user);

    expect(await listTopSkus(user)).toEqual(TOP_SKUS);
    expect([countRequests('POST', '/reports'), countRequests('GET', '&sku=')]).toEqual([1, 0]);
  });

  it.each(['IN_QUEUE', 'FATAL'])(
    'come from order metrics, with the same figures, when the first report is %s',
    async (reportStatus) => {
      const [user, userWithReport] = await Promise.all([
        createSeller({ reportStatus }),
        createSeller(),
      ]);

      expect(await listTopSkus(user)).toEqual(TOP_SKUS);
      expect(await listSkuSales(user.context)).toEqual(await listSkuSales(userWithReport.context));
    },
  );

  it('stay unknown until order metrics have covered every SKU', async () => {
    const user = await createSeller({ reportStatus: 'FATAL', offerCount: 31 });
    expect((await listStoredOffers(user.context))[0].sales).toBeUndefined();

    await runSellerSync(user);

    expect(await listSkuSales(user.context)).toHaveLength(31);
    expect(countRequests('GET', '&sku=')).toBe(31);
  });

  it('keep the last result while one report queues for hours and then fails', async () => {
    const user = await createSeller();
    const sales = await listSkuSales(user.context);

    for (const [hourCount, reportStatus] of [
      [0, 'IN_QUEUE'],
      [4, 'IN_QUEUE'],
      [8, 'FATAL'],
    ]) {
      backend.setNowMs(NOW_MS + DAY_MS + hourCount * HOUR_MS);
      await setSellerOptions(user, { reportStatus });
      await runSellerSync(user);
    }

    expect(await listSkuSales(user.context)).toEqual(sales);
    expect(countRequests('POST', '/reports')).toBe(2);
  });
});
