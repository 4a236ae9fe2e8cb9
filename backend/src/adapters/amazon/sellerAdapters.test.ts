import { describe, expect, it, vi } from 'vitest';
import { issueAuthorizationCode } from '../../../../dev/mock-server/amazon/grants';
import { setCondition } from '../../../../dev/mock-server/seller/conditions';
import { getStandInSeller } from '../../../../dev/mock-server/seller/state';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import { getFbaInventory } from './inventory';
import { getBuyBoxStatuses } from './listingOffers';
import { getListingsItem, listAllListings, patchListingsItem } from './listings';

const {
  standIn,
  dependencies: { amazon },
} = await setUpTestBackend();
const BOTTLE = { sku: 'NV-BOTTLE-750', marketplace: 'DE' };
const RESERVED_CHARACTER_OFFER = { sku: 'NV-BOTTLE-500/FBM#2', marketplace: 'DE' };

async function createAccess({ conditions = [], ...options } = {}) {
  const sellerId = `A${standIn.sellers.sellersById.size}`;
  Object.assign(getStandInSeller(standIn.sellers, sellerId), options);
  conditions.forEach((condition) =>
    setCondition(standIn, sellerId, { ...condition, isActive: true }),
  );
  const code = issueAuthorizationCode(standIn.grants, sellerId);
  return { sellerId, refreshToken: await amazon.exchangeAuthorizationCode(code, standIn.url) };
}

/** Returns a client that answers every request with `body`. */
function createStubClient(body) {
  return {
    callOperation: vi.fn(async (_access, { responseSchema }) => body && responseSchema.parse(body)),
  };
}

describe('listings', () => {
  it('follows pageToken through exactly 1,000 listings', async () => {
    const { items, isComplete } = await listAllListings(
      amazon,
      await createAccess({ offerCount: 1_000 }),
      { marketplace: 'DE' },
    );

    expect([items.length, isComplete]).toEqual([1_000, true]);
  });

  it('stops after 50 pages when Amazon repeats one page for ever', async () => {
    const client = createStubClient({
      numberOfResults: 30,
      pagination: { nextToken: 'again' },
      items: [{ sku: 'a' }],
    });

    const { items, isComplete } = await listAllListings(
      client,
      { sellerId: 'A' },
      { marketplace: 'DE' },
    );

    expect([items.length, isComplete, client.callOperation.mock.calls.length]).toEqual([
      1,
      false,
      50,
    ]);
  });

  it('does not read status 404 of a search as an empty catalogue', async () => {
    await expect(
      listAllListings(createStubClient(undefined), { sellerId: 'A' }, { marketplace: 'DE' }),
    ).rejects.toThrow('amazonUnavailable');
  });

  it('reads a SKU with reserved characters', async () => {
    expect(
      await getListingsItem(amazon, await createAccess(), RESERVED_CHARACTER_OFFER),
    ).toMatchObject({ asin: 'B0ABCDE500', fulfilmentChannel: 'merchant', merchantQuantity: 24 });
  });

  it.each([
    ['SEARCH_SUPPRESSED', BOTTLE, 'searchSuppressed'],
    ['an exemption', { sku: 'NV-YOGA-6MM', marketplace: 'UK' }, undefined],
    ['ATTRIBUTE_SUPPRESSED', { sku: 'NV-LAMP-10W', marketplace: 'FR' }, undefined],
  ])('classifies an issue with %s by its enforcement', async (_name, offer, suppression) => {
    const access = await createAccess({ conditions: [{ ...BOTTLE, type: 'suppressed' }] });

    expect((await getListingsItem(amazon, access, offer)).issues).toMatchObject([{ suppression }]);
  });
});

describe('patchListingsItem', () => {
  const TITLE = { value: 'Neuer Titel', language_tag: 'de_DE', marketplace_id: 'A1PA6795UKMFR9' };

  function patchTitle(access, title, mode) {
    return patchListingsItem(amazon, access, {
      ...RESERVED_CHARACTER_OFFER,
      productType: 'BOTTLE',
      mode,
      patches: [{ op: 'replace', path: '/attributes/item_name', value: [title] }],
    });
  }

  it.each([
    ['VALIDATION_PREVIEW', 'VALID', false],
    [undefined, 'ACCEPTED', true],
  ])('in mode %s returns %s, and changes the listing: %s', async (mode, status, isChanged) => {
    const access = await createAccess();

    expect(await patchTitle(access, TITLE, mode)).toEqual({ status, issues: [] });
    expect(
      (await getListingsItem(amazon, access, RESERVED_CHARACTER_OFFER)).title === 'Neuer Titel',
    ).toBe(isChanged);
  });

  it('returns INVALID from an HTTP 200 whose issue has a null code', async () => {
    expect(await patchTitle(await createAccess(), { value: 'Neuer Titel' })).toMatchObject({
      status: 'INVALID',
      issues: [{ code: undefined, severity: 'error' }],
    });
  });
});

describe('getFbaInventory', () => {
  it('percent-encodes nextToken and reads every page', async () => {
    expect(
      (
        await getFbaInventory(amazon, await createAccess({ offerCount: 107 }), {
          marketplace: 'DE',
        })
      ).size,
    ).toBe(80);
  });

  it('reports one Pan-EU pool apart from the UK, without counting inbound units as stock', async () => {
    const sku = 'NV-YOGA-6MM';
    const access = await createAccess({
      conditions: [{ sku, marketplace: 'DE', type: 'outOfStock' }],
    });

    const inventories = await Promise.all(
      ['FR', 'UK'].map((marketplace) =>
        getFbaInventory(amazon, access, { marketplace, skus: [sku] }),
      ),
    );

    expect(inventories.map((inventory) => inventory.get(sku))).toEqual([
      { fulfillableQuantity: 0, inboundQuantity: 200 },
      { fulfillableQuantity: 96, inboundQuantity: 200 },
    ]);
  });

  it('omits a SKU whose summary has no fulfillable quantity', async () => {
    const client = createStubClient({
      payload: { inventorySummaries: [{ sellerSku: 'a', inventoryDetails: {} }] },
    });

    expect(await getFbaInventory(client, {}, { marketplace: 'DE' })).toEqual(new Map());
  });

  it('requests a SKU that contains a comma separately', async () => {
    const client = createStubClient({ payload: { inventorySummaries: [] } });

    await getFbaInventory(client, {}, { marketplace: 'DE', skus: ['a', '0,5L', 'b'] });

    expect(client.callOperation.mock.calls.map(([, { query }]) => query)).toMatchObject([
      { sellerSkus: ['a', 'b'] },
      { sellerSku: '0,5L' },
    ]);
  });
});

describe('getBuyBoxStatuses', () => {
  it('finds the seller among two winners without MyOffer', async () => {
    expect(
      await getBuyBoxStatuses(amazon, await createAccess(), [RESERVED_CHARACTER_OFFER]),
    ).toMatchObject([{ isWinner: true }]);
  });

  it('matches reordered responses to their requests and leaves only a failed entry unknown', async () => {
    const failedOffer = { ...BOTTLE, marketplace: 'FR' };
    const access = await createAccess({
      conditions: [
        { ...BOTTLE, type: 'buyBoxLost' },
        { ...failedOffer, type: 'pricingError' },
      ],
    });

    expect(await getBuyBoxStatuses(amazon, access, [BOTTLE, failedOffer])).toEqual([
      { isWinner: false, hasWinner: true, ownPrice: 24.99, winnerPrice: 23.49 },
      undefined,
    ]);
  });
});
