import type { Marketplace } from '../marketplaces';
import type { Demand, DemandLevel } from './marketCheck';
import { findMode, getQuantile } from './statistics';

const MIN_RANKED_PRODUCT_COUNT = 3;

interface RankLimits {
  maxHighRank: number;
  maxMediumRank: number;
}

// Amazon publishes no unit sales, so these limits are a heuristic and the result states them. The
// same rank means fewer sales in a smaller store.
const LARGE_STORE: RankLimits = { maxHighRank: 5_000, maxMediumRank: 30_000 };
const MEDIUM_STORE: RankLimits = { maxHighRank: 2_000, maxMediumRank: 12_000 };
const SMALL_STORE: RankLimits = { maxHighRank: 300, maxMediumRank: 2_000 };
const RANK_LIMITS: Record<Marketplace, RankLimits> = {
  DE: LARGE_STORE,
  UK: LARGE_STORE,
  FR: MEDIUM_STORE,
  IT: MEDIUM_STORE,
  ES: MEDIUM_STORE,
  NL: SMALL_STORE,
  SE: SMALL_STORE,
  PL: SMALL_STORE,
  BE: SMALL_STORE,
  IE: SMALL_STORE,
};

function getDemandLevel(rank: number, limits: RankLimits): DemandLevel {
  if (rank <= limits.maxHighRank) {
    return 'high';
  }
  return rank <= limits.maxMediumRank ? 'medium' : 'low';
}

/**
 * Rates demand by the median rank in the most common department, because ranks of different
 * departments are not comparable. Returns undefined when too few products have one.
 */
export function estimateDemand(
  marketplace: Marketplace,
  departmentRanks: { title: string; rank: number }[],
): Demand | undefined {
  const department = findMode(departmentRanks.map(({ title }) => title));
  const ranks = departmentRanks.filter(({ title }) => title === department).map(({ rank }) => rank);
  if (department === undefined || ranks.length < MIN_RANKED_PRODUCT_COUNT) {
    return undefined;
  }
  const medianRank = Math.round(getQuantile(ranks, 0.5));
  const limits = RANK_LIMITS[marketplace];
  return {
    level: getDemandLevel(medianRank, limits),
    basis: { medianRank, productCount: ranks.length, department, ...limits },
  };
}
