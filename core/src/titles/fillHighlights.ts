import type { Language } from '../marketplaces';
import { countCharacters, getContentStems } from '../text';
import { listCuts } from './cuts';
import { joinPhrases } from './phrases';

export interface HighlightOptions {
  language: Language | undefined;
  maxHighlightsLength: number;
  /** Existing Item Highlights, which are kept as they are. */
  highlights: string;
  /** Marks the phrases that are the first to get a place. */
  isEssential: (phrase: string) => boolean;
}

/** Not the "i" of "iPhone". */
const LOWER_CASE_START = /^\p{Ll}(?!\p{Lu})/u;

/** Adds `phrases` to Item Highlights in their order, giving the room first to those that say most that is new. */
export function fillHighlights(
  title: string,
  phrases: string[],
  { language, highlights, maxHighlightsLength, isEssential }: HighlightOptions,
): { highlights: string; omittedPhrases: string[] } {
  const usedStems = new Set(getContentStems(`${title} ${highlights}`, language));
  const getNovelty = (phrase: string): number => {
    const stems = getContentStems(phrase, language);
    return stems.filter((stem) => !usedStems.has(stem)).length / Math.max(stems.length, 1);
  };
  const entries = phrases.map((phrase) => ({
    kept: '',
    omitted: phrase,
    priority: 2 * Number(isEssential(phrase)) + Number(getNovelty(phrase) > 0.5),
  }));
  let usedText = highlights;

  for (const entry of [...entries].sort((first, second) => second.priority - first.priority)) {
    const cuts = [
      { head: entry.omitted, tail: '' },
      ...listCuts(entry.omitted, language, 2).filter(({ quality }) => quality !== 'rough'),
    ];
    const cut = cuts.find(
      ({ head }) => countCharacters(joinPhrases([usedText, head])) <= maxHighlightsLength,
    );
    if (cut && getNovelty(cut.head) > 0) {
      entry.kept = cut.head;
      entry.omitted = cut.tail;
      usedText = joinPhrases([usedText, cut.head]);
      getContentStems(cut.head, language).forEach((stem) => usedStems.add(stem));
    }
  }
  const addedText = joinPhrases(entries.map(({ kept }) => kept));
  return {
    highlights: highlights
      ? joinPhrases([highlights, addedText])
      : addedText.replace(LOWER_CASE_START, (letter) => letter.toUpperCase()),
    omittedPhrases: entries
      .map(({ omitted }) => omitted)
      .filter((phrase) => getNovelty(phrase) > 0),
  };
}
