import type { Language } from '../marketplaces';
import { getStem, type TextRange } from '../text';
import type { WordClass } from './lexicons/createLexicon';
import {
  getTokenRange,
  isDeterminer,
  type Clause,
  type ParsedText,
  type Token,
} from './parseClauses';

const TOPIC_WORD_PATTERN = /^\p{L}[\p{L}\d]{1,39}$/u;
/** Reviews drop the article: a word without a verb's ending, then a verb ("Akku hält", "Zip broke"). */
const BARE_SUBJECT_PATTERNS: Partial<Record<Language, RegExp>> = {
  en: /(?<!s|ed|ing|ly) (?:lasts|lasted|keeps|kept|feels|seems|looks|stays|gets|came|does|doesn|didn|won)$/i,
  de: /^\p{Lu}.*(?<!t|en|ch|ig|st|ls|ens) (?!nicht|gut|mit|ist|jetzt|leicht|schlecht|seit)\p{Ll}{2,}t$/u,
};
const MODEL_NUMBER_PATTERN = /^(?:\d{4}|[a-z]{1,4}\d{2,4}[a-z]?)$/;
const LOWER_CASE_PATTERN = /^\p{Ll}/u;
const CAPITALIZED_PATTERN = /^\p{Ll}?\p{Lu}\p{Ll}/u;
/** "de" and "à" introduce infinitives as well as nouns. */
const INFINITIVE_PATTERN = /(?:[aei]re?|dre|é)$/;
/** The French articles are also object pronouns, as in "l'appliquer" and "je le range". */
const PRONOUN_AND_INFINITIVE_PATTERN = /^(?:l|le|la|les) \p{L}{3,}[^i]er$/u;
const PARTICIPLE_PATTERN = /...(?:ed|ing)$/;
const CLAUSE_OPENERS = new Set<WordClass | undefined>(['conjunction', 'contrast', 'subordinator']);
/** How many words before a noun may belong to its phrase. */
const MAX_MODIFIER_COUNT = 4;

/** One use of a word or word pair, with what its surroundings say about it. */
export interface NounCandidate extends TextRange {
  textIndex: number;
  clause: Clause;
  tokens: Token[];
  /** The stems of `tokens`, joined by a space. */
  key: string;
  /** The stem of the word that the other one modifies. */
  headStem: string;
  label: string;
  /** It follows an article, precedes "is", or is capitalised inside a German clause. */
  isNounUse: boolean;
  /** It is a noun use, or the last word of an English noun phrase. */
  isPhraseHead: boolean;
  /** It is the subject of its clause, or shares a clause with an opinion. */
  isJudged: boolean;
  /** Its clause is about it: "the lid is stiff" and "poor lid", but not "kills flies" or "my skin". */
  isClauseTopic: boolean;
  isProperName: boolean;
  followsDemonstrative: boolean;
}

/** True for a word that may be part of a topic. That includes "quality", for "sound quality". */
function isContentWord(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    (token.wordClass === undefined || token.wordClass === 'genericNoun') &&
    !token.opinion?.sentiment &&
    TOPIC_WORD_PATTERN.test(token.folded)
  );
}

function hasLeadingModifiers(language: Language | undefined): boolean {
  return language === 'en' || language === 'de';
}

function isInNounPosition(
  { tokens }: Clause,
  firstIndex: number,
  lastIndex: number,
  language: Language | undefined,
): boolean {
  const previous = tokens[firstIndex - 1];
  const next = tokens[lastIndex + 1];
  if (!previous) {
    return next?.wordClass === 'copula' || next?.opinion?.aspectId !== undefined;
  }
  if (language === 'en' && next?.wordClass === 'copula') {
    return true;
  }
  if (previous.wordClass === 'compoundLink') {
    return !INFINITIVE_PATTERN.test(tokens[firstIndex]?.text ?? '');
  }
  const isVerb =
    tokens[firstIndex - 2]?.wordClass === 'subjectPronoun' ||
    (language === 'fr' &&
      PRONOUN_AND_INFINITIVE_PATTERN.test(`${previous.folded} ${tokens[firstIndex]?.folded}`));
  // A German adjective is spelt like its adverb, which precedes verbs.
  const followsAdjective =
    language !== 'de' &&
    Boolean(previous.opinion?.sentiment) &&
    !previous.opinion?.aspectId &&
    !previous.wordClass;
  const isModifier = hasLeadingModifiers(language) && isContentWord(next);
  return (followsAdjective || isDeterminer(previous.wordClass)) && !isModifier && !isVerb;
}

function isJudged({ tokens, sentiment }: Clause, firstIndex: number, lastIndex: number): boolean {
  const precedingClasses = tokens
    .slice(Math.max(firstIndex - MAX_MODIFIER_COUNT, 0), firstIndex)
    .map(({ wordClass }) => wordClass)
    .filter((wordClass) => wordClass && wordClass !== 'filler');
  const hasArticle = isDeterminer(precedingClasses.at(-1));
  const governingClass = precedingClasses.at(hasArticle ? -2 : -1);
  if (governingClass === 'preposition') {
    return false;
  }
  const startsClause = !governingClass || CLAUSE_OPENERS.has(governingClass);
  const next = tokens[lastIndex + 1];
  return (
    sentiment !== 0 ||
    next?.wordClass === 'copula' ||
    (hasArticle && startsClause && next !== undefined)
  );
}

/** Returns the index of the determiner that opens a noun's phrase, as "the" opens "the long strap". */
function findDeterminerIndex(tokens: Token[], nounIndex: number): number | undefined {
  for (
    let index = nounIndex - 1;
    index >= Math.max(nounIndex - MAX_MODIFIER_COUNT, 0);
    index -= 1
  ) {
    const wordClass = tokens[index]?.wordClass;
    if (wordClass && wordClass !== 'filler') {
      return isDeterminer(wordClass) ? index : undefined;
    }
  }
  return undefined;
}

/** True for "strap" in "the leather strap". An English verb can stand there too, so it is weak proof. */
function endsNounPhrase({ tokens }: Clause, firstIndex: number, lastIndex: number): boolean {
  const next = tokens[lastIndex + 1];
  return (
    findDeterminerIndex(tokens, firstIndex) !== undefined &&
    !isContentWord(next) &&
    !isDeterminer(next?.wordClass) &&
    !PARTICIPLE_PATTERN.test(tokens[lastIndex]?.folded ?? '')
  );
}

function isClauseTopic(
  { tokens }: Clause,
  firstIndex: number,
  lastIndex: number,
  language: Language | undefined,
): boolean {
  const determinerIndex = findDeterminerIndex(tokens, firstIndex);
  const startIndex = determinerIndex ?? firstIndex;
  const governor = tokens[startIndex - 1];
  const next = tokens[lastIndex + 1];
  if (
    tokens[startIndex]?.wordClass === 'personalPossessive' ||
    governor?.wordClass === 'preposition'
  ) {
    return false;
  }
  const isModifier = language === 'en' && determinerIndex === undefined && isContentWord(next);
  const isSubject =
    next?.wordClass === 'copula' ||
    (next !== undefined && (!governor || CLAUSE_OPENERS.has(governor.wordClass)));
  // German also puts the subject after its verb: "leider ist der Deckel locker".
  const isInvertedSubject =
    language === 'de' && determinerIndex !== undefined && governor?.wordClass === 'copula';
  const adjoinsOpinion = [governor, tokens[firstIndex - 1], next].some(
    (token) => token?.opinion?.sentiment,
  );
  const isGermanVerb =
    language === 'de' &&
    determinerIndex === undefined &&
    LOWER_CASE_PATTERN.test(tokens[lastIndex]?.text ?? '');
  return !isModifier && !isGermanVerb && (isSubject || isInvertedSubject || adjoinsOpinion);
}

/** A brand or model precedes a model number or, outside German and title case, is capitalised. */
function isProperName(
  { tokens }: Clause,
  firstIndex: number,
  lastIndex: number,
  language: Language | undefined,
): boolean {
  const isCapitalized =
    language !== 'de' && firstIndex > 0 && CAPITALIZED_PATTERN.test(tokens[firstIndex]?.text ?? '');
  return (
    MODEL_NUMBER_PATTERN.test(tokens[lastIndex + 1]?.folded ?? '') ||
    (isCapitalized &&
      tokens
        .slice(Math.max(firstIndex - 2, 0), lastIndex + 3)
        .some(({ text }) => LOWER_CASE_PATTERN.test(text)))
  );
}

function createCandidate(
  text: string,
  textIndex: number,
  language: Language | undefined,
  clause: Clause,
  [firstIndex, lastIndex]: [number, number],
): NounCandidate {
  const tokens = clause.tokens
    .slice(firstIndex, lastIndex + 1)
    .filter(({ wordClass }) => wordClass !== 'compoundLink');
  const { startIndex, endIndex } = getTokenRange(tokens);
  const phrase = text.slice(startIndex, endIndex);
  // The English stemmer gives "fly" and "flies" different stems.
  const stems = tokens.map(({ folded }) => getStem(folded, language).replace(/y$/, 'i'));
  const isGermanNoun =
    language === 'de' && lastIndex > 0 && CAPITALIZED_PATTERN.test(tokens.at(-1)?.text ?? '');
  const isGermanPair = language === 'de' && tokens.length > 1;
  const isBareSubject =
    firstIndex === 0 &&
    !isGermanPair &&
    language !== undefined &&
    BARE_SUBJECT_PATTERNS[language]?.test(
      `${tokens.at(-1)?.text} ${clause.tokens[lastIndex + 1]?.text ?? ''}`,
    ) === true;
  const isNounUse =
    isGermanNoun ||
    isBareSubject ||
    (!isGermanPair && isInNounPosition(clause, firstIndex, lastIndex, language));
  const isPhraseHead =
    isNounUse || (language === 'en' && endsNounPhrase(clause, firstIndex, lastIndex));
  return {
    textIndex,
    clause,
    tokens,
    startIndex,
    endIndex,
    key: stems.join(' '),
    headStem: stems.at(hasLeadingModifiers(language) ? -1 : 0) ?? '',
    label: language === 'de' ? phrase : phrase.toLowerCase(),
    isNounUse,
    isPhraseHead,
    isJudged: isBareSubject || isJudged(clause, firstIndex, lastIndex),
    isClauseTopic: isBareSubject || isClauseTopic(clause, firstIndex, lastIndex, language),
    isProperName: isProperName(clause, firstIndex, lastIndex, language),
    followsDemonstrative: isNounUse && clause.tokens[firstIndex - 1]?.wordClass === 'demonstrative',
  };
}

/** Returns each content word of a text, and each pair of them that is adjacent or linked by "de". */
export function listNounCandidates(
  { text, lexicon, clauses }: ParsedText,
  textIndex: number,
): NounCandidate[] {
  const candidates: NounCandidate[] = [];
  for (const clause of clauses) {
    clause.tokens.forEach((token, index) => {
      if (!isContentWord(token)) {
        return;
      }
      candidates.push(createCandidate(text, textIndex, lexicon.language, clause, [index, index]));
      const nextIndex = index + (clause.tokens[index + 1]?.wordClass === 'compoundLink' ? 2 : 1);
      if (isContentWord(clause.tokens[nextIndex])) {
        candidates.push(
          createCandidate(text, textIndex, lexicon.language, clause, [index, nextIndex]),
        );
      }
    });
  }
  return candidates;
}
