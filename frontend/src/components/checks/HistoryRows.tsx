import { hasEdits, type CheckedProduct } from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import type { Job } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { getEditorRoute } from '../../hooks/checks/editorRoutes';
import { useLastDraftKey, useListingDraft } from '../../hooks/checks/useListingDraft';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useFormatters } from '../../hooks/common/useFormatters';
import { spacing } from '../../theme';
import { getJobRoute } from '../../utils/getJobRoute';
import { Card, Icon, IconTile, ListRow, Row, ScoreRing } from '../common';
import { ScoreChangeTag } from './ScoreChangeTag';

const LEADING_SIZE = 48;

export function CheckedProductRow({ product }: { product: CheckedProduct }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Card style={styles.card}>
      <ListRow
        title={product.title}
        maxTitleLines={2}
        description={[
          product.marketplace,
          product.asin ?? t('checks.result.pastedText'),
          formatDay(product.checkedAtMs),
        ].join(' · ')}
        leading={<ScoreRing score={product.score} size={LEADING_SIZE} />}
        trailing={
          <Row gap="xs">
            <ScoreChangeTag change={product.scoreChange} />
            <Icon name="chevron-forward" />
          </Row>
        }
        onPress={() => router.push(getJobRoute({ kind: 'listingCheck', id: product.jobId }))}
      />
    </Card>
  );
}

export function PendingCheckRow({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { failure } = job;
  return (
    <Card style={styles.card}>
      <ListRow
        title={job.subject}
        maxTitleLines={1}
        description={
          failure
            ? getErrorMessage(new AppError(failure.code, failure.parameters))
            : t('checks.result.progress')
        }
        leading={
          failure ? (
            <IconTile icon="alert" tone="error" size={LEADING_SIZE} isRound />
          ) : (
            <ActivityIndicator size={32} style={styles.spinner} />
          )
        }
        onPress={() => router.push(getJobRoute(job))}
      />
    </Card>
  );
}

/** Leads back to the draft that was edited last. It needs no connection. */
export function LastDraftRow(): ReactNode {
  const { t } = useTranslation();
  const [productKey = ''] = useLastDraftKey();
  const [draft] = useListingDraft(productKey);
  if (!draft || !hasEdits(draft)) {
    return null;
  }
  return (
    <Card tone="primary" style={styles.card}>
      <ListRow
        title={draft.listing.title || draft.originalListing.title}
        maxTitleLines={1}
        description={t('checks.editor.resume')}
        leading={<IconTile icon="create-outline" size={LEADING_SIZE} />}
        onPress={() => router.push(getEditorRoute(productKey))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: spacing.md },
  spinner: { width: LEADING_SIZE },
});
