import { randomUUID } from 'node:crypto';
import type { ChatMessage, GoalInput } from '@shelfgrade/core/assistant';
import type { Language } from '@shelfgrade/core/marketplaces';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { DevUser } from './devUser';

const GOALS: (GoalInput & { remainingDayCount: number })[] = [
  {
    text: 'Grow in Germany',
    metric: 'revenue',
    marketplace: 'DE',
    targetValue: 32_000,
    remainingDayCount: 80,
  },
  {
    text: 'Bring five listings to a score of 90',
    metric: 'manual',
    targetValue: 5,
    manualValue: 2,
    remainingDayCount: 21,
  },
];

/** Sends one chat message and returns the reply. */
export async function askAssistant(
  user: DevUser,
  text: string,
  language: Language = 'en',
): Promise<ChatMessage> {
  return (await user.api.sendChatMessage({ requestId: randomUUID(), text, language })).reply;
}

/** The thread stays empty, so that the orb wakes at its full size. */
export async function seedAssistant(user: DevUser): Promise<void> {
  for (const { remainingDayCount, ...goal } of GOALS) {
    const dueDate = lightFormat(addDays(user.context.getNowMs(), remainingDayCount), 'yyyy-MM-dd');
    await user.api.saveGoal({ goalId: randomUUID(), goal: { ...goal, dueDate } });
  }
}
