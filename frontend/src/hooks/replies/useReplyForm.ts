import { guessLanguage } from '@shelfgrade/core/phrases';
import {
  buyerIntentSchema,
  classifyBuyerMessage,
  getRuleLanguage,
  REPLY_LANGUAGES,
  replyLanguageSchema,
  replySourceSchema,
  replyToneSchema,
  resolutionSchema,
  selectResolution,
  type ReplyRequest,
} from '@shelfgrade/core/replies';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { useMemo } from 'react';
import { z } from 'zod';
import { useDraft } from '../common/useDraft';
import { useLanguage } from '../common/useLanguage';

/** An undefined option is detected from the message. */
const storedFormSchema = z.object({
  message: z.string(),
  source: replySourceSchema,
  note: z.string().optional(),
  language: replyLanguageSchema.optional(),
  intent: buyerIntentSchema.optional(),
  resolution: resolutionSchema.optional(),
});
type StoredForm = z.infer<typeof storedFormSchema>;

const EMPTY_FORM: StoredForm = { message: '', source: 'message' };

const COMPARED_LENGTH = 20;

/** One edit leaves the start or the end of a text unchanged. */
function isEditOf(previousText: string, text: string): boolean {
  return (
    text.startsWith(previousText.slice(0, COMPARED_LENGTH)) ||
    text.endsWith(previousText.slice(-COMPARED_LENGTH))
  );
}

export function useStoredReplyForm(): [
  StoredForm | undefined,
  (form: StoredForm | undefined) => void,
] {
  return useDraft('replyForm', storedFormSchema);
}

export interface ReplyForm {
  /** Its message is not masked yet. */
  request: ReplyRequest;
  /** A different or empty message resets the options and the note. */
  editMessage: (message: string) => void;
  updateOptions: (options: Partial<Omit<ReplyRequest, 'message' | 'source'>>) => void;
}

export function useReplyForm(): ReplyForm {
  const appLanguage = useLanguage();
  const [form = EMPTY_FORM, setForm] = useStoredReplyForm();
  const [tone = 'friendly', setTone] = useDraft('replyTone', replyToneSchema);
  // Not deferred: a request made right after a paste must carry that message's intent.
  const analyzedMessage = form.message.slice(0, MAX_TEXT_LENGTH);
  const detected = useMemo(() => {
    const language =
      form.language ?? guessLanguage(analyzedMessage, [appLanguage, ...REPLY_LANGUAGES]);
    return { language, intent: classifyBuyerMessage(analyzedMessage, getRuleLanguage(language)) };
  }, [analyzedMessage, appLanguage, form.language]);
  const intent = form.intent ?? detected.intent;
  const resolution = selectResolution(intent, form.resolution);

  return {
    request: {
      message: form.message,
      source: form.source,
      note: form.note,
      language: detected.language,
      intent,
      resolution,
      tone,
    },
    editMessage: (message) =>
      setForm({ ...(isEditOf(form.message, message) ? form : EMPTY_FORM), message }),
    updateOptions: ({ tone: nextTone = tone, ...options }) => {
      setTone(nextTone);
      setForm({ ...form, ...options });
    },
  };
}
