import type { Listing } from '../../listing';

/** The title, byline and rating of a product page are at most this many lines apart. */
const HEADER_LINE_COUNT = 5;
const MIN_TITLE_WORD_COUNT = 3;

const STORE_BYLINE_PATTERN =
  /^(?:visit the (.{1,60}) store|besuchen?(?: sie)? den (.{1,60})[- ]store|visite[rz] la boutique (.{1,60}))$/i;
const BRAND_BYLINE_PATTERN = /^(?:brand|marke|marque) ?: ?(.{1,60})$/i;
const RATING_PATTERN =
  /^(?:[1-5][.,]\d ?)?([1-4][.,]\d|5[.,]0) (?:out of 5 stars|von 5 sternen|sur 5 étoiles|étoiles? sur 5)(.{0,80})$/i;
const REVIEW_COUNT_PATTERN =
  /^\(?(\d{1,3}(?:[., ]?\d{3}){0,2})(?:\)|$| (?:global )?(?:ratings?|reviews?|\p{L}{0,6}bewertung|rezension|évaluation|avis))/iu;
/** Prices, badges, counts and breadcrumbs that surround the title. */
const PAGE_CONTROL_PATTERN =
  /^[\d\s.,()%+€£$-]*$|›|^amazon['’]?s|^[\d.,\s]+(?:ratings?|\p{L}*bewertung|évaluation)|search this page|click to see|roll over image|für (?:eine )?größere ansicht|klicken? (?:sie )?hier|cliquez pour|passez la souris/iu;

interface PageHeader {
  fields: Pick<Listing, 'title' | 'brand' | 'rating' | 'reviewCount'>;
  /** The index of the first line after the byline. */
  endIndex: number;
}

function findBrand(lines: string[]): string | undefined {
  return lines
    .flatMap(
      (line) =>
        (STORE_BYLINE_PATTERN.exec(line) ?? BRAND_BYLINE_PATTERN.exec(line))?.slice(1) ?? [],
    )
    .find(Boolean);
}

function findRating(lines: string[]): Pick<Listing, 'rating' | 'reviewCount'> {
  const lineIndex = lines.findIndex((line) => RATING_PATTERN.test(line));
  const [, rating, remainder = ''] = RATING_PATTERN.exec(lines[lineIndex] ?? '') ?? [];
  if (!rating) {
    return {};
  }
  const [, count] =
    REVIEW_COUNT_PATTERN.exec(remainder.trim() || (lines[lineIndex + 1] ?? '')) ?? [];
  return {
    rating: Number(rating.replace(',', '.')),
    reviewCount: count ? Number(count.replace(/\D/g, '')) : undefined,
  };
}

function isTitleCandidate(line: string): boolean {
  return ![STORE_BYLINE_PATTERN, BRAND_BYLINE_PATTERN, RATING_PATTERN, PAGE_CONTROL_PATTERN].some(
    (pattern) => pattern.test(line),
  );
}

/** A draft may say "Brand: …" too, but only a page follows that with a rating or a price. */
function isByline(line: string, nextLine: string | undefined): boolean {
  return (
    STORE_BYLINE_PATTERN.test(line) ||
    (BRAND_BYLINE_PATTERN.test(line) && nextLine !== undefined && !isTitleCandidate(nextLine))
  );
}

/**
 * Reads the top of a copied Amazon product page from non-empty `lines`. The desktop page has the
 * title above the byline and the mobile page below it. Returns undefined for any other text.
 */
export function findPageHeader(lines: string[]): PageHeader | undefined {
  const bylineIndex = lines.findIndex((line, index) => isByline(line, lines[index + 1]));
  const anchorIndex =
    bylineIndex >= 0 ? bylineIndex : lines.findIndex((line) => RATING_PATTERN.test(line));
  if (anchorIndex < 0) {
    return undefined;
  }

  const linesAbove = lines
    .slice(Math.max(anchorIndex - HEADER_LINE_COUNT, 0), anchorIndex)
    .reverse();
  const linesBelow = lines.slice(anchorIndex, anchorIndex + HEADER_LINE_COUNT);
  const brand = findBrand(linesBelow);
  const candidates = [linesAbove, linesBelow].flatMap((side) => side.find(isTitleCandidate) ?? []);
  const phrases = candidates.filter((line) => line.split(' ').length >= MIN_TITLE_WORD_COUNT);
  const title =
    phrases.find((line) => brand && line.toLowerCase().includes(brand.toLowerCase())) ??
    phrases[0] ??
    candidates[0];
  if (title === undefined) {
    return undefined;
  }
  return { fields: { title, brand, ...findRating(linesBelow) }, endIndex: anchorIndex + 1 };
}
