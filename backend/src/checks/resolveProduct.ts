import { AppError } from '@shelfgrade/core/errors';
import { MARKETPLACE_DETAILS, MARKETPLACES } from '@shelfgrade/core/marketplaces';
import {
  parseProductInput,
  type ProductId,
  type ProductReference,
} from '@shelfgrade/core/product-id';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { getCatalogItem } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import type { Dependencies } from '../dependencies';

const MAX_REDIRECT_COUNT = 4;
const REDIRECT_TIMEOUT_MS = 5_000;
const AMAZON_DOMAINS = [
  ...MARKETPLACES.map((marketplace) => MARKETPLACE_DETAILS[marketplace].domain),
  'amazon.com',
  'amzn.eu',
  'amzn.to',
  'amzn.asia',
  'a.co',
];

function isAmazonUrl({ hostname }: URL): boolean {
  return AMAZON_DOMAINS.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

/** Returns undefined when `url` does not redirect. */
async function fetchRedirectTarget(
  { fetchAmazonUrl }: Dependencies,
  url: string,
): Promise<URL | undefined> {
  try {
    const response = await fetchAmazonUrl(new URL(url), {
      redirect: 'manual',
      signal: AbortSignal.timeout(REDIRECT_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.status === 429 || response.status >= 500) {
      throw new Error(`short link ${url} returned status ${response.status}`);
    }
    const location = response.headers.get('location');
    return location ? new URL(location, url) : undefined;
  } catch (error) {
    throw new AppError('amazonUnavailable', undefined, { cause: error });
  }
}

/** Follows a short link until it names a product. Only Amazon's short-link hosts get a request. */
export async function resolveProductReference(
  dependencies: Dependencies,
  reference: ProductReference,
): Promise<ProductId> {
  if ('asin' in reference) {
    return reference;
  }
  let url = reference.shortLinkUrl;
  for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount += 1) {
    const target = await fetchRedirectTarget(dependencies, url);
    const input = parseProductInput(target && isAmazonUrl(target) ? target.href : '');
    if (input.kind === 'asin') {
      return { asin: input.asin, marketplace: input.marketplace ?? reference.marketplace };
    }
    if (input.kind === 'invalid') {
      break;
    }
    url = input.url;
  }
  throw new AppError('shortLinkUnresolved');
}

/** Throws `productNotFound`, which names the marketplace searched, for an unknown ASIN. */
export async function requireCatalogItem(
  dependencies: Dependencies,
  access: AmazonAccess,
  reference: ProductReference,
): Promise<CatalogItem> {
  const product = await resolveProductReference(dependencies, reference);
  const item = await getCatalogItem(dependencies.amazon, access, product);
  if (!item) {
    throw new AppError('productNotFound', {
      asin: product.asin,
      domain: MARKETPLACE_DETAILS[product.marketplace].domain,
    });
  }
  return item;
}
