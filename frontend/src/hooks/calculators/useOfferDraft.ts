import {
  DEFAULT_FEE_CATEGORY_ID,
  feeCategoryIdSchema,
  fulfilmentChannelSchema,
  getFeeCategoryId,
  sellerEstablishmentSchema,
  SIZE_PRESET_IDS,
  type FeeCategoryId,
  type FulfilmentChannel,
} from '@shelfgrade/core/fees';
import {
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import { getDailyUnitCount, type Offer } from '@shelfgrade/core/seller';
import { z } from 'zod';
import { useMarketplace } from '../common/useMarketplace';
import { useFormDraft, type FormDraft } from './useFormDraft';
import { useInputFormatters } from './useInputFormatters';

const textSchema = z.string().optional();
const flagSchema = z.boolean().optional();

const offerValuesSchema = z.object({
  marketplace: marketplaceSchema,
  fulfilmentChannel: fulfilmentChannelSchema,
  categoryId: feeCategoryIdSchema,
  sizeId: z.enum([...SIZE_PRESET_IDS, 'custom']).optional(),
  sellerEstablishment: sellerEstablishmentSchema.optional(),
  isDangerousGoods: flagSchema,
  isCentralEuropeProgramme: flagSchema,
  hasOversizePackagingFee: flagSchema,
  sku: textSchema,
  title: textSchema,
  price: textSchema,
  unitCost: textSchema,
  lengthCm: textSchema,
  widthCm: textSchema,
  heightCm: textSchema,
  weightG: textSchema,
  vatPercent: textSchema,
  inboundShipping: textSchema,
  storageMonths: textSchema,
  shippingCharge: textSchema,
  merchantShippingCost: textSchema,
  referralPercent: textSchema,
  closingFee: textSchema,
  fulfilmentFee: textSchema,
  storageFee: textSchema,
  euroExchangeRate: textSchema,
  dailyUnitCount: textSchema,
  profitBeforeAds: textSchema,
});
export type OfferValues = z.infer<typeof offerValuesSchema>;

// A figure typed for one category, marketplace or product must not carry over to another.
const CATEGORY_RESET = { referralPercent: undefined, closingFee: undefined };
const MARKETPLACE_RESET = {
  ...CATEGORY_RESET,
  fulfilmentFee: undefined,
  storageFee: undefined,
  vatPercent: undefined,
};
const PRODUCT_RESET = {
  ...MARKETPLACE_RESET,
  unitCost: undefined,
  inboundShipping: undefined,
  shippingCharge: undefined,
  merchantShippingCost: undefined,
  profitBeforeAds: undefined,
  isDangerousGoods: undefined,
  hasOversizePackagingFee: undefined,
};

interface OfferProduct {
  marketplace?: Marketplace;
  fulfilmentChannel?: FulfilmentChannel;
  categoryId?: FeeCategoryId;
  sku?: string;
  title?: string;
  price?: number;
  lengthCm?: number;
  widthCm?: number;
  heightCm?: number;
  weightG?: number;
  dailyUnitCount?: number;
}

export interface OfferDraft extends FormDraft<OfferValues> {
  setMarketplace: (marketplace: Marketplace) => void;
  setCategoryId: (categoryId: FeeCategoryId) => void;
  /** Replaces everything that describes the product. */
  setProduct: (product: OfferProduct) => void;
  /** Replaces the name, size, category, channel and sales, and keeps the price and costs. */
  setProductDetails: (product: OfferProduct) => void;
}

export function toOfferProduct(offer: Offer): OfferProduct {
  const [lengthCm, widthCm, heightCm] = offer.packageDimensionsCm ?? [];
  return {
    ...offer,
    lengthCm,
    widthCm,
    heightCm,
    weightG: offer.packageWeightG,
    categoryId: getFeeCategoryId(offer.productType),
    dailyUnitCount: getDailyUnitCount(offer),
  };
}

/** The product that the fee, PPC, deal and coupon calculators share. */
export function useOfferDraft(): OfferDraft {
  const [lastMarketplace, setLastMarketplace] = useMarketplace();
  const { formatAmountInput, formatNumberInput } = useInputFormatters();
  const draft = useFormDraft('calculatorOffer', offerValuesSchema, {
    marketplace: lastMarketplace,
    fulfilmentChannel: 'fba',
    categoryId: DEFAULT_FEE_CATEGORY_ID,
    sizeId: 'standardParcel',
  });
  const { values, updateValues } = draft;

  const getDetailValues = (product: OfferProduct): Partial<OfferValues> => ({
    title: product.title,
    fulfilmentChannel: product.fulfilmentChannel ?? 'fba',
    categoryId: product.categoryId ?? DEFAULT_FEE_CATEGORY_ID,
    sizeId: (product.lengthCm ?? product.weightG) === undefined ? undefined : 'custom',
    lengthCm: formatNumberInput(product.lengthCm),
    widthCm: formatNumberInput(product.widthCm),
    heightCm: formatNumberInput(product.heightCm),
    weightG: formatNumberInput(product.weightG),
    dailyUnitCount: formatNumberInput(product.dailyUnitCount),
  });

  return {
    ...draft,
    setMarketplace: (marketplace) => {
      if (marketplace === values.marketplace) {
        return;
      }
      const hasOtherStoredCost =
        values.sku !== undefined &&
        MARKETPLACE_DETAILS[marketplace].currency !==
          MARKETPLACE_DETAILS[values.marketplace].currency;
      updateValues({
        ...MARKETPLACE_RESET,
        marketplace,
        unitCost: hasOtherStoredCost ? undefined : values.unitCost,
      });
      setLastMarketplace(marketplace);
    },
    setCategoryId: (categoryId) => {
      if (categoryId !== values.categoryId) {
        updateValues({ ...CATEGORY_RESET, categoryId });
      }
    },
    setProduct: (product) =>
      updateValues({
        ...PRODUCT_RESET,
        ...getDetailValues(product),
        marketplace: product.marketplace ?? values.marketplace,
        sku: product.sku,
        price: formatAmountInput(product.price),
      }),
    setProductDetails: (product) => updateValues(getDetailValues(product)),
  };
}
