import { feeCategoryIdSchema, fulfilmentChannelSchema } from '@shelfgrade/core/fees';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FeeCalculator } from '../../src/components/calculators/FeeCalculator';
import { useOfferForm } from '../../src/hooks/calculators/useOfferForm';
import {
  createParameterSchema,
  numberParameterSchema,
  textParameterSchema,
  useRouteParameters,
} from '../../src/hooks/tools/useRouteParameters';

const parametersSchema = z.object({
  marketplace: createParameterSchema(marketplaceSchema),
  fulfilmentChannel: createParameterSchema(fulfilmentChannelSchema),
  categoryId: createParameterSchema(feeCategoryIdSchema),
  sku: textParameterSchema,
  title: textParameterSchema,
  price: numberParameterSchema,
  lengthCm: numberParameterSchema,
  widthCm: numberParameterSchema,
  heightCm: numberParameterSchema,
  weightG: numberParameterSchema,
});

export default function FeesRoute(): ReactNode {
  const form = useOfferForm();
  useRouteParameters(parametersSchema, form.setProduct);
  return <FeeCalculator form={form} />;
}
