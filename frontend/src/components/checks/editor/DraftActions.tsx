import { hasEdits, isTextField, listingCheckContract, resetDraft } from '@shelfgrade/core/checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import type { DraftAudit } from '../../../hooks/checks/useDraftAudit';
import { useCreateJob } from '../../../hooks/jobs/useCreateJob';
import { getJobRoute } from '../../../utils/getJobRoute';
import { AppText, Button, ErrorNotice, Notice } from '../../common';
import type { DraftProps } from './EditorScreen';

/** The end of the editor: what text cannot fix, and what the seller can do with the draft. */
export function DraftActions({
  audit,
  draft,
  onChange,
}: DraftProps & { audit: DraftAudit }): ReactNode {
  const { t } = useTranslation();
  const { getFindingText } = useFindingText();
  const { listing, check } = draft;
  const createCheck = useCreateJob(listingCheckContract, (job) => {
    onChange({ ...draft, originalListing: listing, steps: [] });
    router.dismissTo(getJobRoute(job));
  });
  const otherFindings = audit.result.findings.filter(({ field }) => !isTextField(field));
  return (
    <>
      {otherFindings.length > 0 && (
        <Notice
          title={t('checks.editor.beyondText')}
          message={otherFindings.map((finding) => getFindingText(finding).headline).join('\n')}
        />
      )}
      <ErrorNotice error={createCheck.error} />
      {!check?.asin && (hasEdits(draft) || !check) && (
        <Button
          variant="outlined"
          label={t('checks.editor.save')}
          isDisabled={listing.title.trim() === ''}
          isLoading={createCheck.isPending}
          onPress={() =>
            createCheck.mutate({ source: 'text', listing, previousJobId: check?.jobId })
          }
        />
      )}
      <AppText variant="caption" color="neutral" align="center">
        {t('checks.editor.draftNote')}
      </AppText>
      {hasEdits(draft) && (
        <Button
          variant="text"
          tone="neutral"
          label={t('checks.editor.reset')}
          onPress={() => onChange(resetDraft(draft))}
        />
      )}
    </>
  );
}
