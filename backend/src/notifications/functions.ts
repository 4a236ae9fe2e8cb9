import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { FunctionEnvironment } from '../functionEnvironment';
import { sendDueNotifications } from './sendNotifications';

export function createNotificationFunctions({
  getDependencies,
}: FunctionEnvironment): Record<string, unknown> {
  return {
    sendDueNotifications: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: 300, memory: '512MiB', maxInstances: 2 },
      () => sendDueNotifications(getDependencies()),
    ),
  };
}
