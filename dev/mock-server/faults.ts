import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Context, MiddlewareHandler } from 'hono';
import { z } from 'zod';

const SLOW_DELAY_MS = 3_000;

export const serviceNameSchema = z.enum(['amazon', 'ai', 'push']);
export const faultModeSchema = z.enum([
  'slow',
  'error',
  'throttle',
  'forbidden',
  'stall',
  'malformed',
]);

export const faultSchema = z.object({
  service: serviceNameSchema,
  mode: faultModeSchema,
  /** Limits the fault to requests whose URL contains this text. */
  urlPart: z.string().optional(),
  /** Limits the fault to this many requests. */
  requestCount: z.number().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

export function respondWithError(
  context: Context,
  status: 400 | 403 | 404 | 429 | 500,
  code: string,
  message: string,
  details?: string,
): Response {
  return context.json({ errors: [{ code, message, details }] }, status);
}

/** Answers the requests that match an entry of `faults` as that entry describes. */
export function injectFaults(faults: Fault[]): MiddlewareHandler {
  return async (context, next) => {
    const fault = faults.find(
      ({ service, urlPart = '', requestCount }) =>
        context.req.path.startsWith(`/${service}/`) &&
        context.req.url.includes(urlPart) &&
        requestCount !== 0,
    );
    if (fault?.requestCount !== undefined) {
      fault.requestCount -= 1;
    }
    switch (fault?.mode) {
      case undefined:
        return next();
      case 'slow':
        await delay(SLOW_DELAY_MS);
        return next();
      case 'error':
        return respondWithError(
          context,
          500,
          'InternalFailure',
          'We encountered an internal error.',
        );
      case 'throttle':
        return respondWithError(context, 429, 'QuotaExceeded', 'You exceeded your quota.');
      case 'forbidden':
        return respondWithError(
          context,
          403,
          'Unauthorized',
          'Access to requested resource is denied.',
        );
      case 'malformed':
        return context.body('{"truncated": ', 200, { 'content-type': 'application/json' });
      case 'stall':
        await once(context.req.raw.signal, 'abort');
        return context.body(null, 504);
    }
  };
}
