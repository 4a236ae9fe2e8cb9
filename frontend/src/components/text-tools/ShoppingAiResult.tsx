import type { Job } from '@shelfgrade/core/jobs';
import { ANSWER_STATUSES, type ShoppingAiCheckOutput } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiNote } from '../ai/AiNote';
import { AppText, CopyButton, SectionHeader } from '../common';
import { ANSWER_STATUS_STYLES, QuestionCard } from './QuestionCard';
import { StatusBreakdown } from './StatusBreakdown';
import { SummaryCard } from './SummaryCard';

export function ShoppingAiResult({
  output,
  job,
}: {
  output: ShoppingAiCheckOutput;
  job: Job;
}): ReactNode {
  const { t } = useTranslation();
  const { product, questions } = output;
  const answeredQuestions = questions.filter(({ status }) => status === 'answered');
  const openQuestions = ['missing', 'partial'].flatMap((openStatus) =>
    questions.filter(({ status }) => status === openStatus),
  );

  return (
    <>
      <SummaryCard product={product}>
        <StatusBreakdown
          headline={t('textTools.shoppingAiCheck.summary', {
            answeredCount: answeredQuestions.length,
            questionCount: questions.length,
          })}
          parts={ANSWER_STATUSES.map((status) => ({
            ...ANSWER_STATUS_STYLES[status],
            label: t(`textTools.shoppingAiCheck.statuses.${status}`),
            count: questions.filter((question) => question.status === status).length,
          }))}
        />
        <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
      </SummaryCard>
      {openQuestions.length > 0 && (
        <SectionHeader
          title={t('textTools.shoppingAiCheck.openTitle')}
          action={
            <CopyButton
              hasLabel
              subject={t('textTools.shoppingAiCheck.allSentences')}
              text={openQuestions.map(({ sentenceToAdd }) => sentenceToAdd).join('\n')}
            />
          }
        />
      )}
      {openQuestions.map((question, index) => (
        <QuestionCard key={index} question={question} />
      ))}
      {answeredQuestions.length > 0 && (
        <SectionHeader title={t('textTools.shoppingAiCheck.answeredTitle')} />
      )}
      {answeredQuestions.map((question, index) => (
        <QuestionCard key={index} question={question} />
      ))}
      <AppText variant="caption" color="neutral">
        {t('textTools.shoppingAiCheck.note')}
      </AppText>
    </>
  );
}
