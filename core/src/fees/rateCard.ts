import { z } from 'zod';
import { currencySchema, MARKETPLACES, marketplaceSchema } from '../marketplaces';
import { feeCategoryIdSchema } from './categories';
import fulfilment from './rate-card/fulfilment.json' with { type: 'json' };
import general from './rate-card/general.json' with { type: 'json' };
import oversizePackaging from './rate-card/oversizePackaging.json' with { type: 'json' };
import promotions from './rate-card/promotions.json' with { type: 'json' };
import referral from './rate-card/referral.json' with { type: 'json' };
import storage from './rate-card/storage.json' with { type: 'json' };

// Conventions of the JSON files: amounts are in major currency units and exclude the fuel
// surcharge; every `max…` bound and `endDate` is inclusive, and unbounded when absent; an absent
// fee means that no source gives the figure, never that it is zero.

export const SELLER_ESTABLISHMENTS = ['UK', 'FR', 'IT', 'ES', 'OTHER'] as const;
export const sellerEstablishmentSchema = z.enum(SELLER_ESTABLISHMENTS);

/** DE_CEP holds the German fees of sellers in the Central Europe Programme. */
const feeColumnSchema = z.enum([...MARKETPLACES, 'DE_CEP']);
export type FeeColumn = z.infer<typeof feeColumnSchema>;

const feesByColumnSchema = z.partialRecord(feeColumnSchema, z.number());
const amountByCurrencySchema = z.partialRecord(currencySchema, z.number());
const amountByMarketplaceSchema = z.record(marketplaceSchema, z.number());
const categoryIdsSchema = z.array(feeCategoryIdSchema);

const entrySchema = z.strictObject({
  effectiveDate: z.iso.date(),
  endDate: z.iso.date().optional(),
  confidence: z.enum(['cross-checked', 'single-source']),
  /** Undefined applies the entry to every marketplace. */
  marketplaces: z.array(marketplaceSchema).optional(),
});
export type RateCardEntry = z.infer<typeof entrySchema>;

const sizeTierIdSchema = z.enum([
  'bulky-oversize',
  'extra-large-envelope',
  'heavy-oversize',
  'large-envelope',
  'large-oversize',
  'large-parcel-1',
  'large-parcel-2',
  'light-envelope',
  'medium-parcel-1',
  'medium-parcel-2',
  'small-envelope',
  'small-oversize',
  'small-parcel',
  'small-parcel-1',
  'small-parcel-2',
  'small-parcel-3',
  'special-oversize',
  'standard-envelope',
  'standard-oversize',
  'standard-oversize-heavy',
  'standard-oversize-large',
  'standard-oversize-light',
  'standard-parcel',
]);

const weightBandsSchema = z.strictObject({
  id: sizeTierIdSchema,
  bands: z.array(
    z.strictObject({ maxWeightG: z.number().default(Infinity), fees: feesByColumnSchema }),
  ),
  increment: z
    .strictObject({ aboveWeightG: z.number(), stepG: z.number(), fees: feesByColumnSchema })
    .optional(),
});
export type WeightBands = z.infer<typeof weightBandsSchema>;

const sizeTierSchema = weightBandsSchema.extend({
  sizeClass: z.enum(['envelope', 'parcel', 'oversize']),
  maxDimensionsCm: z
    .tuple([z.number(), z.number(), z.number()])
    .default([Infinity, Infinity, Infinity]),
  maxUnitWeightG: z.number().default(Infinity),
  maxDimensionalWeightG: z.number().default(Infinity),
  weightBasis: z.enum(['unit', 'greaterOfUnitAndDimensional']),
});
export type SizeTier = z.infer<typeof sizeTierSchema>;

const fulfilmentTableSchema = entrySchema.extend({
  id: z.string(),
  programme: z.enum(['standard', 'lowPrice', 'selectedCategory']),
  /** A peak table replaces the tiers of the same ID in the programme's regular table. */
  isPeak: z.boolean(),
  tiers: z.array(sizeTierSchema),
});
export type FulfilmentProgramme = z.infer<typeof fulfilmentTableSchema>['programme'];

const referralScaleSchema = z.strictObject({
  /** `wholePrice` applies one band's percentage to the price; `marginal` each to its portion. */
  mode: z.enum(['wholePrice', 'marginal']),
  bands: z.array(
    z.strictObject({ maxPrice: amountByCurrencySchema.optional(), percent: z.number() }),
  ),
});
export type ReferralScale = z.infer<typeof referralScaleSchema>;

const referralTableSchema = entrySchema.extend({
  id: z.string(),
  /** True when `everything-else` covers the categories that the table does not list. */
  isComplete: z.boolean(),
  minimumFee: amountByCurrencySchema,
  heavyOversizeFbaMinimumFee: amountByCurrencySchema.optional(),
  categories: z.array(
    referralScaleSchema.extend({
      id: feeCategoryIdSchema,
      minimumFeeApplies: z.boolean(),
      fbaOverride: referralScaleSchema.extend({ abovePrice: amountByCurrencySchema }).optional(),
    }),
  ),
});

const storageTableSchema = entrySchema.extend({
  currency: currencySchema,
  cm3PerVolumeUnit: z.number(),
  rates: z.record(
    z.enum([
      'standardApparel',
      'standardOther',
      'oversize',
      'dangerousGoodsStandard',
      'dangerousGoodsOversize',
    ]),
    z.strictObject({ januaryToSeptember: z.number(), octoberToDecember: z.number() }),
  ),
});
export type StorageClass = keyof z.infer<typeof storageTableSchema>['rates'];

const promotionFeesSchema = entrySchema.extend({
  /** Per day of a deal, or per coupon. */
  fixedFee: z.number().optional(),
  salesPercent: z.number().optional(),
  variableFeeCap: z.number(),
});

const rateCardSchema = z.strictObject({
  /** The date on which the figures were compiled. */
  version: z.iso.date(),
  vatPercent: amountByMarketplaceSchema,
  dimensionalWeightDivisorCm3PerKg: z.number(),
  specialOversizeLimits: z.strictObject({
    unitWeightG: z.number(),
    longestSideCm: z.number(),
    lengthPlusGirthCm: z.number(),
  }),
  apparelCategoryIds: categoryIdsSchema,
  selectedCategories: z.array(entrySchema.extend({ categoryIds: categoryIdsSchema })),
  lowPriceThresholds: z.array(
    entrySchema.extend({
      maxPriceIncludingVat: amountByMarketplaceSchema,
      restrictedMaxPriceIncludingVat: amountByMarketplaceSchema.optional(),
      restrictedCategoryIds: categoryIdsSchema,
    }),
  ),
  fuelSurcharges: z.array(entrySchema.extend({ percent: z.number() })),
  dangerousGoodsSurcharges: z.array(entrySchema.extend({ fees: amountByCurrencySchema })),
  closingFees: z.array(
    entrySchema.extend({
      categoryIds: categoryIdsSchema,
      fees: z.partialRecord(
        marketplaceSchema,
        z.strictObject({ books: z.number(), otherMedia: z.number() }),
      ),
    }),
  ),
  digitalServicesFees: z.array(
    entrySchema.extend({
      bySellerEstablishment: z.record(
        sellerEstablishmentSchema,
        z.record(
          marketplaceSchema,
          z.strictObject({ sellingFeePercent: z.number(), fbaFeePercent: z.number() }),
        ),
      ),
    }),
  ),
  fulfilment: z.array(fulfilmentTableSchema),
  oversizePackaging: z.array(entrySchema.extend({ tiers: z.array(weightBandsSchema) })),
  referral: z.array(referralTableSchema),
  storage: z.array(storageTableSchema),
  promotions: z.strictObject({
    deal: z.array(promotionFeesSchema),
    coupon: z.array(promotionFeesSchema),
  }),
});
export type RateCard = z.infer<typeof rateCardSchema>;

export const RATE_CARD: RateCard = rateCardSchema.parse({
  ...general,
  fulfilment,
  oversizePackaging,
  referral,
  storage,
  promotions,
});
