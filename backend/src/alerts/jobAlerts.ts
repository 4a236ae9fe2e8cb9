import type { JobAlert } from '@shelfgrade/core/alerts';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { queueNotification } from '../notifications/outbox';
import { getAlertCollection, writeAlert } from './alertStore';

/** An app that is polling the job marks its result as seen within this time, which drops the push. */
const JOB_NOTIFICATION_DELAY_MS = 10_000;

function getJobAlertId(jobId: string): string {
  return `job-${jobId}`;
}

/** Raises the jobDone alert of a job that is done or has failed. It only writes. */
export function raiseJobAlert(
  context: UserContext,
  transaction: Transaction,
  user: User,
  job: JobAlert['job'],
): void {
  const nowMs = context.getNowMs();
  // A reply's subject quotes the buyer's message, which must not reach Expo or a lock screen.
  const subject = job.kind === 'buyerReply' ? '' : job.subject;
  const alert: JobAlert = {
    id: getJobAlertId(job.id),
    type: 'jobDone',
    job: { id: job.id, kind: job.kind, status: job.status, subject },
    state: 'open',
    version: 1,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
    timeline: [],
  };
  writeAlert(context, transaction, alert);
  queueNotification(context, transaction, {
    user,
    content: { type: alert.type, alertId: alert.id, alertVersion: alert.version },
    delayMs: JOB_NOTIFICATION_DELAY_MS,
  });
}

export function deleteJobAlert(
  context: UserContext,
  transaction: Transaction,
  jobId: string,
): void {
  transaction.delete(getAlertCollection(context).doc(getJobAlertId(jobId)));
}
