import { getListingText, validateGeneratedListing } from '@shelfgrade/core/audit';
import { listingRewriteContract } from '@shelfgrade/core/checks';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { generateValidatedText } from '../ai/generate';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { LISTING_FIELD_RULES, listingTextSchema } from './listingPrompt';

const INSTRUCTIONS = `You rewrite an Amazon product listing so that it follows Amazon's rules and reads well.
Write in the language of \`languageTag\`. Use only facts that \`listing\` states: add no number, material, certificate, feature or use.
\`problems\` lists rules that the listing breaks now.
${LISTING_FIELD_RULES}`;

export const listingRewriteHandler = defineJobHandler(listingRewriteContract, {
  retentionDays: 30,
  getSubject: ({ listing }) => listing.title,
  run: async (context, input) => {
    // The rating and the counts are not facts about the product, so the model does not get them.
    const { imageCount, rating, reviewCount, ...listing } = input.listing;
    const sourceText = getListingText(listing);
    const text = await generateValidatedText(
      context,
      {
        task: 'listing_rewrite',
        instructions: INSTRUCTIONS,
        data: {
          languageTag: MARKETPLACE_DETAILS[listing.marketplace].languageTag,
          listing,
          problems: validateGeneratedListing(listing, sourceText),
        },
        outputSchema: listingTextSchema,
      },
      (output) => validateGeneratedListing({ ...listing, ...output }, sourceText),
    );
    return { output: { ...input, rewrittenListing: { ...input.listing, ...text } } };
  },
});
