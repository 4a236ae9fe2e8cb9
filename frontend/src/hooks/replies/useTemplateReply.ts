import { replyOptionsSchema, replySourceSchema } from '@shelfgrade/core/replies';
import { z } from 'zod';
import { useDraft } from '../common/useDraft';

const templateReplySchema = z.object({
  request: z.object({
    ...replyOptionsSchema.shape,
    message: z.string(),
    source: replySourceSchema,
  }),
  /** Undefined for the built-in template. */
  savedTemplate: z.object({ name: z.string(), text: z.string() }).optional(),
  editedText: z.string().optional(),
});
export type TemplateReply = z.infer<typeof templateReplySchema>;

/** The reply that the seller is writing from a template. It needs no job and no connection. */
export function useTemplateReply(): [TemplateReply | undefined, (reply: TemplateReply) => void] {
  return useDraft('templateReply', templateReplySchema);
}
