import { findReplyViolations, MAX_SIGNATURE_LENGTH } from '@shelfgrade/core/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraft } from '../../hooks/common/useDraft';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useSaveReplySignature } from '../../hooks/replies/useReplyLibrary';
import { showToast } from '../../store/toastStore';
import { Button, Card, ErrorNotice, TextField } from '../common';
import { ViolationNotices } from './ViolationNotices';

const editedSignatureSchema = z.string();

export function SignatureCard({ signature }: { signature: string }): ReactNode {
  const { t } = useTranslation();
  const save = useSaveReplySignature();
  const [text = signature, setText] = useDraft('replySignature', editedSignatureSchema);
  const violations = findReplyViolations(text, useLanguage());

  function saveSignature(): void {
    save.mutate(text, {
      onSuccess: () => {
        setText(undefined);
        showToast(t('replies.signature.saved'));
      },
    });
  }

  return (
    <Card>
      <TextField
        label={t('replies.signature.label')}
        hint={t('replies.signature.hint')}
        placeholder={t('replies.signature.placeholder')}
        minLines={2}
        maxLength={MAX_SIGNATURE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <ViolationNotices text={text} violations={violations} onChangeText={setText} />
      <ErrorNotice error={save.error} />
      {text !== signature && (
        <Button
          variant="outlined"
          label={t('replies.signature.save')}
          isDisabled={violations.length > 0}
          isLoading={save.isPending}
          onPress={saveSignature}
        />
      )}
    </Card>
  );
}
