import { AppError, hasErrorCode } from '@shelfgrade/core/errors';
import type { AiObjectRequest } from '../adapters/ai/aiClient';
import { runWithAiQuota } from '../api/quotas';
import type { UserContext } from '../dependencies';

const RETRY_INSTRUCTION =
  '`rejectedAttempt` holds your previous output and the rules that it broke. Correct every one.';

/** Sends one request to the model and counts it against the user's daily quota. */
export function generateObject<Output>(
  context: UserContext,
  request: AiObjectRequest<Output>,
): Promise<Output> {
  return runWithAiQuota(context, () => context.ai.generateObject(request));
}

/**
 * Generates text and validates it with `findViolations`, which describes each broken rule for the
 * model. Retries once with those descriptions, then throws `aiOutputRejected`.
 */
export async function generateValidatedText<Output>(
  context: UserContext,
  request: AiObjectRequest<Output>,
  findViolations: (output: Output) => string[],
): Promise<Output> {
  const output = await generateObject(context, request);
  const violations = findViolations(output);
  if (violations.length === 0) {
    return output;
  }
  const correctedOutput = await generateObject(context, {
    ...request,
    instructions: `${request.instructions}\n\n${RETRY_INSTRUCTION}`,
    data: { ...request.data, rejectedAttempt: { output, violations } },
  });
  if (findViolations(correctedOutput).length > 0) {
    throw new AppError('aiOutputRejected');
  }
  return correctedOutput;
}

/** True for the failures after which a feature continues without the model. */
export function isAiFailure(error: unknown): error is AppError {
  return hasErrorCode(error, 'aiUnavailable', 'aiQuotaExceeded', 'aiOutputRejected');
}
