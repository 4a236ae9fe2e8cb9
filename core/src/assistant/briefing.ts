import {
  getPrimaryCondition,
  getProductName,
  isAlertResolved,
  type WatchAlert,
  type WatchAlertType,
} from '../alerts';
import type { CheckedProduct } from '../checks';
import { getFeeDate as getMarketplaceDate } from '../fees';
import { getAmountSortKey, MARKETPLACE_DETAILS, type Marketplace } from '../marketplaces';
import {
  groupOffersByProduct,
  type MarketplaceSales,
  type Offer,
  type SellerLink,
} from '../seller';
import { DAY_MS } from '../time';
import { getGoalRatio, type Goal } from './goals';
import type { DataSource } from './messages';
import { sumCompleteDays } from './sales';

export const BRIEFING_PERIOD_MS = DAY_MS;

const STEP_COUNT = 3;
/** Keeps the briefing short enough to listen to. */
const MAX_CHANGE_COUNT_PER_KIND = 2;
const GOAL_REMINDER_PERIOD_MS = 7 * DAY_MS;
/** A listing with this score or more is not worth a step. */
const GOOD_SCORE = 90;

export type BriefingChange =
  | { kind: 'sales'; marketplace: Marketplace; revenue: number; previousRevenue: number }
  | { kind: 'newAlerts'; count: number }
  | { kind: 'resolvedAlert'; productName: string }
  | { kind: 'score'; productName: string; score: number; scoreChange: number }
  | { kind: 'goal'; text: string; ratio: number; previousRatio: number };

interface ProductStep {
  productName: string;
  marketplace: Marketplace;
}

export type BriefingStep =
  | (ProductStep & { kind: 'alert'; alertId: string; alertType: WatchAlertType })
  /** `jobId` is that of an existing check; without one, `asin` starts a check. */
  | (ProductStep & { kind: 'improveListing'; score: number; asin?: string; jobId?: string })
  | { kind: 'goalDue'; text: string; dueDate: string }
  | { kind: 'relinkAccount' | 'linkAccount' | 'checkListing' | 'analyzeReviews' | 'setGoal' };

export interface Briefing {
  changes: BriefingChange[];
  /** The most valuable first. */
  steps: BriefingStep[];
  sources: DataSource[];
}

interface BriefingInput {
  nowMs: number;
  linkStatus: SellerLink['status'] | undefined;
  sales: MarketplaceSales[];
  offers: Offer[];
  /** Open alerts, those with the most sales at stake first. */
  alerts: WatchAlert[];
  newAlertCount: number;
  checks: CheckedProduct[];
  goals: Goal[];
}

/** A listing with a score, from the seller's offers or from a check. */
interface ScoredListing {
  title: string;
  marketplace: Marketplace;
  score: number;
  asin?: string;
  jobId?: string;
  lastChange?: { points: number; changedAtMs: number };
}

export function shortenTitle(title: string): string {
  return getProductName({ title, skus: [] });
}

function scoreOffer({ title, marketplace, asin, audit }: Offer): ScoredListing[] {
  return audit
    ? [
        {
          title,
          marketplace,
          asin,
          score: audit.score,
          lastChange: audit.lastChange,
        },
      ]
    : [];
}

/** Returns the checks of products that are not among the offers, lowest score first. */
function scoreOtherChecks({ checks, offers }: BriefingInput): ScoredListing[] {
  const ownAsins = new Set(offers.map(({ asin }) => asin));
  return checks
    .filter(({ asin }) => asin === undefined || !ownAsins.has(asin))
    .map(({ title, marketplace, score, jobId, scoreChange, checkedAtMs }) => ({
      title,
      marketplace,
      score,
      jobId,
      lastChange: { points: scoreChange, changedAtMs: checkedAtMs },
    }))
    .sort((first, second) => first.score - second.score);
}

/** True when the sales were synced today, so that their last complete day is yesterday. */
export function coversYesterday({ marketplace, days }: MarketplaceSales, nowMs: number): boolean {
  return days.at(-1)?.date === getMarketplaceDate(marketplace, nowMs);
}

/** Compares yesterday with the day before, the largest difference first. */
function getSalesChanges({ sales, nowMs }: BriefingInput): BriefingChange[] {
  const changes = sales
    .filter((entry) => coversYesterday(entry, nowMs))
    .flatMap((entry) => {
      const [current, previous] = [sumCompleteDays(entry, 1), sumCompleteDays(entry, 1, 1)];
      return current && previous && current.revenue + previous.revenue > 0
        ? {
            kind: 'sales' as const,
            marketplace: entry.marketplace,
            revenue: current.revenue,
            previousRevenue: previous.revenue,
          }
        : [];
    });
  const getMagnitude = ({
    revenue,
    previousRevenue,
    marketplace,
  }: (typeof changes)[number]): number =>
    getAmountSortKey(
      Math.abs(revenue - previousRevenue),
      MARKETPLACE_DETAILS[marketplace].currency,
    );
  return changes.sort((first, second) => getMagnitude(second) - getMagnitude(first));
}

function getAlertChanges({ alerts, newAlertCount, nowMs }: BriefingInput): BriefingChange[] {
  const resolvedChanges = alerts
    .filter(
      (alert) =>
        isAlertResolved(alert) &&
        alert.conditions.some(({ resolvedAtMs = 0 }) => resolvedAtMs >= nowMs - BRIEFING_PERIOD_MS),
    )
    .map((alert): BriefingChange => ({
      kind: 'resolvedAlert',
      productName: getProductName(getPrimaryCondition(alert)),
    }));
  return newAlertCount > 0
    ? [{ kind: 'newAlerts', count: newAlertCount }, ...resolvedChanges]
    : resolvedChanges;
}

function getScoreChanges(input: BriefingInput): BriefingChange[] {
  return [...input.offers.flatMap(scoreOffer), ...scoreOtherChecks(input)]
    .flatMap(({ title, score, lastChange }) =>
      lastChange?.points && lastChange.changedAtMs >= input.nowMs - BRIEFING_PERIOD_MS
        ? {
            kind: 'score' as const,
            productName: shortenTitle(title),
            score,
            scoreChange: lastChange.points,
          }
        : [],
    )
    .sort((first, second) => Math.abs(second.scoreChange) - Math.abs(first.scoreChange));
}

function getGoalChanges({ goals, sales, nowMs }: BriefingInput): BriefingChange[] {
  if (!sales.every((entry) => coversYesterday(entry, nowMs))) {
    return [];
  }
  return goals.flatMap((goal) => {
    const ratio = getGoalRatio(goal);
    const previousRatio = getGoalRatio({ ...goal, currentValue: goal.previousValue });
    return ratio === undefined || previousRatio === undefined || ratio === previousRatio
      ? []
      : { kind: 'goal', text: goal.text, ratio, previousRatio };
  });
}

/** Removes repeats, which several SKUs or tracked terms of one product produce. */
function removeDuplicates(changes: BriefingChange[]): BriefingChange[] {
  return [...new Map(changes.map((change) => [JSON.stringify(change), change])).values()];
}

export function listBriefingChanges(input: BriefingInput): BriefingChange[] {
  return [getSalesChanges, getAlertChanges, getScoreChanges, getGoalChanges].flatMap((getChanges) =>
    removeDuplicates(getChanges(input)).slice(0, MAX_CHANGE_COUNT_PER_KIND),
  );
}

function getAlertSteps({ alerts }: BriefingInput): BriefingStep[] {
  return alerts
    .filter((alert) => !isAlertResolved(alert))
    .map((alert) => {
      const condition = getPrimaryCondition(alert);
      return {
        kind: 'alert',
        alertId: alert.id,
        alertType: alert.type,
        productName: getProductName(condition),
        marketplace: condition.marketplace,
      };
    });
}

function getGoalSteps({ goals, nowMs }: BriefingInput): BriefingStep[] {
  return goals
    .filter((goal) => getGoalRatio(goal) !== 1)
    .flatMap(({ text, dueDate }) =>
      dueDate && Math.abs(Date.parse(dueDate) - nowMs) <= GOAL_REMINDER_PERIOD_MS
        ? { kind: 'goalDue', text, dueDate }
        : [],
    );
}

/** A linked seller's other checks are of competitors, so only a seller without offers gets them. */
function getListingSteps(input: BriefingInput): BriefingStep[] {
  const weakOffers = input.offers.filter(
    ({ isInCatalog, audit }) => isInCatalog && audit && audit.score < GOOD_SCORE,
  );
  const listings =
    input.offers.length > 0
      ? groupOffersByProduct(weakOffers).flatMap(({ offers }) => scoreOffer(offers[0]))
      : scoreOtherChecks(input).filter(({ score }) => score < GOOD_SCORE);
  return listings.slice(0, STEP_COUNT).map(({ title, lastChange, ...listing }) => ({
    kind: 'improveListing',
    productName: shortenTitle(title),
    ...listing,
  }));
}

/** A lost link comes first, then whatever costs sales now, then what could add sales. */
export function listBriefingSteps(input: BriefingInput): BriefingStep[] {
  const { linkStatus } = input;
  const steps: (BriefingStep | false)[] = [
    linkStatus !== undefined && linkStatus !== 'linked' && { kind: 'relinkAccount' },
    ...getAlertSteps(input),
    ...getGoalSteps(input),
    ...getListingSteps(input),
    { kind: 'checkListing' },
    linkStatus === undefined && { kind: 'linkAccount' },
    { kind: 'analyzeReviews' },
    { kind: 'setGoal' },
  ];
  return steps.filter((step) => step !== false).slice(0, STEP_COUNT);
}
