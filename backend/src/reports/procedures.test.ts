import { listingCheckContract } from '@shelfgrade/core/checks';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUserCollection } from '../account/userStore';

const backend = await setUpTestBackend();

async function createReportTarget() {
  const user = await backend.createUser();
  const { job } = await user.completeJob(listingCheckContract, {
    source: 'text',
    listing: { marketplace: 'UK', title: 'Reported title' },
  });
  const listReports = async () =>
    (await getUserCollection(user.context, 'reports').get()).docs.map((snapshot) =>
      snapshot.data(),
    );
  return {
    api: user.api,
    report: { targetType: 'job', targetId: job.id, reason: 'wrong' },
    listReports,
  };
}

it('stores the reason and a copy of the content', async () => {
  const { api, report, listReports } = await createReportTarget();

  await api.reportItem(report);

  expect(await listReports()).toMatchObject([
    { reason: 'wrong', content: { json: expect.stringContaining('Reported title') } },
  ]);
});

it('marks the job as reported', async () => {
  const { api, report } = await createReportTarget();

  await api.reportItem(report);

  expect((await api.getJob({ jobId: report.targetId })).job.isReported).toBe(true);
});

it('keeps one report for an item that is reported twice', async () => {
  const { api, report, listReports } = await createReportTarget();

  await api.reportItem(report);
  await api.reportItem(report);

  expect(await listReports()).toHaveLength(1);
});

it("does not find another user's job", async () => {
  const { report } = await createReportTarget();
  const { api } = await backend.createUser();

  await expect(api.reportItem(report)).rejects.toThrow('notFound');
});
