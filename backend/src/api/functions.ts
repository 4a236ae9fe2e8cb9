import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import type { FunctionEnvironment } from '../functionEnvironment';
import { createRequestHandler } from './requestHandler';

export function createApiFunctions({ getDependencies, allowedOrigins }: FunctionEnvironment): {
  api: HttpsFunction;
} {
  return {
    api: onRequest(
      {
        cors: allowedOrigins,
        memory: '1GiB',
        timeoutSeconds: 120,
        concurrency: 40,
        maxInstances: 20,
      },
      createRequestHandler(getDependencies),
    ),
  };
}
