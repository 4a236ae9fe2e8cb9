import { AppError } from '@shelfgrade/core/errors';
import { MAX_WATCHED_OFFERS_PER_MARKETPLACE } from '@shelfgrade/core/limits';
import {
  MARKETPLACE_DETAILS,
  type Language,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import type { ListingIssue } from '@shelfgrade/core/seller';
import { z } from 'zod';
import type { AmazonClient, AmazonOperation } from './amazonClient';
import {
  rawIssueSchema,
  rawListingSchema,
  toListingIssue,
  toOwnListing,
  type OwnListing,
} from './ownListing';
import { requestRequiredBody, type SellerAccess } from './sellerAccess';

/** Amazon's limit of both the page size and the identifiers of one search. */
export const LISTING_PAGE_SIZE = 20;
const MAX_PAGE_COUNT = MAX_WATCHED_OFFERS_PER_MARKETPLACE / LISTING_PAGE_SIZE;

const SEARCH_LISTINGS_ITEMS: AmazonOperation = {
  name: 'searchListingsItems',
  method: 'GET',
  requestsPerSecond: 5,
  burst: 5,
};
const GET_LISTINGS_ITEM: AmazonOperation = {
  name: 'getListingsItem',
  method: 'GET',
  requestsPerSecond: 5,
  burst: 10,
};
const PATCH_LISTINGS_ITEM: AmazonOperation = {
  name: 'patchListingsItem',
  method: 'PATCH',
  requestsPerSecond: 5,
  burst: 5,
};
const ALL_INCLUDED_DATA = [
  'summaries',
  'attributes',
  'issues',
  'offers',
  'fulfillmentAvailability',
  'relationships',
];
const ISSUE_LOCALES: Record<Language, string> = { en: 'en_GB', de: 'de_DE', fr: 'fr_FR' };

const searchResponseSchema = z.object({
  numberOfResults: z.number(),
  pagination: z.object({ nextToken: z.string().optional() }).optional(),
  items: z.array(rawListingSchema),
});
const patchResponseSchema = z.object({
  status: z.enum(['VALID', 'INVALID', 'ACCEPTED']),
  issues: z.array(rawIssueSchema).default([]),
});

interface ListingScope {
  marketplace: Marketplace;
  /** The language of issue messages. Defaults to that of the marketplace. */
  language?: Language;
}

interface ListingSearch extends ListingScope {
  /** Defaults to everything that OwnListing holds. */
  includedData?: readonly string[];
  skus?: readonly string[];
  asins?: readonly string[];
  pageToken?: string;
}

interface ListingPage {
  items: OwnListing[];
  /** Can exceed the MAX_WATCHED_OFFERS_PER_MARKETPLACE items that paging reaches. */
  resultCount: number;
  nextPageToken?: string;
}

export interface ListingPatch extends ListingScope {
  sku: string;
  productType: string;
  patches: { op: 'replace' | 'delete'; path: string; value: object[] }[];
  mode?: 'VALIDATION_PREVIEW';
}

interface ListingPatchResult {
  /** ACCEPTED means submitted, not published. */
  status: z.infer<typeof patchResponseSchema>['status'];
  issues: ListingIssue[];
}

function getItemsPath(...segments: string[]): string {
  return `/listings/2021-08-01/items/${segments.map(encodeURIComponent).join('/')}`;
}

function getScopeQuery({
  marketplace,
  language,
}: ListingScope): Record<string, string | undefined> {
  return {
    marketplaceIds: MARKETPLACE_DETAILS[marketplace].id,
    issueLocale: language && ISSUE_LOCALES[language],
  };
}

/** Returns one page of the seller's listings, ordered by SKU. */
export async function searchListingsItems(
  amazon: AmazonClient,
  access: SellerAccess,
  search: ListingSearch,
): Promise<ListingPage> {
  const { marketplace, skus, asins, pageToken, includedData = ALL_INCLUDED_DATA } = search;
  const response = await requestRequiredBody(amazon, access, {
    operation: SEARCH_LISTINGS_ITEMS,
    path: getItemsPath(access.sellerId),
    query: {
      ...getScopeQuery(search),
      includedData,
      identifiers: skus ?? asins,
      identifiersType: skus ? 'SKU' : asins && 'ASIN',
      sortBy: 'sku',
      sortOrder: 'ASC',
      pageSize: LISTING_PAGE_SIZE,
      pageToken,
    },
    responseSchema: searchResponseSchema,
  });
  return {
    items: response.items.map((raw) => toOwnListing(raw, marketplace)),
    resultCount: response.numberOfResults,
    nextPageToken: response.pagination?.nextToken,
  };
}

/** Returns each listing once. `isComplete` is false when more exist than paging reaches. */
export async function listAllListings(
  amazon: AmazonClient,
  access: SellerAccess,
  search: Omit<ListingSearch, 'pageToken'>,
): Promise<{ items: OwnListing[]; isComplete: boolean }> {
  const listingsBySku = new Map<string, OwnListing>();
  let page: ListingPage | undefined;
  let pageCount = 0;
  do {
    page = await searchListingsItems(amazon, access, { ...search, pageToken: page?.nextPageToken });
    page.items.forEach((listing) => listingsBySku.set(listing.sku, listing));
    pageCount += 1;
  } while (page.nextPageToken && pageCount < MAX_PAGE_COUNT);
  return {
    items: [...listingsBySku.values()],
    isComplete: !page.nextPageToken && page.resultCount <= MAX_WATCHED_OFFERS_PER_MARKETPLACE,
  };
}

/** Returns undefined when the seller has no listing with `sku` on the marketplace. */
export async function getListingsItem(
  amazon: AmazonClient,
  access: SellerAccess,
  request: ListingScope & { sku: string },
): Promise<OwnListing | undefined> {
  const raw = await amazon.callOperation(access, {
    operation: GET_LISTINGS_ITEM,
    path: getItemsPath(access.sellerId, request.sku),
    query: { ...getScopeQuery(request), includedData: ALL_INCLUDED_DATA },
    responseSchema: rawListingSchema,
  });
  return raw && toOwnListing(raw, request.marketplace);
}

/** Amazon reports a rejected patch as `status` INVALID under HTTP 200. */
export async function patchListingsItem(
  amazon: AmazonClient,
  access: SellerAccess,
  patch: ListingPatch,
): Promise<ListingPatchResult> {
  const { sku, productType, patches, mode } = patch;
  const response = await amazon.callOperation(access, {
    operation: PATCH_LISTINGS_ITEM,
    path: getItemsPath(access.sellerId, sku),
    query: { ...getScopeQuery(patch), mode },
    body: { productType, patches },
    responseSchema: patchResponseSchema,
  });
  if (!response) {
    throw new AppError('notFound');
  }
  return { status: response.status, issues: response.issues.map(toListingIssue) };
}
