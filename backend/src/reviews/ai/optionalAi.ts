import type { ReviewResult } from '@shelfgrade/core/review-results';
import { isAiFailure } from '../../ai/generate';

export interface OptionalAi {
  /** Returns undefined when the model fails. Later requests are then skipped, to spare their timeouts. */
  request: <Output>(sendRequest: () => Promise<Output>) => Promise<Output | undefined>;
  status: Pick<ReviewResult, 'hasAiContent' | 'aiFailure'>;
}

/** Tracks the model requests of one job whose result stands without them. */
export function createOptionalAi(): OptionalAi {
  const status: OptionalAi['status'] = { hasAiContent: false };
  return {
    status,
    request: async (sendRequest) => {
      if (status.aiFailure) {
        return undefined;
      }
      try {
        const output = await sendRequest();
        status.hasAiContent = true;
        return output;
      } catch (error) {
        if (!isAiFailure(error)) {
          throw error;
        }
        status.aiFailure = error.failure;
        return undefined;
      }
    },
  };
}
