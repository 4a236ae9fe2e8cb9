import { AppError } from '@shelfgrade/core/errors';
import { formatProductReference } from '@shelfgrade/core/product-id';
import { getMainSearchTerm } from '@shelfgrade/core/search-terms';
import {
  categoryCheckContract,
  countByCategory,
  type CategoryShare,
} from '@shelfgrade/core/text-tools';
import { findBrandMentions } from '@shelfgrade/core/titles';
import type { AmazonAccess, AmazonClient } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import { getRecommendedProductTypes } from '../adapters/amazon/productTypes';
import { requireCatalogAccess } from '../checks/readProduct';
import { requireCatalogItem } from '../checks/resolveProduct';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { ignoreAmazonOutage } from '../seller/ignoreAmazonOutage';
import { toProductSummary } from './sources';

async function fetchCompetitorCategories(
  amazon: AmazonClient,
  access: AmazonAccess,
  { asin, listing, browsePath }: CatalogItem,
  keywords: string,
): Promise<CategoryShare[]> {
  if (keywords === '') {
    return [];
  }
  const { items } = await searchCatalogItems(amazon, access, {
    marketplace: listing.marketplace,
    keywords,
    includedData: ['summaries', 'classifications'],
  });
  // The brand's other variations would only confirm its own choice.
  const competitors = items.filter(
    (other) =>
      other.asin !== asin &&
      findBrandMentions(other.listing.brand ?? '', listing.brand).length === 0,
  );
  return countByCategory(
    competitors.map((competitor) => competitor.browsePath),
    browsePath,
  );
}

export const categoryCheckHandler = defineJobHandler(categoryCheckContract, {
  getSubject: ({ product }) => formatProductReference(product),
  run: async (context, { product }) => {
    const access = await requireCatalogAccess(context);
    const item = await requireCatalogItem(context, access, product);
    const { listing, browsePath } = item;
    const searchTerm = getMainSearchTerm(listing);
    const [recommendedProductTypes, competitorCategories] = await Promise.all([
      ignoreAmazonOutage(getRecommendedProductTypes(context.amazon, access, listing)),
      ignoreAmazonOutage(fetchCompetitorCategories(context.amazon, access, item, searchTerm)),
    ]);
    if (!recommendedProductTypes && !competitorCategories) {
      throw new AppError('amazonUnavailable');
    }
    return {
      subject: listing.title,
      output: {
        product: toProductSummary(item),
        browsePath,
        productType: listing.category,
        recommendedProductTypes,
        searchTerm,
        competitorCategories,
      },
    };
  },
});
