import {
  auditBasisSchema,
  getProductKey,
  listingAdditionsSchema,
  type AuditBasis,
} from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

const COLLECTION_ID = 'auditBases';

/** `listing` is the catalogue's, completed with `additions`. It holds nothing of a seller account. */
const storedBasisSchema = auditBasisSchema.extend({
  asin: z.string(),
  additions: listingAdditionsSchema,
});
type StoredBasis = z.infer<typeof storedBasisSchema>;

function getBasisReference(
  context: UserContext,
  { listing, asin }: { listing: Listing; asin: string },
): DocumentReference {
  return getUserCollection(context, COLLECTION_ID).doc(getProductKey(listing, asin));
}

export async function findStoredBasis(
  context: UserContext,
  product: { listing: Listing; asin: string },
): Promise<StoredBasis | undefined> {
  return storedBasisSchema
    .optional()
    .parse((await getBasisReference(context, product).get()).data());
}

export function storeBasis(context: UserContext, basis: StoredBasis): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.set(getBasisReference(context, basis), basis);
  });
}

export function deleteBasis(
  context: UserContext,
  transaction: Transaction,
  productKey: string,
): void {
  transaction.delete(getUserCollection(context, COLLECTION_ID).doc(productKey));
}

/** Deletes the bases that hold nothing typed in. Those of a linked account list its products. */
export async function deleteBasesWithoutAdditions(context: UserContext): Promise<void> {
  const { docs } = await getUserCollection(context, COLLECTION_ID).select('additions').get();
  const snapshots = docs.filter(
    (snapshot) => Object.keys(listingAdditionsSchema.parse(snapshot.get('additions'))).length === 0,
  );
  const writer = context.firestore.bulkWriter();
  await Promise.all([...snapshots.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** Returns the basis of each of `products` that was checked, by ASIN. They must share a marketplace. */
export async function readAuditBases(
  context: UserContext,
  products: { listing: Listing; asin: string }[],
): Promise<Map<string, AuditBasis>> {
  const references = products.map((product) => getBasisReference(context, product));
  const snapshots = references.length > 0 ? await context.firestore.getAll(...references) : [];
  const bases = snapshots.flatMap(
    (snapshot) => storedBasisSchema.optional().parse(snapshot.data()) ?? [],
  );
  return new Map(bases.map((basis) => [basis.asin, basis]));
}
