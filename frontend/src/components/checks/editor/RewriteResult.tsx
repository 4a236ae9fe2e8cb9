import { openDraft, replaceDraftText, type ListingRewrite } from '@shelfgrade/core/checks';
import type { Job } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEditorRoute } from '../../../hooks/checks/editorRoutes';
import { useListingDraft } from '../../../hooks/checks/useListingDraft';
import { AiNote } from '../../ai/AiNote';
import { AppText, Button, Card, Row } from '../../common';
import { ListingChanges } from '../ListingChanges';
import { CopyListingButton } from '../ListingFields';
import { ScoreComparison } from './ScoreComparison';

export function RewriteResult({
  job,
  rewrite: { listing, rewrittenListing, context },
}: {
  job: Job;
  rewrite: ListingRewrite;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ScoreComparison before={listing} after={rewrittenListing} context={context} />
        <AppText color="neutral" align="center">
          {t('checks.rewrite.explanation')}
        </AppText>
      </Card>
      <Card>
        <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
        <ListingChanges before={listing} after={rewrittenListing} />
      </Card>
    </>
  );
}

export function RewriteActions({
  jobId,
  rewrite: { productKey, listing, rewrittenListing, context },
}: {
  jobId: string;
  rewrite: ListingRewrite;
}): ReactNode {
  const { t } = useTranslation();
  const [draft = openDraft({ listing, context }), setDraft] = useListingDraft(productKey);

  function acceptRewrite(): void {
    setDraft({ ...replaceDraftText(draft, rewrittenListing), rewriteJobId: jobId });
    router.dismissTo(getEditorRoute(productKey));
  }

  return (
    <Row>
      <CopyListingButton fill variant="outlined" listing={rewrittenListing} />
      <Button fill label={t('checks.rewrite.accept')} onPress={acceptRewrite} />
    </Row>
  );
}
