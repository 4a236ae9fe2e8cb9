import { createHash } from 'node:crypto';
import { findClaims } from '@shelfgrade/core/claims';
import { findMissingTerms, findProhibitedWords } from '@shelfgrade/core/search-terms';
import { getContentStems, tokenize } from '@shelfgrade/core/text';
import { isColourWord, isNamedSize } from '@shelfgrade/core/titles';
import { readListings } from './readListings';

const TARGET_RATIO = 0.65;
const TERM_COUNT = 10;

function getStems(text) {
  return new Set(getContentStems(text, 'en'));
}

function getListingStems({ title, bullets = [], description = '' }) {
  return getStems([title, ...bullets, description].join(' '));
}

/** The baseline: the words that most competitor titles have and the listing lacks. */
function rankTitleStems(listing, competitors) {
  const listingStems = getListingStems(listing);
  const counts = new Map();
  for (const stem of competitors.flatMap(({ title }) => [...getStems(title)])) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return [...counts]
    .filter(([stem]) => !listingStems.has(stem))
    .sort((first, second) => second[1] - first[1])
    .map(([stem]) => stem);
}

/** The words of a query that must never be suggested: brands, claims, sizes and colours. */
function getBannedStems(query, competitors) {
  const spans = [
    ...competitors.flatMap(({ brand }) => findProhibitedWords(query, brand)),
    ...findClaims(query, { language: 'en', marketplace: 'UK' }),
    ...tokenize(query).filter(
      ({ text }) => /^\d/.test(text) || isColourWord(text) || isNamedSize(text),
    ),
  ];
  return getStems(spans.map(({ text }) => text).join(' '));
}

/** A case is a word of the query that a relevant listing lacks and another result of the query has. */
function listCases(rows) {
  return rows
    .filter(({ relevance }) => relevance === 'E' || relevance === 'S')
    .flatMap((row) => {
      const competitors = rows
        .filter((other) => other !== row && other.query === row.query)
        .map(({ listing }) => listing);
      const listingStems = getListingStems(row.listing);
      const missingStems = [...getStems(row.query)].filter(
        (stem) =>
          !listingStems.has(stem) &&
          competitors.some((competitor) => getListingStems(competitor).has(stem)),
      );
      if (missingStems.length === 0) {
        return [];
      }
      const suggestedStems = getStems(
        findMissingTerms(row.listing, competitors)
          .slice(0, TERM_COUNT)
          .map(({ term }) => term)
          .join(' '),
      );
      const baselineStems = rankTitleStems(row.listing, competitors).slice(0, TERM_COUNT);
      const bannedStems = getBannedStems(row.query, competitors);
      return missingStems.map((stem) => ({
        row,
        isSuggested: suggestedStems.has(stem),
        isInBaseline: baselineStems.includes(stem),
        isBanned: bannedStems.has(stem),
        isInCompetitorTitle: competitors.some(({ title }) => getStems(title).has(stem)),
      }));
    });
}

/** Read the misses of the development queries only, so that the others stay a test. */
function isDevelopmentCase({ row }) {
  return createHash('sha256').update(row.query).digest()[0] % 2 === 0;
}

function getShare(cases, isHit) {
  const hitCount = cases.filter(isHit).length;
  const ratio = hitCount / cases.length;
  return { ratio, result: `${(100 * ratio).toFixed(1)}% (${hitCount} of ${cases.length})` };
}

export default function evaluateMissingTerms(dataDirectory) {
  const cases = listCases(readListings(dataDirectory, 'listings_queries.jsonl'));
  const exactCases = cases.filter(({ row }) => row.relevance === 'E');
  const allowedCases = exactCases.filter((entry) => !entry.isBanned);
  const isSuggested = (entry) => entry.isSuggested;
  const { ratio, result } = getShare(exactCases, isSuggested);
  return [
    {
      measure: 'Query word in the first ten terms, exact matches',
      result,
      target: 'at least 65%',
      isMet: ratio >= TARGET_RATIO,
    },
    {
      measure: 'The same by title word frequency',
      ...getShare(exactCases, (entry) => entry.isInBaseline),
    },
    ...Object.entries({
      'Development queries': exactCases.filter(isDevelopmentCase),
      'Held-out queries': exactCases.filter((entry) => !isDevelopmentCase(entry)),
    }).flatMap(([measure, splitCases]) => [
      { measure, ...getShare(splitCases, isSuggested) },
      {
        measure: 'The same by title word frequency',
        ...getShare(splitCases, (entry) => entry.isInBaseline),
      },
    ]),
    { measure: 'Only words that may be suggested', ...getShare(allowedCases, isSuggested) },
    {
      measure: 'The same by title word frequency',
      ...getShare(allowedCases, (entry) => entry.isInBaseline),
    },
    {
      measure: 'Only those of them that a competitor has in its title',
      ...getShare(
        allowedCases.filter((entry) => entry.isInCompetitorTitle),
        isSuggested,
      ),
    },
    { measure: 'Exact matches and substitutes', ...getShare(cases, isSuggested) },
  ];
}
