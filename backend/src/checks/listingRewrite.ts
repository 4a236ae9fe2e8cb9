import {
  MAX_BULLET_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_HIGHLIGHTS_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BULLET_COUNT,
  RECOMMENDED_BULLET_COUNT,
  getListingText,
  validateGeneratedListing,
} from '@shelfgrade/core/audit';
import { listingRewriteContract } from '@shelfgrade/core/checks';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { MAX_SEARCH_TERM_BYTES } from '@shelfgrade/core/search-terms';
import { z } from 'zod';
import { generateValidatedText } from '../ai/generate';
import { defineJobHandler } from '../jobs/defineJobHandler';

const INSTRUCTIONS = `You rewrite an Amazon product listing so that it follows Amazon's rules and reads well.
Write in the language of \`languageTag\`. Use only facts that \`listing\` states: add no number, material, certificate, feature or use.
\`problems\` lists rules that the listing breaks now.
- title: at most ${MAX_TITLE_LENGTH} characters: brand, product type, key attribute, colour, size or count. No word more than twice.
- highlights: at most ${MAX_HIGHLIGHTS_LENGTH} characters of comma-separated phrases that the title lacks.
- bullets: ${RECOMMENDED_BULLET_COUNT} where the facts allow and at least ${MIN_BULLET_COUNT}, each "Header: description" in at most ${MAX_BULLET_LENGTH} characters, with no final punctuation.
- description: plain sentences, at most ${MAX_DESCRIPTION_LENGTH} characters.
- searchTerms: lower-case synonyms that the title lacks, separated by spaces, at most ${MAX_SEARCH_TERM_BYTES} bytes, with no brand.
Use no promotional wording, guarantee, price, contact detail, emoji, HTML or words in capitals, no other company's trademark, and no medical, biocidal or general environmental claim.`;

const outputSchema = z.object({
  title: z.string(),
  highlights: z.string(),
  bullets: z.array(z.string()),
  description: z.string(),
  searchTerms: z.string(),
});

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
        outputSchema,
      },
      (output) => validateGeneratedListing({ ...listing, ...output }, sourceText),
    );
    return { output: { ...input, rewrittenListing: { ...input.listing, ...text } } };
  },
});
