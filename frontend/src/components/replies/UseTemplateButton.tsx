import { getRuleLanguage, type ReplyRequest, type ReplyTemplate } from '@shelfgrade/core/replies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useReplyLibrary } from '../../hooks/replies/useReplyLibrary';
import { useTemplateReply } from '../../hooks/replies/useTemplateReply';
import { Button, Column, Dialog } from '../common';
import { TemplateRow } from './TemplateRow';

/** Opens the built-in template for `request`, or a choice when the seller has templates of their own. */
export function UseTemplateButton({
  request,
  isDisabled,
}: {
  request: ReplyRequest;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [currentReply, setTemplateReply] = useTemplateReply();
  const getRelevance = ({ language, intent }: ReplyTemplate): number =>
    2 * Number(language === request.language) + Number(intent === request.intent);
  const templates = [...(useReplyLibrary().data?.templates ?? [])].sort(
    (first, second) => getRelevance(second) - getRelevance(first),
  );

  function openTemplate(template?: ReplyTemplate): void {
    const { intent, resolution, tone, message, source } = request;
    const language = template?.language ?? getRuleLanguage(request.language);
    const nextRequest = { language, intent, resolution, tone, message, source };
    // Choosing the same template for the same message again resumes the seller's edits.
    const isResumed =
      shallow(currentReply?.request, nextRequest) &&
      currentReply?.savedTemplate?.text === template?.text;
    if (!isResumed) {
      setTemplateReply({ request: nextRequest, savedTemplate: template });
    }
    setIsDialogOpen(false);
    router.push('/replies/from-template');
  }

  return (
    <>
      <Button
        fill
        variant="outlined"
        label={t('replies.templates.use')}
        isDisabled={isDisabled}
        onPress={() => (templates.length > 0 ? setIsDialogOpen(true) : openTemplate())}
      />
      <Dialog
        title={t('replies.templates.use')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      >
        <Column gap="none">
          <TemplateRow
            template={{
              name: t('replies.templates.builtIn'),
              intent: request.intent,
              language: getRuleLanguage(request.language),
            }}
            onPress={() => openTemplate()}
          />
          {templates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              onPress={() => openTemplate(template)}
            />
          ))}
        </Column>
      </Dialog>
    </>
  );
}
