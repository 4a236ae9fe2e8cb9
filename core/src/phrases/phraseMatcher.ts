import type { Language } from '../marketplaces';
import type { TextRange } from '../text';
import { createTypoCorrector } from './createTypoCorrector';
import { isNegated } from './isNegated';
import { foldSpelling, normalizeWord } from './normalizeWord';
import { getSourceRange, parseSentences, type Sentence } from './parseSentences';

/**
 * Named lists of patterns. A pattern is a regular expression over the whole words of one sentence, in
 * which `*` is any run of letters and `~3` is a gap of up to three words. Letter case, diacritics,
 * punctuation and single typing errors are ignored. See normalizeWord.ts for contractions and symbols.
 */
export type PhrasePatterns<Name extends string> = Record<Name, string[]>;

export interface PhraseMatch extends TextRange {
  isNegated: boolean;
}

export interface PhraseMatcher<Name extends string> {
  parseSentences: (text: string) => Sentence[];
  findPhrases: (sentence: Sentence, name: Name) => PhraseMatch[];
  /** True when `name` matches, whether or not it is negated. */
  hasPhrase: (sentence: Sentence, name: Name) => boolean;
  /** Returns `sentence` with the matches of `name` hidden from further matching. */
  maskPhrases: (sentence: Sentence, name: Name) => Sentence;
}

/** Between the items of a negated list, as in "no rash, itching or redness". */
const LIST_SEPARATOR_PATTERN = /^[ ,](?:(?:or|nor|oder|noch|ou|ni) (?:(?:any|de|d) )?)?$/;

/** Recognises a question that was typed without its mark. In normalised spelling. */
const QUESTION_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:(?:is|are|does|will|would|can) (?:it|this|these|they|the)|how \w+ (?:is|are|does))\b/,
  de: /^(?:(?:ist|sind|kann|darf|passt|halt|wird) (?:das|der|die|es|man)|wie \w+ (?:ist|sind|wird))\b/,
  fr: /^est ce\b|\b(?:est|sont|peut|\w+ t) (?:il|elle)s?\b/,
};

/** For a subject of 1,000 characters, V8 compiles to machine code without building bytecode first. */
const WARM_UP_TEXT = ' '.repeat(1000);

function compilePatterns(patterns: string[], language: Language): RegExp {
  const source = foldSpelling(patterns.join('|'), language)
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]*')
    .replace(/~(\d+) /g, '(?:[^\\s,]+ ){0,$1}?')
    .replace(/ /g, '[ ,]');
  const expression = new RegExp(`\\b(?:${source})\\b`, 'g');
  WARM_UP_TEXT.search(expression);
  return expression;
}

function createPhraseMatcher<Name extends string>(
  patterns: PhrasePatterns<Name>,
  language: Language,
): PhraseMatcher<Name> {
  // A word with an optional ending, such as "cassée?s?", counts as a stem.
  const vocabulary =
    foldSpelling(Object.values(patterns).join(' '), language)
      .replace(/(?:[a-z]\?)+/g, '*')
      .match(/[a-z]+\*?/g) ?? [];
  const correctTypo = createTypoCorrector(vocabulary, language);
  const expressions = new Map<Name, RegExp>();

  function getExpression(name: Name): RegExp {
    const expression = expressions.get(name) ?? compilePatterns(patterns[name], language);
    expressions.set(name, expression);
    return expression;
  }

  return {
    parseSentences: (text) =>
      parseSentences(text, (token) => normalizeWord(token, language, correctTypo)).map(
        (sentence) => ({
          ...sentence,
          isQuestion:
            sentence.isQuestion || QUESTION_PATTERNS[language].test(sentence.normalizedText),
        }),
      ),

    findPhrases: (sentence, name) => {
      const { normalizedText } = sentence;
      const expression = getExpression(name);
      const matches: PhraseMatch[] = [];
      let negationEndOffset: number | undefined;
      // `matchAll` would copy the expression for each sentence.
      for (
        let match = expression.exec(normalizedText);
        match;
        match = expression.exec(normalizedText)
      ) {
        const endOffset = expression.lastIndex;
        const continuesNegatedList =
          negationEndOffset !== undefined &&
          LIST_SEPARATOR_PATTERN.test(normalizedText.slice(negationEndOffset, match.index));
        negationEndOffset =
          continuesNegatedList || isNegated(normalizedText, match.index, endOffset, language)
            ? endOffset
            : undefined;
        matches.push({
          ...getSourceRange(sentence, match.index, endOffset),
          isNegated: negationEndOffset !== undefined,
        });
      }
      return matches;
    },

    hasPhrase: (sentence, name) => sentence.normalizedText.search(getExpression(name)) >= 0,

    maskPhrases: (sentence, name) => ({
      ...sentence,
      normalizedText: sentence.normalizedText.replace(getExpression(name), (phrase) =>
        phrase.replace(/\w/g, '_'),
      ),
    }),
  };
}

/** Returns the getter of each language's matcher, which is compiled on first use. */
export function definePhraseMatchers<Name extends string>(
  patternsByLanguage: Record<Language, PhrasePatterns<Name>>,
): (language: Language) => PhraseMatcher<Name> {
  const matchers: Partial<Record<Language, PhraseMatcher<Name>>> = {};
  return (language) =>
    (matchers[language] ??= createPhraseMatcher(patternsByLanguage[language], language));
}
