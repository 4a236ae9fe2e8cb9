import { findNumbersNotInSource } from '@shelfgrade/core/audit';
import { LANGUAGES, type Language } from '@shelfgrade/core/marketplaces';
import {
  findReplyViolations,
  listBlanks,
  type ReplyRequest,
  type Resolution,
} from '@shelfgrade/core/replies';
import { COMMITMENTS, getDraftMatcher, type Commitment, type DraftPhrase } from './draftPatterns';

const PERMITTED_COMMITMENTS: Partial<Record<Resolution, Commitment[]>> = {
  replacement: ['replacement'],
  refund: ['refund', 'fullRefund'],
  partialRefund: ['refund'],
  acceptReturn: ['refund', 'fullRefund'],
  confirmCancellation: ['cancellation', 'refund', 'fullRefund'],
  alreadyShipped: ['refund', 'fullRefund'],
};

function findPhraseTexts(text: string, language: Language, name: DraftPhrase): string[] {
  const matcher = getDraftMatcher(language);
  return matcher
    .parseSentences(text)
    .flatMap((sentence) => matcher.findPhrases(sentence, name))
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

/** Describes, for the model, each way in which `text` breaks policy or says more than the seller chose. */
export function validateDraft(
  text: string,
  language: Language,
  { message, note = '', intent, resolution }: ReplyRequest,
): string[] {
  const findUnrequestedPhrases = (name: DraftPhrase): string[] =>
    LANGUAGES.some((noteLanguage) => findPhraseTexts(note, noteLanguage, name).length > 0)
      ? []
      : findPhraseTexts(text, language, name);
  const sourceText = [message, note, ...listBlanks(text)].join('\n');
  const lacksSafetyAdvice =
    intent === 'safetyIncident' && findPhraseTexts(text, language, 'stopUse').length === 0;

  return [
    ...findReplyViolations(text, language).map(
      ({ ruleId, startIndex, endIndex }) =>
        `"${text.slice(startIndex, endIndex)}" breaks the rule ${ruleId}.`,
    ),
    ...COMMITMENTS.filter((commitment) => !PERMITTED_COMMITMENTS[resolution]?.includes(commitment))
      .flatMap(findUnrequestedPhrases)
      .map((phrase) => `"${phrase}" is not part of the resolution ${resolution}.`),
    ...[
      ...findUnrequestedPhrases('date'),
      ...findUnrequestedPhrases('amount'),
      ...findNumbersNotInSource(text, sourceText),
    ].map((value) => `The seller did not give "${value}". Omit it or use a blank.`),
    ...findPhraseTexts(text, language, 'refusal').map(
      (phrase) => `"${phrase}" limits a statutory right.`,
    ),
    ...(lacksSafetyAdvice ? ['The reply does not tell the buyer to stop using the product.'] : []),
  ];
}
