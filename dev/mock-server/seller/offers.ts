import type { Marketplace } from '@shelfgrade/core/marketplaces';
import {
  findSampleProduct,
  findSampleText,
  getSamplePrice,
  SAMPLE_PRODUCTS,
  type SampleProduct,
  type SampleText,
} from '../../seed/catalog';
import type { IssueId } from './issues';
import type { StandInSeller } from './state';

interface OfferDefinition {
  sku: string;
  asin: string;
  isFba: boolean;
  /** The average on the largest marketplace. */
  dailyUnitCount: number;
  stockCount: number;
  inboundCount?: number;
  issueIds?: Partial<Record<Marketplace, IssueId[]>>;
  lacksSafetyAttributes?: boolean;
  /** Set on a variation parent. */
  childSkus?: string[];
}

export interface StandInOffer extends OfferDefinition {
  marketplace: Marketplace;
  product: SampleProduct;
  text: SampleText;
  price: number;
}

const SAMPLE_OFFERS: OfferDefinition[] = [
  { sku: 'NV-BOTTLE-750', asin: 'B0ABCDE123', isFba: true, dailyUnitCount: 9, stockCount: 412 },
  {
    sku: 'NV-YOGA-6MM',
    asin: 'B0YOGA0001',
    isFba: true,
    dailyUnitCount: 5.4,
    stockCount: 96,
    inboundCount: 200,
    issueIds: { UK: ['exemptImage'] },
  },
  { sku: 'NV-BOARD-40', asin: 'B0BOARD001', isFba: true, dailyUnitCount: 7, stockCount: 655 },
  {
    sku: 'NV-LAMP-10W',
    asin: 'B0LAMP0001',
    isFba: false,
    dailyUnitCount: 4.6,
    stockCount: 140,
    lacksSafetyAttributes: true,
    issueIds: { DE: ['missingManufacturer'], FR: ['rejectedBullet'] },
  },
  { sku: 'NV-BOTTLE-500', asin: 'B0ABCDE500', isFba: true, dailyUnitCount: 3, stockCount: 230 },
  {
    sku: 'NV-BOTTLE-500/FBM#2',
    asin: 'B0ABCDE500',
    isFba: false,
    dailyUnitCount: 0.5,
    stockCount: 24,
  },
  {
    sku: 'ML-CREAM-75',
    asin: 'B0CREAM001',
    isFba: true,
    dailyUnitCount: 4,
    stockCount: 380,
    issueIds: { DE: ['missingIngredients'] },
  },
];

const VARIATION_PARENT: OfferDefinition = {
  sku: 'NV-BOTTLE',
  asin: 'B0PARENT01',
  isFba: false,
  dailyUnitCount: 0,
  stockCount: 0,
  childSkus: ['NV-BOTTLE-750', 'NV-BOTTLE-500'],
};

function createOffer(
  definition: OfferDefinition,
  marketplace: Marketplace,
  product: SampleProduct | undefined,
  text = product && findSampleText(product, marketplace),
): StandInOffer[] {
  return product && text
    ? [{ ...definition, marketplace, product, text, price: getSamplePrice(product, marketplace) }]
    : [];
}

/** Borrows a sample product's text under an ASIN that the catalogue lacks. Sales follow a long tail. */
function generateOffer(index: number, marketplace: Marketplace): StandInOffer[] {
  const number = String(index).padStart(5, '0');
  const product = SAMPLE_PRODUCTS[index % SAMPLE_PRODUCTS.length];
  const definition = {
    sku: `ZZ-${number}`,
    asin: `B0GEN${number}`,
    isFba: index % 4 !== 0,
    dailyUnitCount: 30 / (index + 10),
    stockCount: 50 + (index % 200),
  };
  return createOffer(
    definition,
    marketplace,
    product,
    product && (findSampleText(product, marketplace) ?? product.texts.en),
  );
}

/** Returns the sample offers that `marketplace` lists, filled up to an `offerCount` beyond the samples. */
export function listStandInOffers(seller: StandInSeller, marketplace: Marketplace): StandInOffer[] {
  if (!seller.marketplaces.includes(marketplace)) {
    return [];
  }
  const sampleOffers = SAMPLE_OFFERS.slice(0, seller.offerCount).flatMap((definition) =>
    createOffer(definition, marketplace, findSampleProduct(definition.asin)),
  );
  const generatedCount =
    seller.offerCount > SAMPLE_OFFERS.length ? seller.offerCount - sampleOffers.length : 0;
  return [
    ...sampleOffers,
    ...Array.from({ length: generatedCount }, (_, index) =>
      generateOffer(index, marketplace),
    ).flat(),
  ];
}

/** Returns what the Listings Items API knows: the offers and, with the sample set, a variation parent. */
export function listStandInListings(
  seller: StandInSeller,
  marketplace: Marketplace,
): StandInOffer[] {
  const offers = listStandInOffers(seller, marketplace);
  return offers.length === SAMPLE_OFFERS.length
    ? [
        ...offers,
        ...createOffer(VARIATION_PARENT, marketplace, findSampleProduct(VARIATION_PARENT.asin)),
      ]
    : offers;
}
