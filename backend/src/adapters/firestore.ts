import type { App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Returns the app's Firestore client, which omits undefined fields. Call it once per app. */
export function createFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}
