import { DAY_MS } from '@shelfgrade/core/time';
import { AppError } from '@shelfgrade/core/errors';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

const RETENTION_DAYS = 30;
const MAX_CHUNK_REVIEW_COUNT = 200;
/** Firestore limits a document to 1 MiB. */
const MAX_CHUNK_BYTES = 900_000;

const chunkSchema = z.object({ json: z.string(), isLast: z.boolean() });

/** A list of reviews that is split over documents named `ID-INDEX`. */
export interface ReviewSet {
  collection: CollectionReference;
  id: string;
}

/** The reviews that wait for their job. They expire unless the job succeeds first. */
export function getUploadSet(context: UserContext, uploadId: string): ReviewSet {
  return { collection: getUserCollection(context, 'reviewUploads'), id: uploadId };
}

/** The reviews of a saved analysis, with their highlights. */
export function getAnalysisSet(context: UserContext, jobId: string): ReviewSet {
  return { collection: getUserCollection(context, 'analysisReviews'), id: jobId };
}

function splitIntoChunks(reviews: object[]): string[][] {
  const chunks: string[][] = [];
  let chunkBytes = 0;
  for (const json of reviews.map((review) => JSON.stringify(review))) {
    const chunk = chunks.at(-1);
    const reviewBytes = Buffer.byteLength(json);
    if (
      chunk &&
      chunk.length < MAX_CHUNK_REVIEW_COUNT &&
      chunkBytes + reviewBytes <= MAX_CHUNK_BYTES
    ) {
      chunk.push(json);
      chunkBytes += reviewBytes;
    } else {
      chunks.push([json]);
      chunkBytes = reviewBytes;
    }
  }
  return chunks;
}

/**
 * Returns the chunks' references. Each chunk has its own transaction, because a set can exceed the
 * size limit of one. The chunks expire, so an interrupted call leaves nothing behind.
 */
export function storeReviewSet(
  context: UserContext,
  { collection, id }: ReviewSet,
  reviews: object[],
): Promise<DocumentReference[]> {
  const expiresAt = new Date(context.getNowMs() + RETENTION_DAYS * DAY_MS);
  return Promise.all(
    splitIntoChunks(reviews).map((chunk, chunkIndex, chunks) =>
      runUserTransaction(context, (transaction) => {
        const reference = collection.doc(`${id}-${chunkIndex}`);
        transaction.set(reference, {
          setId: id,
          json: `[${chunk.join(',')}]`,
          isLast: chunkIndex === chunks.length - 1,
          expiresAt,
        });
        return reference;
      }),
    ),
  );
}

/**
 * Reads chunks from `firstChunkIndex` until `minCount` reviews match or the set ends. Throws
 * `notFound` for a set that was deleted or has expired.
 */
export async function readReviewSet<Item>(
  { collection, id }: ReviewSet,
  itemSchema: z.ZodType<Item>,
  {
    firstChunkIndex = 0,
    minCount = Infinity,
    isMatch = () => true,
  }: { firstChunkIndex?: number; minCount?: number; isMatch?: (review: Item) => boolean } = {},
): Promise<{ reviews: Item[]; nextCursor: number | null }> {
  const reviews: Item[] = [];
  let chunkIndex: number | null = firstChunkIndex;
  while (chunkIndex !== null && reviews.length < minCount) {
    const snapshot = await collection.doc(`${id}-${chunkIndex}`).get();
    if (!snapshot.exists) {
      throw new AppError('notFound');
    }
    const { json, isLast } = chunkSchema.parse(snapshot.data());
    reviews.push(...z.array(itemSchema).parse(JSON.parse(json)).filter(isMatch));
    chunkIndex = isLast ? null : chunkIndex + 1;
  }
  return { reviews, nextCursor: chunkIndex };
}

export async function listChunkReferences(
  { collection, id }: ReviewSet,
  transaction?: Transaction,
): Promise<DocumentReference[]> {
  const query = collection.where('setId', '==', id).select();
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map(({ ref }) => ref);
}
