import { createHash } from 'node:crypto';
import { applyAcademyAction, type AcademyAction } from '@shelfgrade/core/academy';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { getProgressReference, parseProgress } from './progressStore';

/** Awards an action's points, badges and challenge progress, once for each type and key. */
export function recordAcademyAction(context: UserContext, action: AcademyAction): Promise<void> {
  // A key may hold characters that a document ID cannot.
  const keyHash = createHash('sha256').update(action.key).digest('hex');
  const actionReference = getUserCollection(context, 'academyActions').doc(
    `${action.type}-${keyHash}`,
  );
  const progressReference = getProgressReference(context);

  return runUserTransaction(context, async (transaction) => {
    const [actionSnapshot, progressSnapshot] = await Promise.all([
      transaction.get(actionReference),
      transaction.get(progressReference),
    ]);
    if (actionSnapshot.exists) {
      return;
    }
    const nowMs = context.getNowMs();
    transaction.create(actionReference, { createdAtMs: nowMs });
    transaction.set(
      progressReference,
      applyAcademyAction(parseProgress(progressSnapshot), action, nowMs),
    );
  });
}
