import { buyerReplyContract, maskReplyRequest, type ReplyRequest } from '@shelfgrade/core/replies';
import { router } from 'expo-router';
import { useRef } from 'react';
import { getJobRoute } from '../../utils/getJobRoute';
import { useCreateJob } from '../jobs/useCreateJob';
import { useLocalReplies } from './useLocalReplies';

interface ReplyCreation {
  createReply: (request: ReplyRequest) => void;
  isPending: boolean;
  error: unknown;
}

/** Masks a request on the device, keeps its order IDs there, and opens the job that drafts the reply. */
export function useCreateReply(onCreated: () => void): ReplyCreation {
  const [, setLocalReply] = useLocalReplies();
  const pendingOrderIds = useRef<string[]>([]);
  const { mutate, isPending, error } = useCreateJob(buyerReplyContract, (job) => {
    setLocalReply(job.id, { createdAtMs: job.createdAtMs, orderIds: pendingOrderIds.current });
    router.push(getJobRoute(job));
    onCreated();
  });
  return {
    createReply: (request) => {
      const { maskedRequest, orderIds } = maskReplyRequest(request);
      pendingOrderIds.current = orderIds;
      mutate(maskedRequest);
    },
    isPending,
    error,
  };
}
