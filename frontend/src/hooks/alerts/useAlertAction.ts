import {
  getPrimaryCondition,
  listCurrentConditions,
  type Alert,
  type Condition,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import { getFeeCategoryId } from '@shelfgrade/core/fees';
import { getIssueTopic } from '@shelfgrade/core/seller';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/common';
import { useApiClient } from '../../context/ApiContext';
import type { ApiClient } from '../../services/apiClient';
import { getAlertRoute } from '../../utils/getAlertRoute';

/** The causes of a suppression that the listing check can find. */
const AUDITED_TOPICS: ReturnType<typeof getIssueTopic>[] = ['image', 'text', 'safety'];

/** Returns the button that opens the tool for `alert`, filled in, or undefined when no tool helps. */
export function useAlertAction(alert: Alert): ButtonProps | undefined {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { mutate, isPending } = useMutation({ mutationFn: () => getActionRoute(apiClient, alert) });
  if (alert.type !== 'jobDone' && !hasTool(getPrimaryCondition(alert))) {
    return undefined;
  }
  return {
    label: t(`alerts.actions.${alert.type}`),
    isLoading: isPending,
    onPress: () => mutate(undefined, { onSuccess: (route) => router.navigate(route) }),
  };
}

function hasTool({ asin, evidence }: Condition): boolean {
  if (evidence.type !== 'suppressed') {
    return true;
  }
  return (
    asin !== undefined &&
    evidence.issues.some((issue) => AUDITED_TOPICS.includes(getIssueTopic(issue)))
  );
}

async function getActionRoute(apiClient: ApiClient, alert: Alert): Promise<Href> {
  if (alert.type === 'jobDone') {
    return getAlertRoute(alert);
  }
  const condition = getPrimaryCondition(alert);
  const { asin, marketplace, title, evidence } = condition;
  const offerParameters = { marketplace, title, sku: condition.skus[0] };
  switch (evidence.type) {
    case 'suppressed':
      return { pathname: '/check', params: { asin, marketplace } };
    case 'rankDrop':
      return { pathname: '/index-check', params: { asin, marketplace, term: alert.term } };
    case 'outOfStock':
      return {
        pathname: '/reorder',
        params: {
          ...offerParameters,
          dailySales: getPooledDailyUnitCount(alert, condition),
          stock: 0,
          inbound: evidence.inboundUnitCount,
        },
      };
    case 'buyBoxLost':
      return {
        pathname: '/fees',
        params: {
          ...offerParameters,
          ...(await getFeeParameters(apiClient, condition)),
          price: evidence.winnerPrice ?? evidence.ownPrice,
        },
      };
  }
}

/** EU marketplaces sell from one pool of stock, and the UK from its own. */
function getPooledDailyUnitCount(alert: WatchAlert, primary: Condition): number | undefined {
  const unitCount = listCurrentConditions(alert)
    .filter(({ marketplace }) => (marketplace === 'UK') === (primary.marketplace === 'UK'))
    .reduce((sum, { dailySales }) => sum + (dailySales?.unitCount ?? 0), 0);
  return unitCount > 0 ? Number(unitCount.toFixed(2)) : undefined;
}

/** Returns no parameters when the offer cannot be read: the calculator works offline and asks for them. */
async function getFeeParameters(
  apiClient: ApiClient,
  { marketplace, asin, skus: [sku] }: Condition,
): Promise<Record<string, string | number | undefined>> {
  const page = await apiClient.listSellerProducts
    .query({ marketplace, searchText: asin })
    .catch(() => undefined);
  const offer = page?.items
    .flatMap(({ offers }) => offers)
    .find((candidate) => candidate.sku === sku);
  if (!offer) {
    return {};
  }
  const [lengthCm, widthCm, heightCm] = offer.packageDimensionsCm ?? [];
  return {
    fulfilmentChannel: offer.fulfilmentChannel,
    categoryId: getFeeCategoryId(offer.productType),
    lengthCm,
    widthCm,
    heightCm,
    weightG: offer.packageWeightG,
  };
}
