import { AppError, type Failure } from '@shelfgrade/core/errors';
import { initTRPC, TRPCError } from '@trpc/server';
import { ZodError } from 'zod';
import type { AuthenticatedContext } from './authenticate';

export interface RequestContext {
  authenticate: () => Promise<AuthenticatedContext>;
}

/** Names the exceeded length limit where that is why `error` rejected an input. */
export function createInputError(error: ZodError): AppError {
  const [issue] = error.issues;
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    return new AppError('textTooLong', { limit: Number(issue.maximum) });
  }
  return new AppError('invalidInput', undefined, { cause: error });
}

export function getFailure({ cause, code }: TRPCError): Failure {
  if (cause instanceof AppError) {
    return cause.failure;
  }
  if (code === 'BAD_REQUEST' && cause instanceof ZodError) {
    return createInputError(cause).failure;
  }
  return { code: 'unexpected' };
}

const trpc = initTRPC.context<RequestContext>().create({
  // The response carries the failure alone: no stack trace and no internal message.
  errorFormatter: ({ shape, error }) => {
    const failure = getFailure(error);
    return {
      code: shape.code,
      message: failure.code,
      data: { httpStatus: shape.data.httpStatus, failure },
    };
  },
});

export const createRouter = trpc.router;

/** The base of every procedure. There is no unauthenticated one. */
export const procedure = trpc.procedure
  .use(async ({ next }) => {
    const result = await next();
    if (!result.ok && result.error.cause instanceof AppError) {
      const { cause } = result.error;
      const code = cause.failure.code === 'signedOut' ? 'UNAUTHORIZED' : 'UNPROCESSABLE_CONTENT';
      throw new TRPCError({ code, cause });
    }
    return result;
  })
  .use(async ({ ctx, next }) => next({ ctx: await ctx.authenticate() }));
