import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { NICHES, type SampleProduct, type SampleText } from '../../seed/catalog';

export interface ListedProduct {
  product: SampleProduct;
  text: SampleText;
  marketplace: Marketplace;
}

export function getImageUrl(
  standInUrl: string,
  asin: string,
  variant: string,
  sidePx: number,
): string {
  return `${standInUrl}/amazon/images/${asin}/${sidePx}/${variant}.jpg`;
}

/** Returns the public text attributes as Amazon shapes them. Absent texts have no attribute. */
export function createTextAttributes(
  text: SampleText,
  marketplace: Marketplace,
): Record<string, object[]> {
  const { id, languageTag } = MARKETPLACE_DETAILS[marketplace];
  const valuesByName = {
    item_name: [text.title],
    title_differentiation: text.highlights ? [text.highlights] : [],
    bullet_point: text.bullets,
    product_description: text.description ? [text.description] : [],
  };
  return Object.fromEntries(
    Object.entries(valuesByName)
      .filter(([, values]) => values.length > 0)
      .map(([name, values]) => [
        name,
        values.map((value) => ({ value, language_tag: languageTag, marketplace_id: id })),
      ]),
  );
}

function createImages(standInUrl: string, product: SampleProduct): object[] {
  const variants = Array.from({ length: product.imageCount }, (_, index) =>
    index === 0 ? 'MAIN' : `PT0${index}`,
  );
  return [...variants, 'SWCH'].flatMap((variant) =>
    [product.image.sidePx, 500, 75].map((sidePx) => ({
      variant,
      link: getImageUrl(standInUrl, product.asin, variant, sidePx),
      width: sidePx,
      height: sidePx,
    })),
  );
}

function createClassification(browsePath: string[], classificationId: string): object | undefined {
  if (browsePath.length === 0) {
    return undefined;
  }
  return {
    classificationId,
    displayName: browsePath.at(-1),
    parent: createClassification(browsePath.slice(0, -1), classificationId.slice(0, -1)),
  };
}

/** Returns a Catalog Items API item with the data sets named in `includedData`. */
export function createCatalogItem(
  standInUrl: string,
  { product, text, marketplace }: ListedProduct,
  includedData: string[],
): object {
  const { id: marketplaceId, language = 'en' } = MARKETPLACE_DETAILS[marketplace];
  const { browseNodeId, productType, vocabulary } =
    NICHES[product.listedNicheId ?? product.nicheId];
  const { browsePath } = vocabulary[language];
  const { packageDimensionsCm, packageWeightG } = NICHES[product.nicheId];
  const [lengthCm, widthCm, heightCm] = packageDimensionsCm;
  const dataSets = {
    attributes: createTextAttributes(text, marketplace),
    summaries: [
      {
        marketplaceId,
        itemName: text.title,
        brand: product.brand,
        itemClassification: product.childAsins ? 'VARIATION_PARENT' : 'BASE_PRODUCT',
      },
    ],
    images: [{ marketplaceId, images: createImages(standInUrl, product) }],
    classifications: [
      { marketplaceId, classifications: [createClassification(browsePath, browseNodeId)] },
    ],
    salesRanks: [
      {
        marketplaceId,
        classificationRanks: [
          {
            classificationId: browseNodeId,
            title: browsePath.at(-1),
            rank: Math.ceil(product.salesRank / 60),
          },
        ],
        displayGroupRanks: [
          {
            websiteDisplayGroup: `${product.nicheId}_display_on_website`,
            title: browsePath[0],
            rank: product.salesRank,
          },
        ],
      },
    ],
    relationships: [
      {
        marketplaceId,
        relationships: product.childAsins
          ? [{ type: 'VARIATION', childAsins: product.childAsins }]
          : [],
      },
    ],
    productTypes: [{ marketplaceId, productType }],
    // Amazon may list only the zero-prefixed GTIN of an EAN.
    identifiers: [
      {
        marketplaceId,
        identifiers: product.barcode
          ? [{ identifierType: 'GTIN', identifier: product.barcode.padStart(14, '0') }]
          : [],
      },
    ],
    // Amazon mixes units within one item.
    dimensions: [
      {
        marketplaceId,
        package: {
          length: { unit: 'inches', value: lengthCm / 2.54 },
          width: { unit: 'centimeters', value: widthCm },
          height: { unit: 'millimeters', value: heightCm * 10 },
          weight: { unit: 'kilograms', value: packageWeightG / 1000 },
        },
      },
    ],
  };
  return {
    asin: product.asin,
    ...Object.fromEntries(Object.entries(dataSets).filter(([name]) => includedData.includes(name))),
  };
}
