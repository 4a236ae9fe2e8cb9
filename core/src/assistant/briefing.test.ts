import { describe, expect, it } from 'vitest';
import { listBriefingChanges, listBriefingSteps } from './briefing';

const NOW_MS = Date.parse('2027-01-07T09:00+01:00');
const TWO_DAYS_AGO_MS = Date.parse('2027-01-05T09:00+01:00');
const INPUT = {
  nowMs: NOW_MS,
  linkStatus: 'linked',
  sales: [],
  offers: [],
  alerts: [],
  newAlertCount: 0,
  checks: [],
  goals: [],
};

/** The revenues are those of 5, 6 and 7 January. */
function createSales(marketplace, revenues) {
  return {
    marketplace,
    days: revenues.map((revenue, index) => ({
      date: `2027-01-0${5 + index}`,
      revenue,
      unitCount: 1,
    })),
  };
}

function createOffer(title, audit, revenue = 100) {
  return {
    sku: title,
    asin: title,
    title,
    marketplace: 'DE',
    isInCatalog: true,
    audit,
    sales: { revenue },
  };
}

function createAlert(id, resolvedAtMs) {
  return {
    id,
    type: 'suppressed',
    conditions: [{ marketplace: 'DE', title: 'Bottle, 750 ml', skus: [], resolvedAtMs }],
  };
}

function createCheck(title, score, scoreChange = 0) {
  return {
    jobId: `job-${title}`,
    asin: title,
    title,
    marketplace: 'DE',
    score,
    scoreChange,
    checkedAtMs: NOW_MS,
  };
}

describe('listBriefingChanges', () => {
  it("compares yesterday with the day before and ignores today's sales", () => {
    expect(listBriefingChanges({ ...INPUT, sales: [createSales('DE', [690, 548, 12])] })).toEqual([
      { kind: 'sales', marketplace: 'DE', revenue: 548, previousRevenue: 690 },
    ]);
  });

  it("reports no sales until a sync after the marketplace's midnight", () => {
    const sales = [createSales('DE', [690, 548, 12]), createSales('UK', [100, 200, 12])];

    expect(
      listBriefingChanges({ ...INPUT, sales, nowMs: Date.parse('2027-01-08T00:30+01:00') }),
    ).toMatchObject([{ marketplace: 'UK' }]);
  });

  it('keeps the two largest changes across currencies', () => {
    const sales = [
      createSales('SE', [0, 500, 0]),
      createSales('DE', [200, 100, 0]),
      createSales('UK', [0, 100, 0]),
    ];

    expect(listBriefingChanges({ ...INPUT, sales }).map(({ marketplace }) => marketplace)).toEqual([
      'UK',
      'DE',
    ]);
  });

  it('reports new alerts and those resolved since yesterday', () => {
    const alerts = [createAlert('recent', NOW_MS), createAlert('old', TWO_DAYS_AGO_MS)];

    expect(listBriefingChanges({ ...INPUT, alerts, newAlertCount: 3 })).toEqual([
      { kind: 'newAlerts', count: 3 },
      { kind: 'resolvedAlert', productName: 'Bottle' },
    ]);
  });

  it('reports a recent score change once for two SKUs and a check of one product', () => {
    const bottle = createOffer('Bottle', {
      score: 80,
      lastChange: { points: 9, changedAtMs: NOW_MS },
    });
    const lamp = createOffer('Lamp', {
      score: 40,
      lastChange: { points: -20, changedAtMs: TWO_DAYS_AGO_MS },
    });

    expect(
      listBriefingChanges({
        ...INPUT,
        offers: [bottle, { ...bottle, sku: 'FBM' }, lamp],
        checks: [createCheck('Bottle', 80, 8)],
      }),
    ).toEqual([{ kind: 'score', productName: 'Bottle', score: 80, scoreChange: 9 }]);
  });

  it('reports only the goals whose whole percentage moved', () => {
    const goals = [
      { text: 'Moved', targetValue: 1_000, currentValue: 520, previousValue: 500 },
      { text: 'Steady', targetValue: 1_000, currentValue: 504, previousValue: 500 },
    ];

    expect(listBriefingChanges({ ...INPUT, goals })).toEqual([
      { kind: 'goal', text: 'Moved', ratio: 0.52, previousRatio: 0.5 },
    ]);
  });
});

describe('listBriefingSteps', () => {
  it('orders an active alert, a goal that is due and the offer with the most to gain', () => {
    const steps = listBriefingSteps({
      ...INPUT,
      alerts: [createAlert('active'), createAlert('resolved', NOW_MS)],
      goals: [
        { text: 'Later', dueDate: '2027-03-01' },
        { text: 'Soon', dueDate: '2027-01-10' },
      ],
      offers: [
        createOffer('Rarely sold', { score: 30 }, 10),
        createOffer('Top seller', { score: 70 }, 5_000),
      ],
    });

    expect(steps).toMatchObject([
      { alertId: 'active' },
      { kind: 'goalDue', text: 'Soon' },
      { kind: 'improveListing', asin: 'Top seller' },
    ]);
  });

  it('puts a lost link before the alerts', () => {
    expect(
      listBriefingSteps({ ...INPUT, linkStatus: 'expired', alerts: [createAlert('active')] })[0],
    ).toEqual({ kind: 'relinkAccount' });
  });

  it("uses an unlinked seller's weakest checks", () => {
    const checks = [createCheck('Good', 95), createCheck('Fair', 70), createCheck('Weak', 40)];

    expect(listBriefingSteps({ ...INPUT, linkStatus: undefined, checks })).toMatchObject([
      { jobId: 'job-Weak' },
      { jobId: 'job-Fair' },
      { kind: 'checkListing' },
    ]);
  });

  it("does not ask a linked seller to improve a competitor's listing", () => {
    const steps = listBriefingSteps({
      ...INPUT,
      offers: [createOffer('Own', { score: 95 })],
      checks: [createCheck('Competitor', 40)],
    });

    expect(steps.map(({ kind }) => kind)).toEqual(['checkListing', 'analyzeReviews', 'setGoal']);
  });
});
