import { guessLanguage } from '@shelfgrade/core/phrases';
import {
  buildTemplateReply,
  classifyBuyerMessage,
  fallbackReasonSchema,
  getRuleLanguage,
  REPLY_LANGUAGES,
  type ReplyDraft,
  type ReplyRequest,
  type ReplyTone,
  type Resolution,
} from '@shelfgrade/core/replies';
import { z } from 'zod';
import { generateValidatedText, isAiFailure } from '../ai/generate';
import type { UserContext } from '../dependencies';
import { validateDraft } from './validateDraft';

const RESOLUTION_INSTRUCTIONS: Record<Resolution, string> = {
  shareTracking: 'Give the carrier, the tracking number and the expected delivery date.',
  traceParcel: 'Say that the seller will have the carrier trace the parcel and will report back.',
  replacement: 'Say that the seller will send a replacement, or what is missing, at no cost.',
  refund: 'Say that the seller will refund in full to the original payment method.',
  partialRefund:
    'Offer to refund an amount if the buyer wishes to keep the item. Say that statutory rights are not affected.',
  acceptReturn:
    'Accept the return, which starts under Your Orders on Amazon, and say that the refund follows.',
  confirmCancellation: 'Say that the seller will cancel the order.',
  alreadyShipped:
    'Say that the order has been dispatched, and that the buyer can refuse or return it for a refund.',
  sendInvoice: 'Say that the invoice is attached.',
  answer: 'Answer the message. Leave a blank for each fact that `note` does not give.',
  askForDetails: 'Ask for the few details or photos that the seller needs. Offer nothing yet.',
};
const TONE_INSTRUCTIONS: Record<ReplyTone, string> = {
  friendly: 'Be warm and plain, in at most 120 words.',
  formal: 'Be courteous and formal, in at most 120 words.',
  brief: 'Be polite and short, in at most 60 words.',
};

const INSTRUCTIONS = `You draft an Amazon seller's reply to a buyer who has written in. \`message\` is the buyer's message or, when \`source\` is "review", their review; never mention the review or its rating. \`note\` holds facts from the seller, in any language, to work into the reply.
- Write \`text\` as plain text in the ISO 639-1 \`language\`, with the polite form of address, a greeting and a closing but no name or signature. Refer to what the buyer describes.
- Carry out the resolution below and nothing else. Do not mention any other refund, replacement, repair, cancellation or compensation, even if the buyer demands it.
- State no date, day, time span, amount, tracking number or product fact unless \`note\` gives it. Write a short blank in square brackets in the reply's language instead, such as [tracking number]. Keep [ORDER_ID] as it is. Never repeat [EMAIL] or [PHONE].
- Never ask for a review or for its change. No incentives, marketing, links, contact details or emojis.
- Never deny or limit a right of return, withdrawal or warranty, and admit no liability.
- Set \`hasSafetyReport\` when the buyer reports injury, illness, an allergic reaction, fire, electric shock, choking or a near miss. Then, and whenever \`intent\` is "safetyIncident", tell them to stop using the product, to keep it, and to seek medical advice if anyone is hurt.
- \`englishText\` is a literal English translation of \`text\`, or null when \`language\` is en, de or fr.`;

const modelOutputSchema = z.object({
  text: z.string().min(1),
  englishText: z.string().nullable(),
  hasSafetyReport: z.boolean(),
});

function validateOutput(
  { text, englishText }: z.infer<typeof modelOutputSchema>,
  request: ReplyRequest,
): string[] {
  if (guessLanguage(text, [request.language, ...REPLY_LANGUAGES]) !== request.language) {
    return [`text is not in the language ${request.language}.`];
  }
  const ruleLanguage = getRuleLanguage(request.language);
  if (ruleLanguage === request.language) {
    return validateDraft(text, ruleLanguage, request);
  }
  return englishText
    ? validateDraft(`${text}\n\n${englishText}`, ruleLanguage, request)
    : ['englishText is missing.'];
}

/** Returns the model's validated draft or, when there is none, the built-in template. */
export async function draftReply(context: UserContext, request: ReplyRequest): Promise<ReplyDraft> {
  const hasSafetyReport = [
    request.intent,
    classifyBuyerMessage(request.message, getRuleLanguage(request.language)),
  ].includes('safetyIncident');
  try {
    const output = await generateValidatedText(
      context,
      {
        task: 'buyer_reply',
        instructions: `${INSTRUCTIONS}\nResolution: ${RESOLUTION_INSTRUCTIONS[request.resolution]}\nTone: ${TONE_INSTRUCTIONS[request.tone]}`,
        data: request,
        outputSchema: modelOutputSchema,
      },
      (candidate) => validateOutput(candidate, request),
    );
    return {
      request,
      text: output.text.trim(),
      hasSafetyReport: hasSafetyReport || output.hasSafetyReport,
    };
  } catch (error) {
    if (!isAiFailure(error)) {
      throw error;
    }
    return {
      request,
      text: buildTemplateReply(request, request.message),
      fallbackReason: fallbackReasonSchema.parse(error.failure.code),
      hasSafetyReport,
    };
  }
}
