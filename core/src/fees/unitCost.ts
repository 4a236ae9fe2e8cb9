import { z } from 'zod';
import { currencySchema } from '../marketplaces';

const MAX_SKU_LENGTH = 200;

/** A unit cost is stored once per SKU and currency, so the euro marketplaces share it. */
export const unitCostKeySchema = z.strictObject({
  sku: z.string().min(1).max(MAX_SKU_LENGTH),
  currency: currencySchema,
});
export type UnitCostKey = z.infer<typeof unitCostKeySchema>;
