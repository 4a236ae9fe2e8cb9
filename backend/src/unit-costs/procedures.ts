import { getPooledDailyUnitCount } from '@shelfgrade/core/calculators';
import { costSchema, unitCostKeySchema } from '@shelfgrade/core/fees';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import { listStoredOffers } from '../seller/offerStore';
import { getUnitCosts, setUnitCost } from './unitCostStore';

export const unitCostProcedures = {
  getUnitCost: procedure.input(unitCostKeySchema).query(async ({ ctx, input }) => {
    const [unitCost] = await getUnitCosts(ctx, [input]);
    return unitCost ?? null;
  }),

  setUnitCost: procedure
    .input(unitCostKeySchema.extend({ unitCost: costSchema }))
    .mutation(({ ctx, input: { unitCost, ...key } }) => setUnitCost(ctx, key, unitCost)),

  /** Returns what the calculators need of a synced offer besides its unit cost. */
  getCalculatorOffer: procedure
    .input(z.strictObject({ sku: unitCostKeySchema.shape.sku, marketplace: marketplaceSchema }))
    .query(async ({ ctx, input }) => {
      const offers = await listStoredOffers(ctx);
      const offer = offers.find(
        ({ sku, marketplace }) => sku === input.sku && marketplace === input.marketplace,
      );
      return offer
        ? { ...offer, pooledDailyUnitCount: getPooledDailyUnitCount(offer, offers) }
        : null;
    }),
};
