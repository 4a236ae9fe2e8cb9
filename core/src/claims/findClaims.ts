import type { Language, Marketplace } from '../marketplaces';
import { compileFragment, createSourceRangeMapper, foldText, type TextRange } from '../text';
import { resolveClaimRule } from './claimRules';
import { LEXICONS } from './lexicon';
import { createPatternMatcher, type PatternMatcher } from './matchPattern';
import type { Claim, ClaimRuleId, ClaimType } from './schemas';

export interface ClaimOptions {
  language: Language;
  marketplace: Marketplace;
  /** The seller's own brand, which is never reported. */
  brand?: string;
  /** The product's title and category. Some wording is banned only for food, biocides or textiles. */
  productText?: string;
}

interface CompiledLexicon {
  matchers: { ruleId: ClaimRuleId; findMatches: PatternMatcher }[];
  foodContext: RegExp;
}

// Compiled on first use, so that the app's start does not pay for it.
const compiledLexicons: Partial<Record<Language, CompiledLexicon>> = {};

function getCompiledLexicon(language: Language): CompiledLexicon {
  const { patterns, foodContext } = LEXICONS[language];
  compiledLexicons[language] ??= {
    matchers: patterns.map((pattern) => ({
      ruleId: pattern.ruleId,
      findMatches: createPatternMatcher(pattern),
    })),
    foodContext: compileFragment(foodContext),
  };
  return compiledLexicons[language];
}

function isWithinBrand(text: string, { startIndex, endIndex }: TextRange, brand: string): boolean {
  return (
    brand.length >= endIndex - startIndex &&
    text.slice(Math.max(endIndex - brand.length, 0), startIndex + brand.length).includes(brand)
  );
}

/** Keeps the first and longest of the matches of one claim type that overlap. */
function removeOverlaps<Match extends TextRange & { claimType: ClaimType }>(
  matches: Match[],
): Match[] {
  const endIndexes = new Map<ClaimType, number>();
  return [...matches]
    .sort(
      (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
    )
    .filter(({ claimType, startIndex, endIndex }) => {
      const isOverlapping = startIndex < (endIndexes.get(claimType) ?? 0);
      if (!isOverlapping) {
        endIndexes.set(claimType, endIndex);
      }
      return !isOverlapping;
    });
}

/** Returns the risky claims of `text` in order. Only claims of different types can overlap. */
export function findClaims(
  text: string,
  { language, marketplace, brand = '', productText = '' }: ClaimOptions,
): Claim[] {
  const { matchers, foodContext } = getCompiledLexicon(language);
  const foldedText = foldText(text);
  const foldedProductText = foldText(productText);
  const foldedBrand = foldText(brand).trim();

  const matches = matchers
    .flatMap(({ ruleId, findMatches }) =>
      findMatches(foldedText, foldedProductText).map((match) => ({ ...match, ruleId })),
    )
    .filter((match) => !isWithinBrand(foldedText, match, foldedBrand));
  if (matches.length === 0) {
    return [];
  }

  const isFood = foodContext.test(foldedProductText || foldedText);
  const ruleMatches = matches.flatMap((match) => {
    const rule = resolveClaimRule(
      isFood && match.ruleId === 'medicalClaim' ? 'diseaseClaim' : match.ruleId,
      marketplace,
    );
    return rule ? { ...match, ...rule } : [];
  });
  const getSourceRange = createSourceRangeMapper(text);
  return removeOverlaps(ruleMatches).map(({ replacement, ...match }) => {
    const range = getSourceRange(match);
    return {
      ...match,
      ...range,
      text: text.slice(range.startIndex, range.endIndex),
      ...(replacement && { replacement }),
    };
  });
}
