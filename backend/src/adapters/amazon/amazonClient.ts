import { AppError, hasErrorCode } from '@shelfgrade/core/errors';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { RateLimit, RateLimiter } from './rateLimiter';
import { sendRequest, type TextResponse } from './sendRequest';
import { createTokenClient, type TokenClient, type TokenClientOptions } from './tokenClient';

const USER_AGENT = 'Shelfgrade/1.0 (Language=TypeScript)';
const REJECTED_ACCESS_TOKEN_PATTERN = /access token.{0,40}(expired|revoked)/i;

/** The grant under which a request is sent. */
export interface AmazonAccess {
  refreshToken: string;
  /** Runs when Amazon answers `invalid_grant`, before `sellerLinkExpired` is thrown. */
  onInvalidGrant: () => Promise<void>;
}

export interface AmazonOperation extends RateLimit {
  name: string;
  method: 'GET' | 'POST' | 'PATCH';
}

export interface AmazonRequest<Body> {
  operation: AmazonOperation;
  /** The path, with each variable segment already percent-encoded. */
  path: string;
  /** Arrays are comma-joined and undefined values are omitted. */
  query?: Record<string, string | number | readonly string[] | undefined>;
  body?: unknown;
  responseSchema: z.ZodType<Body>;
}

export interface AmazonClient {
  /**
   * Returns the parsed body, or undefined for status 204 and 404.
   * Throws `sellerLinkExpired` for `invalid_grant` and `amazonUnavailable` for any other failure.
   */
  callOperation: <Body>(
    access: AmazonAccess,
    request: AmazonRequest<Body>,
  ) => Promise<Body | undefined>;
  exchangeAuthorizationCode: TokenClient['exchangeAuthorizationCode'];
}

export interface AmazonClientOptions extends TokenClientOptions {
  apiUrl: string;
  createRateLimiter: (rateLimit: RateLimit) => RateLimiter;
}

export function createAmazonClient(options: AmazonClientOptions): AmazonClient {
  const tokenClient = createTokenClient(options);
  // Amazon limits each operation per seller.
  const rateLimiters = new LRUCache<string, RateLimiter, RateLimit>({
    max: 20_000,
    memoMethod: (_key, _staleLimiter, { context }) => options.createRateLimiter(context),
  });

  async function sendAuthorizedRequest(
    { refreshToken }: AmazonAccess,
    request: AmazonRequest<unknown>,
    tokenOptions: { forceRefresh: boolean },
  ): Promise<TextResponse> {
    const { operation } = request;
    const headers = {
      'content-type': 'application/json',
      'user-agent': USER_AGENT,
      'x-amz-access-token': await tokenClient.getAccessToken(refreshToken, tokenOptions),
    };
    const waitForRateLimit = rateLimiters.memo(`${operation.name} ${refreshToken}`, {
      context: operation,
    });
    return sendRequest(
      buildUrl(options.apiUrl, request),
      { method: operation.method, headers, body: JSON.stringify(request.body) },
      { ...options, waitForRateLimit },
    );
  }

  async function requestBody<Body>(
    access: AmazonAccess,
    request: AmazonRequest<Body>,
  ): Promise<Body | undefined> {
    let response = await sendAuthorizedRequest(access, request, { forceRefresh: false });
    if (response.status === 403 && REJECTED_ACCESS_TOKEN_PATTERN.test(response.body)) {
      response = await sendAuthorizedRequest(access, request, { forceRefresh: true });
    }
    if (response.status === 204 || response.status === 404) {
      return undefined;
    }
    if (response.status >= 400) {
      throw new Error(`status ${response.status}: ${response.body.slice(0, 500)}`);
    }
    return request.responseSchema.parse(JSON.parse(response.body));
  }

  return {
    exchangeAuthorizationCode: tokenClient.exchangeAuthorizationCode,
    callOperation: async (access, request) => {
      try {
        return await requestBody(access, request);
      } catch (error) {
        if (hasErrorCode(error, 'sellerLinkExpired')) {
          await access.onInvalidGrant();
          throw error;
        }
        logger.error(`Amazon operation ${request.operation.name} failed: ${String(error)}`);
        throw new AppError('amazonUnavailable', undefined, { cause: error });
      }
    },
  };
}

function buildUrl(apiUrl: string, { path, query = {} }: AmazonRequest<unknown>): URL {
  const url = new URL(apiUrl + path);
  url.search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return url;
}
