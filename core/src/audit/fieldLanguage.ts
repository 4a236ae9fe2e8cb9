import {
  languageSchema,
  MARKETPLACE_DETAILS,
  type Language,
  type Marketplace,
} from '../marketplaces';
import { anyOf, compilePhrase } from '../text';

/** Frequent words that belong to one of the marketplaces' languages only. */
const MARKER_WORDS = {
  en: anyOf`the, and, with, your, you, this, that, from, our, are, which, it`,
  de: anyOf`und, mit, die, das, ist, eine, nicht, auch, oder, sich, ihre, zum, zur, aus, bei`,
  fr: anyOf`et, pour, avec, les, vous, votre, une, est, dans, sans, sur, aux`,
  it: anyOf`di, il, che, della, delle, senza, sono, gli, anche`,
  es: anyOf`para, los, las, el, sus, muy, por`,
};
const MARKERS = Object.entries(MARKER_WORDS).map(([code, words]) => ({
  code,
  pattern: compilePhrase(words, 'g'),
}));
const MIN_MARKER_COUNT = 4;
const MIN_MARKER_RATIO = 4;

/** Returns the language whose wording rules suit a field, which may not be the marketplace's. */
export function getFieldLanguage(
  foldedText: string,
  marketplace: Marketplace,
): { language: Language | undefined; isInWrongLanguage: boolean } {
  const { language, languageTag } = MARKETPLACE_DETAILS[marketplace];
  const countMarkers = (pattern: RegExp | undefined): number =>
    (pattern && foldedText.match(pattern)?.length) ?? 0;
  const ownMarker = MARKERS.find(({ code }) => languageTag.startsWith(code));
  const minCount = Math.max(MIN_MARKER_COUNT, MIN_MARKER_RATIO * countMarkers(ownMarker?.pattern));
  const otherMarker = MARKERS.find(
    (marker) => marker !== ownMarker && countMarkers(marker.pattern) >= minCount,
  );
  return otherMarker
    ? {
        language: language && languageSchema.safeParse(otherMarker.code).data,
        isInWrongLanguage: true,
      }
    : { language, isInWrongLanguage: false };
}
