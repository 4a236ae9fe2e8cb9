import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { FunctionEnvironment } from '../functionEnvironment';
import { finishAccountDeletions } from './deleteAccount';

export function createAccountFunctions({
  getDependencies,
}: FunctionEnvironment): Record<string, unknown> {
  return {
    finishAccountDeletions: onSchedule(
      { schedule: 'every 60 minutes', memory: '512MiB', timeoutSeconds: 540, maxInstances: 1 },
      () => finishAccountDeletions(getDependencies()),
    ),
  };
}
