import { z } from 'zod';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { MAX_TEXT_LENGTH } from '../limits';
import { LANGUAGES, languageSchema, type Language } from '../marketplaces';

export const REPLY_RETENTION_DAYS = 30;
export const MAX_REPLY_TEMPLATE_COUNT = 50;
export const MAX_TEMPLATE_NAME_LENGTH = 60;
export const MAX_SIGNATURE_LENGTH = 200;

export const BUYER_INTENTS = [
  'deliveryStatus',
  'damagedOrDefective',
  'wrongOrMissingItem',
  'returnOrRefund',
  'cancellation',
  'invoice',
  'productQuestion',
  'safetyIncident',
  'other',
] as const;
export const buyerIntentSchema = z.enum(BUYER_INTENTS);
export type BuyerIntent = z.infer<typeof buyerIntentSchema>;

export const resolutionSchema = z.enum([
  'shareTracking',
  'traceParcel',
  'replacement',
  'refund',
  'partialRefund',
  'acceptReturn',
  'confirmCancellation',
  'alreadyShipped',
  'sendInvoice',
  'answer',
  'askForDetails',
]);
export type Resolution = z.infer<typeof resolutionSchema>;

/** The first resolution of each intent is its default. */
export const RESOLUTIONS_BY_INTENT: Record<BuyerIntent, [Resolution, ...Resolution[]]> = {
  deliveryStatus: ['shareTracking', 'traceParcel', 'replacement', 'refund'],
  damagedOrDefective: ['replacement', 'refund', 'partialRefund', 'askForDetails'],
  wrongOrMissingItem: ['replacement', 'refund', 'partialRefund', 'askForDetails'],
  returnOrRefund: ['acceptReturn', 'refund', 'replacement', 'askForDetails'],
  cancellation: ['confirmCancellation', 'alreadyShipped'],
  invoice: ['sendInvoice', 'askForDetails'],
  productQuestion: ['answer', 'askForDetails'],
  safetyIncident: ['askForDetails', 'refund', 'replacement'],
  other: ['answer', 'askForDetails'],
};

/** Returns `preferredResolution` if it suits `intent`, and otherwise the intent's default. */
export function selectResolution(
  intent: BuyerIntent,
  preferredResolution: Resolution | undefined,
): Resolution {
  const resolutions = RESOLUTIONS_BY_INTENT[intent];
  return resolutions.find((resolution) => resolution === preferredResolution) ?? resolutions[0];
}

export const REPLY_TONES = ['friendly', 'formal', 'brief'] as const;
export const replyToneSchema = z.enum(REPLY_TONES);
export type ReplyTone = z.infer<typeof replyToneSchema>;

/** The languages of the ten marketplaces. Wording rules and templates cover LANGUAGES only. */
export const REPLY_LANGUAGES = [...LANGUAGES, 'it', 'es', 'nl', 'sv', 'pl'] as const;
export const replyLanguageSchema = z.enum(REPLY_LANGUAGES);
export type ReplyLanguage = z.infer<typeof replyLanguageSchema>;

export function getRuleLanguage(language: ReplyLanguage): Language {
  return languageSchema.catch('en').parse(language);
}

export const replySourceSchema = z.enum(['message', 'review']);

export const replyOptionsSchema = z.strictObject({
  language: replyLanguageSchema,
  intent: buyerIntentSchema,
  resolution: resolutionSchema,
  tone: replyToneSchema,
});
export type ReplyOptions = z.infer<typeof replyOptionsSchema>;

const replyRequestSchema = replyOptionsSchema
  .extend({
    message: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
    source: replySourceSchema,
    /** What the seller wants the reply to say, in any language. */
    note: z.string().trim().max(MAX_TEXT_LENGTH).optional(),
  })
  .refine(({ intent, resolution }) => RESOLUTIONS_BY_INTENT[intent].includes(resolution));
export type ReplyRequest = z.infer<typeof replyRequestSchema>;

export const fallbackReasonSchema = z.enum([
  'aiUnavailable',
  'aiQuotaExceeded',
  'aiOutputRejected',
]);

const replyDraftSchema = z.object({
  /** Its message is masked. */
  request: replyRequestSchema,
  /** Has no signature: the app appends the current one. */
  text: z.string(),
  /** Why the text is a built-in template. Undefined when the model wrote it. */
  fallbackReason: fallbackReasonSchema.optional(),
  /** True when the seller, the wording rules or the model took the message for a safety incident. */
  hasSafetyReport: z.boolean(),
});
export type ReplyDraft = z.infer<typeof replyDraftSchema>;

export const buyerReplyContract: JobContract<ReplyRequest, ReplyDraft> = {
  kind: 'buyerReply',
  inputSchema: replyRequestSchema,
  outputSchema: replyDraftSchema,
};

export const replyTemplateSchema = z.strictObject({
  id: documentIdSchema,
  name: z.string().trim().min(1).max(MAX_TEMPLATE_NAME_LENGTH),
  language: replyLanguageSchema,
  intent: buyerIntentSchema,
  text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
});
export type ReplyTemplate = z.infer<typeof replyTemplateSchema>;

export const signatureSchema = z.string().trim().max(MAX_SIGNATURE_LENGTH);
