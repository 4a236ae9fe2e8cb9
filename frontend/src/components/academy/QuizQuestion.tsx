import {
  ANSWER_IDS,
  CORRECT_ANSWERS,
  type AnswerId,
  type LessonId,
  type QuestionId,
} from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonText } from '../../hooks/academy/useLessonText';
import { AppText, Card, Column, Icon, Notice, Row, Touchable } from '../common';

const CORRECT_STYLE = { tone: 'primary', icon: 'checkmark-circle' } as const;
const INCORRECT_STYLE = { tone: 'error', icon: 'close-circle' } as const;

interface QuizQuestionProps {
  lessonId: LessonId;
  questionId: QuestionId;
  selectedId: AnswerId | undefined;
  onSelect: (answerId: AnswerId) => void;
}

export function QuizQuestion({
  lessonId,
  questionId,
  selectedId,
  onSelect,
}: QuizQuestionProps): ReactNode {
  const { t } = useTranslation();
  const getLessonText = useLessonText();
  const isCorrect = selectedId === CORRECT_ANSWERS[lessonId][questionId];
  const { tone, icon } = isCorrect ? CORRECT_STYLE : INCORRECT_STYLE;
  return (
    <>
      <AppText role="heading" variant="title">
        {getLessonText(lessonId, `quiz.${questionId}.question`)}
      </AppText>
      <Column role="radiogroup">
        {ANSWER_IDS.map((answerId) => {
          const isSelected = answerId === selectedId;
          return (
            <Touchable
              key={answerId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(answerId)}
            >
              <Card tone={isSelected ? tone : undefined}>
                <Row gap="md">
                  <Icon
                    name={isSelected ? icon : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? tone : 'inputOutline'}
                  />
                  <AppText variant="bodyLarge" fill>
                    {getLessonText(lessonId, `quiz.${questionId}.${answerId}`)}
                  </AppText>
                </Row>
              </Card>
            </Touchable>
          );
        })}
      </Column>
      {selectedId && (
        <Notice
          tone={tone}
          icon="bulb"
          title={t(isCorrect ? 'academy.correct' : 'academy.incorrect')}
          message={getLessonText(lessonId, `quiz.${questionId}.explanation`)}
        />
      )}
    </>
  );
}
