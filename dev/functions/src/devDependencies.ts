import { createHash } from 'node:crypto';
import { createAiClient } from '@shelfgrade/backend/src/adapters/ai/aiClient';
import { createAmazonClient } from '@shelfgrade/backend/src/adapters/amazon/amazonClient';
import { createTaskQueue } from '@shelfgrade/backend/src/adapters/taskQueue';
import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { OPERATOR_REFRESH_TOKEN } from '../../seed/testLogins';
import type { StackUrls } from '../../stack/addresses';
import { createDevFirestore } from './devFirestore';
import { createDevPushClient } from './devPushClient';
import { createDevSegmenter } from './devSegmenter';

/** Returns the production adapters, pointed at the stand-in server. */
export function createDevDependencies(app: App, urls: StackUrls): Dependencies {
  return {
    configuration: {
      amazonApplicationId: 'amzn1.sp.solution.stand-in',
      isAmazonApplicationDraft: false,
      getConsentOrigin: () => urls.standIn,
      consentCallbackUrl: `${urls.functions}/handleAmazonConsent`,
      appUrlPrefixes: ['shelfgrade://', `${urls.app}/`],
      amazonImageOrigins: [urls.standIn],
      operatorRefreshToken: OPERATOR_REFRESH_TOKEN,
      tokenEncryptionKey: createHash('sha256').update('development key').digest(),
    },
    firestore: createDevFirestore(app),
    auth: getAuth(app),
    amazon: createAmazonClient({
      apiUrl: `${urls.standIn}/amazon/api`,
      tokenUrl: `${urls.standIn}/amazon/auth/o2/token`,
      clientId: 'stand-in-client',
      clientSecret: 'stand-in-secret',
      timeoutMs: 5_000,
      retryDelayMs: 20,
      // The stand-in has no request quota; its `throttle` fault produces 429s on demand.
      createRateLimiter: () => () => Promise.resolve(),
    }),
    fetchAmazonUrl: (url, options) =>
      fetch(
        url.origin === urls.standIn
          ? url
          : `${urls.standIn}/amazon/hosts/${url.host}${url.pathname}${url.search}`,
        options,
      ),
    ai: createAiClient({
      baseUrl: process.env.AI_BASE_URL ?? `${urls.standIn}/ai/v1`,
      apiKey: process.env.AI_API_KEY ?? 'stand-in-key',
      textModel: process.env.AI_TEXT_MODEL ?? 'stand-in-text',
      transcriptionModel: process.env.AI_TRANSCRIPTION_MODEL ?? 'stand-in-transcription',
      timeoutMs: process.env.AI_BASE_URL ? 60_000 : 8_000,
    }),
    push: createDevPushClient(urls.standIn),
    segmenter: createDevSegmenter(),
    taskQueue: createTaskQueue(app),
    getNowMs: Date.now,
  };
}
