import type { AppRouter } from '@shelfgrade/backend/src/api/router';
import { AppError } from '@shelfgrade/core/errors';
import { onlineManager } from '@tanstack/react-query';
import {
  createTRPCClient,
  httpBatchLink,
  httpLink,
  splitLink,
  type TRPCClient,
} from '@trpc/client';
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';

const QUERY_TIMEOUT_MS = 30_000;
/** A mutation may wait for a model, so it gets as long as the `api` function does. */
const MUTATION_TIMEOUT_MS = 120_000;

export type ApiClient = TRPCClient<AppRouter>;
export type ApiInputs = inferRouterInputs<AppRouter>;
export type ApiOutputs = inferRouterOutputs<AppRouter>;

function createFetch(
  timeoutMs: number,
): (url: RequestInfo | URL, request?: RequestInit) => Promise<Response> {
  return async (url, request) => {
    if (!onlineManager.isOnline()) {
      throw new AppError('offline');
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await fetch(url, { ...request, signal: controller.signal });
    } catch (error) {
      throw new AppError(onlineManager.isOnline() ? 'serverUnreachable' : 'offline', undefined, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Queries made in the same tick share one request. Each mutation has its own. */
export function createApiClient(url: string, getIdToken: () => Promise<string>): ApiClient {
  const headers = async (): Promise<Record<string, string>> => ({
    authorization: `Bearer ${await getIdToken()}`,
  });
  return createTRPCClient<AppRouter>({
    links: [
      splitLink({
        condition: (operation) => operation.type === 'query',
        true: httpBatchLink({
          url,
          headers,
          methodOverride: 'POST',
          fetch: createFetch(QUERY_TIMEOUT_MS),
        }),
        false: httpLink({ url, headers, fetch: createFetch(MUTATION_TIMEOUT_MS) }),
      }),
    ],
  });
}
