import type { JobKind } from '@shelfgrade/core/jobs';
import { checkJobHandlers } from '../checks/jobHandlers';
import { marketJobHandlers } from '../market/jobHandlers';
import { photoJobHandlers } from '../photos/jobHandlers';
import { replyJobHandlers } from '../replies/jobHandlers';
import { reviewJobHandlers } from '../reviews/jobHandlers';
import { textToolJobHandlers } from '../text-tools/jobHandlers';
import type { JobHandler } from './defineJobHandler';

const JOB_HANDLERS = [
  ...checkJobHandlers,
  ...marketJobHandlers,
  ...photoJobHandlers,
  ...replyJobHandlers,
  ...reviewJobHandlers,
  ...textToolJobHandlers,
];

export function getJobHandler(kind: JobKind): JobHandler {
  const handler = JOB_HANDLERS.find((candidate) => candidate.kind === kind);
  if (!handler) {
    throw new Error(`no handler is registered for job kind ${kind}`);
  }
  return handler;
}
