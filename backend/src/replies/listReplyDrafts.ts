import { buyerReplyContract, type ReplyDraft } from '@shelfgrade/core/replies';
import type { UserContext } from '../dependencies';
import { getJobOutput, listJobs } from '../jobs/jobStore';

export interface StoredReplyDraft extends ReplyDraft {
  jobId: string;
  createdAtMs: number;
  isReported: boolean;
}

/** Returns the drafts of the user's latest `jobCount` reply jobs, newest first. */
export async function listReplyDrafts(
  context: UserContext,
  jobCount: number,
): Promise<StoredReplyDraft[]> {
  const { jobs } = await listJobs(context, {
    kinds: [buyerReplyContract.kind],
    pageSize: jobCount,
  });
  return Promise.all(
    jobs
      .filter((job) => job.status === 'done')
      .map(async ({ id, createdAtMs, isReported }) => ({
        ...(await getJobOutput(context, buyerReplyContract, id)),
        jobId: id,
        createdAtMs,
        isReported,
      })),
  );
}
