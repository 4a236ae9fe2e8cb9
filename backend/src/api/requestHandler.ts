import type { RequestListener } from 'node:http';
import { createHTTPHandler } from '@trpc/server/adapters/standalone';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../dependencies';
import { authenticateRequest, type AuthenticatedContext } from './authenticate';
import { appRouter } from './router';
import { getFailure } from './trpc';

export function createRequestHandler(getDependencies: () => Dependencies): RequestListener {
  return createHTTPHandler({
    router: appRouter,
    // Queries are sent by POST, which keeps users' text out of URLs and request logs.
    allowMethodOverride: true,
    createContext: ({ req }) => {
      // The calls of one batch share one token verification.
      let authentication: Promise<AuthenticatedContext> | undefined;
      return {
        authenticate: () =>
          (authentication ??= authenticateRequest(getDependencies(), req.headers.authorization)),
      };
    },
    onError: ({ error, path }) => {
      if (getFailure(error).code === 'unexpected') {
        logger.error(`procedure ${path} failed`, error);
      }
    },
  });
}
