import {
  academyProgressSchema,
  INITIAL_PROGRESS,
  type AcademyProgress,
} from '@shelfgrade/core/academy';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';

export function getProgressReference(context: UserContext): DocumentReference {
  return getUserCollection(context, 'academy').doc('progress');
}

export function parseProgress(snapshot: DocumentSnapshot): AcademyProgress {
  return academyProgressSchema.parse(snapshot.data() ?? INITIAL_PROGRESS);
}
