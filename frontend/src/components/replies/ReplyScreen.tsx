import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { getRuleLanguage, maskPersonalData, type ReplyTemplate } from '@shelfgrade/core/replies';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCopyText } from '../../hooks/common/useCopyText';
import { useMarketplace } from '../../hooks/common/useMarketplace';
import type { EditableReply } from '../../hooks/replies/useEditableReply';
import { showToast } from '../../store/toastStore';
import { AppText, Button, Card, Icon, ListRow, Notice, Row, RowGroup, TextField } from '../common';
import { Screen } from '../layout';
import { CopyDialog } from './CopyDialog';
import { TemplateDialog } from './TemplateDialog';
import { ViolationNotices } from './ViolationNotices';

interface ReplyScreenProps {
  reply: EditableReply;
  /** What is being answered; shown above the reply. */
  children: ReactNode;
  /** The translation and the AI note or template label; shown below the reply. */
  annotations: ReactNode;
}

/** Edits, checks and copies a reply, whether a model or a template supplied it. */
export function ReplyScreen({ reply, children, annotations }: ReplyScreenProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [marketplace] = useMarketplace();
  const [isCopyDialogOpen, setIsCopyDialogOpen] = useState(false);
  const [newTemplate, setNewTemplate] = useState<ReplyTemplate>();
  const {
    text,
    editedText,
    violations,
    blanks,
    setText,
    options: { language, intent },
  } = reply;
  const isEmpty = text.trim() === '';
  const hasWordingRules = getRuleLanguage(language) === language;

  function copyReply(): void {
    if (violations.length > 0 || blanks.length > 0) {
      setIsCopyDialogOpen(true);
    } else {
      void copyText(text);
    }
  }

  function discardEdits(): void {
    setText(undefined);
    showToast(t('replies.editsDiscarded'), {
      label: t('common.undo'),
      onPress: () => setText(editedText),
    });
  }

  const footer = (
    <Row>
      <Button
        fill
        variant="outlined"
        label={t('replies.templates.save')}
        isDisabled={isEmpty}
        onPress={() =>
          setNewTemplate({
            id: randomUUID(),
            name: t(`replies.intents.${intent}`),
            language,
            intent,
            text: maskPersonalData(reply.unsignedText).maskedText,
          })
        }
      />
      <Button fill label={t('replies.copy')} isDisabled={isEmpty} onPress={copyReply} />
    </Row>
  );

  return (
    <Screen title={t('common.jobs.kinds.buyerReply')} footer={footer}>
      {children}
      <Card>
        <TextField
          label={t('replies.yourReply')}
          minLines={6}
          scrollEnabled={false}
          value={text}
          onChangeText={setText}
        />
        <ViolationNotices text={text} violations={violations} onChangeText={setText} />
        {blanks.length > 0 && (
          <Notice
            tone="warning"
            icon="create"
            title={t('replies.blanks.remaining', { count: blanks.length })}
            message={blanks.join(', ')}
            action={{ label: t('replies.blanks.fill'), onPress: () => setIsCopyDialogOpen(true) }}
          />
        )}
        {violations.length === 0 && !isEmpty && (
          <Row>
            <Icon
              name={hasWordingRules ? 'shield-checkmark' : 'shield-half'}
              size={16}
              color={hasWordingRules ? 'primary' : 'neutral'}
            />
            <AppText variant="caption" color="neutral" fill>
              {t(hasWordingRules ? 'replies.noViolations' : 'replies.wordingUnchecked')}
            </AppText>
          </Row>
        )}
        {annotations}
      </Card>
      <RowGroup>
        <ListRow
          icon="open-outline"
          tone="primary"
          title={t('replies.openInbox')}
          description={t('replies.openInboxHint')}
          onPress={() =>
            void Linking.openURL(
              `https://${MARKETPLACE_DETAILS[marketplace].sellerCentralHost}/messaging/inbox`,
            )
          }
        />
        {editedText !== undefined && (
          <ListRow
            icon="arrow-undo-outline"
            title={t('replies.discardEdits')}
            onPress={discardEdits}
          />
        )}
      </RowGroup>
      {isCopyDialogOpen && <CopyDialog reply={reply} onClose={() => setIsCopyDialogOpen(false)} />}
      {newTemplate && (
        <TemplateDialog template={newTemplate} onClose={() => setNewTemplate(undefined)} />
      )}
    </Screen>
  );
}
