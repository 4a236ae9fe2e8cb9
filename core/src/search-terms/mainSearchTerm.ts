import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language } from '../marketplaces';
import { getFunctionWordClass, isStopWord } from '../text';
import {
  findProductType,
  getDescriptiveWords,
  getHeadWords,
  isColourWord,
  splitPhrases,
} from '../titles';
import { isFillerWord } from './fillerWords';
import { findProhibitedWords } from './prohibitedWords';

/** A German noun of this length is a compound that names the product on its own. */
const MIN_COMPOUND_LENGTH = 8;

function isSearchWord(word: string, language: Language | undefined): boolean {
  return (
    /^\p{L}[\p{L}'’-]+$/u.test(word) &&
    !isStopWord(word, language) &&
    !getFunctionWordClass(word, language) &&
    !isFillerWord(word, language) &&
    !isColourWord(word) &&
    findProhibitedWords(word).length === 0
  );
}

/** Returns the noun at `nounIndex` with the word that narrows it down. */
function getNounPhrase(
  words: string[],
  nounIndex: number,
  language: Language | undefined,
): string[] {
  const [noun = '', next = '', afterNext = ''] = words.slice(nounIndex);
  if (language === 'fr') {
    if (/^(?:de|à)$/i.test(next) && isSearchWord(afterNext, language)) {
      return [noun, next, afterNext];
    }
    return isSearchWord(next, language) ? [noun, next] : [noun];
  }
  const previous = words[nounIndex - 1] ?? '';
  const isComplete = language === 'de' && noun.length >= MIN_COMPOUND_LENGTH;
  return !isComplete && isSearchWord(previous, language) ? [previous, noun] : [noun];
}

/** Returns what a shopper would type to find the product, in lower case; '' if the title has no words. */
export function getMainSearchTerm({
  title,
  brand,
  category,
  marketplace,
}: Pick<Listing, 'title' | 'brand' | 'category' | 'marketplace'>): string {
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const phrases = splitPhrases(title, language);
  const { phraseIndex, wordIndex } = findProductType(phrases, { language, brand, category });
  const phrase = phrases[phraseIndex] ?? '';
  const words = getDescriptiveWords(phrase, brand).map((word) =>
    word.replace(/[^\p{L}\p{N}'’-]/gu, ''),
  );
  const termWords =
    wordIndex === undefined
      ? getHeadWords(words, language)
          .filter((word) => isSearchWord(word, language))
          .slice(0, 2)
      : getNounPhrase(words, wordIndex, language);
  return (termWords.length > 0 ? termWords : phrase.split(' ', 3)).join(' ').toLowerCase();
}
