import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language } from '../marketplaces';
import { foldText, getWords } from '../text';
import { getNounClass } from '../titles';
import { isShopperWord } from './shopperWords';
import { findSynonymStems } from './synonyms';
import { getCommonestSpelling, type TermUsage } from './termUsages';

/** Shoppers search by product names, audiences and materials more than by other words. */
const SEARCH_VOCABULARY_FACTOR = 1.25;
/** Another name for something in the title is true of the product, which other terms may not be. */
const SYNONYM_FACTOR = 4;
const SYNONYM_BONUS = 2;
/** Endings of ordinary adjectives and participles, which the names of product lines rarely have. */
const ADJECTIVE_ENDINGS: Record<Language, RegExp> = {
  en: /.{3}(?:ing|ed|less|proof|resistant|[ai]ble|free)$/,
  de: /.{3}(?:end|bar|frei|lich|dicht|fest)(?:e[mnrs]?)?$/,
  fr: /.{3}(?:ante?|able|ique)s?$/,
};

function rateWord(usage: TermUsage, listing: Listing, synonymStems: Set<string>): number {
  const { stems, weights, isInTitle, isCommonWord, isProperNoun } = usage;
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const word = getCommonestSpelling(usage);
  const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  if (stems.some((stem) => synonymStems.has(stem))) {
    return totalWeight * SYNONYM_FACTOR + SYNONYM_BONUS;
  }
  if (isShopperWord(word, language) || getNounClass(word, language)) {
    return isInTitle || weights.size > 1 ? totalWeight * SEARCH_VOCABULARY_FACTOR : 0;
  }
  const brandKeys = new Set(
    [...weights.keys()].map(({ brand, title }) => foldText(brand ?? getWords(title)[0] ?? '')),
  );
  // An unknown, capitalised word that only one brand uses is probably its product line.
  const isGeneric =
    isCommonWord ||
    (!isProperNoun && brandKeys.size > 1) ||
    (language !== undefined && ADJECTIVE_ENDINGS[language].test(word));
  return isInTitle && isGeneric ? totalWeight : 0;
}

/** Returns the single words of `usages` that may be suggested for `listing`, best first. */
export function rankWords(usages: TermUsage[], listing: Listing): TermUsage[] {
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const synonymStems = findSynonymStems(listing.title, language);
  return usages
    .filter(({ stems }) => stems.length === 1)
    .map((usage) => ({ usage, weight: rateWord(usage, listing, synonymStems) }))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .map(({ usage }) => usage);
}
