import type { Language, Marketplace } from '../marketplaces';
import { findSpans } from '../text';
import type { Claim } from './schemas';

export interface ClaimOptions {
  language: Language;
  marketplace: Marketplace;
  /** The seller's own brand, which is never reported. */
  brand?: string;
}

const PATTERNS: Record<Language, RegExp> = {
  en: /best ?seller|free shipping/gi,
  de: /bestseller|sonderangebot|versandkostenfrei/gi,
  fr: /meilleure vente|livraison gratuite/gi,
};

/** Returns the risky claims of `text` in order. Their ranges do not overlap. */
export function findClaims(text: string, { language }: ClaimOptions): Claim[] {
  return findSpans(text, PATTERNS[language]).map((span) => ({
    ...span,
    claimType: 'promotional',
    ruleId: 'promotionalClaim',
    severity: 'high',
  }));
}
