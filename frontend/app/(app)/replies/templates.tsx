import type { ReplyTemplate } from '@shelfgrade/core/replies';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { SignatureCard } from '../../../src/components/replies/SignatureCard';
import { TemplateDialog } from '../../../src/components/replies/TemplateDialog';
import { TemplateList } from '../../../src/components/replies/TemplateList';
import { useLanguage } from '../../../src/hooks/common/useLanguage';
import { useReplyLibrary } from '../../../src/hooks/replies/useReplyLibrary';

export default function ReplyTemplatesRoute(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const library = useReplyLibrary();
  const [editedTemplate, setEditedTemplate] = useState<ReplyTemplate>();
  return (
    <Screen
      title={t('replies.templates.title')}
      footer={
        <Button
          icon="add"
          label={t('replies.templates.create')}
          onPress={() =>
            setEditedTemplate({ id: randomUUID(), name: '', text: '', intent: 'other', language })
          }
        />
      }
    >
      <QueryView query={library}>
        {({ signature, templates }) => (
          <>
            <SignatureCard signature={signature} />
            <TemplateList templates={templates} onEdit={setEditedTemplate} />
          </>
        )}
      </QueryView>
      {editedTemplate && (
        <TemplateDialog template={editedTemplate} onClose={() => setEditedTemplate(undefined)} />
      )}
    </Screen>
  );
}
