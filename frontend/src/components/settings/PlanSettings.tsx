import { DAILY_AI_REQUEST_LIMITS } from '@shelfgrade/core/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useBillingAction, useBillingState } from '../../hooks/settings/useBilling';
import { Button, ErrorNotice, ListRow, RowGroup } from '../common';

export function PlanSettings(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { billing } = useServices();
  const { data: state, error, refetch } = useBillingState();
  const action = useBillingAction();
  const groupProps = { title: t('settings.plan.group'), icon: 'diamond-outline' } as const;

  if (!state) {
    return (
      <RowGroup {...groupProps}>
        {error ? (
          <ListRow
            icon="refresh"
            title={t('common.retry')}
            description={getErrorMessage(error)}
            onPress={() => void refetch()}
          />
        ) : (
          <ListRow icon="hourglass-outline" title={t('common.loading')} />
        )}
      </RowGroup>
    );
  }
  const upgrades = state.offers.filter(({ planId }) => planId !== state.planId);
  return (
    <>
      <RowGroup {...groupProps}>
        <ListRow
          icon="ribbon-outline"
          title={t('settings.plan.title')}
          description={t('settings.plan.allFeatures')}
          value={t(`settings.plan.names.${state.planId}`)}
        />
        <ListRow
          icon="sparkles-outline"
          title={t('settings.plan.aiUse')}
          description={t('settings.plan.aiReset')}
          value={t('settings.plan.aiCount', {
            used: state.aiRequestCount,
            limit: state.dailyAiRequestLimit,
          })}
        />
        {upgrades.map(({ planId, priceLabel }) => {
          const title = t('settings.plan.upgrade', { plan: t(`settings.plan.names.${planId}`) });
          return (
            <ListRow
              key={planId}
              icon="rocket-outline"
              tone="primary"
              title={title}
              description={t('settings.plan.upgradeBenefit', {
                limit: DAILY_AI_REQUEST_LIMITS[planId],
              })}
              trailing={
                <Button
                  size="small"
                  label={priceLabel}
                  accessibilityLabel={`${title}, ${priceLabel}`}
                  isLoading={action.isPending}
                  onPress={() => action.mutate(() => billing.purchase(planId))}
                />
              }
            />
          );
        })}
        {state.offers.length > 0 && (
          <ListRow
            icon="refresh"
            title={t('settings.plan.restore')}
            onPress={() => action.mutate(billing.restore)}
          />
        )}
      </RowGroup>
      <ErrorNotice error={action.error} />
    </>
  );
}
