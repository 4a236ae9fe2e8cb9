import { lessonIdSchema } from '@shelfgrade/core/academy';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LessonCompletion } from '../../../src/components/academy/LessonCompletion';
import { LessonQuiz } from '../../../src/components/academy/LessonQuiz';
import { LessonReading } from '../../../src/components/academy/LessonReading';

export default function LessonRoute(): ReactNode {
  const lessonId = lessonIdSchema.safeParse(useLocalSearchParams().lessonId).data;
  const [step, setStep] = useState<'reading' | 'quiz' | 'completion'>('reading');
  if (!lessonId) {
    return <Redirect href="/academy" />;
  }
  switch (step) {
    case 'reading':
      return <LessonReading lessonId={lessonId} onStartQuiz={() => setStep('quiz')} />;
    case 'quiz':
      return <LessonQuiz lessonId={lessonId} onCompleted={() => setStep('completion')} />;
    case 'completion':
      return <LessonCompletion lessonId={lessonId} />;
  }
}
