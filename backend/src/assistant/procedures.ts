import { goalInputSchema, MAX_RECORDING_BYTES } from '@shelfgrade/core/assistant';
import { AppError } from '@shelfgrade/core/errors';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { MAX_TEXT_LENGTH, MAX_VOICE_TURN_MS } from '@shelfgrade/core/limits';
import { languageSchema, marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { maskPersonalData } from '@shelfgrade/core/replies';
import { z } from 'zod';
import { runWithAiQuota } from '../api/quotas';
import { procedure } from '../api/trpc';
import { getBriefing } from './briefing';

import { generateReply, HISTORY_MESSAGE_COUNT } from './generateReply';
import { deleteGoal, listGoals, saveGoal } from './goalStore';
import { deleteMessages, findTurn, listMessages, storeTurn } from './messageStore';
import { listOfferProfits } from './offerProfits';
import { listRecentReplyDrafts } from './replyDrafts';
import { readOffers, readSales } from './sellerData';

const MESSAGE_PAGE_SIZE = 20;

export const assistantProcedures = {
  getBriefing: procedure.query(({ ctx }) => getBriefing(ctx)),

  listOfferProfits: procedure
    .input(z.strictObject({ marketplace: marketplaceSchema }))
    .query(async ({ ctx, input }) =>
      listOfferProfits(ctx, (await readOffers(ctx, input.marketplace)).offers),
    ),

  listRecentReplyDrafts: procedure.query(({ ctx }) => listRecentReplyDrafts(ctx)),

  listChatMessages: procedure
    .input(
      z.strictObject({ cursor: z.int().nullish(), direction: z.literal('forward').optional() }),
    )
    .query(async ({ ctx, input }) => {
      const messages = await listMessages(ctx, MESSAGE_PAGE_SIZE, input.cursor ?? undefined);
      return { messages, nextCursor: messages[MESSAGE_PAGE_SIZE - 1]?.index ?? null };
    }),

  /** A turn counts as one AI request. A repeated `requestId` returns the stored turn. */
  sendChatMessage: procedure
    .input(
      z.strictObject({
        requestId: z.uuid(),
        text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
        language: languageSchema,
      }),
    )
    .mutation(async ({ ctx, input }) => {
      const [storedTurn, history] = await Promise.all([
        findTurn(ctx, input.requestId),
        listMessages(ctx, HISTORY_MESSAGE_COUNT),
      ]);
      if (storedTurn) {
        return storedTurn;
      }
      // A question may quote a buyer, whose details must reach neither the model nor the thread.
      const question = { ...input, text: maskPersonalData(input.text).maskedText };
      const reply = await runWithAiQuota(ctx, () => generateReply(ctx, { ...question, history }));
      return storeTurn(ctx, question, reply);
    }),

  /** The audio is passed to the AI endpoint and never stored. */
  transcribeSpeech: procedure
    .input(z.strictObject({ audioBase64: z.base64().min(1), language: languageSchema }))
    .mutation(async ({ ctx, input }) => {
      const audio = Buffer.from(input.audioBase64, 'base64');
      if (audio.byteLength > MAX_RECORDING_BYTES) {
        throw new AppError('recordingTooLong', { limitSeconds: MAX_VOICE_TURN_MS / 1000 });
      }
      return {
        text: await runWithAiQuota(ctx, () => ctx.ai.transcribeAudio(audio, input.language)),
      };
    }),

  listGoals: procedure.query(async ({ ctx }) => listGoals(ctx, (await readSales(ctx)).sales)),

  saveGoal: procedure
    .input(z.strictObject({ goalId: documentIdSchema, goal: goalInputSchema }))
    .mutation(({ ctx, input }) => saveGoal(ctx, input.goalId, input.goal)),

  deleteGoal: procedure
    .input(z.strictObject({ goalId: documentIdSchema }))
    .mutation(({ ctx, input }) => deleteGoal(ctx, input.goalId)),

  clearChat: procedure.mutation(({ ctx }) => deleteMessages(ctx)),
};
