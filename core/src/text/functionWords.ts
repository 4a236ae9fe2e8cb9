import type { Language } from '../marketplaces';
import { createWordSet, foldText } from './fold';

export type FunctionWordClass = 'article' | 'conjunction' | 'preposition';

const WORD_CLASSES: FunctionWordClass[] = ['conjunction', 'preposition', 'article'];

/** `other` covers the marketplaces without wording rules: Italian, Spanish, Dutch, Swedish, Polish. */
const FUNCTION_WORDS: Record<Language | 'other', Record<FunctionWordClass, ReadonlySet<string>>> = {
  en: {
    article: createWordSet('a an the your our its their'),
    conjunction: createWordSet('and or but nor that which while & + /'),
    preposition: createWordSet(
      'for with without of in on at to from by into against as per under between during incl including',
    ),
  },
  de: {
    article: createWordSet(
      'der die das den dem des ein eine einen einem einer eines ihr ihre ihren ihrem dein deine deinen deinem',
    ),
    conjunction: createWordSet('und oder sowie aber bzw and & + /'),
    preposition: createWordSet(
      'für fuer mit ohne aus von vom zu zum zur in im ins an am auf bei beim gegen nach vor über unter um als ab bis durch dank inkl inklusive for with',
    ),
  },
  fr: {
    article: createWordSet('le la les l un une votre vos notre nos son sa ses'),
    conjunction: createWordSet('et ou ni mais qui que & + /'),
    preposition: createWordSet(
      "pour avec sans de d du des à au aux en dans sur sous par contre chez entre jusqu'à jusqu",
    ),
  },
  other: {
    article: createWordSet('il lo la le gli i un una el los las het een ett'),
    conjunction: createWordSet('e ed o y of och eller oraz lub & + /'),
    preposition: createWordSet(
      'per con senza di da in a al del della para sin de en por voor met van zonder uit för med av utan till dla do na z ze w bez',
    ),
  },
};

/** Returns the class of an article, conjunction or preposition, and undefined for other words. */
export function getFunctionWordClass(
  word: string,
  language: Language | undefined,
): FunctionWordClass | undefined {
  const foldedWord = foldText(word);
  return WORD_CLASSES.find((wordClass) =>
    FUNCTION_WORDS[language ?? 'other'][wordClass].has(foldedWord),
  );
}
