import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';
import { requestRequiredBody } from './sellerAccess';
import { splitIntoBatches } from './splitIntoBatches';

const MAX_SKUS_PER_REQUEST = 50;
const MAX_PAGE_COUNT = 100;
const GET_INVENTORY_SUMMARIES: AmazonOperation = {
  name: 'getInventorySummaries',
  method: 'GET',
  requestsPerSecond: 2,
  burst: 2,
};

const summarySchema = z.object({
  sellerSku: z.string().optional(),
  inventoryDetails: z
    .object({
      fulfillableQuantity: z.number().optional(),
      inboundWorkingQuantity: z.number().default(0),
      inboundShippedQuantity: z.number().default(0),
      inboundReceivingQuantity: z.number().default(0),
    })
    .optional(),
});
type InventorySummary = z.infer<typeof summarySchema>;

const responseSchema = z.object({
  payload: z.object({ inventorySummaries: z.array(summarySchema) }),
  pagination: z.object({ nextToken: z.string().optional() }).optional(),
});

type SkuFilter = { sellerSkus?: string[]; sellerSku?: string };

export interface FbaInventory {
  fulfillableQuantity: number;
  inboundQuantity: number;
}

/** `sellerSkus` is comma-joined, so a SKU that contains a comma needs a request of its own. */
function getSkuFilters(skus: readonly string[]): SkuFilter[] {
  const batches = splitIntoBatches(
    skus.filter((sku) => !sku.includes(',')),
    MAX_SKUS_PER_REQUEST,
  );
  return [
    ...batches.map((sellerSkus) => ({ sellerSkus })),
    ...skus.filter((sku) => sku.includes(',')).map((sellerSku) => ({ sellerSku })),
  ];
}

async function listSummaries(
  amazon: AmazonClient,
  access: AmazonAccess,
  marketplace: Marketplace,
  filter: SkuFilter,
): Promise<InventorySummary[]> {
  const { id } = MARKETPLACE_DETAILS[marketplace];
  const pages: InventorySummary[][] = [];
  let nextToken: string | undefined;
  do {
    const response = await requestRequiredBody(amazon, access, {
      operation: GET_INVENTORY_SUMMARIES,
      path: '/fba/inventory/v1/summaries',
      query: {
        ...filter,
        details: 'true',
        granularityType: 'Marketplace',
        granularityId: id,
        marketplaceIds: id,
        nextToken,
      },
      responseSchema,
    });
    pages.push(response.payload.inventorySummaries);
    nextToken = response.pagination?.nextToken;
  } while (nextToken && pages.length < MAX_PAGE_COUNT);
  return pages.flat();
}

/**
 * Returns FBA inventory by SKU. A SKU that is absent is unknown, not out of stock. Each Pan-EU
 * marketplace reports the same pool, so quantities must not be added across marketplaces.
 */
export async function getFbaInventory(
  amazon: AmazonClient,
  access: AmazonAccess,
  { marketplace, skus }: { marketplace: Marketplace; skus?: readonly string[] },
): Promise<Map<string, FbaInventory>> {
  const inventoryBySku = new Map<string, FbaInventory>();
  for (const filter of skus ? getSkuFilters(skus) : [{}]) {
    const summaries = await listSummaries(amazon, access, marketplace, filter);
    for (const { sellerSku, inventoryDetails: details } of summaries) {
      if (sellerSku !== undefined && details?.fulfillableQuantity !== undefined) {
        inventoryBySku.set(sellerSku, {
          fulfillableQuantity: details.fulfillableQuantity,
          inboundQuantity:
            details.inboundWorkingQuantity +
            details.inboundShippedQuantity +
            details.inboundReceivingQuantity,
        });
      }
    }
  }
  return inventoryBySku;
}
