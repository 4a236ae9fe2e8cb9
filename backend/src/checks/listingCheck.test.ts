import { auditListing } from '@shelfgrade/core/audit';
import { listingCheckContract } from '@shelfgrade/core/checks';
import { describe, expect, it } from 'vitest';
import { runSellerSync, seedSeller } from '../../../dev/seed/seedSeller';
import { setSellerCondition } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { listStoredOffers } from '../seller/offerStore';
import { deleteBasesWithoutAdditions, readAuditBases } from './auditBases';

const backend = await setUpTestBackend();
const sharedUser = await backend.createUser();
const bottle = { asin: 'B0ABCDE123', marketplace: 'UK' };
const draft = { marketplace: 'UK', title: 'Norvik Steel Water Bottle 750 ml', brand: 'Norvik' };

const checkProduct = (user, product, additions, clearedFields) =>
  user.completeJob(listingCheckContract, { source: 'amazon', product, additions, clearedFields });
const checkText = (user, listing) =>
  user.completeJob(listingCheckContract, { source: 'text', listing });
const listRequests = (urlPart) =>
  backend.standIn.requests.map(({ url }) => url.split(urlPart)[1]).filter(Boolean);
const createConfiguredUser = (overrides) =>
  backend.createUser({ configuration: { ...backend.dependencies.configuration, ...overrides } });

describe('a product on Amazon', () => {
  it('is assessed in all six categories', async () => {
    const { output } = await checkProduct(sharedUser, bottle);

    expect(Object.keys(output.result.categoryScores).sort()).toEqual([
      'bullets',
      'description',
      'images',
      'reviews',
      'searchTerms',
      'title',
    ]);
  });

  it('stores a listing and context from which the editor computes the same result', async () => {
    const { output } = await checkProduct(sharedUser, bottle);

    expect(auditListing(output.listing, output.context)).toEqual(output.result);
  });

  it('has its main image measured', async () => {
    const { output } = await checkProduct(sharedUser, { ...bottle, asin: 'B0LAMP0001' });

    expect(output.context.mainImage).toEqual({
      widthPx: 700,
      heightPx: 700,
      hasWhiteBackground: false,
      fillRatio: expect.closeTo(0.55, 1),
    });
  });

  it("gets no image download from an origin that is not Amazon's", async () => {
    const user = await createConfiguredUser({ amazonImageOrigins: [] });

    const { output } = await checkProduct(user, bottle);

    expect(listRequests('/amazon/images/')).toEqual([]);
    expect(output.context.mainImage).toEqual({ widthPx: 1200, heightPx: 1200 });
  });

  it('names the marketplace searched for an unknown ASIN', async () => {
    const { job } = await checkProduct(sharedUser, { asin: 'B0UNKNOWN1', marketplace: 'FR' });

    expect(job.failure).toEqual({
      code: 'productNotFound',
      parameters: { asin: 'B0UNKNOWN1', domain: 'amazon.fr' },
    });
  });

  it('offers the children of a variation parent', async () => {
    const { output } = await checkProduct(sharedUser, { ...bottle, asin: 'B0PARENT01' });

    expect(output).toMatchObject({
      kind: 'variations',
      variations: [{ asin: 'B0ABCDE123' }, { asin: 'B0ABCDE500' }],
    });
  });

  it('asks for a seller link when there is no operator token', async () => {
    const { job } = await checkProduct(
      await createConfiguredUser({ operatorRefreshToken: undefined }),
      bottle,
    );

    expect(job.failure).toEqual({ code: 'sellerLinkRequired' });
  });

  it("keeps typed-in fields for the same user's later checks, where Amazon sends none", async () => {
    const user = await backend.createUser();
    await checkProduct(user, bottle, { rating: 4.4, description: 'Typed in' });

    const { output } = await checkProduct(user, bottle);

    expect(output.listing).toMatchObject({
      rating: 4.4,
      description: expect.stringMatching(/^The Norvik bottle/),
    });
    expect((await checkProduct(sharedUser, bottle)).output.listing.rating).toBeUndefined();
  });
});

it('clears one typed-in field and keeps the others', async () => {
  const user = await backend.createUser();
  await checkProduct(user, bottle, { rating: 4.4, searchTerms: 'flask' });

  const { output } = await checkProduct(user, bottle, {}, ['rating']);

  expect(output.additions).toStrictEqual({ searchTerms: 'flask' });
});

it('keeps only the bases with typed-in fields when a seller link ends', async () => {
  const user = await backend.createUser();
  await checkProduct(user, bottle, { rating: 4.4 });
  await checkProduct(user, { ...bottle, asin: 'B0BOARD001' });

  await deleteBasesWithoutAdditions(user.context);

  const products = ['B0ABCDE123', 'B0BOARD001'].map((asin) => ({
    asin,
    listing: { marketplace: 'UK' },
  }));
  expect([...(await readAuditBases(user.context, products)).keys()]).toEqual(['B0ABCDE123']);
});

it('deletes typed-in fields with the checks of their product', async () => {
  const user = await backend.createUser();
  const { output } = await checkProduct(user, bottle, { searchTerms: 'flask' });

  await user.api.deleteCheckedProduct({ productKey: output.productKey });

  expect((await checkProduct(user, bottle)).output.additions).toStrictEqual({});
});

describe('a short link', () => {
  const checkShortLink = (link) =>
    checkProduct(sharedUser, { shortLinkUrl: `https://${link}`, marketplace: 'FR' });

  it('is followed to the marketplace that it leads to', async () => {
    const { output } = await checkShortLink('amzn.to/bottle2');

    expect(output).toMatchObject({ asin: 'B0ABCDE123', listing: { marketplace: 'DE' } });
  });

  it.each(['amzn.eu/d/foreign', 'amzn.eu/d/landing', 'amzn.eu/d/unknown'])(
    '%s fails after one request',
    async (link) => {
      const { job } = await checkShortLink(link);

      expect(job.failure).toEqual({ code: 'shortLinkUnresolved' });
      expect(listRequests('/amazon/hosts/')).toEqual([link]);
    },
  );

  it('that redirects to itself fails', async () => {
    expect((await checkShortLink('amzn.eu/d/loop001')).job.failure).toEqual({
      code: 'shortLinkUnresolved',
    });
  });

  it("is not blamed for an outage of Amazon's host", async () => {
    backend.standIn.faults.push({ service: 'amazon', mode: 'error', urlPart: '/hosts/' });

    expect((await checkShortLink('amzn.eu/d/bottle1')).job.failure).toEqual({
      code: 'amazonUnavailable',
    });
  });
});

describe.each(['throttle', 'error', 'malformed'])('with the Amazon fault %s', (mode) => {
  it('a check of a product fails and names the cause', async () => {
    backend.standIn.faults.push({ service: 'amazon', mode });

    expect((await checkProduct(sharedUser, bottle)).job.failure).toEqual({
      code: 'amazonUnavailable',
    });
  });

  it('pasted text is still checked', async () => {
    backend.standIn.faults.push({ service: 'amazon', mode });

    expect((await checkText(sharedUser, draft)).output.failedParts).toEqual(['competitorTerms']);
  });

  it('failed parts of the context leave the score unchanged', async () => {
    await checkProduct(sharedUser, bottle);
    backend.standIn.faults.push(
      ...['keywords=', '/images/', '/customerFeedback/'].map((urlPart) => ({
        service: 'amazon',
        mode,
        urlPart,
      })),
    );

    const { output } = await checkProduct(sharedUser, bottle);

    expect(output).toMatchObject({
      failedParts: ['competitorTerms', 'mainImage', 'reviewTopics'],
      changes: { scoreChange: 0, fixedFindings: [], newFindings: [] },
    });
  });
});

describe('pasted text', () => {
  it('is checked with no Amazon access', async () => {
    const { output } = await checkText(
      await createConfiguredUser({ operatorRefreshToken: undefined }),
      draft,
    );

    expect(Object.keys(output.result.categoryScores)).toEqual(['title']);
    expect(backend.standIn.requests).toEqual([]);
  });

  it('gets missing terms where the catalogue is available', async () => {
    const { output } = await checkText(sharedUser, draft);

    expect(output.result.missingTerms.map(({ term }) => term)).toContain('metal flask');
  });

  it('is checked with every field at its limit', async () => {
    const text = 'BEST bottle! eco-friendly '.repeat(800).slice(0, 20_000);

    const { job } = await checkText(sharedUser, {
      ...draft,
      title: text,
      highlights: text,
      bullets: Array(30).fill(text),
      description: text,
      searchTerms: text,
    });

    expect(job.status).toBe('done');
  });

  it.each([
    [{ description: 'a'.repeat(20_001) }, { code: 'textTooLong', parameters: { limit: 20_000 } }],
    [{ bullets: Array(31).fill('Cold') }, { code: 'invalidInput' }],
    [{ title: ' ' }, { code: 'invalidInput' }],
  ])('is refused past limit %#', async (fields, failure) => {
    await expect(checkText(sharedUser, { ...draft, ...fields })).rejects.toMatchObject({
      cause: { failure },
    });
  });
});

describe("a linked seller's own offer", async () => {
  const offer = { ...bottle, marketplace: 'DE' };
  const seller = await backend.createUser();
  await seedSeller(seller, { marketplaces: ['DE'] });

  async function getOfferScore() {
    return (await listStoredOffers(seller.context, 'DE')).find(({ asin }) => asin === offer.asin)
      .audit.score;
  }

  it('is checked with its backend search terms and GPSR attributes', async () => {
    const { output } = await checkProduct(seller, offer);

    expect(output).toMatchObject({
      sku: 'NV-BOTTLE-750',
      listing: { searchTerms: 'flasche flasche norvik günstig feldflasche' },
      context: { productSafety: { hasManufacturer: true } },
    });
  });

  it("has the check's score in the offer list, also after the next sync", async () => {
    const { output } = await checkProduct(seller, offer, { rating: 2.9, reviewCount: 4 });
    expect(await getOfferScore()).toBe(output.result.score);

    await runSellerSync(seller);

    expect(await getOfferScore()).toBe(output.result.score);
  });

  // Catalogue search is not the shopper's ranking: amzn/selling-partner-api-models issue 2651.
  it('gets no finding for being absent from catalogue search', async () => {
    await checkProduct(seller, offer);
    await setSellerCondition(seller, {
      type: 'rankDrop',
      sku: 'NV-BOTTLE-750',
      marketplace: 'DE',
      isActive: true,
    });

    expect((await checkProduct(seller, offer)).output.changes.newFindings).toEqual([]);
  });

  it("carries Amazon's reason while it is hidden", async () => {
    await setSellerCondition(seller, {
      type: 'suppressed',
      sku: 'NV-BOARD-40',
      marketplace: 'DE',
      isActive: true,
    });

    const { output } = await checkProduct(seller, { ...offer, asin: 'B0BOARD001' });

    expect(output.suppressionIssue).toMatchObject({ suppression: 'searchSuppressed' });
  });

  it('keeps its backend search terms from other users', async () => {
    await checkProduct(seller, offer);

    const { output } = await checkProduct(sharedUser, offer);

    expect([output.sku, output.listing.searchTerms]).toEqual([undefined, undefined]);
  });
});
