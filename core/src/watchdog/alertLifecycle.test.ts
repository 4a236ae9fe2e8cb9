import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changeAlertState, isAlertResolved, listAlertMarketplaces } from '../alerts';
import { detectChanges, getAlertKey, updateAlert } from '.';

const SUPPRESSED_DE = { type: 'suppressed', marketplace: 'DE', asin: 'B0ABCDE123' };
const SUPPRESSED_FR = { ...SUPPRESSED_DE, marketplace: 'FR' };
const BUY_BOX_DE = { ...SUPPRESSED_DE, type: 'buyBoxLost' };

function createReading(target, status, unitCount = 2) {
  const details = {
    skus: ['SKU-1'],
    evidence: { type: target.type },
    dailySales: { revenue: unitCount * 20, unitCount },
  };
  return status === 'present' ? { target, status, details } : { target, status };
}

/** Keeps observations and alerts between runs, as the backend does. Each run takes one millisecond. */
function createWatchdog() {
  let observations = [];
  let nowMs = 0;
  const alerts = new Map();
  return {
    alerts,
    getAlert: (target) => alerts.get(getAlertKey(target)),
    run: (...readings) => {
      nowMs += 1;
      const detection = detectChanges(observations, readings);
      observations = JSON.parse(JSON.stringify(detection.observations));
      for (const [alertId, changes] of detection.changesByAlertKey) {
        alerts.set(alertId, updateAlert(alerts.get(alertId), changes, { alertId, nowMs }));
      }
    },
    setState: (target, state, version) => {
      const alertKey = getAlertKey(target);
      alerts.set(alertKey, changeAlertState(alerts.get(alertKey), { state, version }, nowMs));
    },
  };
}

/** Returns the watchdog after one run per status of `target`. `unknown` is a run without a reading. */
function runSequence(target, statuses, unitCount = undefined) {
  const watchdog = createWatchdog();
  for (const status of statuses) {
    watchdog.run(...(status === 'unknown' ? [] : [createReading(target, status, unitCount)]));
  }
  return watchdog;
}

it('updates only the timestamp on a repeat', () => {
  const watchdog = runSequence(SUPPRESSED_DE, ['present', 'present']);

  expect(watchdog.getAlert(SUPPRESSED_DE)).toMatchObject({
    version: 1,
    createdAtMs: 1,
    updatedAtMs: 2,
  });
});

it('keeps the usual sales from before the condition lowered them', () => {
  const watchdog = runSequence(SUPPRESSED_DE, ['present'], 5);

  watchdog.run(createReading(SUPPRESSED_DE, 'present', 1));

  expect(watchdog.getAlert(SUPPRESSED_DE).conditions[0].dailySales).toEqual({
    revenue: 100,
    unitCount: 5,
  });
});

it('lists the marketplaces of one product in one alert', () => {
  const watchdog = createWatchdog();

  watchdog.run(createReading(SUPPRESSED_FR, 'present'), createReading(SUPPRESSED_DE, 'present'));

  expect([...watchdog.alerts.values()].map(listAlertMarketplaces)).toEqual([['DE', 'FR']]);
});

it('raises one alert for a term that two products lose', () => {
  const target = { ...SUPPRESSED_DE, type: 'rankDrop', term: 'trinkflasche' };
  const watchdog = createWatchdog();

  watchdog.run(
    createReading(target, 'present'),
    createReading({ ...target, asin: 'B0ABCDE500' }, 'present'),
  );

  expect(
    [...watchdog.alerts.values()].map(({ conditions }) => conditions.map(({ asin }) => asin)),
  ).toEqual([['B0ABCDE123', 'B0ABCDE500']]);
});

it('neither resolves nor raises again across a failed read', () => {
  const watchdog = runSequence(SUPPRESSED_DE, ['present', 'unknown', 'present']);

  expect(watchdog.getAlert(SUPPRESSED_DE).timeline).toEqual([
    { kind: 'raised', atMs: 1, marketplaces: ['DE'] },
  ]);
});

it('keeps a resolved alert open', () => {
  const alert = runSequence(SUPPRESSED_DE, ['present', 'absent']).getAlert(SUPPRESSED_DE);

  expect([alert.state, isAlertResolved(alert)]).toEqual(['open', true]);
});

it('opens a dismissed alert again when its condition reaches another marketplace', () => {
  const watchdog = runSequence(SUPPRESSED_DE, ['present']);
  watchdog.setState(SUPPRESSED_DE, 'dismissed', 1);

  watchdog.run(createReading(SUPPRESSED_DE, 'present'), createReading(SUPPRESSED_FR, 'present'));

  expect(watchdog.getAlert(SUPPRESSED_DE)).toMatchObject({ state: 'open', version: 2 });
});

describe('Buy Box', () => {
  it.each([
    [['absent', 'present'], 0],
    [['absent', 'present', 'present'], 1],
    [['absent', 'present', 'absent', 'present'], 0],
    [['absent', 'present', 'unknown', 'present'], 1],
    [['absent', 'present', 'inapplicable', 'present'], 0],
    [['present', 'present'], 1],
  ])('after the readings %j the alert count is %i', (statuses, expected) => {
    expect(runSequence(BUY_BOX_DE, statuses).alerts.size).toBe(expected);
  });

  it('raises nothing for an offer that never held it and has no sales', () => {
    expect(runSequence(BUY_BOX_DE, ['present', 'present', 'present'], 0).alerts.size).toBe(0);
  });

  it('counts two readings of one run as one', () => {
    const watchdog = createWatchdog();

    watchdog.run(createReading(BUY_BOX_DE, 'present'), createReading(BUY_BOX_DE, 'present'));

    expect(watchdog.alerts.size).toBe(0);
  });
});

describe('random sequences of conditions, failed reads, dismissals and repeated runs', () => {
  const MARKETPLACES = ['DE', 'UK'];
  const SUBJECTS = [
    { type: 'suppressed', asin: 'B0ABCDE123' },
    { type: 'suppressed', sku: 'B0ABCDE123' },
    { type: 'outOfStock', asin: 'B0ABCDE123' },
    { type: 'buyBoxLost', asin: 'B0ABCDE123' },
    { type: 'rankDrop', asin: 'B0ABCDE123', term: 'bottle' },
  ];
  const TARGETS = SUBJECTS.flatMap((subject) =>
    MARKETPLACES.map((marketplace) => ({ subject, marketplace })),
  );
  const step = fc.oneof(
    fc.record({ kind: fc.constant('toggle'), targets: fc.subarray(TARGETS) }),
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('run'), failedTargets: fc.subarray(TARGETS) }),
    },
    fc.record({
      kind: fc.constantFrom('dismissed', 'dismissed', 'open'),
      subject: fc.constantFrom(...SUBJECTS),
      isLate: fc.boolean(),
    }),
  );

  /** The oracle: a target's successful reads as text, 1 for present, matched against the rule. */
  function isConfirmed({ subject }, history) {
    return history.endsWith(subject.type === 'buyBoxLost' ? '11' : '1');
  }

  function checkSequence(steps) {
    const watchdog = createWatchdog();
    const isPresent = new Map();
    const histories = new Map(TARGETS.map((target) => [target, '']));
    const expectedAlerts = new Map();

    for (const { kind, targets, failedTargets, subject, isLate } of steps) {
      if (kind === 'toggle') {
        targets.forEach((target) => isPresent.set(target, !isPresent.get(target)));
      } else if (kind === 'run') {
        const readTargets = TARGETS.filter((target) => !failedTargets.includes(target));
        const raisedSubjects = new Set();
        for (const target of readTargets) {
          const history = histories.get(target);
          histories.set(target, history + (isPresent.get(target) ? '1' : '0'));
          if (!isConfirmed(target, history) && isConfirmed(target, histories.get(target))) {
            raisedSubjects.add(target.subject);
          }
        }
        raisedSubjects.forEach((raised) =>
          expectedAlerts.set(raised, {
            state: 'open',
            version: (expectedAlerts.get(raised)?.version ?? 0) + 1,
          }),
        );
        watchdog.run(
          ...readTargets.map((target) =>
            createReading(
              { ...target.subject, marketplace: target.marketplace },
              isPresent.get(target) ? 'present' : 'absent',
            ),
          ),
        );
      } else if (expectedAlerts.has(subject)) {
        const expected = expectedAlerts.get(subject);
        watchdog.setState(subject, kind, isLate ? expected.version - 1 : expected.version);
        expected.state = isLate ? expected.state : kind;
      }

      expect(watchdog.alerts.size).toBe(expectedAlerts.size);
      for (const [alertedSubject, expected] of expectedAlerts) {
        const alert = watchdog.getAlert(alertedSubject);
        const activeTargets = TARGETS.filter(
          (target) =>
            target.subject === alertedSubject && isConfirmed(target, histories.get(target)),
        );
        expect({
          state: alert.state,
          version: alert.version,
          marketplaces: isAlertResolved(alert) ? [] : listAlertMarketplaces(alert),
        }).toEqual({
          ...expected,
          marketplaces: activeTargets.map(({ marketplace }) => marketplace),
        });
      }
    }
  }

  it('lose, double and bring back no alert', () => {
    fc.assert(fc.property(fc.array(step, { maxLength: 60, size: 'max' }), checkSequence), {
      seed: 20270107,
      numRuns: 500,
    });
  });
});
