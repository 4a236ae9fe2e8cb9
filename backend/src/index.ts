import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { defineSecret } from 'firebase-functions/params';
import { createAiClient } from './adapters/ai/aiClient';
import { createAmazonClient } from './adapters/amazon/amazonClient';
import { createRateLimiter } from './adapters/amazon/rateLimiter';
import { createFirestore } from './adapters/firestore';
import { createPushClient } from './adapters/push/pushClient';
import { createSegmenter } from './adapters/segmentation/segmenter';
import { createTaskQueue } from './adapters/taskQueue';
import { createFunctions } from './createFunctions';
import type { Dependencies } from './dependencies';
import { parseEnvironment } from './environment';

function createProductionDependencies(): Dependencies {
  const environment = parseEnvironment(process.env);
  const secrets = environment.SHELFGRADE_SECRETS;
  const app = initializeApp();
  return {
    configuration: {
      amazonApplicationId: environment.AMAZON_APPLICATION_ID,
      isAmazonApplicationDraft: environment.AMAZON_APPLICATION_IS_DRAFT,
      getConsentOrigin: (marketplace) =>
        `https://${MARKETPLACE_DETAILS[marketplace].sellerCentralHost}`,
      consentCallbackUrl: environment.AMAZON_CONSENT_CALLBACK_URL,
      appUrlPrefixes: ['shelfgrade://'],
      amazonImageOrigins: [
        'https://m.media-amazon.com',
        'https://images-eu.ssl-images-amazon.com',
        'https://images-na.ssl-images-amazon.com',
      ],
      operatorRefreshToken: secrets.operatorRefreshToken,
      tokenEncryptionKey: Buffer.from(secrets.tokenEncryptionKey, 'hex'),
    },
    firestore: createFirestore(app),
    auth: getAuth(app),
    amazon: createAmazonClient({
      apiUrl: 'https://sellingpartnerapi-eu.amazon.com',
      tokenUrl: 'https://api.amazon.com/auth/o2/token',
      clientId: environment.AMAZON_CLIENT_ID,
      clientSecret: secrets.amazonClientSecret,
      timeoutMs: 15_000,
      retryDelayMs: 1_000,
      createRateLimiter,
    }),
    fetchAmazonUrl: fetch,
    ai: createAiClient({
      baseUrl: environment.AI_BASE_URL,
      apiKey: secrets.aiApiKey,
      textModel: environment.AI_TEXT_MODEL,
      transcriptionModel: environment.AI_TRANSCRIPTION_MODEL,
      timeoutMs: 60_000,
    }),
    push: createPushClient({ accessToken: secrets.expoAccessToken }),
    // The predeploy step puts the model in the function's working directory.
    segmenter: createSegmenter('u2netp.onnx'),
    taskQueue: createTaskQueue(app),
    getNowMs: Date.now,
  };
}

let dependencies: Dependencies | undefined;

export default createFunctions({
  getDependencies: () => (dependencies ??= createProductionDependencies()),
  secrets: [defineSecret('SHELFGRADE_SECRETS')],
  allowedOrigins: [],
});
