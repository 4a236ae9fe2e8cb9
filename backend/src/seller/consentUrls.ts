import { MARKETPLACE_DETAILS, MARKETPLACES } from '@shelfgrade/core/marketplaces';
import { SELLER_LINK_PATH } from '@shelfgrade/core/seller';
import type { Configuration } from '../dependencies';

const AMAZON_DOMAINS = [
  'amazon.com',
  ...MARKETPLACES.map((marketplace) => MARKETPLACE_DETAILS[marketplace].domain),
];

export function addQuery(baseUrl: string, query: Record<string, string | undefined>): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      url.searchParams.set(name, value);
    }
  }
  return url.href;
}

export function getDefaultReturnUrl({ appUrlPrefixes }: Configuration): string {
  return appUrlPrefixes[0] + SELLER_LINK_PATH;
}

/** The return URL receives the activation code, so it must open this app and nothing else. */
export function isReturnUrl({ appUrlPrefixes }: Configuration, url: string): boolean {
  return appUrlPrefixes.some((prefix) => url === prefix + SELLER_LINK_PATH);
}

export function isAmazonCallbackUri({ getConsentOrigin }: Configuration, uri: string): boolean {
  if (!URL.canParse(uri)) {
    return false;
  }
  const { origin, pathname } = new URL(uri);
  const amazonOrigins = [
    ...MARKETPLACES.map(getConsentOrigin),
    ...AMAZON_DOMAINS.flatMap((domain) => [`https://${domain}`, `https://sellercentral.${domain}`]),
  ];
  return amazonOrigins.includes(origin) && pathname.startsWith('/apps/authorize/confirm/');
}
