export const SELLER_ERROR_CODES = [
  'consentRefused',
  'consentExpired',
  'noSupportedMarketplace',
] as const;
