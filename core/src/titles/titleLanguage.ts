import type { Language } from '../marketplaces';
import { getFunctionWordClass, getWords } from '../text';
import { getNounClass } from './nouns';

const MIN_ENGLISH_WORD_COUNT = 2;

/** Returns English for an English title on a German or French marketplace, and else `language`. */
export function getTitleLanguage(
  title: string,
  language: Language | undefined,
): Language | undefined {
  const isKnown = (word: string, wordLanguage: Language | undefined): boolean =>
    Boolean(getNounClass(word, wordLanguage) ?? getFunctionWordClass(word, wordLanguage));
  const words = getWords(title);
  const isEnglish =
    words.filter((word) => isKnown(word, 'en') && !getNounClass(word, language)).length >=
      MIN_ENGLISH_WORD_COUNT &&
    !words.some(
      (word) => /[à-üß]/i.test(word) || (isKnown(word, language) && !isKnown(word, 'en')),
    );
  return language && isEnglish ? 'en' : language;
}
