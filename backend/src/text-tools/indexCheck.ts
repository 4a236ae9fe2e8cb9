import { AppError } from '@shelfgrade/core/errors';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import { formatProductReference } from '@shelfgrade/core/product-id';
import {
  createTermLocator,
  indexCheckContract,
  MAX_SEARCHED_POSITION,
  type TermResult,
} from '@shelfgrade/core/text-tools';
import { MINUTE_MS } from '@shelfgrade/core/time';
import pMap from 'p-map';
import type { AmazonAccess, AmazonClient } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import { requireCatalogItem, resolveProductReference } from '../checks/resolveProduct';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { findCatalogAccess } from '../seller/access';
import { findOwnListing } from '../seller/ownListing';
import { ignoreAmazonOutage } from '../seller/ignoreAmazonOutage';
import { toProductSummary } from './sources';

const SEARCH_CONCURRENCY = 2;
/** No search starts later, so that a slow Amazon yields a partial result and not a job timeout. */
const SEARCH_DURATION_LIMIT_MS = 3 * MINUTE_MS;

type TermPosition = Pick<TermResult, 'status' | 'position'>;

const UNCHECKED: TermPosition = { status: 'unchecked' };

async function findPosition(
  amazon: AmazonClient,
  access: AmazonAccess,
  item: CatalogItem,
  term: string,
): Promise<TermPosition> {
  // Search lists a variation parent's children in its place.
  const ownAsins = [item.asin, ...item.childAsins];
  let pageToken: string | undefined;
  for (let offset = 0; offset < MAX_SEARCHED_POSITION; offset += SEARCH_PAGE_SIZE) {
    const page = await searchCatalogItems(amazon, access, {
      marketplace: item.listing.marketplace,
      keywords: term,
      includedData: ['summaries'],
      pageToken,
    });
    const index = page.items.findIndex(({ asin }) => ownAsins.includes(asin));
    if (index >= 0) {
      return { status: offset === 0 ? 'firstPage' : 'laterPage', position: offset + index + 1 };
    }
    pageToken = page.nextPageToken;
    if (!pageToken) {
      break;
    }
  }
  return { status: 'notFound' };
}

export const indexCheckHandler = defineJobHandler(indexCheckContract, {
  sanitizeInput: (input) => ({ ...input, terms: [...new Set(input.terms)] }),
  getSubject: ({ product }) => formatProductReference(product),
  run: async (context, { product: reference, terms }) => {
    const product = await resolveProductReference(context, reference);
    const access = await findCatalogAccess(context);
    if (!access) {
      const results = terms.map((term) => ({ term, ...UNCHECKED, fields: [], missingWords: [] }));
      return { output: { product, hasCatalogAccess: false, hasBackendTerms: false, results } };
    }

    const [item, ownListing] = await Promise.all([
      requireCatalogItem(context, access, product),
      findOwnListing(context, product),
    ]);
    const searchTerms = ownListing?.listing.searchTerms;
    const locateTerm = createTermLocator({ ...item.listing, searchTerms });
    const deadlineMs = context.getNowMs() + SEARCH_DURATION_LIMIT_MS;
    const results = await pMap(
      terms,
      async (term) => {
        const position =
          context.getNowMs() < deadlineMs
            ? await ignoreAmazonOutage(findPosition(context.amazon, access, item, term))
            : undefined;
        return { term, ...(position ?? UNCHECKED), ...locateTerm(term) };
      },
      { concurrency: SEARCH_CONCURRENCY },
    );
    if (results.every(({ status }) => status === 'unchecked')) {
      throw new AppError('amazonUnavailable');
    }
    return {
      subject: item.listing.title,
      output: {
        product: toProductSummary(item),
        hasCatalogAccess: true,
        hasBackendTerms: searchTerms !== undefined,
        results,
      },
    };
  },
});
