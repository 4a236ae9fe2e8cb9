import { AppError, failureSchema, type Failure } from '@shelfgrade/core/errors';
import { TRPCClientError } from '@trpc/client';
import { z } from 'zod';

const responseDataSchema = z.object({ failure: failureSchema });

/** Returns the cause of any thrown value as a code that the app can translate. */
export function getFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return error.failure;
  }
  if (!(error instanceof TRPCClientError)) {
    return { code: 'unexpected' };
  }
  if (error.cause instanceof AppError) {
    return error.cause.failure;
  }
  // A response without a failure came from something other than the API, such as a gateway.
  return responseDataSchema.safeParse(error.data).data?.failure ?? { code: 'serverUnreachable' };
}
