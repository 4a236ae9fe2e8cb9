import { createHash, randomBytes } from 'node:crypto';
import { sellerLinkSchema } from '@shelfgrade/core/seller';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { bytesSchema } from './storedBytes';

export const CONSENT_COLLECTION = 'sellerConsents';

const grantSchema = sellerLinkSchema
  .pick({ sellerId: true, storeName: true, marketplaces: true })
  .extend({ encryptedRefreshToken: bytesSchema, activationCodeHash: z.string() });
export type PendingGrant = z.infer<typeof grantSchema>;

/** A consent flow waits for Amazon's callback with `stateHash`, then for the app with `grant`. */
const consentSchema = z.object({
  returnUrl: z.string(),
  expiresAtMs: z.number(),
  stateHash: z.string().optional(),
  grant: grantSchema.optional(),
});
type Consent = z.infer<typeof consentSchema>;

/** A user has one consent flow at a time: starting another invalidates the earlier one. */
export function getConsentReference(context: UserContext): DocumentReference {
  return getUserCollection(context, CONSENT_COLLECTION).doc('pending');
}

export function parseConsent(snapshot: DocumentSnapshot): Consent | undefined {
  return consentSchema.optional().parse(snapshot.data());
}

export function writeConsent(
  context: UserContext,
  transaction: Transaction,
  consent: Consent,
): void {
  transaction.set(getConsentReference(context), {
    ...consent,
    expiresAt: new Date(consent.expiresAtMs),
  });
}

export function createNonce(): string {
  return randomBytes(32).toString('base64url');
}

export function hashNonce(nonce: string): string {
  return createHash('sha256').update(nonce).digest('hex');
}
