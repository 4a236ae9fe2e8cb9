import type { Language } from '../marketplaces';
import { ASPECT_NAMES, type AspectId } from '../review-results';
import { collapseWhitespace } from '../text';
import type { Mention, Topic } from './extractTopics';
import { findMode, groupItems } from './groupItems';
import type { NounCandidate } from './listNounCandidates';
import type { AspectPhrase, Clause, ParsedText } from './parseClauses';

/** A product is bought for its effect when that takes this share of the uses of all aspects. */
const MIN_EFFECT_RATIO = 0.25;
/** The buyers' own noun labels an aspect when it has this many uses and this share of them. */
const MIN_LABEL_COUNT = 3;
const MIN_LABEL_RATIO = 0.5;

interface AspectUse {
  textIndex: number;
  parsedText: ParsedText;
  clause: Clause;
  phrase: AspectPhrase;
}

function listAspectUses(texts: ParsedText[], nounUses: NounCandidate[]): AspectUse[] {
  const nounUsesByClause = groupItems(nounUses, ({ clause }) => clause);
  const uses: AspectUse[] = [];
  texts.forEach((parsedText, textIndex) => {
    for (const clause of parsedText.clauses) {
      for (const phrase of clause.aspectPhrases) {
        uses.push({ textIndex, parsedText, clause, phrase });
      }
    }
  });
  // "quality" in "sound quality" belongs to that compound.
  return uses.filter(
    ({ clause, phrase }) =>
      !nounUsesByClause
        .get(clause)
        ?.some((use) => use.startIndex <= phrase.startIndex && phrase.endIndex <= use.endIndex),
  );
}

/** "Works great" praises the effect of a remedy. About other products it only says "great". */
function removeGeneralPraise(uses: AspectUse[]): AspectUse[] {
  const effectUses = uses.filter(({ phrase }) => phrase.aspectId === 'effectiveness');
  const explicitUseCount = effectUses.filter(({ phrase }) => !phrase.isVerdict).length;
  const isBoughtForEffect =
    effectUses.length >= uses.length * MIN_EFFECT_RATIO ||
    explicitUseCount >= effectUses.length / 2;
  return isBoughtForEffect
    ? uses
    : uses.filter(({ phrase }) => !phrase.isVerdict || phrase.sentiment < 0);
}

function getWording({ parsedText: { text, lexicon }, phrase }: AspectUse): string {
  const wording = collapseWhitespace(text.slice(phrase.startIndex, phrase.endIndex));
  return lexicon.language === 'de' ? wording : wording.toLowerCase();
}

/** Returns the noun that buyers who write in `language` agree on, or else the aspect's own name. */
function selectLabel(aspectId: AspectId, uses: AspectUse[], language: Language): string {
  const readableUses = uses.filter(({ parsedText }) => parsedText.lexicon.language === language);
  const nouns = new Set(readableUses.filter(({ phrase }) => phrase.isNoun).map(getWording));
  const wordings = readableUses.map(getWording).filter((wording) => nouns.has(wording));
  const label = findMode(wordings);
  const labelCount = wordings.filter((wording) => wording === label).length;
  return label && labelCount >= Math.max(MIN_LABEL_COUNT, uses.length * MIN_LABEL_RATIO)
    ? label
    : ASPECT_NAMES[aspectId][language];
}

function createMention({ textIndex, clause, phrase }: AspectUse): Mention {
  return {
    reviewIndex: textIndex,
    startIndex: phrase.startIndex,
    endIndex: phrase.endIndex,
    aspectId: phrase.aspectId,
    sentiment: phrase.sentiment || clause.sentiment,
    isClauseTopic: true,
    sharesClauseWithAspect: false,
    isContrast: clause.isContrast,
    isQualified: clause.isQualified,
  };
}

/** Returns a topic for each common aspect that `texts` mention outside `nounUses`. */
export function findAspectTopics(
  texts: ParsedText[],
  nounUses: NounCandidate[],
  language: Language,
): Topic[] {
  const uses = removeGeneralPraise(listAspectUses(texts, nounUses));
  return [...groupItems(uses, ({ phrase }) => phrase.aspectId)].map(([aspectId, aspectUses]) => ({
    label: selectLabel(aspectId, aspectUses, language),
    aspectId,
    isProductName: false,
    mentions: aspectUses.map(createMention),
  }));
}
