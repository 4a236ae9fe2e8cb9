import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, Row } from '../common';

interface TranslationPanelProps {
  /** Undefined while the translation is hidden. */
  sections: { title: string; text: string }[] | undefined;
  isLoading?: boolean;
  onToggle: () => void;
}

export function TranslationPanel({
  sections,
  isLoading,
  onToggle,
}: TranslationPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Button
          variant="text"
          icon="language-outline"
          label={t(sections ? 'replies.hideTranslation' : 'replies.showTranslation')}
          isLoading={isLoading}
          onPress={onToggle}
        />
      </Row>
      {sections && (
        <Card tone="info" gap="md">
          {sections.map(({ title, text }) => (
            <Column key={title} gap="xs">
              <AppText variant="label" color="info">
                {title}
              </AppText>
              <AppText selectable>{text}</AppText>
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
