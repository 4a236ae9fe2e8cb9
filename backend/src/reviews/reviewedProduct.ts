import { AppError, hasErrorCode, type Failure } from '@shelfgrade/core/errors';
import type { ProductReference } from '@shelfgrade/core/product-id';
import type { ReviewedProduct } from '@shelfgrade/core/review-results';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { requireCatalogItem } from '../checks/resolveProduct';
import type { UserContext } from '../dependencies';
import { findCatalogAccess } from '../seller/access';

/** Loads the product or, for a variation parent, its first child: only children have feedback. */
export async function loadProduct(
  context: UserContext,
  reference: ProductReference,
): Promise<{ product: ReviewedProduct; access: AmazonAccess }> {
  const access = await findCatalogAccess(context);
  if (!access) {
    throw new AppError('sellerLinkRequired');
  }
  const item = await requireCatalogItem(context, access, reference);
  const { marketplace } = item.listing;
  const [childAsin] = item.isVariationParent ? item.childAsins : [];
  const { asin, listing, thumbnailUrl } = childAsin
    ? await requireCatalogItem(context, access, { asin: childAsin, marketplace })
    : item;
  return { access, product: { asin, marketplace, listing, imageUrl: thumbnailUrl } };
}

/** Returns why Amazon gave no data, for a job that can finish without it. Rethrows any other error. */
export function getProductFailure(error: unknown): Failure {
  if (
    hasErrorCode(
      error,
      'sellerLinkRequired',
      'sellerLinkExpired',
      'amazonUnavailable',
      'productNotFound',
      'shortLinkUnresolved',
    )
  ) {
    return error.failure;
  }
  throw error;
}
