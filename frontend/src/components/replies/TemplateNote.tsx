import { buildTemplateReply, restoreOrderIds } from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/common/useLanguage';
import type { EditableReply } from '../../hooks/replies/useEditableReply';
import { AppText, Row, Tag } from '../common';
import { TranslationPanel } from './TranslationPanel';

interface TemplateNoteProps {
  reply: EditableReply;
  /** Undefined for a built-in template, which exists in the seller's language too. */
  savedTemplateName?: string;
}

/** Labels a reply as a template. */
export function TemplateNote({ reply, savedTemplateName }: TemplateNoteProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isTranslated, setIsTranslated] = useState(false);
  const translation = restoreOrderIds(
    buildTemplateReply({ ...reply.options, language }, reply.baseText),
    reply.orderIds,
  );
  return (
    <>
      {savedTemplateName === undefined && language !== reply.options.language && (
        <TranslationPanel
          sections={
            isTranslated
              ? [{ title: t('replies.templates.unedited'), text: translation }]
              : undefined
          }
          onToggle={() => setIsTranslated(!isTranslated)}
        />
      )}
      <Row>
        <Tag label={t('replies.templates.label')} icon="document-text" />
        <AppText variant="caption" color="neutral" fill>
          {savedTemplateName ?? t('replies.templates.builtInNote')}
        </AppText>
      </Row>
    </>
  );
}
