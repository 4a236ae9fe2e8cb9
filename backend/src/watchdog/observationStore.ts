import { observationSchema, type Observation } from '@shelfgrade/core/watchdog';
import type { CollectionReference, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import type { UserContext } from '../dependencies';
import { getWatchStateReference } from './watchState';

/** About 200 KB: one document for most sellers, and well under Firestore's 1 MiB. */
const OBSERVATIONS_PER_DOCUMENT = 2_000;

export function getObservationCollection(context: UserContext): CollectionReference {
  return getWatchStateReference(context).collection('observations');
}

export function parseObservations({ docs }: QuerySnapshot): Observation[] {
  return docs.flatMap((snapshot) =>
    z.array(observationSchema).parse(JSON.parse(z.string().parse(snapshot.get('json')))),
  );
}

/** Writes only the documents that differ from `stored`. */
export function writeObservations(
  context: UserContext,
  transaction: Transaction,
  stored: QuerySnapshot,
  observations: Observation[],
): void {
  // Parsing puts the keys in the schema's order, so equal observations have equal JSON.
  const chunks = splitIntoBatches(
    z.array(observationSchema).parse(observations),
    OBSERVATIONS_PER_DOCUMENT,
  );
  chunks.forEach((chunk, index) => {
    const json = JSON.stringify(chunk);
    if (json !== stored.docs[index]?.get('json')) {
      transaction.set(getObservationCollection(context).doc(String(index).padStart(3, '0')), {
        json,
      });
    }
  });
  for (const { ref } of stored.docs.slice(chunks.length)) {
    transaction.delete(ref);
  }
}
