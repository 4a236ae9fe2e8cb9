import { isSameTermTarget, termTargetSchema, type TermTarget } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetTermTracking, useTrackedTerms } from '../../hooks/alerts/useTrackedTerms';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useSellerLink } from '../../hooks/seller/useSellerLink';
import { showToast } from '../../store/toastStore';
import { Button } from '../common';

/** Starts or stops tracking a term. Renders nothing unless a seller link covers the marketplace. */
export function TrackTermButton({ term, asin, marketplace }: TermTarget): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: link } = useSellerLink();
  const { data: trackedTerms = [] } = useTrackedTerms();
  const setTracking = useSetTermTracking();
  const target = termTargetSchema.safeParse({ term, asin, marketplace }).data;
  if (!target || link?.status !== 'linked' || !link.marketplaces.includes(marketplace)) {
    return null;
  }
  const isTracked = trackedTerms.some((trackedTerm) => isSameTermTarget(trackedTerm, target));
  return (
    <Button
      size="small"
      variant={isTracked ? 'filled' : 'outlined'}
      icon={isTracked ? 'checkmark' : 'notifications-outline'}
      label={t(isTracked ? 'alerts.terms.tracked' : 'alerts.terms.track')}
      accessibilityLabel={t(
        isTracked ? 'alerts.terms.stopTracking' : 'alerts.terms.startTracking',
        { term },
      )}
      isLoading={setTracking.isPending}
      onPress={() =>
        setTracking.mutate(
          { ...target, isTracked: !isTracked },
          { onError: (error) => showToast(getErrorMessage(error)) },
        )
      }
    />
  );
}
