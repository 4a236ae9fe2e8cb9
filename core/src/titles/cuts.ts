import type { Language } from '../marketplaces';
import { createWordSet, foldText, getFunctionWordClass, isStopWord } from '../text';
import { getNounClass } from './nouns';
import { findQuantities } from './quantities';

/** A phrase divided in two. */
export interface Cut {
  head: string;
  tail: string;
  /** `clean` leaves two phrases that each read well; `rough` only avoids a dangling word. */
  quality: 'clean' | 'fair' | 'rough';
}

/** Words that need the word after them: "compatible with", "extra large". */
const LEADING_WORDS = createWordSet(`
  anti extra ultra super multi non semi very high long short heavy double easy quick fast stainless
  compatible suitable ideal perfect great made designed fits fit includes infused enriched
  sehr besonders kompatibel passend geeignet perfekt hergestellt angereichert speziell
  très haute haut longue compatibles idéale adapté adaptée adaptés enrichi enrichie riche fabriqué fabriquée conçu convient spécial base tendance`);
const AUDIENCES = createWordSet(
  "men women men's women's mens womens ladies kids boys girls adults damen herren kinder homme femme enfant hommes femmes enfants",
);
/** Prepositions that often sit inside a name: "lampe de bureau", "2 in 1". */
const BINDING_PREPOSITIONS = createWordSet('of to on in de du des d à bis von');
const ADJECTIVES: Partial<Record<Language, RegExp>> = {
  en: /^(?:soft|strong|thick|thin|wide|smooth|sturdy|bright|warm|cute|dry|oily|itchy|\w{3,}(?:able|ive|ful|ous))$/i,
  de: /(?:ig|lich|isch|end|bar|frei|los|sam|ocken|ibl|mal|anft|iert|eizt|rau|rein|tark|weich|[dD]ick|[dD]ünn|pröd)e[mnrs]?$/,
};
const MAX_CUT_WORD_COUNT = 40;

export function isAudience(word: string): boolean {
  return AUDIENCES.has(foldText(word));
}

/** Tells whether a phrase would be left hanging if it ended with `word`. */
export function isDanglingWord(word: string, language: Language | undefined): boolean {
  // A capital letter on its own is a name or size: "Vitamin A", "Size L".
  if (/^[A-Z]$/.test(word)) {
    return false;
  }
  return (
    /[-'’/]$/.test(word) ||
    getFunctionWordClass(word, language) !== undefined ||
    isStopWord(word, language) ||
    LEADING_WORDS.has(foldText(word))
  );
}

/** Tells whether `word` is an adjective that waits for its noun: "für trockene", "with soft". */
export function needsNoun(word: string, language: Language | undefined): boolean {
  const adjective = language && ADJECTIVES[language];
  return Boolean(adjective?.test(word)) && !getNounClass(word, language);
}

function getCutQuality(
  words: string[],
  index: number,
  language: Language | undefined,
): Cut['quality'] {
  const [previous = '', next = '', afterNext = ''] = words.slice(index - 1, index + 2);
  const nextClass = getFunctionWordClass(next.replace(/['’].*/, ''), language);
  if (
    LEADING_WORDS.has(foldText(next)) &&
    getFunctionWordClass(afterNext, language) === 'preposition'
  ) {
    return 'clean';
  }
  if (nextClass === 'preposition') {
    return BINDING_PREPOSITIONS.has(foldText(next.replace(/['’].*/, ''))) ? 'rough' : 'clean';
  }
  if (previous.endsWith(',')) {
    return 'fair';
  }
  if (nextClass === 'conjunction') {
    // "for Kitchen, Bar" waits for its "and".
    return words.slice(0, index).some((word) => word.endsWith(',')) ? 'rough' : 'fair';
  }
  const previousClass = getNounClass(previous, language);
  if (/^(?:set|kit)s?$/i.test(next)) {
    return 'rough';
  }
  const isNextNoun = getNounClass(next, language) !== undefined;
  if (language === 'fr') {
    // In "pour peaux sèches", the last word is an adjective even if a product has the same name.
    const startsName =
      getNounClass(next, language) === 'product' && !previousClass && !/^peaux?$/i.test(previous);
    return startsName ? 'clean' : 'rough';
  }
  if (previousClass === 'product' && (language === 'de' || !isNextNoun)) {
    return 'clean';
  }
  if (isAudience(previous) && !isAudience(next) && getNounClass(words[index - 2] ?? '', language)) {
    return 'clean';
  }
  const endsAudienceList =
    isAudience(previous) &&
    !isAudience(next) &&
    afterNext !== '' &&
    words.slice(0, index).some((word) => /^(?:for|für)$/i.test(word));
  if (endsAudienceList) {
    return 'clean';
  }
  return previousClass || /^gifts?$/i.test(previous) ? 'fair' : 'rough';
}

/** Returns the rest of a phrase. The rest of an enumeration repeats its preposition. */
function getTail(words: string[], index: number, language: Language | undefined): string {
  const startsWithConjunction =
    getFunctionWordClass(words[index] ?? '', language) === 'conjunction';
  const tailWords = words.slice(startsWithConjunction ? index + 1 : index);
  const isEnumeration =
    (startsWithConjunction || words[index - 1]?.endsWith(',')) &&
    getFunctionWordClass(tailWords[0] ?? '', language) !== 'preposition';
  const preposition = words
    .slice(0, index)
    .filter(
      (word) =>
        getFunctionWordClass(word, language) === 'preposition' &&
        !BINDING_PREPOSITIONS.has(foldText(word)),
    )
    .at(-1);
  return [...(isEnumeration && preposition ? [preposition] : []), ...tailWords].join(' ');
}

/** Returns the ways to divide `phrase` after at least `minWordCount` words, the longest head first. */
export function listCuts(phrase: string, language: Language | undefined, minWordCount = 1): Cut[] {
  const words = phrase.split(' ');
  const quantities = findQuantities(phrase);
  const cuts: Cut[] = [];
  for (
    let index = Math.min(words.length - 1, MAX_CUT_WORD_COUNT);
    index >= minWordCount;
    index -= 1
  ) {
    const head = words.slice(0, index).join(' ').replace(/,$/, '');
    const lastWord = head.slice(head.lastIndexOf(' ') + 1);
    const isInsideQuantity = quantities.some(
      ({ startIndex, endIndex }) => startIndex < head.length && endIndex > head.length,
    );
    const endsQuantity = quantities.some(
      ({ kind, endIndex }) => endIndex === head.length && kind === 'content',
    );
    const endsListItem = words[index - 1]?.endsWith(',') || words[index] === '/';
    const isDangling =
      isDanglingWord(lastWord, language) ||
      (/^[\d.,]+%?$|^%$/.test(lastWord) && !endsListItem) ||
      needsNoun(lastWord, language);
    const isInsideBrackets = head.lastIndexOf('(') > head.lastIndexOf(')');
    if (!isInsideQuantity && !isInsideBrackets && (endsQuantity || !isDangling)) {
      const isAtQuantity =
        endsQuantity || quantities.some(({ startIndex }) => startIndex === head.length + 1);
      cuts.push({
        head,
        tail: getTail(words, index, language),
        quality: isAtQuantity ? 'clean' : getCutQuality(words, index, language),
      });
    }
  }
  return cuts;
}
