import { chatMessageSchema, type ChatMessage } from '@shelfgrade/core/assistant';
import { REPLY_RETENTION_DAYS } from '@shelfgrade/core/replies';
import { DAY_MS } from '@shelfgrade/core/time';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { writeProposal, type StoredProposal } from '../proposals/proposalStore';

/** Deleted documents count towards a transaction's 10 MiB, and a question has up to 60 KB. */
const DELETE_BATCH_SIZE = 100;

export interface ChatTurn {
  question: ChatMessage;
  reply: ChatMessage;
}

export interface GeneratedReply extends Pick<
  ChatMessage,
  'text' | 'sources' | 'suggestedGoal' | 'replyDraft'
> {
  proposal?: StoredProposal;
}

function getMessageCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'messages');
}

function getMessageIds(requestId: string): { questionId: string; replyId: string } {
  return { questionId: `${requestId}-question`, replyId: `${requestId}-reply` };
}

async function readMessages(query: Query): Promise<ChatMessage[]> {
  return (await query.get()).docs.map((snapshot) => chatMessageSchema.parse(snapshot.data()));
}

/** Returns the newest messages whose index is below `beforeIndex`, newest first. */
export function listMessages(
  context: UserContext,
  limit: number,
  beforeIndex = Infinity,
): Promise<ChatMessage[]> {
  return readMessages(
    getMessageCollection(context)
      .where('index', '<', beforeIndex)
      .orderBy('index', 'desc')
      .limit(limit),
  );
}

export function listMessagesWithReplyDraft(
  context: UserContext,
  limit: number,
): Promise<ChatMessage[]> {
  // Ordering by a field omits the documents that lack it.
  return readMessages(
    getMessageCollection(context).orderBy('replyDraftIndex', 'desc').limit(limit),
  );
}

export async function findTurn(
  context: UserContext,
  requestId: string,
  reader: Firestore | Transaction = context.firestore,
): Promise<ChatTurn | undefined> {
  const collection = getMessageCollection(context);
  const { questionId, replyId } = getMessageIds(requestId);
  const snapshots = await reader.getAll(collection.doc(questionId), collection.doc(replyId));
  const [question, reply] = snapshots.map((snapshot) =>
    chatMessageSchema.optional().parse(snapshot.data()),
  );
  return question && reply && { question, reply };
}

/** Appends a question and its reply together, so that a failed turn leaves nothing behind. */
export function storeTurn(
  context: UserContext,
  { requestId, text }: { requestId: string; text: string },
  { proposal, ...replyContent }: GeneratedReply,
): Promise<ChatTurn> {
  const collection = getMessageCollection(context);
  const { questionId, replyId } = getMessageIds(requestId);
  return runUserTransaction(context, async (transaction) => {
    const [concurrentTurn, newest] = await Promise.all([
      findTurn(context, requestId, transaction),
      transaction.get(collection.orderBy('index', 'desc').limit(1)),
    ]);
    if (concurrentTurn) {
      return concurrentTurn;
    }
    const lastIndex = chatMessageSchema.optional().parse(newest.docs[0]?.data())?.index ?? 0;
    const sharedFields = { createdAtMs: context.getNowMs(), isReported: false };
    const question: ChatMessage = {
      ...sharedFields,
      id: questionId,
      index: lastIndex + 1,
      role: 'user',
      text,
      sources: [],
    };
    const reply: ChatMessage = {
      ...sharedFields,
      ...replyContent,
      id: replyId,
      index: lastIndex + 2,
      role: 'assistant',
      proposalId: proposal?.id,
    };
    // A turn that quotes a buyer expires as the reply tool's jobs do.
    const expiresAt =
      reply.replyDraft && new Date(reply.createdAtMs + REPLY_RETENTION_DAYS * DAY_MS);
    transaction.set(collection.doc(questionId), { ...question, expiresAt });
    transaction.set(collection.doc(replyId), {
      ...reply,
      expiresAt,
      replyDraftIndex: reply.replyDraft && reply.index,
    });
    if (proposal) {
      writeProposal(context, transaction, proposal);
    }
    return { question, reply };
  });
}

export async function deleteMessages(context: UserContext): Promise<void> {
  const batchQuery = getMessageCollection(context).select().limit(DELETE_BATCH_SIZE);
  let deletedCount: number;
  do {
    deletedCount = await runUserTransaction(context, async (transaction) => {
      const batch = await transaction.get(batchQuery);
      batch.forEach((snapshot) => transaction.delete(snapshot.ref));
      return batch.size;
    });
  } while (deletedCount === DELETE_BATCH_SIZE);
}
