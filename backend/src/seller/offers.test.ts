import { listingCheckContract } from '@shelfgrade/core/checks';
import { DAY_MS } from '@shelfgrade/core/time';
import { describe, expect, it } from 'vitest';
import { runOfferChecks, runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import { setSellerCondition } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { patchListingsItem } from '../adapters/amazon/listings';
import { getSellerContext } from './access';
import { listStoredOffers } from './offerStore';
import { findOwnListing, toSubmission } from './ownListing';

const backend = await setUpTestBackend();

async function createSeller(options) {
  const user = await backend.createUser({ taskQueue: { enqueueTask: async () => {} } });
  await seedSeller(user, { marketplaces: ['DE'], ...options });
  return user;
}

async function getOffer(user, sku) {
  return (await listStoredOffers(user.context, 'DE')).find((offer) => offer.sku === sku);
}

async function getCheckScore(user, asin, additions) {
  const { output } = await user.completeJob(listingCheckContract, {
    source: 'amazon',
    product: { asin, marketplace: 'DE' },
    additions,
  });
  return output.result.score;
}

const seller = await createSeller({ marketplaces: ['DE', 'UK', 'FR'] });

describe('listSellerProducts', () => {
  it('groups marketplaces and SKUs under each ASIN and omits the variation parent', async () => {
    const { items } = await seller.api.listSellerProducts({});

    expect(Object.fromEntries(items.map(({ key, offers }) => [key, offers.length]))).toEqual({
      B0ABCDE123: 3,
      B0ABCDE500: 6,
      B0BOARD001: 3,
      B0CREAM001: 3,
      B0LAMP0001: 3,
      B0YOGA0001: 3,
    });
  });

  it('gives the calculators price, size, stock and sales', async () => {
    const { items } = await seller.api.listSellerProducts({
      marketplace: 'DE',
      searchText: 'YOGAMATTE',
    });

    expect(items[0].offers).toMatchObject([
      {
        sku: 'NV-YOGA-6MM',
        price: 32.99,
        fulfilmentChannel: 'fba',
        stockCount: 96,
        inboundCount: 200,
        packageWeightG: expect.any(Number),
        sales: { isTopSeller: true },
      },
    ]);
  });

  it('filters by finding', async () => {
    const { items, ruleCounts } = await seller.api.listSellerProducts({ ruleId: 'titleTooLong' });

    expect(items.map(({ key }) => key).sort()).toEqual(['B0ABCDE123', 'B0CREAM001', 'B0LAMP0001']);
    expect(ruleCounts).toContainEqual({ ruleId: 'titleTooLong', productCount: 3 });
  });

  it('pages without repeating a product', async () => {
    const { api } = await createSeller({ offerCount: 41 });

    const firstPage = await api.listSellerProducts({});
    const secondPage = await api.listSellerProducts({ cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([
      30,
      10,
      null,
    ]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ key }) => key)).size).toBe(40);
  });

  it('accepts a search text of 2,000 characters and refuses a longer one', async () => {
    expect(
      (await seller.api.listSellerProducts({ searchText: 'x'.repeat(2_000) })).totalCount,
    ).toBe(0);
    await expect(
      seller.api.listSellerProducts({ searchText: 'x'.repeat(2_001) }),
    ).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  });
});

describe('listSellerIssues', () => {
  it("lists errors before warnings, in the user's language", async () => {
    const { items } = await seller.api.listSellerIssues({ marketplace: 'DE' });

    expect(items).toMatchObject([
      { sku: 'NV-LAMP-10W', severity: 'error' },
      {
        sku: 'ML-CREAM-75',
        severity: 'warning',
        message: 'Your listing lacks an attribute that customers look for: ingredients.',
      },
    ]);
  });

  it('counts the issue of a listing without a summary by its SKU, and lists it first', async () => {
    const user = await createSeller();
    await setSellerCondition(user, {
      type: 'noSummary',
      sku: 'NV-YOGA-6MM',
      marketplace: 'DE',
      isActive: true,
    });

    await runSellerSync(user);

    const { items, totalCount } = await user.api.listSellerIssues({});
    expect(totalCount).toBe(3);
    expect([items[0].title, items[0].asin, items[0].suppression]).toEqual([
      'NV-YOGA-6MM',
      undefined,
      'listingSuppressed',
    ]);
  });
});

describe('findOwnListing', () => {
  it('returns backend search terms and GPSR attributes', async () => {
    expect(
      await findOwnListing(seller.context, { asin: 'B0YOGA0001', marketplace: 'DE' }),
    ).toMatchObject({
      sku: 'NV-YOGA-6MM',
      listing: { searchTerms: 'boden meditation studio', description: undefined },
      context: { productSafety: { hasManufacturer: true } },
    });
  });

  it("treats what the listing's author left out as missing", async () => {
    expect(
      await findOwnListing(seller.context, { asin: 'B0LAMP0001', marketplace: 'DE' }),
    ).toMatchObject({
      listing: { searchTerms: '' },
      context: {
        productSafety: {
          hasManufacturer: false,
          hasResponsiblePerson: false,
          hasSafetyInformation: false,
        },
      },
    });
  });

  it("treats a reseller's text as unknown", () => {
    const { listing } = toSubmission({
      sku: 'a',
      marketplace: 'DE',
      title: 'Catalogue title',
      attributes: {},
    });

    expect(listing).toEqual({ marketplace: 'DE', title: 'Catalogue title' });
  });

  it("returns undefined for another seller's product", async () => {
    expect(
      await findOwnListing(seller.context, { asin: 'B0YOGA0002', marketplace: 'DE' }),
    ).toBeUndefined();
  });
});

describe('the score of an offer', () => {
  it('equals that of a later check once the background task has completed it', async () => {
    const user = await createSeller();
    await runOfferChecks(user);

    for (const { asin, audit } of await listStoredOffers(user.context)) {
      expect(audit).toMatchObject({ isProvisional: false, score: await getCheckScore(user, asin) });
    }
  });

  it('takes the score of a check with a typed-in rating, and keeps it through a sync', async () => {
    const user = await createSeller({ offerCount: 1 });
    expect((await getOffer(user, 'NV-BOTTLE-750')).audit.isProvisional).toBe(true);

    const score = await getCheckScore(user, 'B0ABCDE123', { rating: 2.1, reviewCount: 3 });
    expect((await getOffer(user, 'NV-BOTTLE-750')).audit).toMatchObject({
      isProvisional: false,
      score,
    });

    await runSellerSync(user);
    const { audit } = await getOffer(user, 'NV-BOTTLE-750');
    expect([audit.score, audit.lastChange]).toEqual([score, undefined]);
  });

  it('completes the score again after the product is removed from the history', async () => {
    const user = await createSeller({ offerCount: 1 });
    await getCheckScore(user, 'B0ABCDE123');
    await user.api.deleteCheckedProduct({ productKey: 'DE-B0ABCDE123' });
    await runSellerSync(user);

    await runOfferChecks(user);

    expect((await getOffer(user, 'NV-BOTTLE-750')).audit.isProvisional).toBe(false);
  });

  it('records a rise after the title is improved on Amazon', async () => {
    const user = await createSeller({ offerCount: 1 });
    const { amazon, access } = await getSellerContext(user.context);
    const value = [
      {
        value: 'Norvik Edelstahl Trinkflasche 750 ml, isoliert, auslaufsicher, Waldgrün',
        language_tag: 'de_DE',
        marketplace_id: 'A1PA6795UKMFR9',
      },
    ];
    await patchListingsItem(amazon, access, {
      sku: 'NV-BOTTLE-750',
      marketplace: 'DE',
      productType: 'BOTTLE',
      patches: [{ op: 'replace', path: '/attributes/item_name', value }],
    });

    await runSellerSync(user);

    expect((await getOffer(user, 'NV-BOTTLE-750')).audit.lastChange.points).toBeGreaterThan(0);
  });

  it('is completed again after a week and not before', async () => {
    const user = await createSeller({ offerCount: 1 });
    const startMs = Date.now();
    const checkDayIndexes = [];

    for (const dayIndex of [0, 6, 8]) {
      backend.setNowMs(startMs + dayIndex * DAY_MS);
      await runOfferChecks(user);
      checkDayIndexes.push(
        ((await getOffer(user, 'NV-BOTTLE-750')).audit.checkedAtMs - startMs) / DAY_MS,
      );
    }

    expect(checkDayIndexes).toEqual([0, 0, 8]);
  });
});
