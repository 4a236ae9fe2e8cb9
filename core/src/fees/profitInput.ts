import { z } from 'zod';
import { marketplaceSchema } from '../marketplaces';
import { feeCategoryIdSchema } from './categories';
import { sellerEstablishmentSchema } from './rateCard';

export interface NumberRange {
  min: number;
  max: number;
}

/** The accepted values of each kind of input, for the calculation and for its form. */
export const FEE_INPUT_RANGES = {
  price: { min: 0.01, max: 1_000_000 },
  cost: { min: 0, max: 1_000_000 },
  sideCm: { min: 0.01, max: 1_000 },
  weightG: { min: 0.1, max: 1_000_000 },
  storageMonths: { min: 0, max: 36 },
  // Within these two maxima profit rises with price, so a break-even price always exists.
  vatPercent: { min: 0, max: 50 },
  referralPercent: { min: 0, max: 60 },
  exchangeRate: { min: 0.01, max: 100 },
} satisfies Record<string, NumberRange>;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const priceSchema = createRangeSchema(FEE_INPUT_RANGES.price);
export const costSchema = createRangeSchema(FEE_INPUT_RANGES.cost);
const sideSchema = createRangeSchema(FEE_INPUT_RANGES.sideCm);

/** The packaged unit. The order of the sides does not matter. */
export const packageSizeSchema = z.object({
  dimensionsCm: z.tuple([sideSchema, sideSchema, sideSchema]),
  unitWeightG: createRangeSchema(FEE_INPUT_RANGES.weightG),
});
export type PackageSize = z.infer<typeof packageSizeSchema>;

export const FULFILMENT_CHANNELS = ['fba', 'merchant'] as const;
export const fulfilmentChannelSchema = z.enum(FULFILMENT_CHANNELS);
export type FulfilmentChannel = z.infer<typeof fulfilmentChannelSchema>;

const suppliedRatesSchema = z.object({
  referralPercent: createRangeSchema(FEE_INPUT_RANGES.referralPercent).optional(),
  closingFee: costSchema.optional(),
  /** Includes surcharges. */
  fulfilmentFee: costSchema.optional(),
  /** Per unit, for the whole storage period. */
  storageFee: costSchema.optional(),
  /** Marketplace currency per euro. Poland's storage rate is in euros. */
  euroExchangeRate: createRangeSchema(FEE_INPUT_RANGES.exchangeRate).optional(),
});
export const rateNameSchema = suppliedRatesSchema.keyof();
export type RateName = z.infer<typeof rateNameSchema>;

/** What selects an offer's rates. Amounts are in major units of the marketplace's currency. */
export const rateInputSchema = z.object({
  marketplace: marketplaceSchema,
  date: z.iso.date(),
  fulfilmentChannel: fulfilmentChannelSchema,
  categoryId: feeCategoryIdSchema,
  // Required for FBA only.
  ...packageSizeSchema.partial().shape,
  /** Defaults to the marketplace's own country. */
  sellerEstablishment: sellerEstablishmentSchema.optional(),
  storageMonths: createRangeSchema(FEE_INPUT_RANGES.storageMonths).default(1),
  isDangerousGoods: z.boolean().default(false),
  isCentralEuropeProgramme: z.boolean().default(false),
  /** True for an oversize unit that is not certified to ship in its own packaging. */
  hasOversizePackagingFee: z.boolean().default(false),
  /** Used only where the rate card has no figure. */
  suppliedRates: suppliedRatesSchema.default({}),
});
export type RateInput = z.input<typeof rateInputSchema>;
export type ParsedRateInput = z.output<typeof rateInputSchema>;

export const profitInputSchema = rateInputSchema.extend({
  /** Includes VAT. */
  price: priceSchema,
  unitCost: costSchema,
  /** Defaults to the marketplace's standard rate. */
  vatPercent: createRangeSchema(FEE_INPUT_RANGES.vatPercent).optional(),
  inboundShipping: costSchema.default(0),
  /** What the buyer pays for shipping and gift wrap on top of `price`, including VAT. */
  shippingCharge: costSchema.default(0),
  /** The seller's own cost of delivering one unit. Ignored for FBA. */
  merchantShippingCost: costSchema.default(0),
});
export type ProfitInput = z.input<typeof profitInputSchema>;
export type ParsedProfitInput = z.output<typeof profitInputSchema>;
