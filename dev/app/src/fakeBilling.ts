import type { Services } from '@shelfgrade/frontend/src/services';
import type { Billing, BillingState } from '@shelfgrade/frontend/src/services/billing';
import { stack } from './devConfiguration';

/** Offers one plan. A purchase sets the entitlement through the dev backend, never on the device. */
export function createFakeBilling({ billing, authentication }: Services): Billing {
  const getEntitlements = async (): Promise<BillingState> => ({
    ...(await billing.getEntitlements()),
    offers: [{ planId: 'pro', priceLabel: '€9.99' }],
  });
  return {
    getEntitlements,
    restore: getEntitlements,
    purchase: async (planId) => {
      await fetch(`${stack.standIn}/control/plan`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${await authentication.getIdToken()}` },
        body: JSON.stringify({ planId }),
      });
      return getEntitlements();
    },
  };
}
