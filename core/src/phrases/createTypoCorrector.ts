import type { Language } from '../marketplaces';
import { foldSpelling } from './normalizeWord';

const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_OMISSION = 6;
const MIN_LENGTH_FOR_SUBSTITUTION = 7;
const MAX_STEM_LENGTH = 14;
const VOWELS = [...'aeiou'];
const ELIDED_FRENCH_WORDS = [...'djlmns'];

/** Correct words that are one typing error away from a pattern's word. */
const PROTECTED_WORDS: Record<Language, string> = {
  en: 'signed scaled spared tired quite starts',
  de: 'leider',
  fr: 'facture factures saine expose exposée exposer',
};

/** Lists the spellings of `word` with one typing error after the first letter. */
function listMisspellings(word: string): string[] {
  const misspellings: string[] = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    const [head, letter, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    misspellings.push(
      head + tail.charAt(0) + letter + tail.slice(1),
      head + letter + letter + tail,
    );
    if (word.length >= MIN_LENGTH_FOR_OMISSION || tail.startsWith(letter)) {
      misspellings.push(head + tail);
    }
    if (word.length >= MIN_LENGTH_FOR_SUBSTITUTION && index > 2 && VOWELS.includes(letter)) {
      misspellings.push(...VOWELS.map((vowel) => head + vowel + tail));
    }
  }
  return misspellings;
}

/** Returns the function that maps a misspelt word to its entry in `vocabulary`. A stem ends with "*". */
export function createTypoCorrector(
  vocabulary: string[],
  language: Language,
): (word: string) => string {
  const words = new Map<string, string>();
  const stems = new Map<string, string>();
  const entries = [...new Set(vocabulary)].map((entry) => ({
    spelling: entry.replace('*', ''),
    corrections: entry.endsWith('*') ? stems : words,
  }));
  for (const { spelling, corrections } of entries) {
    if (
      spelling.length >= (corrections === stems ? MIN_LENGTH_FOR_OMISSION : MIN_CORRECTED_LENGTH)
    ) {
      listMisspellings(spelling).forEach((misspelling) => corrections.set(misspelling, spelling));
      if (language === 'fr' && /^[aeiouh]/.test(spelling)) {
        ELIDED_FRENCH_WORDS.forEach((prefix) =>
          corrections.set(prefix + spelling, `${prefix} ${spelling}`),
        );
      }
    }
  }
  entries.forEach(({ spelling, corrections }) => corrections.set(spelling, spelling));
  foldSpelling(PROTECTED_WORDS[language], language)
    .split(' ')
    .forEach((word) => words.set(word, word));

  return (word) => {
    const correctedWord = words.get(word);
    if (correctedWord) {
      return correctedWord;
    }
    for (
      let length = Math.min(word.length, MAX_STEM_LENGTH);
      length >= MIN_CORRECTED_LENGTH;
      length -= 1
    ) {
      const stem = stems.get(word.slice(0, length));
      if (stem) {
        return word.startsWith(stem) ? word : stem + word.slice(length);
      }
    }
    return word;
  };
}
