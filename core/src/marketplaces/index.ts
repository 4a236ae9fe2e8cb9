import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const MARKETPLACES = ['DE', 'UK', 'FR', 'IT', 'ES', 'NL', 'SE', 'PL', 'BE', 'IE'] as const;
export const marketplaceSchema = z.enum(MARKETPLACES);
export type Marketplace = z.infer<typeof marketplaceSchema>;

export const currencySchema = z.enum(['EUR', 'GBP', 'SEK', 'PLN']);
export type Currency = z.infer<typeof currencySchema>;

export const asinSchema = z.string().regex(/^[A-Z0-9]{10}$/);

export interface MarketplaceDetails {
  /** The Selling Partner API's marketplace ID. */
  id: string;
  domain: string;
  currency: Currency;
  /** The Selling Partner API's tag for the marketplace's default language. */
  languageTag: string;
  /** The language of the wording rules; undefined where none covers the marketplace. */
  language?: Language;
  timeZone: string;
  sellerCentralHost: string;
}

const EUROPE_HOST = 'sellercentral-europe.amazon.com';

export const MARKETPLACE_DETAILS: Record<Marketplace, MarketplaceDetails> = {
  DE: {
    id: 'A1PA6795UKMFR9',
    domain: 'amazon.de',
    currency: 'EUR',
    languageTag: 'de_DE',
    language: 'de',
    timeZone: 'Europe/Berlin',
    sellerCentralHost: EUROPE_HOST,
  },
  UK: {
    id: 'A1F83G8C2ARO7P',
    domain: 'amazon.co.uk',
    currency: 'GBP',
    languageTag: 'en_GB',
    language: 'en',
    timeZone: 'Europe/London',
    sellerCentralHost: EUROPE_HOST,
  },
  FR: {
    id: 'A13V1IB3VIYZZH',
    domain: 'amazon.fr',
    currency: 'EUR',
    languageTag: 'fr_FR',
    language: 'fr',
    timeZone: 'Europe/Paris',
    sellerCentralHost: EUROPE_HOST,
  },
  IT: {
    id: 'APJ6JRA9NG5V4',
    domain: 'amazon.it',
    currency: 'EUR',
    languageTag: 'it_IT',
    timeZone: 'Europe/Rome',
    sellerCentralHost: EUROPE_HOST,
  },
  ES: {
    id: 'A1RKKUPIHCS9HS',
    domain: 'amazon.es',
    currency: 'EUR',
    languageTag: 'es_ES',
    timeZone: 'Europe/Madrid',
    sellerCentralHost: EUROPE_HOST,
  },
  NL: {
    id: 'A1805IZSGTT6HS',
    domain: 'amazon.nl',
    currency: 'EUR',
    languageTag: 'nl_NL',
    timeZone: 'Europe/Amsterdam',
    sellerCentralHost: 'sellercentral.amazon.nl',
  },
  SE: {
    id: 'A2NODRKZP88ZB9',
    domain: 'amazon.se',
    currency: 'SEK',
    languageTag: 'sv_SE',
    timeZone: 'Europe/Stockholm',
    sellerCentralHost: 'sellercentral.amazon.se',
  },
  PL: {
    id: 'A1C3SOZRARQ6R3',
    domain: 'amazon.pl',
    currency: 'PLN',
    languageTag: 'pl_PL',
    timeZone: 'Europe/Warsaw',
    sellerCentralHost: 'sellercentral.amazon.pl',
  },
  BE: {
    id: 'AMEN7PMS3EDWL',
    domain: 'amazon.com.be',
    currency: 'EUR',
    languageTag: 'fr_BE',
    language: 'fr',
    timeZone: 'Europe/Brussels',
    sellerCentralHost: 'sellercentral.amazon.com.be',
  },
  IE: {
    id: 'A28R8C7NBKEWEA',
    domain: 'amazon.ie',
    currency: 'EUR',
    languageTag: 'en_IE',
    language: 'en',
    timeZone: 'Europe/Dublin',
    sellerCentralHost: 'sellercentral.amazon.ie',
  },
};

const APPROXIMATE_EURO_RATES: Record<Currency, number> = {
  EUR: 1,
  GBP: 1.15,
  SEK: 0.09,
  PLN: 0.23,
};

/** Returns a key that orders amounts of different currencies. It is approximate: never show it. */
export function getAmountSortKey(amount: number, currency: Currency): number {
  return amount * APPROXIMATE_EURO_RATES[currency];
}

export function findMarketplaceById(marketplaceId: string): Marketplace | undefined {
  return MARKETPLACES.find((marketplace) => MARKETPLACE_DETAILS[marketplace].id === marketplaceId);
}
