import { trackedTermSchema } from '@shelfgrade/core/alerts';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { UserContext } from '../dependencies';
import { getWatchdogCollection } from './watchState';

/** All of a seller's tracked terms are one document, so that a run reads them once. */
const termListSchema = z.object({
  terms: z.array(trackedTermSchema),
  /** True once the top sellers' main terms were added, so that a removed one stays removed. */
  hasMainTerms: z.boolean(),
});
type TermList = z.infer<typeof termListSchema>;

export function getTermListReference(context: UserContext): DocumentReference {
  return getWatchdogCollection(context).doc('trackedTerms');
}

export function parseTermList(snapshot: DocumentSnapshot): TermList {
  return termListSchema.parse(snapshot.data() ?? { terms: [], hasMainTerms: false });
}

export async function getTermList(context: UserContext): Promise<TermList> {
  return parseTermList(await getTermListReference(context).get());
}
