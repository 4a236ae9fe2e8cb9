import { z } from 'zod';
import { ERROR_CODES } from './errorCodes';

/** A failure as it is stored and sent. The app translates `code` and fills in `parameters`. */
export const failureSchema = z.object({
  code: z.enum(ERROR_CODES),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Failure = z.infer<typeof failureSchema>;
export type ErrorCode = Failure['code'];

/** An expected failure whose cause the user is told. */
export class AppError extends Error {
  readonly failure: Failure;

  constructor(code: ErrorCode, parameters?: Failure['parameters'], options?: ErrorOptions) {
    super(parameters ? `${code} ${JSON.stringify(parameters)}` : code, options);
    this.name = 'AppError';
    this.failure = { code, parameters };
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.failure.code);
}
