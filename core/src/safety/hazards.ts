import type { PhrasePatterns } from '../phrases';

/** `injury` includes electric shock, poisoning, near misses and products reported as dangerous. */
export const HAZARDS = ['injury', 'allergy', 'fire', 'choking'] as const;
export type Hazard = (typeof HAZARDS)[number];

/**
 * `symptom` matches a condition that a product may cause or treat, and `attribution` the wording that
 * blames the product. `harmless` matches idioms, product names, praise and questions before a purchase.
 */
export type SafetyPatterns = PhrasePatterns<Hazard | 'symptom' | 'attribution' | 'harmless'>;
