import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as frenchStopWords } from '@orama/stopwords/french';
import { stopwords as germanStopWords } from '@orama/stopwords/german';
import type { Language } from '../marketplaces';
import { createWordSet, foldText } from './fold';
import { getWords } from './tokenize';

const STEMMERS: Record<Language, (foldedWord: string) => string> = {
  en: stemEnglish,
  // "ae", "oe" and "ue" are umlauts typed without a German keyboard.
  de: (word) => stemGerman(word.replace(/([aou])e/g, '$1')),
  // Without its accent, the stemmer leaves the "e" of "ée".
  fr: (word) => stemFrench(word).replace(/(?<=...)e+$/, ''),
};

const STOP_WORDS: Record<Language, ReadonlySet<string>> = {
  en: createWordSet(`${englishStopWords.join(' ')} a s t d ll re ve also just within without`),
  de: createWordSet(
    `${germanStopWords.join(' ')} fuer dass beim sowie unsere unserem unseren unserer unseres`,
  ),
  fr: createWordSet(
    `${frenchStopWords.join(' ')} chez comme contre dont entre plus sous tout toute toutes tous très vers`,
  ),
};

const MAX_STEMMED_WORD_LENGTH = 60;
const MAX_CACHED_STEM_COUNT = 50_000;
const stemCaches: Record<Language, Map<string, string>> = {
  en: new Map(),
  de: new Map(),
  fr: new Map(),
};

/** Returns the key that the inflections of `word` share. Without a `language` it only folds. */
export function getStem(word: string, language: Language | undefined): string {
  if (!language || word.length > MAX_STEMMED_WORD_LENGTH) {
    return foldText(word);
  }
  const cache = stemCaches[language];
  let stem = cache.get(word);
  if (stem === undefined) {
    if (cache.size >= MAX_CACHED_STEM_COUNT) {
      cache.clear();
    }
    stem = STEMMERS[language](foldText(word));
    cache.set(word, stem);
  }
  return stem;
}

export function isStopWord(word: string, language: Language | undefined): boolean {
  return language !== undefined && STOP_WORDS[language].has(foldText(word));
}

/** Returns the stems of the words of `text` that are not stop words, in order. */
export function getContentStems(text: string, language: Language | undefined): string[] {
  return getWords(text)
    .filter((word) => !isStopWord(word, language))
    .map((word) => getStem(word, language));
}

/** Returns the function that tells whether a word is an inflection of one in `wordLists`. */
export function createStemTest(
  wordLists: Record<Language, string>,
): (word: string, language: Language | undefined) => boolean {
  const stemSets: Partial<Record<Language, Set<string>>> = {};
  return (word, language) => {
    if (!language) {
      return false;
    }
    stemSets[language] ??= new Set(
      getWords(wordLists[language]).map((listedWord) => getStem(listedWord, language)),
    );
    return stemSets[language].has(getStem(word, language));
  };
}
