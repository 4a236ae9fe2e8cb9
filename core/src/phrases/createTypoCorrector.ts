import type { Language } from '../marketplaces';
import { foldSpelling } from './normalizeWord';
import { KEYWORDS, PROTECTED_WORDS } from './typoWords';

// In a shorter word, each kind of error too often spells another word.
const MIN_LENGTH_FOR_TRANSPOSITION = 6;
const MIN_LENGTH_FOR_OMISSION = 9;
const MIN_LENGTH_FOR_SUBSTITUTION = 7;
const MIN_STEM_LENGTH = 4;
const MAX_STEM_LENGTH = 14;
const ELIDED_FRENCH_WORDS = [...'djlmns'];
/** Letters that sound alike or are neighbours on the keyboard. */
const CONFUSABLE_LETTERS = [
  'aeiou',
  'asq',
  'erw',
  'rt',
  'sdz',
  'df',
  'fg',
  'gj',
  'cksx',
  'cv',
  'vb',
  'mn',
  'op',
];

/** Lists the spellings of `word` with one typing error after the first letter. */
function listMisspellings(word: string, isKeyword: boolean): string[] {
  const misspellings: string[] = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    const [head, letter, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
    misspellings.push(
      head + tail.charAt(0) + letter + tail.slice(1),
      head + letter + letter + tail,
    );
    if (
      word.length >= (isKeyword ? MIN_LENGTH_FOR_TRANSPOSITION : MIN_LENGTH_FOR_OMISSION) ||
      tail.startsWith(letter)
    ) {
      misspellings.push(head + tail);
    }
    if (isKeyword && word.length >= MIN_LENGTH_FOR_SUBSTITUTION && index > 1) {
      const substitutes = CONFUSABLE_LETTERS.filter((letters) => letters.includes(letter)).join('');
      misspellings.push(...Array.from(substitutes, (substitute) => head + substitute + tail));
    }
  }
  return misspellings;
}

/** Returns the function that maps a misspelt word to its entry in `vocabulary`. A stem ends with "*". */
export function createTypoCorrector(
  vocabulary: string[],
  language: Language,
): (word: string) => string {
  const keywords = foldSpelling(KEYWORDS[language], language).split(' ');
  const words = new Map<string, string>();
  const stems = new Map<string, string>();
  const entries = [...new Set([...vocabulary, ...keywords])].map((entry) => ({
    spelling: entry.replace('*', ''),
    isKeyword: keywords.includes(entry),
    corrections: entry.endsWith('*') ? stems : words,
  }));
  for (const { spelling, isKeyword, corrections } of entries) {
    if (!isKeyword && spelling.length < MIN_LENGTH_FOR_TRANSPOSITION) {
      continue;
    }
    // French typed without apostrophes: "lannuler" is "l'annuler".
    const elisions = language === 'fr' && /^[aeiouh]/.test(spelling) ? ELIDED_FRENCH_WORDS : [];
    const misspellings = listMisspellings(spelling, isKeyword);
    misspellings.forEach((misspelling) => corrections.set(misspelling, spelling));
    for (const variant of isKeyword ? [spelling, ...misspellings] : [spelling]) {
      elisions.forEach((prefix) => corrections.set(prefix + variant, `${prefix} ${spelling}`));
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
      length >= MIN_STEM_LENGTH;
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
