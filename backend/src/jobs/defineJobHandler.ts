import type { JobContract, JobKind } from '@shelfgrade/core/jobs';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../account/userStore';
import { createInputError } from '../api/trpc';
import type { UserContext } from '../dependencies';

export interface JobContext extends UserContext {
  jobId: string;
  user: User;
  /** Shows the app which step is running. */
  reportStage: (stage: string) => Promise<void>;
}

export interface JobResult<Output> {
  output: Output;
  /** Replaces the subject that the job got from its input. */
  subject?: string;
  /** Writes further documents in the transaction that finishes the job. It must not read. */
  writeRecords?: (transaction: Transaction) => void;
  /** Runs after the result is stored; not for a late result, which is discarded. */
  onStored?: () => Promise<void>;
}

interface JobDefinition<Input, Output> {
  /** Days after which the job, its input and its output expire. Undefined keeps them. */
  retentionDays?: number;
  /** Removes what must not be stored. It runs again on a retry, so it must be idempotent. */
  sanitizeInput?: (input: Input) => Input;
  getSubject: (input: Input) => string;
  /** Throws an AppError to fail the job with a cause that the user is told. */
  run: (context: JobContext, input: Input) => Promise<JobResult<Output>>;
}

export interface JobHandler {
  kind: JobKind;
  retentionDays?: number;
  prepareInput: (rawInput: unknown) => { input: unknown; subject: string };
  run: (context: JobContext, storedInput: unknown) => Promise<JobResult<unknown>>;
}

export function defineJobHandler<Input, Output>(
  contract: JobContract<Input, Output>,
  definition: JobDefinition<NoInfer<Input>, NoInfer<Output>>,
): JobHandler {
  return {
    kind: contract.kind,
    retentionDays: definition.retentionDays,
    prepareInput: (rawInput) => {
      const parsed = contract.inputSchema.safeParse(rawInput);
      if (!parsed.success) {
        throw createInputError(parsed.error);
      }
      const input = definition.sanitizeInput?.(parsed.data) ?? parsed.data;
      return { input, subject: definition.getSubject(input) };
    },
    run: async (context, storedInput) => {
      const result = await definition.run(context, contract.inputSchema.parse(storedInput));
      return { ...result, output: contract.outputSchema.parse(result.output) };
    },
  };
}
