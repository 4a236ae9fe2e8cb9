import type { LessonId } from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonText } from '../../hooks/academy/useLessonText';
import { AppText, Button, Card, Notice } from '../common';
import { Screen } from '../layout';

export function LessonReading({
  lessonId,
  onStartQuiz,
}: {
  lessonId: LessonId;
  onStartQuiz: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const getLessonText = useLessonText();
  return (
    <Screen
      title={t('academy.lesson')}
      worksOffline
      footer={<Button label={t('academy.startQuiz')} onPress={onStartQuiz} />}
    >
      <Card gap="md">
        <AppText role="heading" variant="headline">
          {getLessonText(lessonId, 'title')}
        </AppText>
        <AppText variant="bodyLarge">{getLessonText(lessonId, 'introduction')}</AppText>
        <AppText variant="bodyLarge">{getLessonText(lessonId, 'advice')}</AppText>
        <Notice
          tone="primary"
          title={t('academy.goodExample')}
          message={getLessonText(lessonId, 'goodExample')}
        />
        <Notice
          tone="warning"
          icon="close-circle"
          title={t('academy.badExample')}
          message={getLessonText(lessonId, 'badExample')}
        />
      </Card>
    </Screen>
  );
}
