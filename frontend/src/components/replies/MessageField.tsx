import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { REPLY_RETENTION_DAYS } from '@shelfgrade/core/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasteText } from '../../hooks/product/usePasteText';
import type { ReplyForm } from '../../hooks/replies/useReplyForm';
import { showToast } from '../../store/toastStore';
import { AppText, Button, Card, Icon, IconButton, Row, TextField } from '../common';
import { MessageTags } from './MessageTags';

export function MessageField({ form }: { form: ReplyForm }): ReactNode {
  const { t } = useTranslation();
  const { message, source } = form.request;
  const pasteMessage = usePasteText(form.editMessage);

  function clearMessage(): void {
    form.editMessage('');
    showToast(t('replies.messageCleared'), {
      label: t('common.undo'),
      onPress: () => form.editMessage(message),
    });
  }

  return (
    <Card gap="md">
      <TextField
        label={t(`replies.sources.${source}`)}
        placeholder={t('replies.messagePlaceholder')}
        minLines={3}
        value={message}
        onChangeText={form.editMessage}
        error={
          message.length > MAX_TEXT_LENGTH
            ? t('errors.textTooLong', { limit: MAX_TEXT_LENGTH })
            : undefined
        }
        trailing={
          message ? (
            <IconButton
              icon="close-circle"
              color="neutral"
              size={20}
              label={t('replies.clearMessage')}
              onPress={clearMessage}
            />
          ) : undefined
        }
      />
      {message ? (
        <MessageTags value={form.request} onChange={form.updateOptions} />
      ) : (
        <>
          <Button
            variant="outlined"
            icon="clipboard-outline"
            label={t('replies.pasteMessage')}
            onPress={pasteMessage}
          />
          <Row align="flex-start">
            <Icon name="lock-closed-outline" size={16} />
            <AppText variant="caption" color="neutral" fill>
              {t('replies.privacy', { count: REPLY_RETENTION_DAYS })}
            </AppText>
          </Row>
        </>
      )}
    </Card>
  );
}
