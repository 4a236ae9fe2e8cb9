import { vi } from 'vitest';

/** Firestore's limit, which the emulator does not apply to the size of deleted documents. */
export const MAX_TRANSACTION_BYTES = 10 * 2 ** 20;

/** Returns the most bytes that one transaction of `action` sets and deletes. */
export async function measureLargestTransaction(firestore, action) {
  const byteCounts = [];
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = vi.spyOn(firestore, 'runTransaction').mockImplementation((update, options) =>
    runTransaction(async (transaction) => {
      const setSpy = vi.spyOn(transaction, 'set');
      const deleteSpy = vi.spyOn(transaction, 'delete');
      const result = await update(transaction);
      const documents = await Promise.all([
        ...setSpy.mock.calls.map(([, data]) => data),
        ...deleteSpy.mock.calls.map(async ([reference]) => (await reference.get()).data()),
      ]);
      byteCounts.push(Buffer.byteLength(JSON.stringify(documents)));
      return result;
    }, options),
  );
  await action().finally(() => spy.mockRestore());
  return byteCounts.reduce((first, second) => Math.max(first, second));
}
