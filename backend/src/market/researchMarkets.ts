import { AppError, hasErrorCode, type Failure } from '@shelfgrade/core/errors';
import { DEFAULT_FEE_CATEGORY_ID, getFeeCategoryId } from '@shelfgrade/core/fees';
import { estimateDemand, getPriceBand, type MarketResult } from '@shelfgrade/core/market';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { AmazonAccess, AmazonClient } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import type { ProductPrice } from '../adapters/amazon/competitiveSummary';
import type { JobContext } from '../jobs/defineJobHandler';
import { getComparablePrices } from './comparablePrices';
import { findTypicalPackageSize, selectComparables } from './comparables';
import type { IdentifiedProduct } from './identifyProduct';

interface MarketQuery {
  marketplace: Marketplace;
  searchTerm: string;
}

interface MarketSearch extends MarketQuery {
  items: CatalogItem[];
  failure?: Failure;
}

async function searchMarket(
  amazon: AmazonClient,
  access: AmazonAccess,
  { marketplace, searchTerm }: MarketQuery,
): Promise<MarketSearch> {
  try {
    const page = await searchCatalogItems(amazon, access, {
      marketplace,
      keywords: searchTerm,
    });
    return { marketplace, searchTerm, items: selectComparables(page.items) };
  } catch (error) {
    if (!hasErrorCode(error, 'amazonUnavailable')) {
      throw error;
    }
    return { marketplace, searchTerm, items: [], failure: error.failure };
  }
}

function assessMarket(
  { marketplace, searchTerm, items, failure }: MarketSearch,
  prices: ProductPrice[],
  product: IdentifiedProduct | undefined,
): MarketResult {
  if (failure) {
    return { status: 'failed', marketplace, failure };
  }
  if (items.length === 0) {
    return { status: 'noMatches', marketplace, searchTerm };
  }
  const comparables = items.map(({ asin, listing, thumbnailUrl, departmentRank }) => ({
    asin,
    title: listing.title,
    thumbnailUrl,
    salesRank: departmentRank?.rank,
    price: prices.find((entry) => entry.asin === asin && entry.marketplace === marketplace)?.price,
  }));
  const categoryId = getFeeCategoryId(items[0]?.listing.category);
  return {
    status: 'assessed',
    marketplace,
    searchTerm,
    demand: estimateDemand(
      marketplace,
      items.flatMap((item) => item.departmentRank ?? []),
    ),
    priceBand: getPriceBand(comparables.flatMap(({ price }) => price ?? [])),
    categoryId: product && categoryId === DEFAULT_FEE_CATEGORY_ID ? product.categoryId : categoryId,
    packageSize: findTypicalPackageSize(items) ?? product?.packageSize,
    comparables,
  };
}

/**
 * Assesses each marketplace from Amazon's data; `product` fills in a category or size that Amazon
 * lacks. Throws `amazonUnavailable` only when every marketplace fails.
 */
export async function researchMarkets(
  context: JobContext,
  access: AmazonAccess,
  queries: MarketQuery[],
  product: IdentifiedProduct | undefined,
): Promise<MarketResult[]> {
  await context.reportStage('searching');
  const searches = await Promise.all(
    queries.map((query) => searchMarket(context.amazon, access, query)),
  );
  if (searches.every((search) => search.failure)) {
    throw new AppError('amazonUnavailable');
  }
  await context.reportStage('pricing');
  const prices = await getComparablePrices(
    context.amazon,
    access,
    searches.map(({ items }) => items),
  );
  return searches.map((search) => assessMarket(search, prices, product));
}
