import type { DevUser } from './devUser';

/** The lamp, NV-LAMP-10W, has no cost, so that the app shows how it asks for one. */
const UNIT_COSTS = [
  { sku: 'NV-BOTTLE-750', EUR: 6, GBP: 5.2 },
  { sku: 'NV-BOTTLE-500', EUR: 5.1, GBP: 4.45 },
  { sku: 'NV-BOTTLE-500/FBM#2', EUR: 5.1, GBP: 4.45 },
  { sku: 'NV-BOARD-40', EUR: 5.4, GBP: 4.7 },
  { sku: 'NV-YOGA-6MM', EUR: 8.9, GBP: 7.75 },
  { sku: 'ML-CREAM-75', EUR: 1.85, GBP: 1.6 },
];
const CURRENCIES = ['EUR', 'GBP'] as const;

export async function seedUnitCosts(user: DevUser): Promise<void> {
  await Promise.all(
    UNIT_COSTS.flatMap((costs) =>
      CURRENCIES.map((currency) =>
        user.api.setUnitCost({ sku: costs.sku, currency, unitCost: costs[currency] }),
      ),
    ),
  );
}
