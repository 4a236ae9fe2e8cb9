import { costSchema, type UnitCostKey } from '@shelfgrade/core/fees';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

function getUnitCostReference(
  context: UserContext,
  { sku, currency }: UnitCostKey,
): DocumentReference {
  // A SKU may contain slashes, which a document ID must not.
  const documentId = `${currency}-${Buffer.from(sku).toString('base64url')}`;
  return getUserCollection(context, 'unitCosts').doc(documentId);
}

/** Returns the unit cost of each key, in order; undefined where the seller has stored none. */
export async function getUnitCosts(
  context: UserContext,
  keys: UnitCostKey[],
): Promise<(number | undefined)[]> {
  if (keys.length === 0) {
    return [];
  }
  const snapshots = await context.firestore.getAll(
    ...keys.map((key) => getUnitCostReference(context, key)),
  );
  return snapshots.map((snapshot) => costSchema.optional().parse(snapshot.get('unitCost')));
}

export function setUnitCost(
  context: UserContext,
  key: UnitCostKey,
  unitCost: number,
): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.set(getUnitCostReference(context, key), { ...key, unitCost });
  });
}
