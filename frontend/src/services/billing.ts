import type { Entitlements, PlanId } from '@shelfgrade/core/account';
import type { ApiClient } from './apiClient';

export interface BillingState extends Entitlements {
  /** The plans on sale. Settings shows purchase and restore only when there is one. */
  offers: { planId: PlanId; priceLabel: string }[];
}

export interface Billing {
  getEntitlements: () => Promise<BillingState>;
  purchase: (planId: PlanId) => Promise<BillingState>;
  restore: () => Promise<BillingState>;
}

/** No store is connected, so this reports the server's entitlements and offers no plan. */
export function createServerBilling(api: ApiClient): Billing {
  const getEntitlements = async (): Promise<BillingState> => ({
    ...(await api.getEntitlements.query()),
    offers: [],
  });
  return {
    getEntitlements,
    restore: getEntitlements,
    purchase: (planId) => Promise.reject(new Error(`planId ${planId} is not offered`)),
  };
}
