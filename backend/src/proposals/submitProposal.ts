import { AppError } from '@shelfgrade/core/errors';
import type { Language } from '@shelfgrade/core/marketplaces';
import {
  containsEdit,
  getFieldTexts,
  listEditedFields,
  type ProposalStatus,
} from '@shelfgrade/core/proposals';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { runUserTransaction } from '../account/userStore';
import { patchListingsItem } from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';
import type { AuthenticatedContext } from '../api/authenticate';
import { getSellerContext, type SellerContext } from '../seller/access';
import { toSubmission } from '../seller/ownListing';
import { buildPatches, hashListingTexts, type TextsByField } from './listingAttributes';
import { readOwnListing } from './liveListing';
import {
  getProposalCollection,
  parseStoredProposal,
  writeProposal,
  type StoredProposal,
} from './proposalStore';

/** Longer than a request to the `api` function can last. */
const LEASE_DURATION_MS = 3 * MINUTE_MS;
/** Amazon's product type for a listing that has none of its own. */
const GENERIC_PRODUCT_TYPE = 'PRODUCT';

interface ProposalOperation {
  /** In any other status the operation changes nothing, so repeating it is harmless. */
  allowedStatuses: ProposalStatus[];
  acceptedStatus: ProposalStatus;
  /** Returns the texts to send, or undefined when Amazon has them. Throws `listingChangedSince`. */
  getTextsToSend: (proposal: StoredProposal, listing: OwnListing) => TextsByField | undefined;
}

export const APPLY_OPERATION: ProposalOperation = {
  allowedStatuses: ['proposed'],
  acceptedStatus: 'submitted',
  getTextsToSend: ({ after, listingHash }, listing) => {
    // An earlier attempt may have reached Amazon although its response was lost.
    if (containsEdit(toSubmission(listing).listing, after)) {
      return undefined;
    }
    if (hashListingTexts(listing) !== listingHash) {
      throw new AppError('listingChangedSince');
    }
    return Object.fromEntries(
      listEditedFields(after).map((field) => [field, getFieldTexts(after, field)]),
    );
  },
};

export const REVERT_OPERATION: ProposalOperation = {
  allowedStatuses: ['submitted', 'live'],
  acceptedStatus: 'revertSubmitted',
  getTextsToSend: ({ before, after, previousTexts }, ownListing) => {
    const { listing } = toSubmission(ownListing);
    // The old texts are sent even if the listing shows them: Amazon may still be processing the change.
    if (!containsEdit(listing, after) && !containsEdit(listing, before)) {
      throw new AppError('listingChangedSince');
    }
    return previousTexts;
  },
};

/** Previews the patch and sends it if it is valid. Returns Amazon's reasons when it refuses. */
async function sendPatch(
  { amazon, access }: SellerContext,
  listing: OwnListing,
  texts: TextsByField,
  language: Language,
): Promise<string[] | undefined> {
  const { sku, marketplace, productType = GENERIC_PRODUCT_TYPE } = listing;
  const patch = { sku, marketplace, productType, language, patches: buildPatches(listing, texts) };
  const preview = await patchListingsItem(amazon, access, { ...patch, mode: 'VALIDATION_PREVIEW' });
  const result =
    preview.status === 'INVALID' ? preview : await patchListingsItem(amazon, access, patch);
  return result.status === 'ACCEPTED'
    ? undefined
    : result.issues.filter(({ severity }) => severity === 'error').map(({ message }) => message);
}

/** The only code that writes to a seller's Amazon account. */
export async function submitProposal(
  context: AuthenticatedContext,
  proposalId: string,
  operation: ProposalOperation,
): Promise<StoredProposal> {
  const seller = await getSellerContext(context);
  const proposal = await runUserTransaction(seller, async (transaction, user) => {
    const stored = parseStoredProposal(
      await transaction.get(getProposalCollection(seller).doc(proposalId)),
    );
    if (!user.settings.assistantWriteAllowed) {
      throw new AppError('writeNotAllowed');
    }
    if ((stored.leaseExpiresAtMs ?? 0) > seller.getNowMs()) {
      throw new AppError('proposalInProgress');
    }
    if (operation.allowedStatuses.includes(stored.status)) {
      writeProposal(seller, transaction, {
        ...stored,
        leaseExpiresAtMs: seller.getNowMs() + LEASE_DURATION_MS,
      });
    }
    return stored;
  });
  if (!operation.allowedStatuses.includes(proposal.status)) {
    return proposal;
  }

  let result: StoredProposal = {
    ...proposal,
    leaseExpiresAtMs: undefined,
    rejectionMessages: undefined,
  };
  try {
    const listing = await readOwnListing(seller, proposal);
    const texts = operation.getTextsToSend(proposal, listing);
    const rejectionMessages =
      texts && (await sendPatch(seller, listing, texts, context.user.settings.locale));
    result = rejectionMessages
      ? { ...result, rejectionMessages }
      : { ...result, status: operation.acceptedStatus, submittedAtMs: seller.getNowMs() };
    return result;
  } finally {
    await runUserTransaction(seller, (transaction) => writeProposal(seller, transaction, result));
  }
}
