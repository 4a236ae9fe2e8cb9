import type { ReplyTemplate } from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteReplyTemplate } from '../../hooks/replies/useReplyLibrary';
import { Column, ConfirmDialog, EmptyState, IconButton, Row, RowGroup } from '../common';
import { TemplateRow } from './TemplateRow';

interface TemplateListProps {
  templates: ReplyTemplate[];
  onEdit: (template: ReplyTemplate) => void;
}

export function TemplateList({ templates, onEdit }: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteReplyTemplate();
  const [templateToDelete, setTemplateToDelete] = useState<ReplyTemplate>();

  function closeDialog(): void {
    setTemplateToDelete(undefined);
    deletion.reset();
  }

  if (templates.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('replies.templates.emptyTitle')}
        message={t('replies.templates.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup title={t('replies.templates.yours')} icon="document-text-outline">
        {templates.map((template) => (
          <Row key={template.id} gap="none">
            <Column fill>
              <TemplateRow template={template} onPress={() => onEdit(template)} />
            </Column>
            <IconButton
              icon="trash-outline"
              color="error"
              size={20}
              label={t('replies.templates.delete', { name: template.name })}
              onPress={() => setTemplateToDelete(template)}
            />
          </Row>
        ))}
      </RowGroup>
      {templateToDelete && (
        <ConfirmDialog
          isOpen
          title={t('replies.templates.delete', { name: templateToDelete.name })}
          message={t('replies.templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onClose={closeDialog}
          onConfirm={() => deletion.mutate(templateToDelete.id, { onSuccess: closeDialog })}
        />
      )}
    </>
  );
}
