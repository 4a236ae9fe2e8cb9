import { z } from 'zod';
import { marketplaceSchema } from '../marketplaces';
import { DAY_MS } from '../time';

/** Amazon requires a new consent after this long. */
export const CONSENT_LIFETIME_MS = 365 * DAY_MS;
const RENEWAL_PERIOD_MS = 30 * DAY_MS;

/** The app route to which the consent flow returns. */
export const SELLER_LINK_PATH = 'seller-link';

export const sellerLinkSchema = z.object({
  status: z.enum(['linked', 'expired', 'revoked']),
  sellerId: z.string(),
  storeName: z.string().optional(),
  region: z.enum(['eu', 'uk']),
  marketplaces: z.array(marketplaceSchema),
  /** The time of the latest consent. */
  linkedAtMs: z.number(),
});
export type SellerLink = z.infer<typeof sellerLinkSchema>;

/** The query of the deep link that ends a consent flow. */
export const consentResultSchema = z.union([
  z.object({ activationCode: z.string() }),
  z.object({
    failure: z.enum([
      'consentRefused',
      'consentExpired',
      'noSupportedMarketplace',
      'amazonUnavailable',
    ]),
  }),
]);
export type ConsentResult = z.infer<typeof consentResultSchema>;

/** The query of the deep link by which Amazon's login URI asks the app for a consent. */
export const consentRenewalSchema = z.object({
  amazonCallbackUri: z.string().max(2_000),
  amazonState: z.string().max(2_000),
});
export type ConsentRenewal = z.infer<typeof consentRenewalSchema>;

export function getConsentExpiryMs({ linkedAtMs }: SellerLink): number {
  return linkedAtMs + CONSENT_LIFETIME_MS;
}

export function isRenewalDue(link: SellerLink, nowMs: number): boolean {
  return nowMs >= getConsentExpiryMs(link) - RENEWAL_PERIOD_MS;
}
