import { collapseWhitespace } from '../text';
import { findMode, groupItems } from './groupItems';
import { listNounCandidates, type NounCandidate } from './listNounCandidates';
import type { ParsedText, Token } from './parseClauses';

// There is no dictionary of nouns: each threshold is a share of a word's uses in these reviews.

const MIN_NOUN_USE_RATIO = 0.2;
/** A noun that is judged more rarely is a circumstance ("in my kitchen"), not a topic. */
const MIN_JUDGED_USE_RATIO = 0.2;
const MIN_CLAUSE_TOPIC_RATIO = 0.1;
/** A word that is written as a name more often is a brand or a model. */
const MAX_PROPER_NAME_RATIO = 0.5;
/** Buyers say "this kettle" about the product, and "the lid" about its parts. */
const MIN_DEMONSTRATIVE_RATIO = 0.1;
const MIN_DEMONSTRATIVE_COUNT = 2;
/** A word pair is a compound when it accounts for this share of the uses of its rarer word. */
const MIN_COMPOUND_RATIO = 0.3;
const MIN_COMPOUND_COUNT = 3;
/** A shorter stem ends unrelated words, as "trap" ends "strap". */
const MIN_COMPOUND_HEAD_LENGTH = 6;
/** Among this many candidates, a single judgement of a noun is likely to be chance. */
const LARGE_CANDIDATE_COUNT = 1_000;

interface Noun {
  label: string;
  isProductName: boolean;
  uses: NounCandidate[];
}

type UseFlag =
  'isPhraseHead' | 'isClauseTopic' | 'isJudged' | 'isProperName' | 'followsDemonstrative';

function countUses(uses: NounCandidate[], flag: UseFlag): number {
  return uses.filter((use) => use[flag]).length;
}

function isSpecificWord(token: Token): boolean {
  return token.wordClass === undefined && token.opinion === undefined;
}

function isNoun(uses: NounCandidate[]): boolean {
  return countUses(uses, 'isPhraseHead') >= uses.length * MIN_NOUN_USE_RATIO;
}

/** Returns the head stems by which buyers call the product. The commonest noun needs less proof. */
function findProductStems(uses: NounCandidate[]): string[] {
  return [...groupItems(uses, ({ headStem }) => headStem)]
    .sort((first, second) => second[1].length - first[1].length)
    .filter(([, stemUses], index) => {
      const ratio = index === 0 ? MIN_DEMONSTRATIVE_RATIO / 4 : MIN_DEMONSTRATIVE_RATIO;
      return (
        countUses(stemUses, 'followsDemonstrative') >=
        MIN_DEMONSTRATIVE_COUNT + Math.floor(stemUses.length * ratio)
      );
    })
    .map(([stem]) => stem);
}

function isTopic(uses: NounCandidate[], minJudgementCount: number): boolean {
  return (
    uses.some(({ isNounUse }) => isNounUse) &&
    uses.filter((use) => use.isJudged && use.isPhraseHead).length >= minJudgementCount &&
    countUses(uses, 'isClauseTopic') >= uses.length * MIN_CLAUSE_TOPIC_RATIO &&
    countUses(uses, 'isJudged') >= uses.length * MIN_JUDGED_USE_RATIO &&
    countUses(uses, 'isProperName') <= uses.length * MAX_PROPER_NAME_RATIO
  );
}

function findCompounds(candidates: NounCandidate[]): NounCandidate[][] {
  const usesByKey = groupItems(candidates, ({ key }) => key);
  return [...usesByKey]
    .filter(([key, uses]) => {
      if (uses.length < MIN_COMPOUND_COUNT || !key.includes(' ')) {
        return false;
      }
      const rarerWordCount = Math.min(
        ...key.split(' ').map((stem) => usesByKey.get(stem)?.length ?? 0),
      );
      return (
        uses.length >= rarerWordCount * MIN_COMPOUND_RATIO &&
        uses[0]?.tokens.some(isSpecificWord) &&
        isNoun(uses)
      );
    })
    .map(([, uses]) => uses);
}

function createNoun(uses: NounCandidate[], isProductName: boolean): Noun {
  const labels = uses.filter((use) => use.isNounUse).map(({ label }) => collapseWhitespace(label));
  return { label: findMode(labels) ?? '', isProductName, uses };
}

/** Returns the nouns and compounds that `texts` judge. All words for the product form one noun. */
export function findNouns(texts: ParsedText[]): Noun[] {
  const candidates = texts.flatMap(listNounCandidates);
  const compounds = findCompounds(candidates);
  const compoundTokens = new Set(compounds.flat().flatMap(({ tokens }) => tokens));
  const singleWords = candidates.filter(
    ({ tokens }) =>
      tokens.length === 1 &&
      tokens.every((token) => isSpecificWord(token) && !compoundTokens.has(token)),
  );
  const nouns = [
    ...compounds,
    ...[...groupItems(singleWords, ({ key }) => key).values()].filter(isNoun),
  ];

  // The head word makes "electric kettle" a name along with "kettle", and "Wasserkocher" with "Kocher".
  const productStems = findProductStems(nouns.flat());
  const namesProduct = ([use]: NounCandidate[]): boolean =>
    productStems.some(
      (stem) =>
        use?.headStem === stem ||
        (stem.length >= MIN_COMPOUND_HEAD_LENGTH && use?.headStem.endsWith(stem)),
    );
  const productNameUses = nouns.filter(namesProduct).flat();
  const minJudgementCount = candidates.length < LARGE_CANDIDATE_COUNT ? 1 : 2;
  const topicNouns = nouns
    .filter((uses) => !namesProduct(uses) && isTopic(uses, minJudgementCount))
    .map((uses) => createNoun(uses, false));
  return productNameUses.length > 0
    ? [createNoun(productNameUses, true), ...topicNouns]
    : topicNouns;
}
