import { LESSON_IDS, type LessonId } from '@shelfgrade/core/academy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcademyProgress } from '../../hooks/academy/useAcademy';
import { Button, EmptyState } from '../common';
import { Screen } from '../layout';
import { LESSON_TOOLS, TOOL_ROUTES } from './academyTools';
import { AwardCelebration } from './AwardCelebration';
import { LevelCard } from './LevelCard';

export function LessonCompletion({ lessonId }: { lessonId: LessonId }): ReactNode {
  const { t } = useTranslation();
  const { data: progress } = useAcademyProgress();
  const toolId = LESSON_TOOLS[lessonId];
  const nextLessonId = LESSON_IDS[LESSON_IDS.indexOf(lessonId) + 1];
  const footer = (
    <>
      <Button
        label={t(`academy.tools.${toolId}`)}
        onPress={() => router.dismissTo(TOOL_ROUTES[toolId])}
      />
      {nextLessonId && (
        <Button
          variant="outlined"
          label={t('academy.nextLesson')}
          onPress={() => router.replace(`/lessons/${nextLessonId}`)}
        />
      )}
    </>
  );
  return (
    <Screen title={t('academy.lesson')} footer={footer}>
      <EmptyState
        icon="checkmark-done"
        title={t('academy.lessonDone')}
        message={t('academy.lessonDoneMessage')}
      />
      {progress && <LevelCard progress={progress} />}
      {progress && <AwardCelebration awards={progress.pendingAwards} />}
    </Screen>
  );
}
