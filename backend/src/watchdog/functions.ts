import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import pMap from 'p-map';
import type { Dependencies } from '../dependencies';
import type { FunctionEnvironment } from '../functionEnvironment';
import { listLinkedSellerUids } from '../seller/access';
import { enqueueWatchdogRun, WATCHDOG_TASK_NAME } from './enqueueRun';
import { runWatchdogTask } from './tasks';
import { LEASE_DURATION_MS } from './watchRun';

/** 800 sellers in ten minutes, which keeps listing searches near Amazon's limit for the whole application. */
const MAX_DISPATCHES_PER_SECOND = 1.35;
const ENQUEUE_CONCURRENCY = 20;

export async function scheduleWatchdogRuns(dependencies: Dependencies): Promise<void> {
  const scheduledAtMs = dependencies.getNowMs();
  await pMap(
    await listLinkedSellerUids(dependencies),
    (uid) => enqueueWatchdogRun(dependencies, { uid, scheduledAtMs }),
    { concurrency: ENQUEUE_CONCURRENCY, stopOnError: false },
  );
}

export function createWatchdogFunctions({
  getDependencies,
}: FunctionEnvironment): Record<string, unknown> {
  return {
    scheduleWatchdogRuns: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: 300, memory: '512MiB', maxInstances: 1 },
      () => scheduleWatchdogRuns(getDependencies()),
    ),
    [WATCHDOG_TASK_NAME]: onTaskDispatched(
      {
        timeoutSeconds: LEASE_DURATION_MS / 1000,
        memory: '512MiB',
        concurrency: 2,
        maxInstances: 90,
        rateLimits: {
          maxDispatchesPerSecond: MAX_DISPATCHES_PER_SECOND,
          maxConcurrentDispatches: 180,
        },
        // The next scheduled run is the retry.
        retryConfig: { maxAttempts: 1 },
      },
      ({ data }) => runWatchdogTask(getDependencies(), data),
    ),
  };
}
