import type { Language } from '../marketplaces';
import type { AspectId } from '../review-results';
import { foldText, tokenize, type TextRange, type TextSpan } from '../text';
import type { Lexicon, Opinion, WordClass } from './lexicons/createLexicon';
import { ENGLISH } from './lexicons/english';
import { FRENCH } from './lexicons/french';
import { GERMAN } from './lexicons/german';
import { DUTCH, ITALIAN, SPANISH } from './lexicons/otherLanguages';
import type { PhraseMatch } from './phraseMatcher';

const APP_LEXICONS: Record<Language, Lexicon> = { en: ENGLISH, de: GERMAN, fr: FRENCH };
const LEXICONS = [ENGLISH, GERMAN, FRENCH, ITALIAN, SPANISH, DUTCH];
const CLAUSE_BOUNDARY_PATTERN = /[.,;:!?…()\n]|\s[-–—]/;
/** The number of words across which a negator reverses an opinion. */
const NEGATION_DISTANCE = 4;
const LANGUAGE_SAMPLE_WORD_COUNT = 25;
const SHORT_TEXT_WORD_COUNT = 12;

export interface Token extends TextSpan {
  folded: string;
  wordClass: WordClass | undefined;
  /** Set on each word of a phrase from the lexicon. */
  opinion: Opinion | undefined;
}

export interface AspectPhrase extends TextRange {
  aspectId: AspectId;
  sentiment: number;
  /** True when its word also judges a product as a whole, as "works" does. */
  isVerdict: boolean;
  /** True when it names its aspect with a noun: "the scent", but not "it smells" or "smelly". */
  isNoun: boolean;
}

export interface Clause {
  tokens: Token[];
  /** Positive for a favourable clause and negative for an unfavourable one. */
  sentiment: number;
  /** True after a word such as "but" in the same sentence. */
  isContrast: boolean;
  /** True when such a word follows, as in "works well, but". */
  isQualified: boolean;
  aspectPhrases: AspectPhrase[];
}

export interface ParsedText {
  text: string;
  lexicon: Lexicon;
  clauses: Clause[];
}

/** Returns the first of `lexicons` with the highest score. */
function selectLexicon(lexicons: Lexicon[], getScore: (lexicon: Lexicon) => number): Lexicon {
  const scores = lexicons.map(getScore);
  return lexicons[scores.indexOf(Math.max(...scores))] ?? ENGLISH;
}

/** Function words tell the language of a sentence. A shorter text may have only an opinion. */
function countKnownWords(tokens: Token[], lexicon: Lexicon): number {
  const words = tokens.slice(0, LANGUAGE_SAMPLE_WORD_COUNT).map(({ folded }) => folded);
  const opinionCount =
    words.length < SHORT_TEXT_WORD_COUNT ? lexicon.matchOpinions(words).length : 0;
  return words.filter((word) => lexicon.wordClasses.has(word)).length + opinionCount;
}

function isNegated(
  tokens: Token[],
  { firstWordIndex, lastWordIndex, value }: PhraseMatch<Opinion>,
): boolean {
  // A negator inside an unfavourable phrase ("no effect") is already part of its sentiment.
  const endIndex = value.sentiment > 0 ? lastWordIndex : firstWordIndex;
  const precedingTokens = tokens.slice(Math.max(firstWordIndex - NEGATION_DISTANCE, 0), endIndex);
  const followingTokens = value.aspectId
    ? tokens.slice(lastWordIndex + 1, lastWordIndex + 2 + NEGATION_DISTANCE)
    : [];
  return (
    precedingTokens.some(
      ({ wordClass }) => wordClass === 'negator' || wordClass === 'trailingNegator',
    ) || followingTokens.some(({ wordClass }) => wordClass === 'trailingNegator')
  );
}

/** True for "manual" in "the manual mode" and for "quality" in "picture quality". */
function describesOtherNoun(
  tokens: Token[],
  { firstWordIndex, lastWordIndex, value }: PhraseMatch<Opinion>,
  lexicon: Lexicon,
): boolean {
  const isUnclassified = (token: Token | undefined): boolean =>
    token !== undefined && !token.wordClass && !token.opinion;
  return (
    lexicon.attributeNouns.has(tokens[lastWordIndex]?.folded ?? '') &&
    value.sentiment === 0 &&
    (isUnclassified(tokens[lastWordIndex + 1]) ||
      (firstWordIndex === lastWordIndex && isUnclassified(tokens[firstWordIndex - 1])))
  );
}

export function isDeterminer(wordClass: WordClass | undefined): boolean {
  return (
    wordClass === 'nounIntroducer' ||
    wordClass === 'personalPossessive' ||
    wordClass === 'demonstrative'
  );
}

function resolvePossessives(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (token.wordClass === 'possessiveOrNoun') {
      const isNoun =
        isDeterminer(tokens[index - 1]?.wordClass) ||
        index === tokens.length - 1 ||
        tokens[index + 1]?.wordClass === 'copula';
      token.wordClass = isNoun ? undefined : 'nounIntroducer';
    }
  });
}

function parseClause(
  { tokens, isContrast, isQualified }: Omit<Clause, 'sentiment' | 'aspectPhrases'>,
  lexicon: Lexicon,
): Clause {
  const clause: Clause = { tokens, sentiment: 0, isContrast, isQualified, aspectPhrases: [] };
  resolvePossessives(tokens);
  for (const match of lexicon.matchOpinions(tokens.map(({ folded }) => folded))) {
    const { aspectId } = match.value;
    const sentiment = match.value.sentiment * (isNegated(tokens, match) ? -1 : 1);
    const phraseTokens = tokens.slice(match.firstWordIndex, match.lastWordIndex + 1);
    for (const token of phraseTokens) {
      token.opinion = match.value;
    }
    clause.sentiment += sentiment;
    if (aspectId && !describesOtherNoun(tokens, match, lexicon)) {
      clause.aspectPhrases.push({
        aspectId,
        sentiment,
        isVerdict: lexicon.verdictWords.has(phraseTokens.at(-1)?.folded ?? ''),
        isNoun:
          match.value.sentiment === 0 &&
          (isDeterminer(tokens[match.firstWordIndex - 1]?.wordClass) ||
            tokens[match.lastWordIndex + 1]?.wordClass === 'copula'),
        ...getTokenRange(phraseTokens),
      });
    }
  }
  return clause;
}

function splitClauses(text: string, tokens: Token[], lexicon: Lexicon): Clause[] {
  const groups: { tokens: Token[]; isContrast: boolean }[] = [];
  let previousEndIndex = 0;
  for (const token of tokens) {
    token.wordClass = lexicon.wordClasses.get(token.folded);
    const separator = text.slice(previousEndIndex, token.startIndex);
    const group = groups.at(-1);
    if (
      !group ||
      token.wordClass === 'contrast' ||
      token.wordClass === 'conjunction' ||
      CLAUSE_BOUNDARY_PATTERN.test(separator)
    ) {
      const continuesContrast = group?.isContrast === true && !/[.!?\n]/.test(separator);
      groups.push({
        tokens: [token],
        isContrast: token.wordClass === 'contrast' || continuesContrast,
      });
    } else {
      group.tokens.push(token);
    }
    previousEndIndex = token.endIndex;
  }
  return groups.map((group, index) =>
    parseClause({ ...group, isQualified: groups[index + 1]?.isContrast ?? false }, lexicon),
  );
}

/** In a text about a product that arrived damaged, "broken" says nothing about its durability. */
function attributeBreakageToTransit(clauses: Clause[]): Clause[] {
  if (
    !clauses.some(({ aspectPhrases }) =>
      aspectPhrases.some(({ aspectId, sentiment }) => aspectId === 'damage' && sentiment < 0),
    )
  ) {
    return clauses;
  }
  return clauses.map((clause) => ({
    ...clause,
    aspectPhrases: clause.aspectPhrases.map((phrase) =>
      phrase.aspectId === 'durability' && phrase.sentiment < 0
        ? { ...phrase, aspectId: 'damage' }
        : phrase,
    ),
  }));
}

export function getTokenRange(tokens: TextRange[]): TextRange {
  return { startIndex: tokens[0]?.startIndex ?? 0, endIndex: tokens.at(-1)?.endIndex ?? 0 };
}

/**
 * Splits each of `texts` into clauses in its own language. A text that does not show its language
 * takes that of most others, or else `defaultLanguage`.
 */
export function parseTexts(texts: string[], defaultLanguage: Language): ParsedText[] {
  const tokenizedTexts = texts.map((text) => {
    const tokens = tokenize(text).map((span): Token => ({
      text: span.text,
      startIndex: span.startIndex,
      endIndex: span.endIndex,
      folded: foldText(span.text),
      wordClass: undefined,
      opinion: undefined,
    }));
    return {
      text,
      tokens,
      scores: new Map(LEXICONS.map((lexicon) => [lexicon, countKnownWords(tokens, lexicon)])),
    };
  });
  const mainLexicon = selectLexicon([APP_LEXICONS[defaultLanguage], ...LEXICONS], (lexicon) =>
    tokenizedTexts.reduce((sum, { scores }) => sum + (scores.get(lexicon) ?? 0), 0),
  );
  return tokenizedTexts.map(({ text, tokens, scores }) => {
    const lexicon = selectLexicon(
      [mainLexicon, ...LEXICONS],
      (candidate) => scores.get(candidate) ?? 0,
    );
    return {
      text,
      lexicon,
      clauses: attributeBreakageToTransit(splitClauses(text, tokens, lexicon)),
    };
  });
}
