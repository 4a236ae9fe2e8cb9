import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useToolResults } from '../../hooks/tools/useToolResults';
import { Card, SelectField } from '../common';

/** Selects one of the latest review analyses by its job ID; '' selects none. Hidden without any. */
export function SavedAnalysisField({
  value,
  onSelect,
}: {
  value: string;
  onSelect: (jobId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const jobs =
    useToolResults(['reviewAnalysis']).data?.filter(({ status }) => status === 'done') ?? [];
  if (jobs.length === 0) {
    return null;
  }
  const options = jobs.map((job) => ({
    value: job.id,
    label: job.subject || t('common.jobs.kinds.reviewAnalysis'),
    description: formatDateTime(job.createdAtMs),
  }));
  return (
    <Card>
      <SelectField
        label={t('reviews.returns.analysisLabel')}
        options={[{ value: '', label: t('reviews.returns.noAnalysis') }, ...options]}
        value={value}
        onSelect={onSelect}
      />
    </Card>
  );
}
