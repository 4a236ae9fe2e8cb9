import type { PhrasePatterns } from '../../phrases';

/** The concepts of which findReplyViolations.ts composes its rules. */
export type PolicyPhrase =
  /** A review, a rating, stars, or an opinion that is addressed to other buyers. */
  | 'review'
  /** A review that the buyer has written: "your rating", "those two stars". */
  | 'existingReview'
  /** What the buyer wrote, whether in a review or a message: "your comments". */
  | 'remark'
  | 'request'
  /** Asks for a review without steering it, which Amazon permits. */
  | 'neutralRequest'
  /** Praise, criticism, or what either means to the seller. */
  | 'steering'
  /** Addresses only satisfied buyers. */
  | 'satisfaction'
  | 'topRating'
  | 'change'
  /** A change whose object is named earlier: "remove it". */
  | 'pronounChange'
  /** Asks the buyer not to publish a complaint. */
  | 'suppression'
  | 'reward'
  /** Is marketing in any context. */
  | 'marketing'
  | 'discount'
  /** Shows that a discount belongs to the order under discussion. */
  | 'billing'
  | 'invitation'
  /** The seller's shop or further products. */
  | 'assortment'
  | 'futurePurchase'
  /** A social network or another marketplace. */
  | 'platform'
  | 'seller'
  | 'externalContact'
  | 'rightsDenial'
  /** Thanks for a review, or a reference to what it says. */
  | 'acknowledgement'
  /** Disclaimers and other senses of the words above, as in "we will review your case". */
  | 'permitted';

export type PolicyPatterns = PhrasePatterns<PolicyPhrase>;
