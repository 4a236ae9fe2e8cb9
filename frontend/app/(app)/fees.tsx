import { feeCategoryIdSchema, fulfilmentChannelSchema } from '@shelfgrade/core/fees';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { FeeCalculator } from '../../src/components/calculators/FeeCalculator';
import { useCalculatorOffer } from '../../src/hooks/calculators/useCalculatorOffer';
import { toOfferProduct } from '../../src/hooks/calculators/useOfferDraft';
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

  // An alert hands over only a SKU and a price. The synced offer provides the rest, once.
  const offer = useCalculatorOffer(form.values.title === undefined ? form.values : {});
  useEffect(() => {
    if (offer) {
      form.setProductDetails(toOfferProduct(offer));
    }
  }, [offer, form]);

  return <FeeCalculator form={form} />;
}
