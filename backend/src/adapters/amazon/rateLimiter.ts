import pThrottle from 'p-throttle';

export interface RateLimit {
  requestsPerSecond: number;
  burst: number;
}

/** Resolves when the next request may be sent. */
export type RateLimiter = () => Promise<void>;

/** Allows `burst` requests in any window of the time that Amazon's bucket takes to refill. */
export function createRateLimiter({ requestsPerSecond, burst }: RateLimit): RateLimiter {
  const throttle = pThrottle({
    limit: burst,
    interval: (burst / requestsPerSecond) * 1000,
    strict: true,
  });
  return throttle(() => Promise.resolve());
}
