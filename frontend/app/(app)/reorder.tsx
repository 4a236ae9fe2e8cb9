import type { ReactNode } from 'react';
import { z } from 'zod';
import { ReorderCalculator } from '../../src/components/calculators/ReorderCalculator';
import { useReorderForm } from '../../src/hooks/calculators/useReorderForm';
import {
  numberParameterSchema,
  textParameterSchema,
  useRouteParameters,
} from '../../src/hooks/tools/useRouteParameters';

const parametersSchema = z.object({
  sku: textParameterSchema,
  title: textParameterSchema,
  dailySales: numberParameterSchema,
  stock: numberParameterSchema,
  inbound: numberParameterSchema,
});

export default function ReorderRoute(): ReactNode {
  const form = useReorderForm();
  useRouteParameters(parametersSchema, ({ sku, title, dailySales, stock, inbound }) =>
    form.setProduct({
      sku,
      title,
      dailyUnitCount: dailySales,
      stockCount: stock,
      inboundCount: inbound,
    }),
  );
  return <ReorderCalculator form={form} />;
}
