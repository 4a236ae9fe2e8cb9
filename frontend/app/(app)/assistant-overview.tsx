import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChartSection } from '../../src/components/assistant/charts/ChartSection';
import { GoalSection } from '../../src/components/assistant/goals/GoalSection';
import { ReplyDraftSection } from '../../src/components/assistant/ReplyDraftSection';
import { ChipGroup } from '../../src/components/common';
import { Screen } from '../../src/components/layout';
import { AppliedProposalList } from '../../src/components/proposals/AppliedProposalList';

const sectionSchema = z.enum(['charts', 'drafts', 'goals', 'changes']);

export default function AssistantOverviewRoute(): ReactNode {
  const { t } = useTranslation();
  const section = sectionSchema.catch('charts').parse(useLocalSearchParams().section);
  const sectionPicker = (
    <ChipGroup
      label={t('assistant.overview.title')}
      options={sectionSchema.options.map((value) => ({
        value,
        label: t(`assistant.overview.sections.${value}`),
      }))}
      value={section}
      onSelect={(value) => router.setParams({ section: value })}
    />
  );
  return (
    <Screen title={t('assistant.overview.title')} pinned={sectionPicker}>
      {section === 'charts' && <ChartSection />}
      {section === 'drafts' && <ReplyDraftSection />}
      {section === 'goals' && <GoalSection />}
      {section === 'changes' && <AppliedProposalList />}
    </Screen>
  );
}
