import type { PhrasePatterns } from '../../phrases';

/** The parts of which findReplyViolations.ts composes its rules. */
export type PolicyPhrase =
  /** A review, a rating or stars. */
  | 'review'
  /** Wording that steers a review, or asks only satisfied buyers for one. */
  | 'positiveSteering'
  | 'positiveReviewRequest'
  | 'change'
  | 'reviewChangeRequest'
  | 'reward'
  | 'marketing'
  | 'externalContact'
  | 'rightsDenial'
  /** Thanks, disclaimers and other senses of the words above, as in "we will review your case". */
  | 'permitted';

export type PolicyPatterns = PhrasePatterns<PolicyPhrase>;
