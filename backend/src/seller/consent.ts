import { AppError } from '@shelfgrade/core/errors';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { ConsentRenewal, ConsentResult } from '@shelfgrade/core/seller';
import { MINUTE_MS } from '@shelfgrade/core/time';
import * as logger from 'firebase-functions/logger';
import { runUserTransaction } from '../account/userStore';
import { getMarketplaceParticipations } from '../adapters/amazon/sellers';
import type { Dependencies, UserContext } from '../dependencies';
import {
  CONSENT_COLLECTION,
  createNonce,
  getConsentReference,
  hashNonce,
  parseConsent,
  writeConsent,
  type PendingGrant,
} from './consentStore';
import { addQuery, getDefaultReturnUrl, isAmazonCallbackUri, isReturnUrl } from './consentUrls';
import { getOwnerUid } from './linkStore';
import { encryptToken } from './tokenEncryption';

/** Covers signing in to Seller Central with a second factor. */
const STATE_LIFETIME_MS = 15 * MINUTE_MS;
const ACTIVATION_CODE_LIFETIME_MS = 10 * MINUTE_MS;

interface ConsentRequest {
  marketplace: Marketplace;
  returnUrl: string;
  /** Set when Amazon started the flow through the login URI. */
  renewal?: ConsentRenewal;
}

interface ConsentCallback {
  state: string;
  /** Undefined when the seller refused. */
  authorization?: { sellerId: string; code: string };
}

/** Starts a consent flow and returns the URL of Amazon's page. */
export async function startConsent(
  context: UserContext,
  { marketplace, returnUrl, renewal }: ConsentRequest,
): Promise<string> {
  const { configuration } = context;
  if (
    !isReturnUrl(configuration, returnUrl) ||
    (renewal && !isAmazonCallbackUri(configuration, renewal.amazonCallbackUri))
  ) {
    throw new AppError('invalidInput');
  }
  const state = createNonce();
  await runUserTransaction(context, (transaction) =>
    writeConsent(context, transaction, {
      returnUrl,
      stateHash: hashNonce(state),
      expiresAtMs: context.getNowMs() + STATE_LIFETIME_MS,
    }),
  );
  const query = {
    state,
    redirect_uri: configuration.consentCallbackUrl,
    version: configuration.isAmazonApplicationDraft ? 'beta' : undefined,
  };
  return renewal
    ? addQuery(renewal.amazonCallbackUri, { ...query, amazon_state: renewal.amazonState })
    : addQuery(`${configuration.getConsentOrigin(marketplace)}/apps/authorize/consent`, {
        ...query,
        application_id: configuration.amazonApplicationId,
      });
}

/** Returns true for the first use of an unexpired state. */
function consumeState(context: UserContext, stateHash: string): Promise<boolean> {
  return runUserTransaction(context, async (transaction) => {
    const consent = parseConsent(await transaction.get(getConsentReference(context)));
    if (consent?.stateHash !== stateHash) {
      return false;
    }
    transaction.delete(getConsentReference(context));
    return context.getNowMs() <= consent.expiresAtMs;
  });
}

async function storePendingGrant(
  context: UserContext,
  returnUrl: string,
  { sellerId, code }: NonNullable<ConsentCallback['authorization']>,
): Promise<ConsentResult> {
  const { amazon, configuration } = context;
  const refreshToken = await amazon.exchangeAuthorizationCode(
    code,
    configuration.consentCallbackUrl,
  );
  const participations = await getMarketplaceParticipations(amazon, {
    refreshToken,
    onInvalidGrant: () => Promise.resolve(),
  });
  if (participations.length === 0) {
    return { failure: 'noSupportedMarketplace' };
  }
  const activationCode = createNonce();
  const grant: PendingGrant = {
    sellerId,
    storeName: participations[0]?.storeName,
    marketplaces: participations.map(({ marketplace }) => marketplace),
    encryptedRefreshToken: encryptToken(context, refreshToken),
    activationCodeHash: hashNonce(activationCode),
  };
  const expiresAtMs = context.getNowMs() + ACTIVATION_CODE_LIFETIME_MS;
  await runUserTransaction(context, (transaction) =>
    writeConsent(context, transaction, { returnUrl, grant, expiresAtMs }),
  );
  return { activationCode };
}

async function getConsentResult(
  context: UserContext,
  returnUrl: string,
  { state, authorization }: ConsentCallback,
): Promise<ConsentResult> {
  try {
    if (!(await consumeState(context, hashNonce(state)))) {
      return { failure: 'consentExpired' };
    }
    return authorization
      ? await storePendingGrant(context, returnUrl, authorization)
      : { failure: 'consentRefused' };
  } catch (error) {
    // The browser must return to the app whatever failed.
    logger.error(`consent callback failed: ${String(error)}`);
    const isExpired = error instanceof AppError && error.failure.code !== 'amazonUnavailable';
    return { failure: isExpired ? 'consentExpired' : 'amazonUnavailable' };
  }
}

/**
 * Handles Amazon's redirect and returns the deep link that continues in the app. The grant stays
 * inactive until the user who started the flow presents the activation code from that link, so
 * sending one's consent URL to another seller gains nothing.
 */
export async function handleConsentCallback(
  dependencies: Dependencies,
  callback: ConsentCallback,
): Promise<string> {
  const { docs } = await dependencies.firestore
    .collectionGroup(CONSENT_COLLECTION)
    .where('stateHash', '==', hashNonce(callback.state))
    .limit(1)
    .get();
  const [snapshot] = docs;
  const consent = snapshot && parseConsent(snapshot);
  if (!consent) {
    return addQuery(getDefaultReturnUrl(dependencies.configuration), { failure: 'consentExpired' });
  }
  const context = { ...dependencies, uid: getOwnerUid(snapshot.ref) };
  return addQuery(consent.returnUrl, await getConsentResult(context, consent.returnUrl, callback));
}
