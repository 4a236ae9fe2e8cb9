import type { TermTarget, TrackedTerm } from '@shelfgrade/core/alerts';
import { HOUR_MS } from '@shelfgrade/core/time';
import { getWatchedProduct, type Reading, type WatchList } from '@shelfgrade/core/watchdog';
import pMap from 'p-map';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { SellerContext } from '../seller/access';
import { getTermList } from './termStore';
import { attemptRead, type WatchRun } from './watchRun';

const TERM_INTERVAL_MS = 4 * HOUR_MS;
const SEARCH_CONCURRENCY = 2;

type TermQuery = Pick<TermTarget, 'term' | 'marketplace'>;

interface TermSearch extends TermQuery {
  /** Page 1 of catalogue search, in order. */
  asins: string[];
  searchedAtMs: number;
}

export async function searchTerm(
  context: SellerContext,
  { term, marketplace }: TermQuery,
): Promise<TermSearch> {
  const { items } = await searchCatalogItems(context.amazon, context.access, {
    marketplace,
    keywords: term,
    includedData: ['summaries'],
  });
  return {
    term,
    marketplace,
    asins: items.map(({ asin }) => asin),
    searchedAtMs: context.getNowMs(),
  };
}

/** Searches each due term once per marketplace, the longest waiting first. A failed search is omitted. */
export async function searchDueTerms(
  run: WatchRun,
  isEveryTermDue: boolean,
): Promise<TermSearch[]> {
  const { terms } = await getTermList(run);
  const dueTerms = terms
    .filter(
      ({ marketplace, checkedAtMs = 0 }) =>
        run.marketplaces.includes(marketplace) &&
        (isEveryTermDue || run.startedAtMs - checkedAtMs >= TERM_INTERVAL_MS),
    )
    .sort((first, second) => (first.checkedAtMs ?? 0) - (second.checkedAtMs ?? 0));
  const queries = new Map(
    dueTerms.map((dueTerm) => [`${dueTerm.marketplace} ${dueTerm.term}`, dueTerm]),
  );
  const searches = await pMap(
    queries.values(),
    (query) => attemptRead(run, run.deadlineMs, () => searchTerm(run, query)),
    { concurrency: SEARCH_CONCURRENCY },
  );
  return searches.filter((search) => search !== undefined);
}

/** A search without any result proves nothing about the product, so it keeps the last position. */
export function applyTermSearch(
  trackedTerm: TrackedTerm,
  { asins, searchedAtMs }: TermSearch,
): TrackedTerm {
  const position = asins.indexOf(trackedTerm.asin) + 1;
  return {
    ...trackedTerm,
    checkedAtMs: searchedAtMs,
    isOnFirstPage: asins.length > 0 ? position > 0 : trackedTerm.isOnFirstPage,
    lastPosition: position > 0 ? position : trackedTerm.lastPosition,
  };
}

export function applyTermSearches(
  previousTerms: TrackedTerm[],
  searches: TermSearch[],
  watchList: WatchList,
): { terms: TrackedTerm[]; readings: Reading[] } {
  const readings: Reading[] = [];
  const terms = previousTerms.map((previousTerm) => {
    const search = searches.find(
      ({ term, marketplace }) =>
        term === previousTerm.term && marketplace === previousTerm.marketplace,
    );
    if (!search) {
      return previousTerm;
    }
    const trackedTerm = applyTermSearch(previousTerm, search);
    readings.push(getRankReading(trackedTerm, watchList));
    return trackedTerm;
  });
  return { terms, readings };
}

function getRankReading(
  { term, asin, marketplace, title, thumbnailUrl, isOnFirstPage, lastPosition }: TrackedTerm,
  watchList: WatchList,
): Reading {
  const target = { type: 'rankDrop', marketplace, asin, term } as const;
  // A product that was never on page 1 has not left it.
  if (isOnFirstPage || lastPosition === undefined) {
    return { target, status: 'absent' };
  }
  const { dailySales } = getWatchedProduct(watchList, { marketplace, asin });
  return {
    target,
    status: 'present',
    details: {
      title,
      thumbnailUrl,
      skus: [],
      dailySales,
      evidence: { type: 'rankDrop', lastPosition },
    },
  };
}
