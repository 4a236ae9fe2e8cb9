import { asinSchema, MARKETPLACE_DETAILS, MARKETPLACES, type Marketplace } from '../marketplaces';

const BARE_ASIN_PATTERN = /^(?:asin[\s:=#-]{1,8})?["'“„«(]?([a-z\d]{10})["'”“»).,;]{0,2}$/i;
const PRODUCT_PATH_PATTERN =
  /\/(?:dp(?:\/product)?|gp\/product|gp\/aw\/d)\/([a-z\d]{10})(?![a-z\d])/i;
const STORE_HOST_PATTERN = /(?<![\w-])(amazon(?:\.[a-z]{2,3}){1,2})(?::\d{1,5})?\//i;
const SHORT_LINK_PATTERN =
  /(?:^|\/\/|[^\w./@-])(?:www\.)?(amzn\.(?:eu|to|asia)|a\.co)(\/(?:d\/)?[a-z\d]{4,20})(?![a-z\d])/i;

type ProductInput =
  | { kind: 'asin'; asin: string; marketplace?: Marketplace }
  | { kind: 'shortLink'; url: string }
  | { kind: 'invalid' };

function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Decodes each run of escapes by itself, so that a stray "100%" leaves the rest readable. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function parseBareAsin(text: string): ProductInput | undefined {
  const [, candidate = ''] = BARE_ASIN_PATTERN.exec(text) ?? [];
  // Without the digit, any ten-letter word such as "headphones" would pass as a lower-case ASIN.
  const isAsin = asinSchema.safeParse(candidate).success || /\d/.test(candidate);
  return isAsin ? { kind: 'asin', asin: candidate.toUpperCase() } : undefined;
}

function parseLink(word: string): ProductInput | undefined {
  // A sponsored link inside a mail service's redirect is encoded twice.
  const link = removeInvisibleCharacters(decodePercentEscapes(decodePercentEscapes(word)));
  const [, asin] = PRODUCT_PATH_PATTERN.exec(link) ?? [];
  if (asin) {
    const domain = STORE_HOST_PATTERN.exec(link)?.[1]?.toLowerCase();
    const marketplace = MARKETPLACES.find((code) => MARKETPLACE_DETAILS[code].domain === domain);
    return { kind: 'asin', asin: asin.toUpperCase(), ...(marketplace && { marketplace }) };
  }
  const [, host, path] = SHORT_LINK_PATTERN.exec(link) ?? [];
  return host ? { kind: 'shortLink', url: `https://${host.toLowerCase()}${path}` } : undefined;
}

/** Reads an ASIN, or the first product link in shared text. A link's host gives the marketplace. */
export function parseProductInput(text: string): ProductInput {
  const visibleText = removeInvisibleCharacters(text).normalize('NFKC').trim();
  const [link] = visibleText.split(/\s+/).flatMap((word) => parseLink(word) ?? []);
  return link ?? parseBareAsin(visibleText) ?? { kind: 'invalid' };
}
