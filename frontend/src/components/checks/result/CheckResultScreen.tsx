import { AUDIT_CATEGORIES, type AuditCategory } from '@shelfgrade/core/audit';
import { hasEdits, openDraft, TOP_FINDING_COUNT, type ListingCheck } from '@shelfgrade/core/checks';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useListingDraft } from '../../../hooks/checks/useListingDraft';
import { useOpenListingEditor } from '../../../hooks/checks/useOpenListingEditor';
import { useShareReport } from '../../../hooks/checks/useShareReport';
import { Button, Column, IconButton, SectionHeader } from '../../common';
import { Screen } from '../../layout';
import { FindingCard } from '../FindingCard';
import { AdditionsDialog, getAddableFields } from './AdditionsDialog';
import { CategoryGrid } from './CategoryGrid';
import { CategorySection } from './CategorySection';
import { CheckActions } from './CheckActions';
import { CheckNotices } from './CheckNotices';
import { MissingTerms } from './MissingTerms';
import { RecheckRow } from './RecheckRow';
import { ScoreHistory } from './ScoreHistory';
import { ScoreSummary } from './ScoreSummary';

export interface CheckProps {
  jobId: string;
  check: ListingCheck;
}

function OpenEditorButton({ jobId, check }: CheckProps): ReactNode {
  const { t } = useTranslation();
  const { productKey, listing, context, asin, sku } = check;
  const [storedDraft] = useListingDraft(productKey);
  const openEditor = useOpenListingEditor();
  const label = t(check.result.findings.length > 0 ? 'checks.result.fix' : 'checks.result.edit');
  return (
    <Button
      icon="construct"
      label={
        hasEdits(openDraft({ listing, context }, storedDraft)) ? t('checks.editor.resume') : label
      }
      onPress={() => openEditor(listing, { productKey, context, check: { jobId, asin, sku } })}
    />
  );
}

export function CheckResultScreen({ jobId, check }: CheckProps): ReactNode {
  const { t } = useTranslation();
  const shareReport = useShareReport(check);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const sectionOffsets = useRef<Partial<Record<AuditCategory, number>>>({});
  const [additionCategory, setAdditionCategory] = useState<AuditCategory>();
  const { listing, context, result } = check;

  function openCategory(category: AuditCategory): void {
    if (
      result.categoryScores[category] === undefined &&
      getAddableFields(check, category).length > 0
    ) {
      setAdditionCategory(category);
    } else {
      scrollView.current?.scrollTo({
        y: sectionOffsets.current[category],
        animated: !isMotionReduced,
      });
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
      {result.findings.length > 0 && <SectionHeader title={t('checks.result.startHere')} />}
      {result.findings.slice(0, TOP_FINDING_COUNT).map((finding) => (
        <FindingCard key={finding.id} finding={finding} listing={listing} context={context} />
      ))}
      <MissingTerms terms={result.missingTerms} />
      <ScoreHistory check={check} />
      {AUDIT_CATEGORIES.map((category) => (
        <Column
          key={category}
          onLayout={({ nativeEvent }) => {
            sectionOffsets.current[category] = nativeEvent.layout.y;
          }}
        >
          <CategorySection
            check={check}
            category={category}
            onAdd={() => setAdditionCategory(category)}
          />
        </Column>
      ))}
      <CheckActions check={check} />
      {additionCategory && (
        <AdditionsDialog
          jobId={jobId}
          check={check}
          category={additionCategory}
          onClose={() => setAdditionCategory(undefined)}
        />
      )}
    </Screen>
  );
}
