import {
  checkedProductSchema,
  checkEntrySchema,
  type CheckedProduct,
  type CheckEntry,
} from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { deleteJob, getJobCollection, parseJob } from '../jobs/jobStore';
import { deleteBasis } from './auditBases';

/** Deleted documents count towards a transaction's 10 MiB, and a check has up to 2 MB. */
const DELETE_BATCH_SIZE = 4;

type ProductCursor = Pick<CheckedProduct, 'checkedAtMs' | 'productKey'>;

function getProductCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'checkedProducts');
}

function getEntryCollection(context: UserContext, productKey: string): CollectionReference {
  return getProductCollection(context).doc(productKey).collection('checkEntries');
}

/** Returns one page of the user's checked products, most recently checked first. */
export async function listCheckedProducts(
  context: UserContext,
  { pageSize, cursor }: { pageSize: number; cursor?: ProductCursor | null },
): Promise<{ products: CheckedProduct[]; nextCursor: ProductCursor | null }> {
  const query = getProductCollection(context)
    .orderBy('checkedAtMs', 'desc')
    .orderBy('__name__', 'desc')
    .limit(pageSize);
  const { docs } = await (
    cursor ? query.startAfter(cursor.checkedAtMs, cursor.productKey) : query
  ).get();
  const products = docs.map((snapshot) => checkedProductSchema.parse(snapshot.data()));
  const lastProduct = products[pageSize - 1];
  return {
    products,
    nextCursor: lastProduct
      ? { checkedAtMs: lastProduct.checkedAtMs, productKey: lastProduct.productKey }
      : null,
  };
}

/** Returns the latest `entryCount` checks of a product, oldest first. */
export async function listCheckEntries(
  context: UserContext,
  productKey: string,
  entryCount: number,
): Promise<CheckEntry[]> {
  const { docs } = await getEntryCollection(context, productKey)
    .orderBy('checkedAtMs')
    .limitToLast(entryCount)
    .get();
  return docs.map((snapshot) => checkEntrySchema.parse(snapshot.data()));
}

export function writeCheck(
  context: UserContext,
  transaction: Transaction,
  product: CheckedProduct,
  entry: CheckEntry,
): void {
  transaction.set(getProductCollection(context).doc(product.productKey), product);
  transaction.set(getEntryCollection(context, product.productKey).doc(entry.jobId), entry);
}

/** Deletes the oldest checks of a product and, with the last, the product. Returns true while checks remain. */
async function deleteCheckBatch(
  context: UserContext,
  transaction: Transaction,
  productKey: string,
): Promise<boolean> {
  const { docs } = await transaction.get(
    getEntryCollection(context, productKey)
      .orderBy('checkedAtMs')
      .limit(DELETE_BATCH_SIZE + 1)
      .select(),
  );
  if (docs.length === 0) {
    throw new AppError('notFound');
  }
  const entries = docs.slice(0, DELETE_BATCH_SIZE);
  const jobSnapshots = await transaction.getAll(
    ...entries.map(({ id }) => getJobCollection(context).doc(id)),
  );
  for (const job of jobSnapshots.flatMap(
    (snapshot) => parseJob(snapshot, context.getNowMs()) ?? [],
  )) {
    deleteJob(context, transaction, job);
  }
  for (const { ref } of entries) {
    transaction.delete(ref);
  }
  const hasMoreChecks = docs.length > entries.length;
  if (!hasMoreChecks) {
    transaction.delete(getProductCollection(context).doc(productKey));
    deleteBasis(context, transaction, productKey);
  }
  return hasMoreChecks;
}

/** Removes a product from the history, with each of its checks and what the seller typed in for them. */
export async function deleteCheckedProduct(
  context: UserContext,
  productKey: string,
): Promise<void> {
  let hasMoreChecks: boolean;
  do {
    hasMoreChecks = await runUserTransaction(context, (transaction) =>
      deleteCheckBatch(context, transaction, productKey),
    );
  } while (hasMoreChecks);
}
