import type { Language } from '../marketplaces';
import { getContentStems, getStem } from './stems';
import { getWords } from './tokenize';

const MIN_COMPOUND_PART_LENGTH = 4;

/**
 * Returns the function that tells whether `text` has every word of a term, in any order and
 * inflection. In German a word also counts as the first or last part of a compound.
 */
export function createTermMatcher(
  text: string,
  language: Language | undefined,
): (term: string) => boolean {
  const hyphenatedWords = text.split(/\s/).filter((word) => word.includes('-'));
  const words = getWords(`${text} ${hyphenatedWords.join(' ').replaceAll('-', '')}`);
  const stems = new Set(words.map((word) => getStem(word, language)));
  const compounds = language === 'de' ? ` ${[...stems].join(' ')} ` : '';

  const hasStem = (stem: string): boolean =>
    stems.has(stem) ||
    (stem.length >= MIN_COMPOUND_PART_LENGTH &&
      (compounds.includes(` ${stem}`) || compounds.includes(`${stem} `)));

  return (term) => {
    const termStems = getContentStems(term, language);
    // "non-slip" is "nonslip", and in German "Trink Flasche" is "Trinkflasche".
    const joinedTerm = term.replace(language === 'de' ? /[\s-]/g : /-/g, '');
    return (
      (termStems.length > 0 && termStems.every(hasStem)) || stems.has(getStem(joinedTerm, language))
    );
  };
}
