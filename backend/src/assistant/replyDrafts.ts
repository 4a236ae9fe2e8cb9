import type { ReportTarget } from '@shelfgrade/core/reports';
import type { UserContext } from '../dependencies';
import { listReplyDrafts } from '../replies/listReplyDrafts';
import { listMessagesWithReplyDraft } from './messageStore';

const MAX_DRAFT_COUNT = 20;

/** The target is the chat message or the reply tool's job that holds the draft. */
export interface RecentReplyDraft extends ReportTarget {
  text: string;
  /** The review or message that it answers. */
  buyerText: string;
  /** False for a template that the reply tool used while the model was unavailable. */
  isAiMade: boolean;
  isReported: boolean;
  createdAtMs: number;
}

/** Returns the latest drafts of both the chat and the reply tool, newest first. */
export async function listRecentReplyDrafts(context: UserContext): Promise<RecentReplyDraft[]> {
  const [messages, jobDrafts] = await Promise.all([
    listMessagesWithReplyDraft(context, MAX_DRAFT_COUNT),
    listReplyDrafts(context, MAX_DRAFT_COUNT),
  ]);
  const drafts = [
    ...messages.flatMap(({ id, replyDraft, isReported, createdAtMs }): RecentReplyDraft[] =>
      replyDraft
        ? [
            {
              ...replyDraft,
              targetType: 'message',
              targetId: id,
              isAiMade: true,
              isReported,
              createdAtMs,
            },
          ]
        : [],
    ),
    ...jobDrafts.map(
      ({ jobId, text, request, fallbackReason, isReported, createdAtMs }): RecentReplyDraft => ({
        targetType: 'job',
        targetId: jobId,
        text,
        buyerText: request.message,
        isAiMade: fallbackReason === undefined,
        isReported,
        createdAtMs,
      }),
    ),
  ];
  return drafts
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .slice(0, MAX_DRAFT_COUNT);
}
