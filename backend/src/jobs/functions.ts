import { JOB_TIMEOUT_MS } from '@shelfgrade/core/jobs';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import type { FunctionEnvironment } from '../functionEnvironment';
import { IMAGE_TRIGGER_COLLECTION, TEXT_TRIGGER_COLLECTION } from './jobStore';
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
        document: `users/{uid}/${TEXT_TRIGGER_COLLECTION}/{jobId}`,
        timeoutSeconds,
        // One analysis of a 5 MB review file takes about 500 MB.
        memory: '2GiB',
        concurrency: 8,
        maxInstances: 20,
      },
      handleEvent,
    ),
    runImageJob: onDocumentCreated(
      {
        document: `users/{uid}/${IMAGE_TRIGGER_COLLECTION}/{jobId}`,
        timeoutSeconds,
        memory: '2GiB',
        concurrency: 1,
        maxInstances: 10,
      },
      handleEvent,
    ),
  };
}
