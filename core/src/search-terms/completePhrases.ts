import type { Language } from '../marketplaces';
import { getNounClass } from '../titles';
import { findSynonymStems } from './synonyms';
import { getCommonestSpelling, type TermUsage } from './termUsages';

/** A word is bound to a phrase when this share of the word's listings has the phrase. */
const MIN_PHRASE_RATIO = 0.6;
const MAX_PHRASE_WORD_COUNT = 3;

function isBoundTo(term: TermUsage, phrase: TermUsage): boolean {
  return phrase.weights.size >= MIN_PHRASE_RATIO * term.weights.size;
}

/** Tells whether `pair` is a fragment of a longer name: "steel water" of "steel water bottle". */
function isFragment(pair: TermUsage, pairs: TermUsage[], language: Language | undefined): boolean {
  return pairs.some(
    (other) =>
      isBoundTo(pair, other) &&
      // A French name starts with its noun: "bureau LED" is a fragment of "lampe de bureau LED".
      (language === 'fr'
        ? other.stems[1] === pair.stems[0]
        : other.stems[0] === pair.stems[1] && other.isComplete && !pair.isComplete),
  );
}

/** Tells whether the adjacent `words` of `pair` are one search term. */
function isPhrase(pair: TermUsage, words: TermUsage[], language: Language | undefined): boolean {
  const spellings = getCommonestSpelling(pair).split(' ');
  const nounClasses = spellings.map((word) => getNounClass(word, language));
  // German joins the nouns of one name, so a noun before a space ends its term.
  if (
    spellings.length > MAX_PHRASE_WORD_COUNT ||
    (language === 'de' && (nounClasses[0] || !pair.isComplete))
  ) {
    return false;
  }
  if (pair.weights.size > 1) {
    return (
      (pair.isComplete || words.every((word) => isBoundTo(word, pair))) &&
      !(
        nounClasses.every((nounClass) => nounClass === 'product') &&
        findSynonymStems(spellings[0] ?? '', language).has(pair.stems[1] ?? '')
      )
    );
  }
  // One title is enough for an English product name, but not for a list of them: "banner flag".
  return (
    language === 'en' &&
    pair.isInTitle &&
    pair.isComplete &&
    nounClasses[0] !== 'product' &&
    nounClasses.at(-1) === 'product'
  );
}

/** Replaces each of the `rankedWords` with the phrase that it usually stands in: "stainless steel". */
export function completePhrases(
  rankedWords: TermUsage[],
  usages: TermUsage[],
  language: Language | undefined,
): TermUsage[] {
  const wordsByStem = new Map(rankedWords.map((word) => [word.stems.join(), word]));
  const pairs = usages.filter((usage) => {
    const words = usage.stems.flatMap((stem) => wordsByStem.get(stem) ?? []);
    return new Set(words).size === 2 && isPhrase(usage, words, language);
  });
  const phrases = pairs
    .filter((pair) => !isFragment(pair, pairs, language))
    .sort((first, second) => second.weights.size - first.weights.size);
  const usedStems = new Set<string>();
  const terms: TermUsage[] = [];
  for (const [stem, word] of wordsByStem) {
    if (!usedStems.has(stem)) {
      const term =
        phrases.find((phrase) => phrase.stems.includes(stem) && isBoundTo(word, phrase)) ?? word;
      term.stems.forEach((termStem) => usedStems.add(termStem));
      terms.push(term);
    }
  }
  return terms;
}
