import { findMarketplaceById, type Marketplace } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import { findSampleText, SAMPLE_PRODUCTS } from '../../seed/catalog';
import { respondWithError } from '../faults';
import type { StandInState } from '../state';
import { createCatalogItem, type ListedProduct } from './catalogItem';
import type { AuthorizedEnvironment } from './grants';

const ITEMS_PATH = '/amazon/api/catalog/2022-04-01/items';

export function getDemotionKey(sellerId: string, marketplace: Marketplace, asin: string): string {
  return `${sellerId} ${marketplace} ${asin}`;
}

function listProducts(marketplaceId: string | undefined): ListedProduct[] {
  const marketplace = findMarketplaceById(marketplaceId ?? '');
  return SAMPLE_PRODUCTS.flatMap((product) => {
    const text = marketplace && findSampleText(product, marketplace);
    return text ? [{ product, text, marketplace }] : [];
  });
}

/** Returns the products whose text has more than half of the words of `keywords`, by sales rank. */
function searchByKeywords(products: ListedProduct[], keywords: string): ListedProduct[] {
  const words = keywords.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return products
    .filter(({ product, text }) => {
      const indexedText = [text.title, text.highlights, text.searchTerms, ...text.bullets]
        .join(' ')
        .toLowerCase();
      const matchCount = words.filter((word) => indexedText.includes(word)).length;
      return !product.childAsins && matchCount > words.length / 2;
    })
    .sort((first, second) => first.product.salesRank - second.product.salesRank);
}

function searchByIdentifiers(products: ListedProduct[], identifiers: string[]): ListedProduct[] {
  return products.filter(({ product }) =>
    identifiers.some(
      (identifier) =>
        identifier === product.asin ||
        identifier.padStart(14, '0') === product.barcode?.padStart(14, '0'),
    ),
  );
}

export function createCatalogRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  return new Hono<AuthorizedEnvironment>()
    .get(`${ITEMS_PATH}/:asin`, (context) => {
      const { marketplaceIds, includedData = 'summaries' } = context.req.query();
      const asin = context.req.param('asin');
      const listed = listProducts(marketplaceIds).find(({ product }) => product.asin === asin);
      if (!listed) {
        return respondWithError(
          context,
          404,
          'NOT_FOUND',
          `Requested item, ${asin}, not found in marketplace(s) ${marketplaceIds}.`,
        );
      }
      return context.json(createCatalogItem(state.url, listed, includedData.split(',')));
    })
    .get(ITEMS_PATH, (context) => {
      const {
        marketplaceIds,
        keywords = '',
        identifiers = '',
        pageSize = '10',
        pageToken = '',
        includedData = 'summaries',
      } = context.req.query();
      if (
        Boolean(keywords) === Boolean(identifiers) ||
        Number(pageSize) > 20 ||
        identifiers.split(',').length > 20
      ) {
        return respondWithError(
          context,
          400,
          'InvalidInput',
          'Send either keywords or at most 20 identifiers, and a pageSize of at most 20.',
        );
      }
      const products = listProducts(marketplaceIds);
      const isDemoted = ({ marketplace, product }: ListedProduct): boolean =>
        state.demotedListings.has(getDemotionKey(context.var.sellerId, marketplace, product.asin));
      const matches = keywords
        ? searchByKeywords(products, keywords).sort(
            (first, second) => Number(isDemoted(first)) - Number(isDemoted(second)),
          )
        : searchByIdentifiers(products, identifiers.split(','));
      const startIndex = Number(Buffer.from(pageToken, 'base64').toString());
      const endIndex = startIndex + Number(pageSize);
      return context.json({
        numberOfResults: matches.length,
        pagination:
          endIndex < matches.length
            ? { nextToken: Buffer.from(String(endIndex)).toString('base64') }
            : undefined,
        items: matches
          .slice(startIndex, endIndex)
          .map((listed) => createCatalogItem(state.url, listed, includedData.split(','))),
      });
    });
}
