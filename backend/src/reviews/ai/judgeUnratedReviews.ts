import { getFullText, type Review } from '@shelfgrade/core/review-import';
import type { ReviewTone } from '@shelfgrade/core/reviews';
import pMap from 'p-map';
import { z } from 'zod';
import { generateObject } from '../../ai/generate';
import type { UserContext } from '../../dependencies';
import type { OptionalAi } from './optionalAi';

const BATCH_SIZE = 250;
const CONCURRENT_BATCH_COUNT = 4;
const MAX_EXCERPT_LENGTH = 400;

const INSTRUCTIONS = `Each entry of \`reviews\` is a product review without a star rating, in any language.
Judge how satisfied its writer is with the product overall, and put its \`id\` in one list:
\`negative\` (one or two stars), \`mixed\` (three) or \`positive\` (four or five).`;

const outputSchema = z.object({
  negative: z.array(z.number()),
  mixed: z.array(z.number()),
  positive: z.array(z.number()),
});

/** Returns `tones` with the model's judgement in place of the lexicon's for reviews without stars. */
export async function judgeUnratedReviews(
  context: UserContext,
  ai: OptionalAi,
  reviews: Review[],
  tones: ReviewTone[],
): Promise<ReviewTone[]> {
  const unratedReviews = reviews.flatMap((review, id) =>
    review.rating ? [] : { id, text: getFullText(review).slice(0, MAX_EXCERPT_LENGTH) },
  );
  const batches = Array.from(
    { length: Math.ceil(unratedReviews.length / BATCH_SIZE) },
    (_, index) => unratedReviews.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  const judgedTones = [...tones];
  await pMap(
    batches,
    async (batch) => {
      const output = await ai.request(() =>
        generateObject(context, {
          task: 'review_tones',
          instructions: INSTRUCTIONS,
          data: { reviews: batch },
          outputSchema,
        }),
      );
      // Looking up the batch's own IDs discards any other that the model returned.
      for (const { id } of batch) {
        const tone = outputSchema.keyof().options.find((option) => output?.[option].includes(id));
        if (tone) {
          judgedTones[id] = tone;
        }
      }
    },
    { concurrency: CONCURRENT_BATCH_COUNT },
  );
  return judgedTones;
}
