import { describe, expect, it } from 'vitest';
import { runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import { setSellerCondition, setSellerOptions } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createWatchedSeller } from '../../../dev/testing/watchedSeller';
import { sendUserNotifications } from '../notifications/sendNotifications';
import { getSellerContext } from '../seller/access';
import { storeSkuSalesState } from '../seller/salesStore';

const BOTTLE = 'NV-BOTTLE-750';
const backend = await setUpTestBackend();

async function setOnlyTopSeller({ context }, sku, asin) {
  await storeSkuSalesState(await getSellerContext(context), 'DE', {
    latest: { rows: [{ sku, asin, revenue: 4_200, unitCount: 150 }], readAtMs: 0 },
  });
}

it('reports the problems that the first sync finds in one push', async () => {
  const user = await backend.createUser();
  await user.api.registerPushToken({ token: 'ExponentPushToken[first-sync]' });
  await setSellerCondition(user, {
    type: 'suppressed',
    sku: BOTTLE,
    marketplace: 'DE',
    isActive: true,
  });
  await setSellerCondition(user, {
    type: 'outOfStock',
    sku: 'NV-YOGA-6MM',
    marketplace: 'DE',
    isActive: true,
  });

  await seedSeller(user, { marketplaces: ['DE'] });
  await runSellerSync(user);
  await sendUserNotifications(user.context);

  expect(backend.standIn.push.messages.filter(({ to }) => to.includes('first-sync'))).toMatchObject(
    [{ title: 'Now watching 7 offers', body: '2 alerts are waiting for you.' }],
  );
});

describe('suppression', () => {
  it('raises one alert with evidence and sales, and sends one push however often it repeats', async () => {
    const seller = await createWatchedSeller(backend);
    await setOnlyTopSeller(seller, BOTTLE, 'B0ABCDE123');
    await seller.setCondition('suppressed', BOTTLE);

    await seller.runOnce();
    await seller.runOnce();

    expect(await seller.listOpenAlerts()).toMatchObject([
      {
        conditions: [
          {
            asin: 'B0ABCDE123',
            skus: [BOTTLE],
            evidence: { isSearchOnly: true, issues: [{ code: '18320' }] },
            dailySales: { revenue: 140, unitCount: 5 },
          },
        ],
      },
    ]);
    expect(seller.listPushes()).toMatchObject([
      {
        title: 'Offer suppressed · DE',
        body: expect.stringContaining('usually sells about €140 a day.'),
        channelId: 'suppressed',
      },
    ]);
  });

  it('resolves, and alerts again on a recurrence, for an offer that is no top seller', async () => {
    const seller = await createWatchedSeller(backend);
    const descriptions = [];

    for (const isActive of [true, false, true]) {
      await seller.setCondition('suppressed', 'NV-BOTTLE-500/FBM#2', { isActive });
      await seller.runOnce();
      descriptions.push(...(await seller.describeOpenAlerts()));
    }

    expect(descriptions).toEqual([
      'suppressed DE v1',
      'suppressed DE v1 resolved',
      'suppressed DE v2',
    ]);
    expect(seller.listPushes()).toHaveLength(2);
  });

  it('alerts by SKU for a listing without a summary, and not again when it gains an ASIN', async () => {
    const seller = await createWatchedSeller(backend);
    await setOnlyTopSeller(seller, BOTTLE, 'B0ABCDE123');
    await seller.setCondition('noSummary', 'ML-CREAM-75');
    await seller.runOnce();

    await seller.setCondition('noSummary', 'ML-CREAM-75', { isActive: false });
    await seller.setCondition('suppressed', 'ML-CREAM-75');
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
    expect(seller.listPushes()).toMatchObject([{ body: 'ML-CREAM-75' }]);
  });

  it('keeps one alert when a suppressed listing loses its summary', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', BOTTLE);
    await seller.runOnce();

    await seller.setCondition('noSummary', BOTTLE);
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
  });

  it('ends the alert of a deleted offer', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', 'ML-CREAM-75');
    await seller.runOnce();

    await setSellerOptions(seller, { offerCount: 6 });
    await seller.runOnce();

    expect(await seller.listOpenAlerts()).toMatchObject([
      { timeline: [{ kind: 'raised' }, { kind: 'removed' }] },
    ]);
  });
});

describe('stock', () => {
  it('raises one alert for an empty Pan-EU pool, and no Buy Box alert', async () => {
    const seller = await createWatchedSeller(backend, { marketplaces: ['DE', 'UK', 'FR'] });
    await seller.setCondition('outOfStock', BOTTLE);
    await seller.setCondition('buyBoxLost', BOTTLE);

    await seller.runOnce();
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['outOfStock DE,FR v1']);
  });

  it('alerts only when every SKU of a top seller is empty', async () => {
    const seller = await createWatchedSeller(backend);
    await setOnlyTopSeller(seller, 'NV-BOTTLE-500', 'B0ABCDE500');
    await seller.setCondition('outOfStock', BOTTLE);
    await seller.setCondition('outOfStock', 'NV-BOTTLE-500');
    await seller.runOnce();
    expect(await seller.describeOpenAlerts()).toEqual([]);

    await seller.setCondition('outOfStock', 'NV-BOTTLE-500/FBM#2');
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['outOfStock DE v1']);
  });

  it('resolves the alert of a product that is no longer a top seller', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('outOfStock', BOTTLE);
    await seller.runOnce();
    await setOnlyTopSeller(seller, 'NV-BOARD-40', 'B0BOARD001');

    await seller.setCondition('outOfStock', BOTTLE, { isActive: false });
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['outOfStock DE v1 resolved']);
  });
});

it('confirms a lost Buy Box on the second run, except where its batch entry fails', async () => {
  const seller = await createWatchedSeller(backend);
  await seller.setCondition('buyBoxLost', 'ML-CREAM-75');
  await seller.setCondition('buyBoxLost', BOTTLE);
  await seller.runOnce();
  expect(await seller.describeOpenAlerts()).toEqual([]);

  await seller.setCondition('pricingError', BOTTLE);
  await seller.runOnce();

  expect(await seller.listOpenAlerts()).toMatchObject([
    { type: 'buyBoxLost', conditions: [{ asin: 'B0CREAM001' }] },
  ]);
});

it('alerts again when a dismissed Buy Box loss reaches another marketplace', async () => {
  const seller = await createWatchedSeller(backend, { marketplaces: ['DE', 'UK'] });
  await seller.setCondition('buyBoxLost', BOTTLE);
  await seller.runOnce();
  await seller.runOnce();
  const [{ id: alertId }] = await seller.listOpenAlerts();
  await seller.api.dismissAlert({ alertId, version: 1 });

  await seller.setCondition('buyBoxLost', BOTTLE, { marketplace: 'UK' });
  await seller.runOnce();
  await seller.runOnce();

  expect(await seller.describeOpenAlerts()).toEqual(['buyBoxLost DE,UK v2']);
});

describe('failed reads', () => {
  it('neither raise nor resolve an alert, whatever the fault', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('suppressed', BOTTLE);
    await seller.runOnce();
    await seller.setCondition('suppressed', BOTTLE, { isActive: false });
    await seller.setCondition('outOfStock', 'NV-YOGA-6MM');

    for (const mode of ['error', 'throttle', 'forbidden', 'malformed']) {
      backend.standIn.faults[0] = { service: 'amazon', mode };
      await seller.runOnce();
    }

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
  });

  it('leave stock unknown when only the inventory fails, and mark the check as partial', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.setCondition('outOfStock', 'NV-YOGA-6MM');
    await seller.setCondition('suppressed', BOTTLE);
    backend.standIn.faults.push({
      service: 'amazon',
      mode: 'forbidden',
      urlPart: '/fba/inventory',
    });

    await seller.runOnce();
    await seller.runOnce();

    expect(await seller.describeOpenAlerts()).toEqual(['suppressed DE v1']);
    expect(await seller.api.getWatchStatus()).toMatchObject({ isPartial: true, hasOutage: false });
  });
});
