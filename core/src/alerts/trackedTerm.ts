import { z } from 'zod';
import { asinSchema, marketplaceSchema } from '../marketplaces';

export const MAX_TERM_LENGTH = 100;

/** Amazon's search ignores letter case and spacing, so such variants are one term. A decimal comma stays. */
export function normalizeTerm(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cf}"“”„«»]/gu, '')
    .replace(/(?:[\s;]|,(?!\d)|(?<!\d),)+/g, ' ')
    .trim()
    .toLowerCase();
}

export const termTargetSchema = z.strictObject({
  term: z.string().overwrite(normalizeTerm).min(1).max(MAX_TERM_LENGTH),
  asin: asinSchema,
  marketplace: marketplaceSchema,
});
export type TermTarget = z.infer<typeof termTargetSchema>;

export const trackedTermSchema = termTargetSchema.extend({
  title: z.string(),
  thumbnailUrl: z.string().optional(),
  /** Undefined until the first successful search. */
  checkedAtMs: z.number().optional(),
  isOnFirstPage: z.boolean(),
  /** The latest position on page 1, from 1. Undefined if the product was never there. */
  lastPosition: z.number().optional(),
});
export type TrackedTerm = z.infer<typeof trackedTermSchema>;

export function isSameTermTarget(first: TermTarget, second: TermTarget): boolean {
  return (
    first.term === second.term &&
    first.asin === second.asin &&
    first.marketplace === second.marketplace
  );
}
