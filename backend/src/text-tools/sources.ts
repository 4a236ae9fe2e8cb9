import { getListingText } from '@shelfgrade/core/audit';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { formatProductReference } from '@shelfgrade/core/product-id';
import { collapseWhitespace } from '@shelfgrade/core/text';
import type { ProductSummary, TextSource } from '@shelfgrade/core/text-tools';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import { requireCatalogAccess } from '../checks/readProduct';
import { requireCatalogItem } from '../checks/resolveProduct';
import type { UserContext } from '../dependencies';

interface SourceText {
  marketplace: Marketplace;
  text: string;
  /** Undefined, like `brand`, for pasted text. */
  product?: ProductSummary;
  brand?: string;
}

export function toProductSummary({ asin, listing, thumbnailUrl }: CatalogItem): ProductSummary {
  return { asin, marketplace: listing.marketplace, title: listing.title, thumbnailUrl };
}

export function getSourceSubject(source: TextSource): string {
  return source.source === 'amazon'
    ? formatProductReference(source.product)
    : collapseWhitespace(source.text);
}

/** Returns the pasted text, or the text that shoppers see on the product's page. */
export async function readSourceText(
  context: UserContext,
  source: TextSource,
): Promise<SourceText> {
  if (source.source === 'text') {
    return source;
  }
  const item = await requireCatalogItem(
    context,
    await requireCatalogAccess(context),
    source.product,
  );
  const { brand, ...listing } = item.listing;
  return {
    marketplace: listing.marketplace,
    text: getListingText(listing).replace(/(?:<br ?\/?>|\n)+/gi, '\n\n'),
    product: toProductSummary(item),
    brand,
  };
}
