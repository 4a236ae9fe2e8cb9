import { AppError } from '@shelfgrade/core/errors';
import {
  maskPersonalData,
  MAX_REPLY_TEMPLATE_COUNT,
  replyTemplateSchema,
  type ReplyTemplate,
} from '@shelfgrade/core/replies';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

/** Masking can lengthen a text beyond the input limit. */
const storedTemplateSchema = replyTemplateSchema.extend({ text: z.string() });

function getTemplateCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'replyTemplates');
}

function getSignatureReference(context: UserContext): DocumentReference {
  return getUserCollection(context, 'replySettings').doc('signature');
}

export async function getReplyLibrary(
  context: UserContext,
): Promise<{ templates: ReplyTemplate[]; signature: string }> {
  const [templates, signature] = await Promise.all([
    getTemplateCollection(context).orderBy('name').get(),
    getSignatureReference(context).get(),
  ]);
  return {
    templates: templates.docs.map((snapshot) => storedTemplateSchema.parse(snapshot.data())),
    signature: z.string().default('').parse(signature.get('text')),
  };
}

/** Creates or replaces a template. It outlives the buyer's message, so its text is masked. */
export function saveReplyTemplate(context: UserContext, template: ReplyTemplate): Promise<void> {
  const collection = getTemplateCollection(context);
  return runUserTransaction(context, async (transaction) => {
    const { docs } = await transaction.get(collection.select());
    if (docs.filter(({ id }) => id !== template.id).length >= MAX_REPLY_TEMPLATE_COUNT) {
      throw new AppError('tooManyReplyTemplates', { limit: MAX_REPLY_TEMPLATE_COUNT });
    }
    transaction.set(collection.doc(template.id), {
      ...template,
      text: maskPersonalData(template.text).maskedText,
    });
  });
}

export function deleteReplyTemplate(context: UserContext, templateId: string): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.delete(getTemplateCollection(context).doc(templateId));
  });
}

export function saveReplySignature(context: UserContext, text: string): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.set(getSignatureReference(context), { text });
  });
}
