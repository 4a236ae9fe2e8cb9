import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import {
  findReplyViolations,
  getRuleLanguage,
  MAX_TEMPLATE_NAME_LENGTH,
  replyTemplateSchema,
  type ReplyTemplate,
} from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveReplyTemplate } from '../../hooks/replies/useReplyLibrary';
import { showToast } from '../../store/toastStore';
import { Button, Dialog, ErrorNotice, Notice, TextField } from '../common';
import { MessageTags } from './MessageTags';
import { ViolationNotices } from './ViolationNotices';

/** Saves `template`, which may be new, under its ID. */
export function TemplateDialog({
  template,
  onClose,
}: {
  template: ReplyTemplate;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const save = useSaveReplyTemplate();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({ resolver: zodResolver(replyTemplateSchema), defaultValues: template });
  const { field: name } = useController({ control, name: 'name' });
  const { field: text } = useController({ control, name: 'text' });
  const { field: intent } = useController({ control, name: 'intent' });
  const { field: language } = useController({ control, name: 'language' });
  const textError =
    errors.text?.type === 'too_big'
      ? t('errors.textTooLong', { limit: MAX_TEXT_LENGTH })
      : t('replies.templates.textRequired');
  const submitForm = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => {
        onClose();
        showToast(t('replies.templates.saved'));
      },
    }),
  );

  const actions = (
    <>
      <ErrorNotice error={save.error} />
      {isConfirmingClose && (
        <Notice
          tone="warning"
          message={t('replies.templates.unsaved')}
          action={{ label: t('replies.templates.discard'), onPress: onClose }}
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Dialog
      isOpen
      title={t('replies.templates.label')}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
      actions={actions}
    >
      <TextField
        label={t('replies.templates.name')}
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        value={name.value}
        onChangeText={name.onChange}
        error={errors.name && t('replies.templates.nameRequired')}
      />
      <MessageTags
        value={{ intent: intent.value, language: language.value }}
        onChange={(change) => {
          intent.onChange(change.intent ?? intent.value);
          language.onChange(change.language ?? language.value);
        }}
      />
      <TextField
        label={t('replies.templates.text')}
        hint={t('replies.templates.textHint')}
        minLines={5}
        value={text.value}
        onChangeText={text.onChange}
        error={errors.text && textError}
      />
      <ViolationNotices
        text={text.value}
        violations={findReplyViolations(text.value, getRuleLanguage(language.value))}
        onChangeText={text.onChange}
      />
    </Dialog>
  );
}
