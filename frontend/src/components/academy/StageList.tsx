import { ACTION_POINTS, LESSON_IDS, STAGES, type LessonId } from '@shelfgrade/core/academy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonText } from '../../hooks/academy/useLessonText';
import { Column, ListRow, RowGroup, SectionHeader, type ListRowProps } from '../common';

export function StageList({ completedIds }: { completedIds: LessonId[] }): ReactNode {
  const { t } = useTranslation();
  const getLessonText = useLessonText();
  const nextLessonId = LESSON_IDS.find((lessonId) => !completedIds.includes(lessonId));

  function getRowStatus(lessonId: LessonId): Pick<ListRowProps, 'icon' | 'tone' | 'description'> {
    if (completedIds.includes(lessonId)) {
      return { icon: 'checkmark', tone: 'primary', description: t('academy.done') };
    }
    const description = t('academy.lessonDetails', { points: ACTION_POINTS.lessonCompleted });
    return lessonId === nextLessonId
      ? { icon: 'play', tone: 'info', description }
      : { icon: 'book-outline', description };
  }

  return STAGES.map((stage, stageIndex) => (
    <Column key={stage.id}>
      <SectionHeader
        title={t('academy.stageTitle', {
          number: stageIndex + 1,
          name: t(`academy.stages.${stage.id}`),
        })}
      />
      <RowGroup>
        {stage.lessonIds.map((lessonId) => (
          <ListRow
            key={lessonId}
            title={getLessonText(lessonId, 'title')}
            onPress={() => router.push(`/lessons/${lessonId}`)}
            {...getRowStatus(lessonId)}
          />
        ))}
      </RowGroup>
    </Column>
  ));
}
