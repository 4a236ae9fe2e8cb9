import { listingCheckContract } from '@shelfgrade/core/checks';
import { describe, expect, it } from 'vitest';
import { runWatchdogNow } from '../../../dev/seed/runWatchdogNow';
import { askAssistant } from '../../../dev/seed/seedAssistant';
import { seedSeller } from '../../../dev/seed/seedSeller';
import { revokeSellerGrant, setSellerCondition } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { listMarketplaceSales, storeMarketplaceSales } from '../seller/salesStore';
import { ASSISTANT_TOOLS } from './tools';

const backend = await setUpTestBackend();
const SYNCED_AT_MS = Date.now() - 60_000;

const seller = await backend.createUser();
await seedSeller(seller, { marketplaces: ['UK'], offerCount: 1 });
await setSellerCondition(seller, {
  type: 'suppressed',
  sku: 'NV-BOTTLE-750',
  marketplace: 'UK',
  isActive: true,
});
await runWatchdogNow(seller.context);
// Every day sells 4 units for £100, except yesterday's £170.
const [{ days }] = await listMarketplaceSales(seller.context);
await storeMarketplaceSales(seller.context, {
  marketplace: 'UK',
  syncedAtMs: SYNCED_AT_MS,
  days: days.map((day) => ({ ...day, unitCount: 4, revenue: day === days.at(-2) ? 170 : 100 })),
});

async function callTool(toolName, input) {
  return (
    await ASSISTANT_TOOLS.find(({ name }) => name === toolName).callTool(
      seller.context,
      JSON.stringify(input),
    )
  ).result;
}

describe('getBriefing', () => {
  it('reports sales and alerts without a request to Amazon or the model', async () => {
    expect(await seller.api.getBriefing()).toMatchObject({
      changes: [
        { kind: 'sales', marketplace: 'UK', revenue: 170, previousRevenue: 100 },
        { kind: 'newAlerts', count: 1 },
      ],
      steps: [
        { kind: 'alert', alertType: 'suppressed' },
        { kind: 'improveListing', asin: 'B0ABCDE123' },
        { kind: 'checkListing' },
      ],
    });
    expect(backend.standIn.requests).toEqual([]);
  });

  it("uses an unlinked user's checks and nothing of another user", async () => {
    const user = await backend.createUser();
    const { job } = await user.completeJob(listingCheckContract, {
      source: 'amazon',
      product: { asin: 'B0LAMP0001', marketplace: 'UK' },
    });

    expect(await user.api.getBriefing()).toMatchObject({
      changes: [],
      steps: [{ jobId: job.id }, { kind: 'checkListing' }, { kind: 'linkAccount' }],
    });
    expect(await user.api.listOfferProfits({ marketplace: 'UK' })).toEqual([]);
  });
});

describe('a reply', () => {
  it('quotes the sales that code summed, with their age', async () => {
    expect(await askAssistant(seller, 'How were sales this week?')).toMatchObject({
      text: 'United Kingdom: £770 from 28 units, after £700 the week before.',
      sources: [{ kind: 'sales', isMissing: false, updatedAtMs: SYNCED_AT_MS }],
    });
  });

  it('names the most urgent alert', async () => {
    expect((await askAssistant(seller, 'Any alerts?')).text).toMatch(
      /^Open alerts: 1\. Start with the alert for Norvik Steel Water Bottle 750 ml/,
    );
  });

  it('says that a unit cost is missing', async () => {
    const { text, sources } = await askAssistant(seller, 'Profit per unit');

    expect(text).toContain('I have no unit cost for Norvik Steel Water Bottle 750 ml');
    expect(sources).toContainEqual({ kind: 'unitCosts', isMissing: true });
  });

  it('uses no sales once the link has ended', async () => {
    const user = await backend.createUser();
    await seedSeller(user, { marketplaces: ['UK'], offerCount: 1 });
    await revokeSellerGrant(user);
    await expect(
      user.api.createProposal({ sku: 'NV-BOTTLE-750', marketplace: 'UK', edit: {} }),
    ).rejects.toThrow('sellerLinkExpired');

    expect((await askAssistant(user, 'How were sales?')).sources).toEqual([
      { kind: 'sales', isMissing: true },
    ]);
  });
});

describe('the tools', () => {
  it('compute the change of a period', async () => {
    expect((await callTool('get_sales', { dayCount: 7 })).byCurrency).toMatchObject([
      { currency: 'GBP', revenue: 770, revenueChangePercent: 10 },
    ]);
  });

  it('give no partial sum for a period beyond the stored days', async () => {
    expect((await callTool('get_sales', { dayCount: 30, skippedDayCount: 40 })).byCurrency).toEqual(
      [{ currency: 'GBP', error: 'This period is older than the stored sales.' }],
    );
  });

  it('treat null as an omitted argument', async () => {
    expect(
      (
        await callTool('list_offers', {
          marketplace: null,
          searchText: 'BOTTLE',
          order: 'lowestStock',
        })
      ).offers,
    ).toMatchObject([{ sku: 'NV-BOTTLE-750' }]);
  });

  it('calculate with an assumed cost without storing it', async () => {
    const { offers } = await callTool('get_profit_per_unit', { price: 24, unitCost: 5 });

    expect(offers[0].profit + offers[0].totalFees).toBeCloseTo(15);
    expect(await seller.api.listOfferProfits({ marketplace: 'UK' })).toMatchObject([
      { estimate: { missingInput: 'unitCost' } },
    ]);
  });
});
