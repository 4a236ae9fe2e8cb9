import type { PhrasePatterns } from '../../phrases';

/** The parts of an indirect account. isSafetyIncident.ts lists the combinations that describe an incident. */
export type Circumstance =
  /** Includes the words that also name a part of a product, such as "leg". */
  | 'bodyPart'
  /** Something acts on a person's body or senses. Excludes "my skin", which is usual for cosmetics. */
  | 'affectedPerson'
  /** A child or a pet. */
  | 'dependant'
  /** A person to whom something happens next or meanwhile: "and my daughter…". */
  | 'victim'
  | 'mouth'
  /** How a body part looks or feels. */
  | 'distress'
  /** Pain, sickness or their treatment. */
  | 'illness'
  /** "After wearing", "since taking". */
  | 'exposure'
  /** Something sharp, caustic or flying. */
  | 'harmfulAgent'
  /** Breaking, folding or coming loose. */
  | 'failure'
  | 'fall'
  | 'nearMiss'
  /** A hazard that needs no second phrase in a complaint, by the risk types of the EU's Safety Gate. */
  | 'unsafeCondition'
  /** A part whose purpose is to prevent harm. */
  | 'safeguard'
  | 'malfunction'
  | 'fuel'
  /** A leak, or its smell or sound. */
  | 'escape'
  /** Shows that a question is about something that has happened. */
  | 'experience'
  | 'entrapment'
  | 'smallPart'
  /** A product that holds a person. */
  | 'loadBearing'
  | 'inUse'
  | 'electricalPart'
  | 'heatDamage'
  /** A live part or its insulation. */
  | 'conductor'
  | 'uncovered'
  /** A detector of smoke or gas. */
  | 'alarm'
  | 'activation'
  /** A product that cuts, heats or drives. */
  | 'machine'
  /** Starting unprompted, or not stopping. */
  | 'uncontrolled'
  | 'hotSubstance'
  | 'glass'
  | 'scattering'
  | 'discharge'
  | 'powerLoss'
  | 'eating'
  /** Includes spoilage. */
  | 'foreignObject';

export type CircumstancePatterns = PhrasePatterns<Circumstance>;
