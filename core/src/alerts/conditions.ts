import {
  getAmountSortKey,
  MARKETPLACE_DETAILS,
  MARKETPLACES,
  type Currency,
  type Marketplace,
} from '../marketplaces';
import type { Alert, Condition, WatchAlert } from './alert';

export function isConditionActive(condition: Condition): boolean {
  return condition.resolvedAtMs === undefined;
}

export function isAlertResolved(alert: Alert): boolean {
  return alert.type !== 'jobDone' && !alert.conditions.some(isConditionActive);
}

/** Returns the active conditions, or every condition of a resolved alert. */
export function listCurrentConditions(alert: WatchAlert): Condition[] {
  return isAlertResolved(alert) ? alert.conditions : alert.conditions.filter(isConditionActive);
}

export function getRevenueSortKey({ dailySales, marketplace }: Condition): number {
  return getAmountSortKey(dailySales?.revenue ?? 0, MARKETPLACE_DETAILS[marketplace].currency);
}

/** Returns the current condition with the most sales, which represents the alert on a card or in a push. */
export function getPrimaryCondition(alert: WatchAlert): Condition {
  return listCurrentConditions(alert).reduce((primary, condition) =>
    getRevenueSortKey(condition) > getRevenueSortKey(primary) ? condition : primary,
  );
}

export function listAlertMarketplaces(alert: WatchAlert): Marketplace[] {
  const conditions = listCurrentConditions(alert);
  return MARKETPLACES.filter((marketplace) =>
    conditions.some((condition) => condition.marketplace === marketplace),
  );
}

/** Returns the usual daily revenue of the current conditions, one total per currency. */
export function listSalesAtStake(alert: WatchAlert): { amount: number; currency: Currency }[] {
  const amounts = new Map<Currency, number>();
  for (const { dailySales, marketplace } of listCurrentConditions(alert)) {
    const { currency } = MARKETPLACE_DETAILS[marketplace];
    amounts.set(currency, (amounts.get(currency) ?? 0) + (dailySales?.revenue ?? 0));
  }
  return [...amounts]
    .map(([currency, amount]) => ({ amount, currency }))
    .filter(({ amount }) => amount > 0);
}

const MAX_PRODUCT_NAME_LENGTH = 44;

/** Returns the title's first clause, cut at a word boundary, or else the ASIN or SKU. */
export function getProductName({
  title,
  asin,
  skus,
}: Pick<Condition, 'title' | 'asin' | 'skus'>): string {
  const clause = title?.split(/, | [|–—-] /)[0]?.trim() || (asin ?? skus.join(', '));
  const characters = [...clause];
  if (characters.length <= MAX_PRODUCT_NAME_LENGTH) {
    return clause;
  }
  return `${characters
    .slice(0, MAX_PRODUCT_NAME_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`;
}
