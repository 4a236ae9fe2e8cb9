import { MARKETPLACES } from '@shelfgrade/core/marketplaces';
import { describe, expect, it } from 'vitest';
import { OPERATOR_REFRESH_TOKEN } from '../../../../dev/seed/testLogins';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import { getCatalogItem, searchCatalogItems } from './catalog';
import { rawCatalogItemSchema, toCatalogItem } from './catalogItem';

const backend = await setUpTestBackend();
const { amazon } = backend.dependencies;
const access = { refreshToken: OPERATOR_REFRESH_TOKEN };
const bottle = { asin: 'B0ABCDE123', marketplace: 'UK' };

describe('getCatalogItem', () => {
  it('returns the listing, its largest main image and its package in metric units', async () => {
    expect(await getCatalogItem(amazon, access, bottle)).toMatchObject({
      listing: { brand: 'Norvik', category: 'BOTTLE', imageCount: 4, bullets: { length: 4 } },
      mainImage: { width: 1200 },
      browsePath: [
        { name: 'Sports & Outdoors' },
        { name: 'Accessories' },
        { name: 'Water Bottles' },
      ],
      packageDimensionsCm: [28, 8, 8],
      packageWeightG: 420,
    });
  });

  it.each(MARKETPLACES)('finds B0ABCDE123 on %s', async (marketplace) => {
    const item = await getCatalogItem(amazon, access, { ...bottle, marketplace });

    expect(item.listing.title).toMatch(/^Norvik .*750 ml/);
  });

  it('returns undefined for an ASIN that only other marketplaces list', async () => {
    expect(
      await getCatalogItem(amazon, access, { asin: 'B0BOARD001', marketplace: 'PL' }),
    ).toBeUndefined();
  });

  // amzn/selling-partner-api-models issues 2652 and 2721.
  it('leaves withheld text unknown and absent bullet points empty', async () => {
    const { listing } = await getCatalogItem(amazon, access, { ...bottle, asin: 'B0YOGA0002' });

    expect([listing.description, listing.searchTerms, listing.bullets]).toEqual([
      undefined,
      undefined,
      [],
    ]);
  });
});

describe('searchCatalogItems', () => {
  it('pages through a search without repeating an item', async () => {
    const search = { marketplace: 'DE', keywords: 'edelstahl trinkflasche' };
    const firstPage = await searchCatalogItems(amazon, access, search);

    const secondPage = await searchCatalogItems(amazon, access, {
      ...search,
      pageToken: firstPage.nextPageToken,
    });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ asin }) => asin)).size).toBe(
      40,
    );
  });

  it('sends reserved characters in keywords as text', async () => {
    await searchCatalogItems(amazon, access, {
      marketplace: 'UK',
      keywords: 'salt & pepper+1 #2&pageSize=1',
    });

    expect(new URL(backend.standIn.requests.at(-1).url).searchParams.get('keywords')).toBe(
      'salt & pepper+1 #2&pageSize=1',
    );
  });

  // Source: amzn/selling-partner-api-models#264.
  it('finds an EAN whose item lists only the zero-prefixed GTIN', async () => {
    const { items } = await searchCatalogItems(amazon, access, {
      marketplace: 'DE',
      identifiers: ['4006381333931'],
      identifiersType: 'EAN',
    });

    expect(items).toMatchObject([{ asin: 'B0ABCDE123', barcodes: ['04006381333931'] }]);
  });

  // Source: amzn/selling-partner-api-models#271.
  it('returns every ASIN that shares a barcode', async () => {
    const { items } = await searchCatalogItems(amazon, access, {
      marketplace: 'DE',
      identifiers: ['4260000000028'],
      identifiersType: 'EAN',
    });

    expect(items.map(({ asin }) => asin)).toEqual(['B0YOGA0001', 'B0YOGA0002']);
  });
});

describe('toCatalogItem', () => {
  const marketplaceId = 'AMEN7PMS3EDWL';
  const convertItem = (dataSets) =>
    toCatalogItem(rawCatalogItemSchema.parse({ asin: 'B0ABCDE123', ...dataSets }), 'BE');
  const createImage = (variant, sidePx) => ({
    variant,
    link: `${variant}-${sidePx}`,
    width: sidePx,
    height: sidePx,
  });

  // Issues 2398 and 5356.
  it('counts distinct image variants, also outside the documented enum, and no swatch', () => {
    const images = [
      createImage('MAIN', 500),
      createImage('MAIN', 2000),
      createImage('MAIN', 75),
      createImage('PT01', 500),
      createImage('PT14', 500),
      createImage('PT14', 75),
      createImage('SWCH', 30),
    ];

    expect(convertItem({ images: [{ marketplaceId, images }] })).toMatchObject({
      listing: { imageCount: 3 },
      mainImage: { link: 'MAIN-2000' },
      thumbnailUrl: 'MAIN-500',
    });
  });

  it("takes only the text in the marketplace's own language", () => {
    const bulletPoints = [
      { value: 'Koud', language_tag: 'nl_BE', marketplace_id: marketplaceId },
      { value: 'Froid', language_tag: 'fr_BE', marketplace_id: marketplaceId },
      { value: 'Glacé', language_tag: 'fr_BE', marketplace_id: 'A13V1IB3VIYZZH' },
    ];

    expect(convertItem({ attributes: { bullet_point: bulletPoints } }).listing.bullets).toEqual([
      'Froid',
    ]);
  });

  it('accepts an item without any data set', () => {
    expect(convertItem({}).listing).toEqual({
      marketplace: 'BE',
      title: '',
      bullets: [],
      imageCount: 0,
    });
  });
});

it('sends a term with a decimal comma as one keyword', async () => {
  await searchCatalogItems(amazon, access, { marketplace: 'DE', keywords: 'flasche 1,5 l' });

  expect(new URL(backend.standIn.requests.at(-1).url).searchParams.get('keywords')).toBe(
    'flasche 1 5 l',
  );
});
