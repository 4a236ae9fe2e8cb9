import pRetry from 'p-retry';

const RETRY_COUNT = 3;

export interface RetryOptions {
  /** The limit of one attempt, response body included. */
  timeoutMs: number;
  /** The first back-off delay; each later one doubles. */
  retryDelayMs: number;
}

export interface TextResponse {
  status: number;
  body: string;
}

/** Sends a request, backing off after a network failure, a timeout, 429 or 5xx. */
export function sendRequest(
  url: URL,
  request: RequestInit,
  options: RetryOptions & { waitForRateLimit?: () => Promise<void> },
): Promise<TextResponse> {
  return pRetry(
    async () => {
      await options.waitForRateLimit?.();
      const response = await fetch(url, {
        ...request,
        redirect: 'error',
        signal: AbortSignal.timeout(options.timeoutMs),
      });
      const body = await response.text();
      if (response.status === 429 || response.status >= 500) {
        throw new Error(`${url.pathname} returned status ${response.status}`);
      }
      return { status: response.status, body };
    },
    {
      retries: RETRY_COUNT,
      minTimeout: options.retryDelayMs,
      randomize: true,
      maxRetryTime: 2 * options.timeoutMs,
    },
  );
}
