import { listingRewriteContract, openDraft } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCheckNextOffer } from '../../../hooks/checks/useCheckNextOffer';
import { useCreateJob } from '../../../hooks/jobs/useCreateJob';
import { spacing } from '../../../theme';
import { Button, ErrorNotice, Row } from '../../common';
import { ApplyAndNext } from '../../proposals/ApplyAndNext';
import { CopyListingButton } from '../ListingFields';
import type { DraftProps } from './EditorScreen';

export function EditorFooter({
  productKey,
  draft,
  onChange,
}: DraftProps & { productKey: string }): ReactNode {
  const { t } = useTranslation();
  const createRewrite = useCreateJob(listingRewriteContract);
  const checkNextOffer = useCheckNextOffer();
  const { originalListing, listing, context, check } = draft;
  const { asin, sku } = check ?? {};
  const { marketplace } = listing;
  const isOwnOffer = asin !== undefined && sku !== undefined;
  const size = isOwnOffer ? 'small' : 'large';
  return (
    <>
      <ErrorNotice error={createRewrite.error ?? checkNextOffer.error} />
      <Row style={isOwnOffer && styles.secondaryActions}>
        <Button
          fill
          size={size}
          variant="outlined"
          icon="sparkles"
          label={t('checks.rewrite.start')}
          isDisabled={listing.title.trim() === ''}
          isLoading={createRewrite.isPending}
          onPress={() => createRewrite.mutate({ productKey, listing, context })}
        />
        <CopyListingButton
          fill
          size={size}
          variant={isOwnOffer ? 'outlined' : 'filled'}
          listing={listing}
        />
      </Row>
      {isOwnOffer && (
        <ApplyAndNext
          sku={sku}
          marketplace={marketplace}
          originalListing={originalListing}
          listing={listing}
          onApplied={() => {
            onChange(openDraft({ listing, context, check }));
            checkNextOffer.mutate({ asin, marketplace });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
