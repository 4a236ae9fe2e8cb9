import type { ClaimRuleId } from '../schemas';

/** Every string is a phrase in the syntax of `anyOf`. */
export interface ClaimPattern {
  ruleId: ClaimRuleId;
  phrase: string;
  /** Lets `phrase` match inside a compound. The claim then covers the whole word. */
  isFragment?: boolean;
  /** A phrase that must be nearby in the same sentence. The claim covers both. */
  partner?: string;
  /** Lets the partner come a few words earlier, as in "um Schmerzen schnell zu lindern". */
  isVerbFinal?: boolean;
  /** A fragment that the text or the product's name must contain. */
  productContext?: string;
  /** Fragments that give the phrase another meaning: just before it, just after it, or in its sentence. */
  notAfter?: string;
  notBefore?: string;
  notNear?: string;
  /** Safer wording by the phrase that it replaces. */
  replacements?: Record<string, string>;
}

export interface Lexicon {
  /** Where two patterns match the same words, the first wins. */
  patterns: ClaimPattern[];
  /** Fragments that show a food or supplement, for which a medical claim is banned outright. */
  foodContext: string;
}

/** Returns the pattern that matches the keys of `replacements`. */
export function createReplacementPattern(
  ruleId: ClaimRuleId,
  replacements: Record<string, string>,
  options?: Partial<ClaimPattern>,
): ClaimPattern {
  return { ruleId, phrase: Object.keys(replacements).join('|'), replacements, ...options };
}
