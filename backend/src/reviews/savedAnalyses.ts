import { AppError } from '@shelfgrade/core/errors';
import type { Job, JobKind } from '@shelfgrade/core/jobs';
import { reviewAnalysisContract, type ReviewAnalysis } from '@shelfgrade/core/review-results';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import {
  deleteJob,
  getInputReference,
  getJob,
  getJobOutput,
  listJobs,
  readPayload,
} from '../jobs/jobStore';
import { getAnalysisSet, getUploadSet, listChunkReferences, type ReviewSet } from './reviewSets';

const DELETABLE_KINDS: JobKind[] = ['reviewAnalysis', 'reviewTopics', 'returnReducer'];
const RECENT_JOB_COUNT = 20;

/** Returns the user's latest finished review analyses, newest first. */
export async function listSavedAnalyses(
  context: UserContext,
  maxCount: number,
): Promise<{ job: Job; analysis: ReviewAnalysis }[]> {
  const { jobs } = await listJobs(context, {
    kinds: ['reviewAnalysis'],
    pageSize: RECENT_JOB_COUNT,
  });
  const doneJobs = jobs.filter(({ status }) => status === 'done').slice(0, maxCount);
  return Promise.all(
    doneJobs.map(async (job) => ({
      job,
      analysis: await getJobOutput(context, reviewAnalysisContract, job.id),
    })),
  );
}

async function listReviewSets(context: UserContext, job: Job): Promise<ReviewSet[]> {
  if (job.kind !== 'reviewAnalysis') {
    return [];
  }
  const input = reviewAnalysisContract.inputSchema.parse(
    await readPayload(getInputReference(context, job)),
  );
  return [getAnalysisSet(context, job.id), getUploadSet(context, input.uploadId)];
}

/** Deletes a review analysis with its reviews, a result of Amazon's topics or a return report. */
export async function deleteReviewResult(context: UserContext, jobId: string): Promise<void> {
  const job = await getJob(context, jobId);
  if (!DELETABLE_KINDS.includes(job.kind)) {
    throw new AppError('notFound');
  }
  const reviewSets = await listReviewSets(context, job);
  await runUserTransaction(context, async (transaction) => {
    const references = await Promise.all(
      reviewSets.map((reviewSet) => listChunkReferences(reviewSet, transaction)),
    );
    references.flat().forEach((reference) => transaction.delete(reference));
    deleteJob(context, transaction, job);
  });
}
