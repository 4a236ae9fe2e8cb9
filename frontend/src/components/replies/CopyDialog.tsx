import { fillBlanks, listBlanks } from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/common/useCopyText';
import type { EditableReply } from '../../hooks/replies/useEditableReply';
import { AppText, Button, Dialog, TextField } from '../common';
import { ViolationNotices } from './ViolationNotices';

/** Resolves blanks and violations before copying. Each value goes into the reply as it is typed. */
export function CopyDialog({
  reply,
  onClose,
}: {
  reply: EditableReply;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [unfilledText, setUnfilledText] = useState(reply.text);
  const [values, setValues] = useState<Partial<Record<string, string>>>({});
  const blanks = listBlanks(unfilledText);
  const isReady = reply.blanks.length === 0 && reply.violations.length === 0;

  function updateValue(blank: string, value: string): void {
    const nextValues = { ...values, [blank]: value };
    setValues(nextValues);
    reply.setText(fillBlanks(unfilledText, nextValues));
  }

  function replaceText(text: string): void {
    setUnfilledText(text);
    reply.setText(text);
  }

  function copyReply(): void {
    onClose();
    void copyText(reply.text);
  }

  return (
    <Dialog
      isOpen
      title={t('replies.beforeCopy')}
      onClose={onClose}
      actions={
        isReady ? (
          <Button label={t('replies.copy')} onPress={copyReply} />
        ) : (
          <Button
            variant="outlined"
            tone="warning"
            label={t('replies.copyAnyway')}
            onPress={copyReply}
          />
        )
      }
    >
      <ViolationNotices
        text={reply.text}
        violations={reply.violations}
        onChangeText={replaceText}
      />
      {blanks.length > 0 && (
        <AppText color="neutral">
          {t('replies.blanks.explanation', { count: blanks.length })}
        </AppText>
      )}
      {blanks.map((blank) => (
        <TextField
          key={blank}
          label={blank}
          value={values[blank] ?? ''}
          onChangeText={(value) => updateValue(blank, value)}
        />
      ))}
    </Dialog>
  );
}
