import { costSchema, unitCostKeySchema } from '@shelfgrade/core/fees';
import { procedure } from '../api/trpc';
import { getUnitCosts, setUnitCost } from './unitCostStore';

export const unitCostProcedures = {
  getUnitCost: procedure.input(unitCostKeySchema).query(async ({ ctx, input }) => {
    const [unitCost] = await getUnitCosts(ctx, [input]);
    return unitCost ?? null;
  }),

  setUnitCost: procedure
    .input(unitCostKeySchema.extend({ unitCost: costSchema }))
    .mutation(({ ctx, input: { unitCost, ...key } }) => setUnitCost(ctx, key, unitCost)),
};
