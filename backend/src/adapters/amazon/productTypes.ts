import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';

const SEARCH_PRODUCT_TYPES: AmazonOperation = {
  name: 'searchDefinitionsProductTypes',
  method: 'GET',
  requestsPerSecond: 5,
  burst: 10,
};

const productTypeSchema = z.object({ name: z.string(), displayName: z.string() });

/** Returns the product types that Amazon recommends for a title. */
export async function getRecommendedProductTypes(
  amazon: AmazonClient,
  access: AmazonAccess,
  { title, marketplace }: { title: string; marketplace: Marketplace },
): Promise<z.infer<typeof productTypeSchema>[]> {
  // Without `itemName`, Amazon lists every product type.
  if (title === '') {
    return [];
  }
  const response = await amazon.callOperation(access, {
    operation: SEARCH_PRODUCT_TYPES,
    path: '/definitions/2020-09-01/productTypes',
    query: { marketplaceIds: MARKETPLACE_DETAILS[marketplace].id, itemName: title },
    responseSchema: z.object({ productTypes: z.array(productTypeSchema) }),
  });
  return response?.productTypes ?? [];
}
