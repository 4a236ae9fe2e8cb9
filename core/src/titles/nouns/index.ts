import type { Language } from '../../marketplaces';
import { createWordSet, foldText, getWords } from '../../text';
import { ENGLISH_AMBIGUOUS_NOUNS, ENGLISH_PRODUCT_NOUNS } from './english';
import { FRENCH_AMBIGUOUS_NOUNS, FRENCH_PRODUCT_NOUNS } from './french';
import { GERMAN_AMBIGUOUS_NOUNS, GERMAN_PRODUCT_NOUNS } from './german';

export type NounClass = 'product' | 'ambiguous';

const NOUN_CLASSES: NounClass[] = ['product', 'ambiguous'];
const NOUNS: Record<Language, Record<NounClass, ReadonlySet<string>>> = {
  en: {
    product: createWordSet(ENGLISH_PRODUCT_NOUNS),
    ambiguous: createWordSet(ENGLISH_AMBIGUOUS_NOUNS),
  },
  de: {
    product: createWordSet(GERMAN_PRODUCT_NOUNS),
    ambiguous: createWordSet(GERMAN_AMBIGUOUS_NOUNS),
  },
  fr: {
    product: createWordSet(FRENCH_PRODUCT_NOUNS),
    ambiguous: createWordSet(FRENCH_AMBIGUOUS_NOUNS),
  },
};
const MAX_NOUN_LENGTH = 15;
const MIN_COMPOUND_PREFIX_LENGTH = 3;

function getSingularForms(word: string, language: Language): string[] {
  switch (language) {
    case 'en':
      return [
        word,
        word.replace(/s$/, ''),
        word.replace(/(?<=[sxh])es$/, ''),
        word.replace(/ies$/, 'y'),
      ];
    case 'de':
      return [word, word.replace(/[ens]$/, ''), word.replace(/(?:en|er|set)$/, '')];
    case 'fr':
      return [word, word.replace(/[sx]$/, '')];
  }
}

/** Returns `word` and each ending that could be the last part of a German compound. */
function getCompoundEndings(word: string): string[] {
  const endings = [word];
  for (
    let index = Math.max(word.length - MAX_NOUN_LENGTH, MIN_COMPOUND_PREFIX_LENGTH);
    index < word.length - 2;
    index += 1
  ) {
    endings.push(word.slice(index));
  }
  return endings;
}

/** Tells whether `word`, which may be hyphenated, names a kind of product. */
export function getNounClass(word: string, language: Language | undefined): NounClass | undefined {
  if (!language) {
    return undefined;
  }
  // Folded, "öl" would also end "Panthenol".
  if (language === 'de' && /öle?$/i.test(word)) {
    return 'product';
  }
  const parts = getWords(foldText(word));
  const heads = language === 'fr' ? parts : parts.slice(-1);
  const forms = heads.flatMap((head) => getSingularForms(head, language));
  const candidates = language === 'de' ? forms.flatMap(getCompoundEndings) : forms;
  return NOUN_CLASSES.find((nounClass) =>
    candidates.some((candidate) => NOUNS[language][nounClass].has(candidate)),
  );
}
