import {
  MAX_BULLET_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_HIGHLIGHTS_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BULLET_COUNT,
  RECOMMENDED_BULLET_COUNT,
} from '@shelfgrade/core/audit';
import { MAX_SEARCH_TERM_BYTES } from '@shelfgrade/core/search-terms';
import { z } from 'zod';

/** The part of a model's instructions that describes the fields of `listingTextSchema`. */
export const LISTING_FIELD_RULES = `- title: at most ${MAX_TITLE_LENGTH} characters: brand, product type, key attribute, colour, size or count. No word more than twice.
- highlights: at most ${MAX_HIGHLIGHTS_LENGTH} characters of comma-separated phrases that the title lacks.
- bullets: ${RECOMMENDED_BULLET_COUNT} where the facts allow and at least ${MIN_BULLET_COUNT}, each "Header: description" in at most ${MAX_BULLET_LENGTH} characters, with no final punctuation.
- description: plain sentences, at most ${MAX_DESCRIPTION_LENGTH} characters.
- searchTerms: lower-case synonyms that the title lacks, separated by spaces, at most ${MAX_SEARCH_TERM_BYTES} bytes, with no brand.
Use no promotional wording, guarantee, price, contact detail, emoji, HTML or words in capitals, no other company's trademark, and no medical, biocidal or general environmental claim.`;

export const listingTextSchema = z.object({
  title: z.string(),
  highlights: z.string(),
  bullets: z.array(z.string()),
  description: z.string(),
  searchTerms: z.string(),
});
