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

/** Removes a product from the history, with each of its checks. */
export function deleteCheckedProduct(context: UserContext, productKey: string): Promise<void> {
  return runUserTransaction(context, async (transaction) => {
    const entries = await transaction.get(getEntryCollection(context, productKey).select());
    if (entries.empty) {
      throw new AppError('notFound');
    }
    const jobSnapshots = await transaction.getAll(
      ...entries.docs.map(({ id }) => getJobCollection(context).doc(id)),
    );
    for (const job of jobSnapshots.flatMap(
      (snapshot) => parseJob(snapshot, context.getNowMs()) ?? [],
    )) {
      deleteJob(context, transaction, job);
    }
    for (const { ref } of entries.docs) {
      transaction.delete(ref);
    }
    transaction.delete(getProductCollection(context).doc(productKey));
  });
}
