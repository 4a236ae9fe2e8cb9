import {
  auditListing,
  fixListing,
  getListingText,
  MAX_BULLET_LENGTH,
  MAX_HIGHLIGHTS_LENGTH,
  MAX_TITLE_LENGTH,
  validateGeneratedListing,
} from '@shelfgrade/core/audit';
import { hasErrorCode } from '@shelfgrade/core/errors';
import type { Listing } from '@shelfgrade/core/listing';
import { getListingEdit, listingEditSchema, type ListingEdit } from '@shelfgrade/core/proposals';
import type { z } from 'zod';
import { buildProposal } from '../../proposals/buildProposal';
import { offerKeySchema, readLiveListing, type LiveListing } from '../../proposals/liveListing';
import { getSellerContext } from '../../seller/access';
import { defineTool, MAX_RESULT_ROW_COUNT, type ToolContext, type ToolOutput } from './defineTool';

/** Reads the listing from Amazon. An expected failure becomes a result that the model can explain. */
async function runWithListing(
  context: ToolContext,
  key: z.infer<typeof offerKeySchema>,
  run: (liveListing: LiveListing) => ToolOutput,
): Promise<ToolOutput> {
  try {
    const liveListing = await readLiveListing(await getSellerContext(context), key);
    return {
      ...run(liveListing),
      sources: [{ kind: 'listing', isMissing: false, updatedAtMs: context.getNowMs() }],
    };
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'sellerLinkRequired',
        'sellerLinkExpired',
        'amazonUnavailable',
        'offerNotFound',
      )
    ) {
      return {
        result: { error: error.failure.code },
        sources: [{ kind: 'listing', isMissing: true }],
      };
    }
    if (hasErrorCode(error, 'listingUnchanged', 'listingTitleEmpty', 'listingFieldUnreadable')) {
      return { result: { error: error.failure.code } };
    }
    throw error;
  }
}

const getListingTool = defineTool({
  name: 'get_listing',
  description:
    "The current text and findings of one of the seller's own listings. `automaticFix` holds the texts after all mechanical fixes.",
  inputSchema: offerKeySchema,
  run: (context, key) =>
    runWithListing(context, key, ({ basis, editableFields }) => {
      const { listing } = basis;
      const { score, findings } = auditListing(listing, basis.context);
      return {
        result: {
          listing,
          score,
          editableFields,
          findings: findings
            .slice(0, MAX_RESULT_ROW_COUNT)
            .map(({ ruleId, field, points, parameters }) => ({
              ruleId,
              field,
              points,
              parameters,
            })),
          automaticFix: getListingEdit(listing, fixListing(listing, basis.context).listing),
        },
      };
    }),
});

/** Problems that the listing already has do not count against an edit of another part. */
function findNewProblems(listing: Listing, edit: ListingEdit, sellerText: string): string[] {
  const sourceText = `${getListingText(listing)}\n${sellerText}`;
  const currentProblems = validateGeneratedListing(listing, sourceText);
  return validateGeneratedListing({ ...listing, ...edit }, sourceText).filter(
    (problem) => !currentProblems.includes(problem),
  );
}

const proposeChangeTool = defineTool({
  name: 'propose_listing_change',
  description: `Attaches one proposed change to your answer; a second call replaces it. Nothing is sent to Amazon unless the seller applies it. Call get_listing first, write in the listing's language, use only facts from the listing or the seller, and pass only the fields that change, with all bullet points together. Limits in characters: title ${MAX_TITLE_LENGTH}, highlights ${MAX_HIGHLIGHTS_LENGTH}, each bullet point ${MAX_BULLET_LENGTH}.`,
  inputSchema: offerKeySchema.extend({ edit: listingEditSchema }),
  run: (context, { edit, ...key }) =>
    runWithListing(context, key, (liveListing) => {
      const proposal = buildProposal(liveListing, edit, context.getNowMs());
      const problems = findNewProblems(
        liveListing.basis.listing,
        proposal.after,
        context.sellerText,
      );
      if (problems.length > 0) {
        return { result: { error: 'The change was discarded. Correct these problems.', problems } };
      }
      return {
        result: { scoreBefore: proposal.scoreBefore, scoreAfter: proposal.scoreAfter },
        attachment: { proposal },
      };
    }),
});

export const listingTools = [getListingTool, proposeChangeTool];
