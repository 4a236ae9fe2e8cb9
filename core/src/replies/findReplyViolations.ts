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

/**
 * A sentence breaks the first rule of which it contains every phrase. Sources: Amazon's Communication
 * Guidelines (G1701) and Customer Product Reviews Policies; UK and EU consumer law for `rightsDenial`.
 */
const WORDING_RULES: { ruleId: ReplyRuleId; phrases: PolicyPhrase[] }[] = [
  { ruleId: 'reviewChangeRequest', phrases: ['review', 'change'] },
  { ruleId: 'reviewChangeRequest', phrases: ['reviewChangeRequest'] },
  { ruleId: 'incentive', phrases: ['review', 'reward'] },
  { ruleId: 'positiveReviewRequest', phrases: ['positiveReviewRequest'] },
  { ruleId: 'positiveReviewRequest', phrases: ['review', 'positiveSteering'] },
  { ruleId: 'marketing', phrases: ['marketing'] },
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
    // A question sets the condition of what follows, as in "Happy with it? Leave a review."
    const previousSentence = sentences[index - 1];
    const scope = previousSentence?.isQuestion ? [previousSentence, sentence] : [sentence];
    const hasPhrase = (name: PolicyPhrase): boolean =>
      (name === 'positiveSteering' ? scope : [sentence]).some(
        (part) => matcher.findPhrases(part, name).length > 0,
      );
    const rule = WORDING_RULES.find(({ phrases }) => phrases.every(hasPhrase));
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
