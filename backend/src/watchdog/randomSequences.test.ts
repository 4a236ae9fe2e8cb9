import { isAlertResolved, listAlertMarketplaces } from '@shelfgrade/core/alerts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createWatchedSeller } from '../../../dev/testing/watchedSeller';

const SKUS_BY_TYPE = {
  suppressed: 'ML-CREAM-75',
  outOfStock: 'NV-YOGA-6MM',
  buyBoxLost: 'NV-BOTTLE-750',
};
const TYPES = Object.keys(SKUS_BY_TYPE);
const TARGETS = TYPES.flatMap((type) => ['DE', 'UK'].map((marketplace) => ({ type, marketplace })));
const FAULTS = [
  { urlPart: '/listings/2021', unknownTypes: TYPES },
  { urlPart: '/fba/inventory', unknownTypes: ['outOfStock', 'buyBoxLost'] },
  { urlPart: '/batches/', unknownTypes: ['buyBoxLost'] },
];
const backend = await setUpTestBackend();

/** The expected alerts, from each target's successful reads written as text with 1 for present. */
function createOracle() {
  const histories = new Map(TARGETS.map((target) => [target, '']));
  const versions = Object.fromEntries(TYPES.map((type) => [type, 0]));
  const openTypes = new Set();
  const isConfirmed = (target) =>
    histories.get(target).endsWith(target.type === 'buyBoxLost' ? '11' : '1');
  return {
    recordRun: (readTargets, presentTargets) => {
      const unconfirmedTargets = TARGETS.filter((target) => !isConfirmed(target));
      readTargets.forEach((target) =>
        histories.set(target, histories.get(target) + Number(presentTargets.has(target))),
      );
      for (const raisedType of new Set(
        unconfirmedTargets.filter(isConfirmed).map(({ type }) => type),
      )) {
        versions[raisedType] += 1;
        openTypes.add(raisedType);
      }
    },
    recordDismissal: (type) => openTypes.delete(type),
    countRaisedAlerts: () => Object.values(versions).reduce((sum, version) => sum + version),
    getOpenAlerts: () =>
      Object.fromEntries(
        [...openTypes].map((type) => [
          type,
          [
            versions[type],
            TARGETS.filter((target) => target.type === type && isConfirmed(target)).map(
              ({ marketplace }) => marketplace,
            ),
          ],
        ]),
      ),
  };
}

function summarizeAlerts(alerts) {
  return Object.fromEntries(
    alerts.map((alert) => [
      alert.type,
      [alert.version, isAlertResolved(alert) ? [] : listAlertMarketplaces(alert)],
    ]),
  );
}

/** A summary's title starts with the number of its alerts. */
function countPushedAlerts(pushes) {
  return pushes.reduce((sum, { title }) => sum + (Number.parseInt(title) || 1), 0);
}

async function checkSequence(steps) {
  backend.standIn.faults.length = 0;
  const seller = await createWatchedSeller(backend, { marketplaces: ['DE', 'UK'] });
  const oracle = createOracle();
  const presentTargets = new Set();

  for (const { toggledTargets, fault, dismissedTypes } of steps) {
    for (const target of toggledTargets) {
      const isActive = !presentTargets.has(target);
      presentTargets[isActive ? 'add' : 'delete'](target);
      await seller.setCondition(target.type, SKUS_BY_TYPE[target.type], {
        marketplace: target.marketplace,
        isActive,
      });
    }
    backend.standIn.faults.splice(
      0,
      1,
      ...(fault ? [{ ...fault, service: 'amazon', mode: 'forbidden' }] : []),
    );

    await seller.runOnce();
    oracle.recordRun(
      TARGETS.filter(({ type }) => !fault?.unknownTypes.includes(type)),
      presentTargets,
    );

    const alerts = await seller.listOpenAlerts();
    expect(summarizeAlerts(alerts)).toEqual(oracle.getOpenAlerts());
    expect(countPushedAlerts(seller.listPushes())).toBe(oracle.countRaisedAlerts());
    for (const { id, type, version } of alerts.filter((alert) =>
      dismissedTypes.includes(alert.type),
    )) {
      await seller.api.dismissAlert({ alertId: id, version });
      oracle.recordDismissal(type);
    }
  }
}

it('stores and pushes each alert once over random conditions, failed reads and dismissals', async () => {
  const step = fc.record({
    toggledTargets: fc.subarray(TARGETS, { maxLength: 2 }),
    fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
    dismissedTypes: fc.subarray(TYPES),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 20 }), checkSequence),
    { seed: 3, numRuns: 2, endOnFailure: true },
  );
});
