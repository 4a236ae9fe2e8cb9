import { languageSchema, LANGUAGES } from '@shelfgrade/core/marketplaces';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/v2/tasks';
import pMap from 'p-map';
import type { FunctionEnvironment } from '../functionEnvironment';
import { listLinkedSellerUids } from './access';
import { handleConsentRequest } from './consentRequest';
import { enqueueSync, SYNC_TIMEOUT_MS } from './syncStatus';
import { runOfferCheckTask, runSyncTask } from './tasks';

const ENQUEUE_CONCURRENCY = 20;

/** Amazon limits the whole application too, and the watchdog needs most of that quota. */
const TASK_OPTIONS: TaskQueueOptions = {
  timeoutSeconds: SYNC_TIMEOUT_MS / 1000,
  memory: '1GiB',
  concurrency: 2,
  maxInstances: 4,
  rateLimits: { maxConcurrentDispatches: 8, maxDispatchesPerSecond: 2 },
  retryConfig: { maxAttempts: 2, minBackoffSeconds: 60 },
};

export function createSellerFunctions({
  getDependencies,
}: FunctionEnvironment): Record<string, unknown> {
  return {
    handleAmazonConsent: onRequest(
      { memory: '512MiB', timeoutSeconds: 120, maxInstances: 5 },
      async (request, response) => {
        const query = new URL(request.url, 'https://function.invalid').searchParams;
        const language = languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
        const result = await handleConsentRequest(getDependencies(), query, language);
        // The URLs of this flow carry single-use codes.
        response.set({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
        if ('redirectUrl' in result) {
          response.redirect(result.redirectUrl);
        } else {
          response.status(result.status).send(result.html);
        }
      },
    ),

    scheduleSellerSyncs: onSchedule(
      { schedule: '5 * * * *', memory: '512MiB', timeoutSeconds: 540, maxInstances: 1 },
      async () => {
        const dependencies = getDependencies();
        await pMap(
          await listLinkedSellerUids(dependencies),
          (uid) => enqueueSync({ ...dependencies, uid }),
          { concurrency: ENQUEUE_CONCURRENCY, stopOnError: false },
        );
      },
    ),

    syncSeller: onTaskDispatched(TASK_OPTIONS, ({ data }) => runSyncTask(getDependencies(), data)),

    checkSellerOffers: onTaskDispatched(TASK_OPTIONS, ({ data }) =>
      runOfferCheckTask(getDependencies(), data),
    ),
  };
}
