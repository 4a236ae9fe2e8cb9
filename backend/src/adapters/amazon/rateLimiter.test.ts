import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRateLimiter } from './rateLimiter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([
  [999, 2],
  [1_999, 4],
  [2_999, 6],
])(
  'within %i ms releases %i requests at 2 a second with a burst of 2',
  async (elapsedMs, expectedCount) => {
    const waitForRateLimit = createRateLimiter({ requestsPerSecond: 2, burst: 2 });
    const sendRequest = vi.fn();
    for (let index = 0; index < 10; index += 1) {
      void waitForRateLimit().then(sendRequest);
    }

    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  },
);
