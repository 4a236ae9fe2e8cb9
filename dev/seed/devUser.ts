import { randomUUID } from 'node:crypto';
import { getOrCreateUser } from '@shelfgrade/backend/src/account/userStore';
import { authenticateRequest } from '@shelfgrade/backend/src/api/authenticate';
import { appRouter } from '@shelfgrade/backend/src/api/router';
import type { Dependencies, UserContext } from '@shelfgrade/backend/src/dependencies';
import { runJob } from '@shelfgrade/backend/src/jobs/runJob';
import { isJobFinished, type Job, type JobContract } from '@shelfgrade/core/jobs';
import pWaitFor from 'p-wait-for';
import { z } from 'zod';
import { TEST_PASSWORD } from './testLogins';

/** A signed-up user of the Auth emulator, for the seed and for tests. */
export interface DevUser {
  uid: string;
  email: string;
  idToken: string;
  context: UserContext;
  standInUrl: string;
  /** Calls the router in process with the user's ID token. */
  api: ReturnType<typeof appRouter.createCaller>;
  /** Creates a job and resolves when it has finished. `output` is undefined for a failed job. */
  completeJob: <Input, Output>(
    contract: JobContract<Input, Output>,
    input: Input,
  ) => Promise<{ job: Job; output: Output | undefined }>;
}

const sessionSchema = z.object({ localId: z.string(), idToken: z.string() });

async function requestSession(
  operation: 'signUp' | 'signInWithPassword',
  email: string,
): Promise<z.infer<typeof sessionSchema>> {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${operation}?key=dev`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
    },
  );
  return sessionSchema.parse(await response.json());
}

export async function createDevUser(
  dependencies: Dependencies,
  standInUrl: string,
  email = `user-${randomUUID().slice(0, 8)}@shelfgrade.test`,
): Promise<DevUser> {
  await requestSession('signUp', email);
  // The emulator's sign-up reads the clock twice. Across a second boundary its token counts as revoked.
  const { localId: uid, idToken } = await requestSession('signInWithPassword', email);
  const context = { ...dependencies, uid };
  await getOrCreateUser(context, email);
  const api = appRouter.createCaller({
    authenticate: () => authenticateRequest(dependencies, `Bearer ${idToken}`),
  });

  return {
    uid,
    email,
    idToken,
    context,
    standInUrl,
    api,
    completeJob: async (contract, input) => {
      const { id: jobId } = await api.createJob({
        requestId: randomUUID(),
        kind: contract.kind,
        input,
      });
      await runJob(context, jobId);
      // The Functions emulator's worker, where one runs, may have claimed the job first.
      await pWaitFor(async () => isJobFinished((await api.getJob({ jobId })).job), {
        interval: 100,
      });
      const { job, output } = await api.getJob({ jobId });
      return {
        job,
        output: job.status === 'done' ? contract.outputSchema.parse(output) : undefined,
      };
    },
  };
}
