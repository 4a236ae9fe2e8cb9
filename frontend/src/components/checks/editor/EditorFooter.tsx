import { listingRewriteContract } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateJob } from '../../../hooks/jobs/useCreateJob';
import { Button, ErrorNotice, Row } from '../../common';
import { CopyListingButton } from '../ListingFields';
import type { DraftProps } from './EditorScreen';

export function EditorFooter({
  productKey,
  draft,
}: DraftProps & { productKey: string }): ReactNode {
  const { t } = useTranslation();
  const createRewrite = useCreateJob(listingRewriteContract);
  const { listing, context } = draft;
  return (
    <>
      <ErrorNotice error={createRewrite.error} />
      <Row>
        <Button
          fill
          variant="outlined"
          icon="sparkles"
          label={t('checks.rewrite.start')}
          isLoading={createRewrite.isPending}
          onPress={() => createRewrite.mutate({ productKey, listing, context })}
        />
        <CopyListingButton fill listing={listing} />
      </Row>
    </>
  );
}
