import type { BuyerIntent, ReplyTone, Resolution } from '../schemas';

/** The paragraphs of one language's built-in templates. Square brackets mark blanks. */
export interface TemplateParts {
  greetings: Record<ReplyTone, string>;
  thanks: string;
  getThanksForOrder: (orderId: string) => string;
  acknowledgements: Record<BuyerIntent, string>;
  resolutions: Record<Resolution, string>;
  /** Replaces an entry of `resolutions` where the intent needs other words. */
  resolutionsByIntent: Partial<Record<BuyerIntent, Partial<Record<Resolution, string>>>>;
  closings: Record<ReplyTone, string>;
}
