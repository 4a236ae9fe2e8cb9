import { AUDIT_CATEGORIES, type AuditCategory } from '@shelfgrade/core/audit';
import { TOP_FINDING_COUNT, type ListingCheck } from '@shelfgrade/core/checks';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useShareReport } from '../../../hooks/checks/useShareReport';
import { AppText, IconButton, SectionHeader } from '../../common';
import { Screen } from '../../layout';
import { FindingCard } from '../FindingCard';
import { AdditionsDialog, getAddableFields } from './AdditionsDialog';
import { CategoryGrid } from './CategoryGrid';
import { CategorySection } from './CategorySection';
import { CheckActions } from './CheckActions';
import { CheckNotices } from './CheckNotices';
import { MissingTerms } from './MissingTerms';
import { OpenEditorButton } from './OpenEditorButton';
import { RecheckRow } from './RecheckRow';
import { ScoreHistory } from './ScoreHistory';
import { ScoreSummary } from './ScoreSummary';

export interface CheckProps {
  jobId: string;
  check: ListingCheck;
}

export function CheckResultScreen({ jobId, check }: CheckProps): ReactNode {
  const { t } = useTranslation();
  const shareReport = useShareReport(check);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const sections = useRef<Partial<Record<AuditCategory, View | null>>>({});
  const [additionCategory, setAdditionCategory] = useState<AuditCategory>();
  const { listing, context, result } = check;
  const topFindings = result.findings.slice(0, TOP_FINDING_COUNT);
  // The title's findings share one suggested title, which is shown once.
  const firstTitleFinding = topFindings.find(({ field }) => field === 'title');

  function openCategory(category: AuditCategory): void {
    if (
      result.categoryScores[category] === undefined &&
      getAddableFields(check, category).length > 0
    ) {
      setAdditionCategory(category);
    } else {
      sections.current[category]?.measure((_x, y) =>
        scrollView.current?.scrollTo({ y, animated: !isMotionReduced }),
      );
    }
  }

  return (
    <Screen
      title={t('common.jobs.kinds.listingCheck')}
      scrollRef={scrollView}
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('checks.result.share')}
          onPress={() => void shareReport()}
        />
      }
      footer={<OpenEditorButton jobId={jobId} check={check} />}
    >
      <ScoreSummary check={check} />
      <RecheckRow jobId={jobId} check={check} />
      <CheckNotices check={check} />
      <CategoryGrid result={result} onSelect={openCategory} />
      {topFindings.length > 0 && <SectionHeader title={t('checks.result.startHere')} />}
      {topFindings.map((finding) => (
        <FindingCard
          key={finding.id}
          finding={finding}
          listing={listing}
          context={context}
          isInitiallyExpanded={finding.field !== 'title' || finding === firstTitleFinding}
        />
      ))}
      <MissingTerms terms={result.missingTerms} />
      <ScoreHistory check={check} />
      <AppText role="heading" variant="title">
        {t('checks.result.allAreas')}
      </AppText>
      {AUDIT_CATEGORIES.map((category) => (
        <View
          key={category}
          collapsable={false}
          ref={(view) => {
            sections.current[category] = view;
          }}
        >
          <CategorySection
            check={check}
            category={category}
            onAdd={() => setAdditionCategory(category)}
          />
          <AdditionsDialog
            jobId={jobId}
            check={check}
            category={category}
            isOpen={category === additionCategory}
            onClose={() => setAdditionCategory(undefined)}
          />
        </View>
      ))}
      <CheckActions check={check} />
    </Screen>
  );
}
