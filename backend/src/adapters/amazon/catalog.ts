import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';
import { rawCatalogItemSchema, toCatalogItem, type CatalogItem } from './catalogItem';

const ITEMS_PATH = '/catalog/2022-04-01/items';
const GET_CATALOG_ITEM: AmazonOperation = {
  name: 'getCatalogItem',
  method: 'GET',
  requestsPerSecond: 2,
  burst: 2,
};
const SEARCH_CATALOG_ITEMS: AmazonOperation = {
  name: 'searchCatalogItems',
  method: 'GET',
  requestsPerSecond: 2,
  burst: 2,
};
const ALL_INCLUDED_DATA = [
  'summaries',
  'attributes',
  'images',
  'classifications',
  'salesRanks',
  'relationships',
  'productTypes',
  'identifiers',
  'dimensions',
];

const searchResponseSchema = z.object({
  numberOfResults: z.number(),
  pagination: z.object({ nextToken: z.string().optional() }).optional(),
  items: z.array(rawCatalogItemSchema),
});

export type CatalogSearch = {
  marketplace: Marketplace;
  pageToken?: string;
  /** Defaults to everything. `['summaries']` is enough to find positions. */
  includedData?: string[];
} & ({ keywords: string } | { identifiers: string[]; identifiersType: 'ASIN' | 'EAN' | 'UPC' });

export interface CatalogPage {
  items: CatalogItem[];
  /** Amazon's estimate of the number of matches. */
  resultCount: number;
  nextPageToken?: string;
}

/** Returns undefined when `marketplace` does not list `asin`. */
export async function getCatalogItem(
  amazon: AmazonClient,
  access: AmazonAccess,
  { asin, marketplace }: { asin: string; marketplace: Marketplace },
): Promise<CatalogItem | undefined> {
  const raw = await amazon.callOperation(access, {
    operation: GET_CATALOG_ITEM,
    path: `${ITEMS_PATH}/${encodeURIComponent(asin)}`,
    query: { marketplaceIds: MARKETPLACE_DETAILS[marketplace].id, includedData: ALL_INCLUDED_DATA },
    responseSchema: rawCatalogItemSchema,
  });
  return raw && toCatalogItem(raw, marketplace);
}

/** Returns one page of catalogue search. Its order is not the shopper's ranking. */
export async function searchCatalogItems(
  amazon: AmazonClient,
  access: AmazonAccess,
  search: CatalogSearch,
): Promise<CatalogPage> {
  const { marketplace, pageToken, includedData = ALL_INCLUDED_DATA } = search;
  // Amazon reads a comma, as in "1,5 l", as the separator of several keywords.
  const criteria =
    'keywords' in search
      ? { keywords: search.keywords.replaceAll(',', ' ') }
      : { identifiers: search.identifiers, identifiersType: search.identifiersType };
  const response = await amazon.callOperation(access, {
    operation: SEARCH_CATALOG_ITEMS,
    path: ITEMS_PATH,
    query: {
      ...criteria,
      marketplaceIds: MARKETPLACE_DETAILS[marketplace].id,
      includedData,
      pageSize: SEARCH_PAGE_SIZE,
      pageToken,
    },
    responseSchema: searchResponseSchema,
  });
  return {
    items: response?.items.map((raw) => toCatalogItem(raw, marketplace)) ?? [],
    resultCount: response?.numberOfResults ?? 0,
    nextPageToken: response?.pagination?.nextToken,
  };
}
