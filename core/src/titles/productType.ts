import type { Language } from '../marketplaces';
import { getFunctionWordClass, getStem, getWords } from '../text';
import { findBrandMentions } from './brand';
import { getNounClass } from './nouns';
import { findQuantities } from './quantities';

export interface TitleContext {
  language: Language | undefined;
  brand?: string;
  category?: string;
}

export interface ProductTypePosition {
  phraseIndex: number;
  /** The index of the noun among the phrase's space-separated words; undefined if none is known. */
  wordIndex?: number;
}

/** The product type is named within this many words, the brand and quantities aside. */
const MAX_LEADING_WORD_COUNT = 5;
const MIN_SYNONYM_LIST_LENGTH = 3;
const MAX_SEARCHED_PHRASE_COUNT = 4;
const MAX_SEARCHED_WORD_COUNT = 30;

/** Returns the space-separated words of `phrase`, with '' for each word of the brand or a quantity. */
export function getDescriptiveWords(phrase: string, brand: string | undefined): string[] {
  const ranges = [...findBrandMentions(phrase, brand).slice(0, 1), ...findQuantities(phrase)];
  let wordEndIndex = -1;
  return phrase.split(' ', MAX_SEARCHED_WORD_COUNT).map((word) => {
    const wordStartIndex = wordEndIndex + 1;
    wordEndIndex = wordStartIndex + word.length;
    return ranges.some(
      ({ startIndex, endIndex }) => startIndex < wordEndIndex && endIndex > wordStartIndex,
    )
      ? ''
      : word;
  });
}

/** Returns the words before the first preposition: what follows it is not the product itself. */
export function getHeadWords(words: string[], language: Language | undefined): string[] {
  const prepositionIndex = words.findIndex(
    (word, index) =>
      getFunctionWordClass(word, language) === 'preposition' &&
      // These also join the words of a name: "2 in 1", "Slip On", "Rose de Damas".
      (!/^(?:in|on|to|of|by|en|de|du)$/i.test(word) ||
        getNounClass(words[index - 1] ?? '', language) !== undefined),
  );
  return prepositionIndex < 0 ? words : words.slice(0, prepositionIndex);
}

/** An English noun follows its modifiers, which can be nouns too: "Bottle Brush". */
function findEnglishNounIndex(
  words: string[],
  isRepeated: (word: string) => boolean,
): number | undefined {
  const nounClasses = words.map((word) => getNounClass(word, 'en'));
  const nameEndIndexes = words.flatMap((_, index) =>
    nounClasses[index] && !nounClasses[index + 1] ? index : [],
  );
  const certainIndexes = nameEndIndexes.filter(
    (index) => nounClasses[index] === 'product' || nounClasses[index - 1],
  );
  // Three names or more are a list of synonyms, which starts with the true name.
  const likeliestIndex =
    certainIndexes.length >= MIN_SYNONYM_LIST_LENGTH ? certainIndexes[0] : certainIndexes.at(-1);
  return (
    nameEndIndexes.find((index) => isRepeated(words[index] ?? '')) ??
    likeliestIndex ??
    nameEndIndexes.at(-1)
  );
}

function findNounIndex(
  words: string[],
  isRepeated: (word: string) => boolean,
  language: Language | undefined,
): number | undefined {
  if (language === 'en') {
    return findEnglishNounIndex(words, isRepeated);
  }
  const nounClasses = words.map((word) => getNounClass(word, language));
  return [nounClasses.indexOf('product'), nounClasses.indexOf('ambiguous')].find(
    (index) => index >= 0,
  );
}

/** Returns where the `phrases` of a title name the kind of product. */
export function findProductType(phrases: string[], context: TitleContext): ProductTypePosition {
  const { language, brand, category = '' } = context;
  const stems = getWords([...phrases, category.split('>').at(-1)].join(' ')).map((word) =>
    getStem(word, language),
  );
  const isRepeated = (word: string): boolean =>
    stems.indexOf(getStem(word, language)) !== stems.lastIndexOf(getStem(word, language));
  let firstDescriptiveIndex: number | undefined;
  let leadingWordCount = 0;
  for (const [phraseIndex, phrase] of phrases.slice(0, MAX_SEARCHED_PHRASE_COUNT).entries()) {
    const words = getDescriptiveWords(phrase, brand);
    const wordIndex = findNounIndex(getHeadWords(words, language), isRepeated, language);
    // A later noun may name a part or the packaging ("2 Bottles"), unless the title repeats it.
    const isEarly =
      leadingWordCount === 0 ||
      (leadingWordCount <= MAX_LEADING_WORD_COUNT && !/^\d+ /.test(phrase));
    if (wordIndex !== undefined && (isEarly || isRepeated(words[wordIndex] ?? ''))) {
      return { phraseIndex, wordIndex };
    }
    leadingWordCount += words.filter((word) => /\p{L}{2}/u.test(word)).length;
    if (leadingWordCount > 0) {
      firstDescriptiveIndex ??= phraseIndex;
    }
  }
  return { phraseIndex: firstDescriptiveIndex ?? 0 };
}
