import { isDeepStrictEqual } from 'node:util';
import {
  applyAutomaticFixes,
  auditListing,
  auditResultSchema,
  MAX_TITLE_LENGTH,
} from '@shelfgrade/core/audit';
import { getMainSearchTerm } from '@shelfgrade/core/search-terms';
import { countCharacters, foldText } from '@shelfgrade/core/text';
import { formatMs, getPercentile } from '../benchmarks/measureDuration';
import { readListings } from './readListings';

const FILE_NAMES = ['eu', 'queries', 'brightdata', 'fashion'].map(
  (name) => `listings_${name}.jsonl`,
);
const TARGET_TITLE_RATIO = 0.95;
const TARGET_MS = 1.9;
// Written apart from the engine's own lists, so that a gap in those shows here.
const QUANTITY =
  /(?<![\w.,-])\d+(?:[.,]\d+)?[ -]?(?:ml|l|litres?|g|kg|oz|stück|pcs|pieces|pièces|pack|count)\b|(?:pack of|set of|lot de) \d+/i;
const DANGLING_END =
  /(?:[,;:|&+/–-]| (?:and|or|for|with|of|to|the|und|oder|für|mit|aus|von|zur?|gegen|bei|et|ou|pour|avec|sans|de|du|des|à|la|le|les))$/i;

function containsText(text, part) {
  const getKey = (value) => foldText(value).replace(/[^a-z0-9]/g, '');
  return getKey(text).includes(getKey(part));
}

/** The product that the shopper named: the last word before any preposition. */
function getQueryNoun(query) {
  const [name] = query.split(/ (?:for|with|without|not|in) /);
  return name.split(' ').at(-1).replace(/s$/, '');
}

function findTitleFaults({ listing, fixedListing: { title } }) {
  const isLost = (part) =>
    Boolean(part) && containsText(listing.title, part) && !containsText(title, part);
  const searchWords = getMainSearchTerm(listing).split(' ');
  return {
    'too long': countCharacters(title) > MAX_TITLE_LENGTH,
    'brand lost': isLost(listing.brand),
    'product type lost': isLost(listing.marketplace === 'FR' ? searchWords[0] : searchWords.at(-1)),
    'quantity lost': isLost(QUANTITY.exec(listing.title)?.[0]),
    dangling:
      DANGLING_END.test(title.replace(/(?<=\w)\+$/, '')) ||
      title.split(/[([]/).length !== title.split(/[)\]]/).length,
  };
}

function evaluateTitles(fileName, rows) {
  const longRows = rows.filter(({ result }) =>
    result.findings.some(({ ruleId }) => ruleId === 'titleTooLong'),
  );
  const faults = longRows.flatMap(
    (row) => Object.entries(findTitleFaults(row)).find(([, hasFault]) => hasFault)?.[0] ?? [],
  );
  const ratio = 1 - faults.length / longRows.length;
  const faultCounts = [...new Set(faults)].map(
    (name) => `; ${faults.filter((fault) => fault === name).length} ${name}`,
  );
  return {
    measure: `Over-long titles fixed, ${fileName}`,
    result: `${(100 * ratio).toFixed(1)}% of ${longRows.length}${faultCounts.join('')}`,
    target: 'at least 95%',
    isMet: ratio >= TARGET_TITLE_RATIO,
  };
}

/** Independent of the engine's idea of the product type, but a synonym counts as a loss. */
function evaluateQueryNouns(rows) {
  const cases = rows.filter(
    ({ relevance, query, title }) =>
      relevance === 'E' &&
      countCharacters(title) > MAX_TITLE_LENGTH &&
      containsText(title, getQueryNoun(query)),
  );
  const keptCount = cases.filter(({ query, fixedListing }) =>
    containsText(fixedListing.title, getQueryNoun(query)),
  ).length;
  return {
    measure: "Last word of the shopper's query kept in the title",
    result: `${((100 * keptCount) / cases.length).toFixed(1)}% of ${cases.length}`,
  };
}

function measureAuditMs({ listing }) {
  const startMs = performance.now();
  auditListing(listing);
  return performance.now() - startMs;
}

function countFailures(measure, rows, isFailure) {
  const count = rows.filter(isFailure).length;
  return { measure, result: `${count} of ${rows.length}`, target: 'none', isMet: count === 0 };
}

export default function evaluateAudit(dataDirectory) {
  const rowsByFile = FILE_NAMES.map((fileName) =>
    readListings(dataDirectory, fileName).map((row) => ({
      ...row,
      result: auditListing(row.listing),
      fixedListing: applyAutomaticFixes(row.listing),
    })),
  );
  const rows = rowsByFile.flat();
  const medianMs = getPercentile(rowsByFile[0].map(measureAuditMs), 0.5);
  return [
    countFailures(
      'Invalid results',
      rows,
      ({ result }) => !auditResultSchema.safeParse(result).success,
    ),
    ...FILE_NAMES.map((fileName, index) => evaluateTitles(fileName, rowsByFile[index])),
    evaluateQueryNouns(rows),
    countFailures(
      'Scores lowered by the fixes',
      rows,
      ({ result, fixedListing }) => auditListing(fixedListing).score < result.score,
    ),
    countFailures(
      'Listings changed by a second pass',
      rows,
      ({ fixedListing }) => !isDeepStrictEqual(applyAutomaticFixes(fixedListing), fixedListing),
    ),
    {
      measure: `Median audit, ${FILE_NAMES[0]}`,
      result: formatMs(medianMs),
      target: `under ${TARGET_MS} ms`,
      isMet: medianMs < TARGET_MS,
    },
  ];
}
