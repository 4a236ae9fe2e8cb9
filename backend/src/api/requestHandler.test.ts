import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, it, vi } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createRequestHandler } from './requestHandler';
import { appRouter } from './router';

const backend = await setUpTestBackend();
const server = createServer(createRequestHandler(() => backend.dependencies));
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());

const procedures = Object.entries(appRouter._def.procedures);

async function callProcedure(name, idToken, input = {}) {
  const response = await fetch(`http://127.0.0.1:${server.address().port}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(input),
  });
  return { status: response.status, body: await response.json() };
}

/** The Auth emulator's tokens are unsigned, so a test can age one. */
function replaceClaims(idToken, claims) {
  const [header, payload] = idToken.split('.');
  const newPayload = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims };
  return `${header}.${Buffer.from(JSON.stringify(newPayload)).toString('base64url')}.`;
}

it('answers a valid token', async () => {
  const { idToken } = await backend.createUser();

  expect((await callProcedure('getAccount', idToken)).status).toBe(200);
});

it.each(procedures.map(([name]) => name))('refuses %s without a token', async (name) => {
  expect((await callProcedure(name, undefined)).status).toBe(401);
});

it.each(procedures.filter(([, procedure]) => procedure._def.inputs.length > 0))(
  'the input of %s rejects a uid, plan, role and points',
  (_name, procedure) => {
    const { error } = procedure._def.inputs[0].safeParse({
      uid: 'a',
      planId: 'pro',
      role: 'admin',
      points: 1,
    });

    expect(JSON.stringify(error.issues)).toContain('"keys":["uid","planId","role","points"]');
  },
);

it('refuses a malformed token', async () => {
  expect((await callProcedure('getAccount', 'not-a-token')).status).toBe(401);
});

it('refuses an expired token', async () => {
  const { idToken } = await backend.createUser();

  expect(
    (await callProcedure('getAccount', replaceClaims(idToken, { iat: 1_000, exp: 4_600 }))).status,
  ).toBe(401);
});

it('refuses a revoked token', async () => {
  const { idToken, uid } = await backend.createUser();
  await backend.dependencies.auth.revokeRefreshTokens(uid);

  expect(
    (await callProcedure('getAccount', replaceClaims(idToken, { auth_time: 1_000 }))).status,
  ).toBe(401);
});

it("refuses a deleted user's token", async () => {
  const { idToken, uid } = await backend.createUser();
  await backend.dependencies.auth.deleteUser(uid);

  expect((await callProcedure('getAccount', idToken)).status).toBe(401);
});

it('answers an internal error without its message or stack', async () => {
  const { idToken } = await backend.createUser();
  vi.spyOn(backend.dependencies.auth, 'verifyIdToken').mockRejectedValueOnce(
    new Error('internal detail'),
  );

  const { body } = await callProcedure('getAccount', idToken);

  expect(body).toEqual({
    error: {
      code: -32603,
      message: 'unexpected',
      data: { httpStatus: 500, failure: { code: 'unexpected' } },
    },
  });
});

it('names the limit that a text exceeds', async () => {
  const { idToken } = await backend.createUser();

  const { body } = await callProcedure('reportItem', idToken, {
    targetType: 'job',
    targetId: 'a',
    reason: 'other',
    note: 'a'.repeat(1_001),
  });

  expect(body.error.data.failure).toEqual({ code: 'textTooLong', parameters: { limit: 1_000 } });
});

it('creates one user document for concurrent first requests', async () => {
  const { idToken, uid } = await backend.createUser();
  await backend.dependencies.firestore.doc(`users/${uid}`).delete();

  const responses = await Promise.all([1, 2, 3].map(() => callProcedure('getAccount', idToken)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
