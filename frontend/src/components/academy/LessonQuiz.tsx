import {
  CORRECT_ANSWERS,
  QUESTION_IDS,
  type LessonId,
  type QuestionId,
  type QuizAnswers,
} from '@shelfgrade/core/academy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteLesson } from '../../hooks/academy/useAcademy';
import { AppText, Button, ErrorNotice, ProgressBar } from '../common';
import { Screen } from '../layout';
import { QuizQuestion } from './QuizQuestion';

export function LessonQuiz({
  lessonId,
  onCompleted,
}: {
  lessonId: LessonId;
  onCompleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const completion = useCompleteLesson();
  const [questionId, setQuestionId] = useState<QuestionId>('first');
  const [answers, setAnswers] = useState<QuizAnswers>({});
  const questionNumber = QUESTION_IDS.indexOf(questionId) + 1;
  const nextQuestionId = QUESTION_IDS[questionNumber];

  const footer = (
    <>
      <ErrorNotice error={completion.error} />
      <Button
        label={t(nextQuestionId ? 'academy.nextQuestion' : 'academy.finishLesson')}
        isDisabled={answers[questionId] !== CORRECT_ANSWERS[lessonId][questionId]}
        isLoading={completion.isPending}
        onPress={() =>
          nextQuestionId
            ? setQuestionId(nextQuestionId)
            : completion.mutate({ lessonId, answers }, { onSuccess: onCompleted })
        }
      />
    </>
  );
  return (
    <Screen title={t('academy.lesson')} footer={footer}>
      <AppText variant="caption" color="neutral">
        {t('academy.questionNumber', { current: questionNumber, total: QUESTION_IDS.length })}
      </AppText>
      <ProgressBar ratio={questionNumber / QUESTION_IDS.length} />
      <QuizQuestion
        lessonId={lessonId}
        questionId={questionId}
        selectedId={answers[questionId]}
        onSelect={(answerId) => setAnswers({ ...answers, [questionId]: answerId })}
      />
    </Screen>
  );
}
