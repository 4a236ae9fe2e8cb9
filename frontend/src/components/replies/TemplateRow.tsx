import type { ReplyTemplate } from '@shelfgrade/core/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';
import { INTENT_ICONS } from './MessageTags';

interface TemplateRowProps {
  template: Pick<ReplyTemplate, 'name' | 'intent' | 'language'>;
  onPress: () => void;
}

export function TemplateRow({
  template: { name, intent, language },
  onPress,
}: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={INTENT_ICONS[intent]}
      tone="primary"
      title={name}
      description={`${t(`replies.intents.${intent}`)} · ${t(`replies.languages.${language}`)}`}
      onPress={onPress}
    />
  );
}
