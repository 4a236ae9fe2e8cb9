import { z } from 'zod';

export const STAGES = [
  { id: 'basics', lessonIds: ['title', 'bullets', 'mainImage'] },
  { id: 'gettingFound', lessonIds: ['searchTerms', 'missingTerms', 'shoppingAi'] },
  { id: 'rules', lessonIds: ['promotionalClaims', 'greenClaims', 'healthClaims'] },
  { id: 'profit', lessonIds: ['fees', 'advertising', 'reorder'] },
  { id: 'service', lessonIds: ['reviewAnalysis', 'buyerMessages', 'returns'] },
] as const;

export const LESSON_IDS = STAGES.flatMap((stage) => stage.lessonIds);
export const lessonIdSchema = z.enum(LESSON_IDS);
export type LessonId = z.infer<typeof lessonIdSchema>;

export const QUESTION_IDS = ['first', 'second', 'third'] as const;
export type QuestionId = (typeof QUESTION_IDS)[number];

export const ANSWER_IDS = ['a', 'b', 'c'] as const;
export type AnswerId = (typeof ANSWER_IDS)[number];

export const quizAnswersSchema = z.partialRecord(z.enum(QUESTION_IDS), z.enum(ANSWER_IDS));
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

export const CORRECT_ANSWERS: Record<LessonId, Required<QuizAnswers>> = {
  title: { first: 'b', second: 'c', third: 'a' },
  bullets: { first: 'c', second: 'a', third: 'b' },
  mainImage: { first: 'a', second: 'c', third: 'b' },
  searchTerms: { first: 'c', second: 'b', third: 'a' },
  missingTerms: { first: 'b', second: 'a', third: 'c' },
  shoppingAi: { first: 'a', second: 'b', third: 'c' },
  promotionalClaims: { first: 'c', second: 'a', third: 'b' },
  greenClaims: { first: 'b', second: 'c', third: 'a' },
  healthClaims: { first: 'a', second: 'c', third: 'b' },
  fees: { first: 'b', second: 'a', third: 'c' },
  advertising: { first: 'c', second: 'b', third: 'a' },
  reorder: { first: 'b', second: 'c', third: 'a' },
  reviewAnalysis: { first: 'a', second: 'b', third: 'c' },
  buyerMessages: { first: 'b', second: 'a', third: 'c' },
  returns: { first: 'c', second: 'a', third: 'b' },
};

export function isQuizPassed(lessonId: LessonId, answers: QuizAnswers): boolean {
  return QUESTION_IDS.every(
    (questionId) => answers[questionId] === CORRECT_ANSWERS[lessonId][questionId],
  );
}
