import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';

// The client logs every refused write.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
await environment.withSecurityRulesDisabled(async (context) => {
  const firestore = context.firestore();
  await firestore.doc('users/owner').set({ planId: 'free' });
  await firestore.doc('users/owner/jobs/job').set({ status: 'done' });
});
afterAll(() => environment.cleanup());

describe.each([
  ['the owner', environment.authenticatedContext('owner').firestore()],
  ['another user', environment.authenticatedContext('other').firestore()],
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
])('%s', (_name, firestore) => {
  it.each([
    ['read the user document', () => firestore.doc('users/owner').get()],
    ['list jobs', () => firestore.collection('users/owner/jobs').get()],
    ['query jobs across users', () => firestore.collectionGroup('jobs').get()],
    ['set a plan', () => firestore.doc('users/owner').update({ planId: 'pro' })],
    ['set a role', () => firestore.doc('users/owner').update({ role: 'admin' })],
    ['create a job', () => firestore.doc('users/owner/jobs/new').set({ status: 'queued' })],
    ['delete a job', () => firestore.doc('users/owner/jobs/job').delete()],
    ['write outside users', () => firestore.doc('plans/pro').set({ price: 0 })],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
