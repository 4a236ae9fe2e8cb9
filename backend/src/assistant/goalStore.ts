import {
  goalInputSchema,
  MAX_GOAL_COUNT,
  measureGoal,
  type Goal,
  type GoalInput,
} from '@shelfgrade/core/assistant';
import { AppError } from '@shelfgrade/core/errors';
import type { MarketplaceSales } from '@shelfgrade/core/seller';
import type { CollectionReference } from 'firebase-admin/firestore';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

function getGoalCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'goals');
}

/** Returns the goals, oldest first, with their progress in `sales`. */
export async function listGoals(context: UserContext, sales: MarketplaceSales[]): Promise<Goal[]> {
  const { docs } = await getGoalCollection(context).orderBy('createdAtMs').get();
  return docs.map((snapshot) => {
    const goal = goalInputSchema.parse(snapshot.get('goal'));
    return { id: snapshot.id, ...goal, ...measureGoal(goal, sales) };
  });
}

/** Creates the goal, or replaces the one that has `goalId`. */
export function saveGoal(context: UserContext, goalId: string, goal: GoalInput): Promise<void> {
  const collection = getGoalCollection(context);
  return runUserTransaction(context, async (transaction) => {
    const { docs } = await transaction.get(collection.select());
    if (docs.some(({ id }) => id === goalId)) {
      transaction.update(collection.doc(goalId), { goal });
      return;
    }
    if (docs.length >= MAX_GOAL_COUNT) {
      throw new AppError('tooManyGoals', { limit: MAX_GOAL_COUNT });
    }
    transaction.set(collection.doc(goalId), { goal, createdAtMs: context.getNowMs() });
  });
}

export function deleteGoal(context: UserContext, goalId: string): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.delete(getGoalCollection(context).doc(goalId));
  });
}
