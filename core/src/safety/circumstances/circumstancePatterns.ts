import type { PhrasePatterns } from '../../phrases';

/** Words that are harmless alone. findSafetyReports.ts lists the combinations that describe an incident. */
export type Circumstance =
  | 'bodyPart'
  /** A child or a pet. */
  | 'dependant'
  | 'mouth'
  /** How a body part looks or feels. */
  | 'distress'
  /** Pain, sickness or their treatment. */
  | 'illness'
  /** "After wearing", "since taking". */
  | 'exposure'
  /** Something hot, sharp, caustic or flying. */
  | 'harmfulAgent'
  /** Breaking, folding or coming loose. */
  | 'failure'
  /** A fall or a near miss. */
  | 'fall'
  | 'entrapment'
  | 'smallPart'
  /** A product that holds a person. */
  | 'loadBearing'
  | 'inUse'
  | 'electricalPart'
  | 'heatDamage'
  | 'discharge'
  | 'powerLoss'
  | 'eating'
  | 'foreignObject';

export type CircumstancePatterns = PhrasePatterns<Circumstance>;
