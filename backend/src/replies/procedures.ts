import { documentIdSchema } from '@shelfgrade/core/ids';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { languageSchema } from '@shelfgrade/core/marketplaces';
import { replyTemplateSchema, signatureSchema } from '@shelfgrade/core/replies';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import {
  deleteReplyTemplate,
  getReplyLibrary,
  saveReplySignature,
  saveReplyTemplate,
} from './templateStore';
import { translateReply } from './translateReply';

export const replyProcedures = {
  translateReply: procedure
    .input(
      z.strictObject({
        jobId: documentIdSchema,
        reply: z.string().min(1).max(MAX_TEXT_LENGTH),
        language: languageSchema,
      }),
    )
    .mutation(({ ctx, input }) => translateReply(ctx, input)),

  getReplyLibrary: procedure.query(({ ctx }) => getReplyLibrary(ctx)),

  saveReplyTemplate: procedure
    .input(replyTemplateSchema)
    .mutation(({ ctx, input }) => saveReplyTemplate(ctx, input)),

  deleteReplyTemplate: procedure
    .input(z.strictObject({ templateId: documentIdSchema }))
    .mutation(({ ctx, input }) => deleteReplyTemplate(ctx, input.templateId)),

  saveReplySignature: procedure
    .input(z.strictObject({ signature: signatureSchema }))
    .mutation(({ ctx, input }) => saveReplySignature(ctx, input.signature)),
};
