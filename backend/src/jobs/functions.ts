import { JOB_TIMEOUT_MS } from '@shelfgrade/core/jobs';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import type { FunctionEnvironment } from '../functionEnvironment';
import { IMAGE_INPUT_COLLECTION, TEXT_INPUT_COLLECTION } from './jobStore';
import { runJob } from './runJob';

export function createJobFunctions({
  getDependencies,
}: FunctionEnvironment): Record<string, unknown> {
  const timeoutSeconds = JOB_TIMEOUT_MS / 1000;
  const handleEvent = ({ params }: { params: { uid: string; jobId: string } }): Promise<void> =>
    runJob({ ...getDependencies(), uid: params.uid }, params.jobId);

  return {
    runTextJob: onDocumentCreated(
      {
        document: `users/{uid}/${TEXT_INPUT_COLLECTION}/{jobId}`,
        timeoutSeconds,
        memory: '1GiB',
        concurrency: 8,
        maxInstances: 20,
      },
      handleEvent,
    ),
    runImageJob: onDocumentCreated(
      {
        document: `users/{uid}/${IMAGE_INPUT_COLLECTION}/{jobId}`,
        timeoutSeconds,
        memory: '2GiB',
        concurrency: 1,
        maxInstances: 10,
      },
      handleEvent,
    ),
  };
}
