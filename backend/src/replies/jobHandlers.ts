import {
  buyerReplyContract,
  maskReplyRequest,
  REPLY_RETENTION_DAYS,
} from '@shelfgrade/core/replies';
import { recordAcademyAction } from '../academy/recordAcademyAction';
import { defineJobHandler, type JobHandler } from '../jobs/defineJobHandler';
import { draftReply } from './draftReply';

export const replyJobHandlers: JobHandler[] = [
  defineJobHandler(buyerReplyContract, {
    retentionDays: REPLY_RETENTION_DAYS,
    sanitizeInput: (request) => maskReplyRequest(request).maskedRequest,
    getSubject: ({ message }) => message.replace(/\[[A-Z_\d]+\]/g, '…').replace(/\s+/g, ' '),
    run: async (context, request) => ({
      output: await draftReply(context, request),
      onStored: () => recordAcademyAction(context, { type: 'replyDrafted', key: request.message }),
    }),
  }),
];
