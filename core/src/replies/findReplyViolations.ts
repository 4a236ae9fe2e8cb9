import type { Language } from '../marketplaces';
import { definePhraseMatchers } from '../phrases';
import type { TextRange } from '../text';
import { findEmailAddresses, findLinks, findPhoneNumbers } from './contactDetails';
import { GERMAN_POLICY_PATTERNS } from './policy/de';
import { ENGLISH_POLICY_PATTERNS } from './policy/en';
import { FRENCH_POLICY_PATTERNS } from './policy/fr';
import type { PolicyPhrase } from './policy/policyPatterns';

export type ReplyRuleId =
  | 'positiveReviewRequest'
  | 'reviewChangeRequest'
  | 'incentive'
  | 'marketing'
  | 'link'
  | 'contactDetails'
  | 'rightsDenial';

export interface ReplyViolation extends TextRange {
  ruleId: ReplyRuleId;
}

interface WordingRule {
  ruleId: ReplyRuleId;
  /** All of these occur in the sentence, outside any acknowledgement. */
  phrases: PolicyPhrase[];
  /** Occurs in the sentence or the one before it, as in "Happy with it? Leave a review." */
  context?: PolicyPhrase;
  /** Exempts the sentence from this rule. */
  exception?: PolicyPhrase;
}

/**
 * A sentence breaks the first rule that it matches. Sources: Amazon's Communication Guidelines
 * (G1701) and Customer Product Reviews Policies; UK and EU consumer law for `rightsDenial`.
 */
const WORDING_RULES: WordingRule[] = [
  { ruleId: 'reviewChangeRequest', phrases: ['review', 'change'] },
  { ruleId: 'reviewChangeRequest', phrases: ['remark', 'change', 'request'] },
  { ruleId: 'reviewChangeRequest', phrases: ['pronounChange', 'request'], context: 'review' },
  { ruleId: 'reviewChangeRequest', phrases: ['suppression'] },
  { ruleId: 'incentive', phrases: ['review', 'reward'] },
  { ruleId: 'positiveReviewRequest', phrases: ['topRating'] },
  { ruleId: 'positiveReviewRequest', phrases: ['review', 'steering'] },
  { ruleId: 'positiveReviewRequest', phrases: ['review'], context: 'satisfaction' },
  {
    ruleId: 'reviewChangeRequest',
    phrases: ['existingReview', 'request'],
    exception: 'neutralRequest',
  },
  { ruleId: 'marketing', phrases: ['marketing'] },
  { ruleId: 'marketing', phrases: ['discount'], exception: 'billing' },
  { ruleId: 'marketing', phrases: ['assortment', 'invitation'] },
  { ruleId: 'marketing', phrases: ['futurePurchase', 'reward'], exception: 'billing' },
  { ruleId: 'marketing', phrases: ['platform', 'seller'] },
  { ruleId: 'contactDetails', phrases: ['externalContact'] },
  { ruleId: 'rightsDenial', phrases: ['rightsDenial'] },
];

/** A marketplace's name, and its pages for orders, returns and help. */
const AMAZON_SERVICE_LINK_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?amazon\.(?:co\.uk|com\.be|com|de|fr|it|es|nl|se|pl|ie)(?:\/?$|\/(?:gp\/)?(?:your-?orders|your-?account|css|help|returns|spr\/returns)\b)/i;

const getMatcher = definePhraseMatchers({
  en: ENGLISH_POLICY_PATTERNS,
  de: GERMAN_POLICY_PATTERNS,
  fr: FRENCH_POLICY_PATTERNS,
});

function createViolation(ruleId: ReplyRuleId, { startIndex, endIndex }: TextRange): ReplyViolation {
  return { ruleId, startIndex, endIndex };
}

function findWordingViolations(text: string, language: Language): ReplyViolation[] {
  const matcher = getMatcher(language);
  const sentences = matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'permitted'));

  return sentences.flatMap((sentence, index) => {
    const maskedSentence = matcher.maskPhrases(sentence, 'acknowledgement');
    const contextSentences = sentences.slice(Math.max(index - 1, 0), index + 1);
    const rule = WORDING_RULES.find(
      ({ phrases, context, exception }) =>
        phrases.every((name) => matcher.hasPhrase(maskedSentence, name)) &&
        (!context ||
          contextSentences.some((contextSentence) =>
            matcher.hasPhrase(contextSentence, context),
          )) &&
        !(exception && matcher.hasPhrase(sentence, exception)),
    );
    return rule ? createViolation(rule.ruleId, sentence) : [];
  });
}

/** Finds what a seller must not send to a buyer, in text order. A wording rule's range is its sentence. */
export function findReplyViolations(text: string, language: Language): ReplyViolation[] {
  const wordingViolations = findWordingViolations(text, language);
  const detailViolations = [
    ...[...findEmailAddresses(text), ...findPhoneNumbers(text)].map((span) =>
      createViolation('contactDetails', span),
    ),
    ...findLinks(text)
      .filter((link) => !AMAZON_SERVICE_LINK_PATTERN.test(link.text))
      .map((link) => createViolation('link', link)),
  ].filter(
    (detail) =>
      !wordingViolations.some(
        ({ startIndex, endIndex }) =>
          startIndex <= detail.startIndex && detail.endIndex <= endIndex,
      ),
  );
  return [...wordingViolations, ...detailViolations].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}
