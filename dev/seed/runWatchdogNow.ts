import type { UserContext } from '@shelfgrade/backend/src/dependencies';
import { sendUserNotifications } from '@shelfgrade/backend/src/notifications/sendNotifications';
import { runWatchdog } from '@shelfgrade/backend/src/watchdog/runWatchdog';

/** Does at once what the schedules do over time: searches every term, confirms a Buy Box loss and sends the pushes. */
export async function runWatchdogNow(context: UserContext): Promise<void> {
  await runWatchdog(context, { isEveryTermDue: true });
  await runWatchdog(context);
  await sendUserNotifications(context);
}
