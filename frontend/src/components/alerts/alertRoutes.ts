import {
  getPrimaryCondition,
  listCurrentConditions,
  type Alert,
  type Condition,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import type { Href } from 'expo-router';
import { getJobRoute } from '../../utils/getJobRoute';

export function getAlertRoute(alert: Alert): Href {
  return alert.type === 'jobDone' ? getJobRoute(alert.job) : `/alerts/${alert.id}`;
}

/** Returns the tool that helps with `alert`, filled in. An offer without an ASIN has none. */
export function findActionRoute(alert: Alert): Href | undefined {
  if (alert.type === 'jobDone') {
    return getJobRoute(alert.job);
  }
  const condition = getPrimaryCondition(alert);
  const { asin, marketplace, evidence } = condition;
  const [sku] = condition.skus;
  switch (evidence.type) {
    case 'suppressed':
      return asin ? { pathname: '/check', params: { asin, marketplace } } : undefined;
    case 'outOfStock':
      return {
        pathname: '/reorder',
        params: {
          marketplace,
          sku,
          dailySales: getPooledDailyUnitCount(alert, condition),
          stock: 0,
          inbound: evidence.inboundUnitCount,
        },
      };
    case 'buyBoxLost':
      return {
        pathname: '/fees',
        params: { marketplace, asin, sku, price: evidence.winnerPrice ?? evidence.ownPrice },
      };
    case 'rankDrop':
      return { pathname: '/index-check', params: { asin, marketplace } };
  }
}

/** EU marketplaces sell from one pool of stock, and the UK from its own. */
function getPooledDailyUnitCount(alert: WatchAlert, primary: Condition): number | undefined {
  const unitCount = listCurrentConditions(alert)
    .filter(({ marketplace }) => (marketplace === 'UK') === (primary.marketplace === 'UK'))
    .reduce((sum, { dailySales }) => sum + (dailySales?.unitCount ?? 0), 0);
  return unitCount > 0 ? Number(unitCount.toFixed(2)) : undefined;
}
