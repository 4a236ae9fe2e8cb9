import { expect, it } from 'vitest';
import { seedSeller } from '../../../dev/seed/seedSeller';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUnitCosts } from './unitCostStore';

const backend = await setUpTestBackend();
const KEY = { sku: 'MUG/0,3 l ..', currency: 'EUR' };

it('keeps the latest cost of each SKU and currency', async () => {
  const { api, context } = await backend.createUser();
  await api.setUnitCost({ ...KEY, unitCost: 5 });
  await api.setUnitCost({ ...KEY, unitCost: 6.25 });
  await api.setUnitCost({ ...KEY, currency: 'GBP', unitCost: 0 });

  const unitCosts = await getUnitCosts(context, [
    KEY,
    { ...KEY, currency: 'GBP' },
    { ...KEY, sku: 'OTHER' },
  ]);

  expect(unitCosts).toEqual([6.25, 0, undefined]);
});

it("neither reads nor changes another user's cost", async () => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);
  await userA.api.setUnitCost({ ...KEY, unitCost: 5 });

  expect(await userB.api.getUnitCost(KEY)).toBeNull();
  await userB.api.setUnitCost({ ...KEY, unitCost: 9 });
  expect(await userA.api.getUnitCost(KEY)).toBe(5);
});

it('stores the longest SKU with the highest cost', async () => {
  const { api } = await backend.createUser();
  const key = { ...KEY, sku: '€'.repeat(200) };

  await api.setUnitCost({ ...key, unitCost: 1_000_000 });

  expect(await api.getUnitCost(key)).toBe(1_000_000);
});

it.each([{ unitCost: -0.01 }, { unitCost: 1_000_000.01 }, { sku: '' }, { currency: 'USD' }])(
  'refuses %o',
  async (overrides) => {
    const { api } = await backend.createUser();

    await expect(api.setUnitCost({ ...KEY, unitCost: 5, ...overrides })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
  },
);

it('returns a synced offer to its seller only', async () => {
  const [seller, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  await seedSeller(seller);
  const key = { sku: 'NV-BOTTLE-750', marketplace: 'DE' };

  expect(await seller.api.getCalculatorOffer(key)).toMatchObject({
    price: 24.99,
    packageWeightG: 420,
    pooledDailyUnitCount: expect.any(Number),
  });
  expect(await otherUser.api.getCalculatorOffer(key)).toBeNull();
});
