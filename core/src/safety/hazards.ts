import type { PhrasePatterns } from '../phrases';

/** `injury` includes electric shock, poisoning, near misses and products reported as dangerous. */
export const HAZARDS = ['injury', 'allergy', 'fire', 'choking'] as const;
export type Hazard = (typeof HAZARDS)[number];

/** `harmless` matches idioms, product names, a product's purpose and questions before a purchase. */
export type SafetyPatterns = PhrasePatterns<Hazard | 'harmless'>;
