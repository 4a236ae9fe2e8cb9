import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ReorderCalculator } from '../../src/components/calculators/ReorderCalculator';
import { useReorderForm } from '../../src/hooks/calculators/useReorderForm';
import {
  createParameterSchema,
  numberParameterSchema,
  textParameterSchema,
  useRouteParameters,
} from '../../src/hooks/tools/useRouteParameters';

const parametersSchema = z.object({
  marketplace: createParameterSchema(marketplaceSchema),
  sku: textParameterSchema,
  title: textParameterSchema,
  dailySales: numberParameterSchema,
  stock: numberParameterSchema,
  inbound: numberParameterSchema,
});

export default function ReorderRoute(): ReactNode {
  const form = useReorderForm();
  useRouteParameters(parametersSchema, ({ dailySales, stock, inbound, ...product }) =>
    form.setProduct({
      ...product,
      dailyUnitCount: dailySales,
      stockCount: stock,
      inboundCount: inbound,
    }),
  );
  return <ReorderCalculator form={form} />;
}
