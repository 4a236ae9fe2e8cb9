import { AppError } from '@shelfgrade/core/errors';
import {
  feeCategoryIdSchema,
  packageSizeSchema,
  priceSchema,
  type FeeCategoryId,
  type PackageSize,
} from '@shelfgrade/core/fees';
import { demandLevelSchema, type MarketCheckInput } from '@shelfgrade/core/market';
import {
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { generateValidatedText } from '../ai/generate';
import type { JobContext } from '../jobs/defineJobHandler';
import { readPhoto } from '../photos/photoStore';

const MAX_NAME_LENGTH = 100;

const INSTRUCTIONS = `You help an Amazon seller research a product, given as \`text\`, a photo or both.
Set \`product\` to null if they show no physical product that could be sold. Otherwise return:
- name: the kind of product in a few words, without a brand, in \`language\`.
- categoryId: Amazon's referral fee category.
- lengthCm, widthCm, heightCm, weightG: one unit in typical retail packaging.
- markets: one entry for each of \`marketplaces\`. searchTerm is the two to four words, without a brand, that shoppers type there, in the language of its languageTag. demand and the three prices are your estimates for that store, including VAT, in its currency.`;

const marketEstimateSchema = z.object({
  marketplace: marketplaceSchema,
  searchTerm: z.string(),
  demand: demandLevelSchema,
  lowPrice: z.number(),
  typicalPrice: z.number(),
  highPrice: z.number(),
});
type MarketEstimate = z.infer<typeof marketEstimateSchema>;

const productSchema = z.object({
  name: z.string(),
  categoryId: feeCategoryIdSchema,
  lengthCm: z.number(),
  widthCm: z.number(),
  heightCm: z.number(),
  weightG: z.number(),
  markets: z.array(marketEstimateSchema),
});

export interface IdentifiedProduct {
  name: string;
  categoryId: FeeCategoryId;
  packageSize?: PackageSize;
  /** One for each requested marketplace, in the order of the request. */
  markets: MarketEstimate[];
}

function findNameViolations(fieldName: string, name: string): string[] {
  return /[\p{L}\p{N}]/u.test(name) && name.length <= MAX_NAME_LENGTH
    ? []
    : [`${fieldName} must have words and at most ${MAX_NAME_LENGTH} characters`];
}

function findMarketViolations(marketplace: Marketplace, markets: MarketEstimate[]): string[] {
  const market = markets.find((candidate) => candidate.marketplace === marketplace);
  if (!market) {
    return [`markets has no entry for ${marketplace}`];
  }
  const { lowPrice, typicalPrice, highPrice } = market;
  const hasValidPrices =
    [lowPrice, highPrice].every((price) => priceSchema.safeParse(price).success) &&
    lowPrice <= typicalPrice &&
    typicalPrice <= highPrice;
  return [
    ...findNameViolations(`searchTerm of ${marketplace}`, market.searchTerm),
    ...(hasValidPrices
      ? []
      : [`prices of ${marketplace} must satisfy 0 < lowPrice <= typicalPrice <= highPrice`]),
  ];
}

/** Throws `marketProductNotRecognized` when the text and photo show no product. */
export async function identifyProduct(
  context: JobContext,
  { text, photoId, marketplaces }: MarketCheckInput,
): Promise<IdentifiedProduct> {
  const { product } = await generateValidatedText(
    context,
    {
      task: 'market_product',
      instructions: INSTRUCTIONS,
      data: {
        text,
        language: context.user.settings.locale,
        marketplaces: marketplaces.map((marketplace) => {
          const { languageTag, currency } = MARKETPLACE_DETAILS[marketplace];
          return { marketplace, languageTag, currency };
        }),
      },
      jpegImages: photoId === undefined ? [] : [await readPhoto(context, photoId)],
      outputSchema: z.object({ product: productSchema.nullable() }),
    },
    ({ product: candidate }) =>
      candidate
        ? [
            ...findNameViolations('name', candidate.name),
            ...marketplaces.flatMap((marketplace) =>
              findMarketViolations(marketplace, candidate.markets),
            ),
          ]
        : [],
  );
  if (!product) {
    throw new AppError('marketProductNotRecognized');
  }
  return {
    name: product.name,
    categoryId: product.categoryId,
    packageSize: packageSizeSchema.safeParse({
      dimensionsCm: [product.lengthCm, product.widthCm, product.heightCm],
      unitWeightG: product.weightG,
    }).data,
    markets: marketplaces.flatMap(
      (marketplace) => product.markets.find((market) => market.marketplace === marketplace) ?? [],
    ),
  };
}
