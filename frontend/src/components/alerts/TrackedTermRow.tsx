import { getProductName, type TrackedTerm } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetTermTracking } from '../../hooks/alerts/useTrackedTerms';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { AppText, Card, Column, IconButton, Row, Tag } from '../common';

function PositionTag({
  trackedTerm: { checkedAtMs, isOnFirstPage, lastPosition },
}: {
  trackedTerm: TrackedTerm;
}): ReactNode {
  const { t } = useTranslation();
  if (checkedAtMs === undefined) {
    return <Tag label={t('alerts.terms.notChecked')} />;
  }
  if (isOnFirstPage) {
    return <Tag tone="primary" label={t('alerts.terms.position', { position: lastPosition })} />;
  }
  return (
    <Tag
      tone="warning"
      icon={lastPosition ? 'trending-down' : undefined}
      label={t('alerts.terms.notOnFirstPage')}
    />
  );
}

export function TrackedTermRow({ trackedTerm }: { trackedTerm: TrackedTerm }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: setTracking, isPending } = useSetTermTracking();
  const { term, marketplace, checkedAtMs } = trackedTerm;

  // The callbacks of `mutate` would not run, because a removed row is unmounted.
  const showError = (error: unknown): void => showToast(getErrorMessage(error));
  const undoRemoval = (): void =>
    void setTracking({ ...trackedTerm, isTracked: true }).catch(showError);
  const offerUndo = (): void =>
    showToast(t('alerts.resolutions.termRemoved', { term }), {
      label: t('common.undo'),
      onPress: undoRemoval,
    });
  const removeTerm = (): void =>
    void setTracking({ ...trackedTerm, isTracked: false }).then(offerUndo, showError);

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill gap="xs">
          <AppText variant="subheading">{term}</AppText>
          <AppText variant="caption" color="neutral" numberOfLines={1}>
            {getProductName({ ...trackedTerm, skus: [] })}
          </AppText>
          <Row wrap gap="xs">
            <Tag label={marketplace} />
            <PositionTag trackedTerm={trackedTerm} />
            {checkedAtMs !== undefined && (
              <AppText variant="caption" color="neutral">
                {formatAge(checkedAtMs, nowMs)}
              </AppText>
            )}
          </Row>
        </Column>
        <IconButton
          icon="trash-outline"
          color="neutral"
          size={20}
          label={t('alerts.terms.stopTracking', { term })}
          isDisabled={isPending}
          onPress={removeTerm}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.xs },
});
