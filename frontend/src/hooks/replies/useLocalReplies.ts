import { REPLY_RETENTION_DAYS } from '@shelfgrade/core/replies';
import { DAY_MS } from '@shelfgrade/core/time';
import { z } from 'zod';
import { useDraft } from '../common/useDraft';

const localReplySchema = z.object({
  createdAtMs: z.number(),
  orderIds: z.array(z.string()),
  editedText: z.string().optional(),
});
type LocalReply = z.infer<typeof localReplySchema>;

const localRepliesSchema = z.record(z.string(), localReplySchema);

/** The parts of reply jobs that never leave the device, by job ID. Each write drops the expired ones. */
export function useLocalReplies(): [
  Record<string, LocalReply>,
  (jobId: string, reply: LocalReply) => void,
] {
  const [replies = {}, setReplies] = useDraft('localReplies', localRepliesSchema);
  return [
    replies,
    (jobId, reply) => {
      const earliestMs = Date.now() - REPLY_RETENTION_DAYS * DAY_MS;
      const currentEntries = Object.entries(replies).filter(
        ([, { createdAtMs }]) => createdAtMs > earliestMs,
      );
      setReplies({ ...Object.fromEntries(currentEntries), [jobId]: reply });
    },
  ];
}
