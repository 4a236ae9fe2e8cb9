import { marketCheckContract } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS, MARKETPLACES } from '@shelfgrade/core/marketplaces';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';

const backend = await setUpTestBackend();
const user = await backend.createUser();
const userWithoutCatalog = await backend.createUser({
  configuration: { ...backend.dependencies.configuration, operatorRefreshToken: undefined },
});

function listRequestUrls(urlPart) {
  return backend.standIn.requests.map(({ url }) => url).filter((url) => url.includes(urlPart));
}

describe('lookUpBarcode', () => {
  const lookUpCode = (code, { api } = user) => api.lookUpBarcode({ code, marketplace: 'DE' });

  it.each([
    ['4006381333931', ['B0ABCDE123']],
    ['4260000000028', ['B0YOGA0001', 'B0YOGA0002']],
    ['5901234123457', []],
  ])('finds for %s the listings %j', async (code, expectedAsins) => {
    expect((await lookUpCode(code)).map(({ asin }) => asin)).toEqual(expectedAsins);
  });

  it.each([
    ['036000291452', 'identifiers=036000291452&identifiersType=UPC'],
    ['96385074', 'identifiers=0000096385074&identifiersType=EAN'],
  ])('sends %s as %s', async (code, expectedQuery) => {
    await lookUpCode(code);

    expect(listRequestUrls(expectedQuery)).toHaveLength(1);
  });

  it('refuses a wrong check digit without asking Amazon', async () => {
    await expect(lookUpCode('4006381333932')).rejects.toMatchObject({ code: 'BAD_REQUEST' });
    expect(listRequestUrls('/catalog/')).toEqual([]);
  });

  it.each(['throttle', 'error', 'malformed'])(
    'reports the fault %s, not an unlisted product',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode });

      await expect(lookUpCode('4006381333931')).rejects.toThrow('amazonUnavailable');
    },
  );

  it('asks for a seller link without catalogue access', async () => {
    await expect(lookUpCode('4006381333931', userWithoutCatalog)).rejects.toThrow(
      'sellerLinkRequired',
    );
  });
});

describe('market check', () => {
  const checkMarket = (input, owner = user) =>
    owner.completeJob(marketCheckContract, {
      text: 'steel water bottle',
      marketplaces: ['DE', 'UK'],
      ...input,
    });

  async function uploadPhoto() {
    const jpeg = await sharp({
      create: { width: 600, height: 600, channels: 3, background: 'blue' },
    })
      .jpeg()
      .toBuffer();
    return (await user.api.uploadPhoto({ jpegBase64: jpeg.toString('base64') })).photoId;
  }

  it("gives demand, prices, fees and comparables from a search in the marketplace's language", async () => {
    backend.setNowMs(Date.parse('2027-01-07T12:00Z'));

    const { output } = await checkMarket({ marketplaces: ['DE'] });

    expect(output.results).toMatchObject([
      {
        searchTerm: 'edelstahl trinkflasche',
        demand: { level: 'high', basis: { productCount: 10 } },
        priceBand: { typical: 21.49, offerCount: 10 },
        categoryId: 'kitchen',
        fees: { sellingFees: 3.22, fbaFees: 3.73 },
        comparables: expect.objectContaining({ length: 10 }),
      },
    ]);
  });

  it('rates a niche with poor sales ranks as low demand', async () => {
    const { output } = await checkMarket({ text: 'hand cream' });

    expect(output.results.map(({ demand }) => demand.level)).toEqual(['low', 'low']);
  });

  it.each([
    [3, 1],
    [10, 2],
  ])(
    'prices %d marketplaces with a batch count of %d',
    async (marketplaceCount, expectedBatchCount) => {
      const { output } = await checkMarket({
        marketplaces: MARKETPLACES.slice(0, marketplaceCount),
      });

      expect(listRequestUrls('competitiveSummary')).toHaveLength(expectedBatchCount);
      expect(output.results.filter(({ priceBand }) => priceBand)).toHaveLength(marketplaceCount);
    },
  );

  it('gives no fees where the rate card lacks a figure', async () => {
    const { output } = await checkMarket({ marketplaces: ['BE'] });

    expect(output.results[0].priceBand).toBeDefined();
    expect(output.results[0].fees).toBeUndefined();
  });

  it('reports a marketplace without comparable products', async () => {
    const { output } = await checkMarket({ text: 'hand cream', marketplaces: ['SE'] });

    expect(output.results).toMatchObject([{ status: 'noMatches' }]);
  });

  it.each(['throttle', 'error', 'malformed'])(
    'keeps the other marketplaces when one has the fault %s',
    async (mode) => {
      backend.standIn.faults.push({ service: 'amazon', mode, urlPart: MARKETPLACE_DETAILS.UK.id });

      const { output } = await checkMarket();

      expect(output.results).toMatchObject([
        { status: 'assessed' },
        { status: 'failed', failure: { code: 'amazonUnavailable' } },
      ]);
    },
  );

  it('fails when every marketplace fails', async () => {
    backend.standIn.faults.push({ service: 'amazon', mode: 'error' });

    expect((await checkMarket()).job.failure.code).toBe('amazonUnavailable');
  });

  it('keeps demand when pricing fails', async () => {
    backend.standIn.faults.push({
      service: 'amazon',
      mode: 'throttle',
      urlPart: 'competitiveSummary',
    });

    const [result] = (await checkMarket()).output.results;

    expect([result.demand.level, result.priceBand, result.fees]).toEqual([
      'high',
      undefined,
      undefined,
    ]);
  });

  it('searches the typed text when the model fails', async () => {
    backend.standIn.faults.push({ service: 'ai', mode: 'malformed' });

    const { output } = await checkMarket({ marketplaces: ['UK'] });

    expect(output).toMatchObject({
      isAiIdentified: false,
      results: [{ status: 'assessed', searchTerm: 'steel water bottle' }],
    });
  });

  it('gives a labelled model estimate without catalogue access', async () => {
    const { output } = await checkMarket({ marketplaces: ['DE'] }, userWithoutCatalog);

    expect(output).toMatchObject({
      source: 'ai',
      results: [{ priceBand: { typical: 24.99 }, fees: { sellingFees: 3.75 }, comparables: [] }],
    });
    expect(listRequestUrls('/amazon/')).toEqual([]);
  });

  it('rejects a model estimate that omits a marketplace', async () => {
    const product = {
      name: 'Mug',
      categoryId: 'kitchen',
      lengthCm: 9,
      widthCm: 9,
      heightCm: 9,
      weightG: 300,
      markets: [],
    };
    const owner = await backend.createUser({
      configuration: userWithoutCatalog.context.configuration,
      ai: { generateObject: async () => ({ product }) },
    });

    expect((await checkMarket({}, owner)).job.failure.code).toBe('aiOutputRejected');
  });

  it('names the job after the product in a photo', async () => {
    const { job } = await checkMarket({ text: '', photoId: await uploadPhoto() });

    expect(job.subject).toBe('Stainless Steel Water Bottle');
  });

  it("cannot read another user's photo", async () => {
    const { job } = await checkMarket({ photoId: await uploadPhoto() }, await backend.createUser());

    expect(job.failure.code).toBe('notFound');
  });

  it('says that a text of the maximum length names no product', async () => {
    expect((await checkMarket({ text: '?'.repeat(20_000) })).job.failure.code).toBe(
      'marketProductNotRecognized',
    );
  });

  it.each([
    ['blank text without a photo', { text: ' ' }, 'invalidInput'],
    ['no marketplace', { marketplaces: [] }, 'invalidInput'],
    ['a repeated marketplace', { marketplaces: ['DE', 'DE'] }, 'invalidInput'],
    ['text over the limit', { text: 'a'.repeat(20_001) }, 'textTooLong'],
  ])('refuses %s', async (_description, input, expectedCode) => {
    await expect(checkMarket(input)).rejects.toThrow(expectedCode);
  });
});
