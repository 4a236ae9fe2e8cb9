import { createFirestore } from '@shelfgrade/backend/src/adapters/firestore';
import type { App } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

/** The SDK retries a transaction that Firestore closed, but does not know the emulator's wording. */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

export function createDevFirestore(app: App): Firestore {
  const firestore = createFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    pRetry(() => runTransaction(update, options), {
      retries: 4,
      minTimeout: 100,
      shouldRetry: ({ error }) => error.message.includes(CLOSED_TRANSACTION_MESSAGE),
    });
  return firestore;
}
