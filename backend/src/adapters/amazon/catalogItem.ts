import type { Listing } from '@shelfgrade/core/listing';
import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { attributesSchema, getAttributeTexts } from './attributes';

const CENTIMETERS_PER_UNIT: Record<string, number> = {
  centimeters: 1,
  millimeters: 0.1,
  meters: 100,
  inches: 2.54,
  feet: 30.48,
};
const GRAMS_PER_UNIT: Record<string, number> = {
  grams: 1,
  milligrams: 0.001,
  kilograms: 1000,
  pounds: 453.59237,
  ounces: 28.349523,
};

const imageSchema = z.object({
  variant: z.string(),
  link: z.string(),
  width: z.number(),
  height: z.number(),
});
const measureSchema = z
  .object({ unit: z.string().optional(), value: z.number().optional() })
  .optional();
const rankSchema = z.object({ title: z.string(), rank: z.number() });
const classificationSchema = z.object({
  classificationId: z.string(),
  displayName: z.string(),
  get parent(): z.ZodOptional<typeof classificationSchema> {
    return classificationSchema.optional();
  },
});
const marketplaceEntrySchema = z.object({ marketplaceId: z.string() });

export const rawCatalogItemSchema = z.object({
  asin: z.string(),
  attributes: attributesSchema.default({}),
  summaries: z
    .array(
      marketplaceEntrySchema.extend({
        itemName: z.string().optional(),
        brand: z.string().optional(),
        itemClassification: z.string().optional(),
        color: z.string().optional(),
        size: z.string().optional(),
      }),
    )
    .default([]),
  images: z.array(marketplaceEntrySchema.extend({ images: z.array(imageSchema) })).default([]),
  classifications: z
    .array(
      marketplaceEntrySchema.extend({ classifications: z.array(classificationSchema).default([]) }),
    )
    .default([]),
  salesRanks: z
    .array(
      marketplaceEntrySchema.extend({
        classificationRanks: z.array(rankSchema).default([]),
        displayGroupRanks: z.array(rankSchema).default([]),
      }),
    )
    .default([]),
  relationships: z
    .array(
      marketplaceEntrySchema.extend({
        relationships: z.array(
          z.object({ type: z.string(), childAsins: z.array(z.string()).default([]) }),
        ),
      }),
    )
    .default([]),
  productTypes: z
    .array(z.object({ marketplaceId: z.string().optional(), productType: z.string().optional() }))
    .default([]),
  identifiers: z
    .array(
      marketplaceEntrySchema.extend({ identifiers: z.array(z.object({ identifier: z.string() })) }),
    )
    .default([]),
  dimensions: z
    .array(
      marketplaceEntrySchema.extend({
        package: z
          .object({
            length: measureSchema,
            width: measureSchema,
            height: measureSchema,
            weight: measureSchema,
          })
          .optional(),
      }),
    )
    .default([]),
});
export type RawCatalogItem = z.infer<typeof rawCatalogItemSchema>;

export type CatalogImage = z.infer<typeof imageSchema>;
export type SalesRank = z.infer<typeof rankSchema>;

export interface CatalogItem {
  asin: string;
  /** `category` is Amazon's product type. Fields that Amazon may withhold are undefined when absent. */
  listing: Listing;
  color?: string;
  size?: string;
  /** The largest size of the MAIN variant. */
  mainImage?: CatalogImage;
  /** A size of the MAIN variant that suits a list row. */
  thumbnailUrl?: string;
  /** The first browse path, from its root to its leaf. */
  browsePath: { id: string; name: string }[];
  /** The rank in a top-level department, such as "Home & Kitchen". */
  departmentRank?: SalesRank;
  browseNodeRank?: SalesRank;
  isVariationParent: boolean;
  childAsins: string[];
  barcodes: string[];
  packageDimensionsCm?: [number, number, number];
  packageWeightG?: number;
}

export function toCatalogItem(raw: RawCatalogItem, marketplace: Marketplace): CatalogItem {
  const isForMarketplace = (entry: { marketplaceId?: string }): boolean =>
    entry.marketplaceId === MARKETPLACE_DETAILS[marketplace].id;
  const getTexts = (name: string): string[] => getAttributeTexts(raw.attributes, name, marketplace);

  const summary = raw.summaries.find(isForMarketplace);
  const images = raw.images.find(isForMarketplace)?.images ?? [];
  // Amazon lists several sizes of each image; SWCH is a colour swatch.
  const imageVariants = new Set(
    images.map((image) => image.variant).filter((variant) => variant !== 'SWCH'),
  );
  const mainImages = images
    .filter((image) => image.variant === 'MAIN')
    .sort((first, second) => first.width - second.width);
  const mainImage = mainImages.at(-1);
  const salesRanks = raw.salesRanks.find(isForMarketplace);
  const relationships = raw.relationships.find(isForMarketplace)?.relationships ?? [];
  const packageSize = raw.dimensions.find(isForMarketplace)?.package;
  const [length, width, height] = [
    packageSize?.length,
    packageSize?.width,
    packageSize?.height,
  ].map((measure) => convertMeasure(measure, CENTIMETERS_PER_UNIT));

  return {
    asin: raw.asin,
    listing: {
      marketplace,
      title: getTexts('item_name')[0] ?? summary?.itemName ?? '',
      brand: summary?.brand,
      category: raw.productTypes.find(isForMarketplace)?.productType,
      highlights: getTexts('title_differentiation')[0],
      bullets: getTexts('bullet_point'),
      description: getTexts('product_description')[0],
      imageCount: imageVariants.size,
    },
    color: summary?.color,
    size: summary?.size,
    mainImage,
    thumbnailUrl: (mainImages.find((image) => image.width >= 160) ?? mainImage)?.link,
    browsePath: getBrowsePath(raw.classifications.find(isForMarketplace)?.classifications[0]),
    departmentRank: salesRanks?.displayGroupRanks[0],
    browseNodeRank: salesRanks?.classificationRanks[0],
    isVariationParent: summary?.itemClassification === 'VARIATION_PARENT',
    childAsins: relationships
      .filter(({ type }) => type === 'VARIATION')
      .flatMap(({ childAsins }) => childAsins),
    barcodes:
      raw.identifiers.find(isForMarketplace)?.identifiers.map(({ identifier }) => identifier) ?? [],
    packageDimensionsCm: length && width && height ? [length, width, height] : undefined,
    packageWeightG: convertMeasure(packageSize?.weight, GRAMS_PER_UNIT),
  };
}

function getBrowsePath(
  node: z.infer<typeof classificationSchema> | undefined,
): CatalogItem['browsePath'] {
  return node
    ? [...getBrowsePath(node.parent), { id: node.classificationId, name: node.displayName }]
    : [];
}

function convertMeasure(
  measure: z.infer<typeof measureSchema>,
  factors: Record<string, number>,
): number | undefined {
  const factor = factors[measure?.unit ?? ''];
  return factor && measure?.value ? Math.round(measure.value * factor * 10) / 10 : undefined;
}
