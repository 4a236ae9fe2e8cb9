import type { Language } from '@shelfgrade/core/marketplaces';
import { buyerReplyContract, maskPersonalData } from '@shelfgrade/core/replies';
import { z } from 'zod';
import { generateObject } from '../ai/generate';
import type { UserContext } from '../dependencies';
import { getJobOutput } from '../jobs/jobStore';

const INSTRUCTIONS =
  "Translate a buyer's `message` and the seller's `reply` faithfully into the ISO 639-1 `language`. Add and omit nothing. Keep line breaks, and keep upper-case blanks such as [ORDER_ID] as they are.";

const translationSchema = z.object({ message: z.string().min(1), reply: z.string().min(1) });

/** Translates the message of the job `jobId`, and `reply` as the seller has edited it. Stores neither. */
export async function translateReply(
  context: UserContext,
  { jobId, reply, language }: { jobId: string; reply: string; language: Language },
): Promise<z.infer<typeof translationSchema>> {
  const { request } = await getJobOutput(context, buyerReplyContract, jobId);
  return generateObject(context, {
    task: 'reply_translation',
    instructions: INSTRUCTIONS,
    data: { language, message: request.message, reply: maskPersonalData(reply).maskedText },
    outputSchema: translationSchema,
  });
}
