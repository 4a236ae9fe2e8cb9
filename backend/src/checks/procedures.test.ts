import { randomUUID } from 'node:crypto';
import { listingCheckContract } from '@shelfgrade/core/checks';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import {
  MAX_TRANSACTION_BYTES,
  measureLargestTransaction,
} from '../../../tests/support/measureLargestTransaction';
import { listCheckedProducts } from './checkedProducts';

const backend = await setUpTestBackend();
const TITLE = 'Norvik Picnic Blanket with Carry Handle, Waterproof, 200 x 150 cm';
const NOT_FOUND = { cause: { failure: { code: 'notFound' } } };

function checkText(user, title, previousJobId) {
  return user.completeJob(listingCheckContract, {
    source: 'text',
    listing: { marketplace: 'UK', title },
    previousJobId,
  });
}

it('keeps one history for a pasted listing whose title was fixed', async () => {
  const user = await backend.createUser();
  const first = await checkText(user, `${TITLE}, for Beach, Park and Camping`);

  const second = await checkText(user, TITLE, first.job.id);

  expect(second.output.history.map(({ jobId }) => jobId)).toEqual([first.job.id, second.job.id]);
  expect(second.output.changes.fixedFindings).toMatchObject([{ ruleId: 'titleTooLong' }]);
  expect((await user.api.listCheckHistory({})).products).toMatchObject([
    { title: TITLE, jobId: second.job.id },
  ]);
});

it('pages through products that were checked in the same millisecond', async () => {
  const user = await backend.createUser();
  backend.setNowMs(Date.now());
  for (const title of ['Mug', 'Cup', 'Jug']) {
    await checkText(user, title);
  }

  const firstPage = await listCheckedProducts(user.context, { pageSize: 2 });
  const secondPage = await user.api.listCheckHistory({ cursor: firstPage.nextCursor });

  expect([...firstPage.products, ...secondPage.products].map(({ title }) => title).sort()).toEqual([
    'Cup',
    'Jug',
    'Mug',
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

it('lists a check that has not finished', async () => {
  const { api } = await backend.createUser();
  await api.createJob({
    requestId: randomUUID(),
    kind: 'listingCheck',
    input: { source: 'amazon', product: { asin: 'B0ABCDE123', marketplace: 'DE' } },
  });

  expect(await api.listCheckHistory({})).toMatchObject({
    products: [],
    pendingJobs: [{ subject: 'B0ABCDE123', status: 'queued' }],
  });
});

it('deletes a product with all of its checks', async () => {
  const user = await backend.createUser();
  const { job, output } = await checkText(user, TITLE);
  await checkText(user, TITLE);

  await user.api.deleteCheckedProduct({ productKey: output.productKey });

  expect((await user.api.listCheckHistory({})).products).toEqual([]);
  await expect(user.api.getJob({ jobId: job.id })).rejects.toMatchObject(NOT_FOUND);
  expect((await checkText(user, TITLE)).output.history).toHaveLength(1);
});

it('deletes the largest checks in transactions that Firestore accepts', async () => {
  const user = await backend.createUser();
  const listing = { marketplace: 'UK', title: TITLE, bullets: Array(8).fill('漢'.repeat(20_000)) };
  for (let index = 0; index < 12; index += 1) {
    await user.completeJob(listingCheckContract, { source: 'text', listing });
  }
  const [{ productKey }] = (await user.api.listCheckHistory({})).products;

  const byteCount = await measureLargestTransaction(user.context.firestore, () =>
    user.api.deleteCheckedProduct({ productKey }),
  );

  expect(byteCount).toBeLessThan(MAX_TRANSACTION_BYTES);
  expect((await user.api.listJobs({ kinds: ['listingCheck'] })).jobs).toEqual([]);
});

it("does not let user B list, continue or delete user A's checks", async () => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);
  const { job, output } = await checkText(userA, TITLE);

  expect((await userB.api.listCheckHistory({})).products).toEqual([]);
  await expect(
    userB.api.deleteCheckedProduct({ productKey: output.productKey }),
  ).rejects.toMatchObject(NOT_FOUND);
  expect((await checkText(userB, TITLE, job.id)).job.failure).toEqual({ code: 'notFound' });
  expect((await userA.api.listCheckHistory({})).products).toHaveLength(1);
});
