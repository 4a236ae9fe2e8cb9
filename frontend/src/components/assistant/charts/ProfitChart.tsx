import type { OfferProfit } from '@shelfgrade/core/assistant';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters';
import {
  AppText,
  Button,
  Card,
  Column,
  ProductThumbnail,
  ProgressBar,
  Row,
  SectionHeader,
} from '../../common';
import { UnitCostDialog } from './UnitCostDialog';

interface ProfitBarProps {
  offer: OfferProfit;
  /** The profit or loss that fills a bar. */
  maxMagnitude: number;
  onAddUnitCost: () => void;
}

function ProfitBar({ offer, maxMagnitude, onAddUnitCost }: ProfitBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { estimate } = offer;
  if ('missingInput' in estimate) {
    return (
      <Row wrap gap="none" justify="space-between">
        <AppText variant="caption" color="neutral">
          {t(`assistant.charts.unknownProfit.${estimate.missingInput}`)}
        </AppText>
        {estimate.missingInput === 'unitCost' && (
          <Button
            size="small"
            variant="outlined"
            label={t('assistant.charts.addUnitCost')}
            accessibilityLabel={t('assistant.charts.addUnitCostFor', {
              product: offer.productName,
            })}
            onPress={onAddUnitCost}
          />
        )}
      </Row>
    );
  }
  const tone = estimate.profit < 0 ? 'error' : 'primary';
  const notes = [
    offer.sku,
    t('assistant.charts.margin', { margin: formatPercent(estimate.marginRatio) }),
    ...(estimate.excludesPostage ? [t('assistant.charts.beforePostage')] : []),
  ];
  return (
    <>
      <ProgressBar ratio={Math.abs(estimate.profit) / maxMagnitude} tone={tone} height={10} />
      <Row>
        <AppText variant="caption" color="neutral" fill>
          {notes.join(' · ')}
        </AppText>
        <AppText variant="label" color={tone}>
          {formatMoney(estimate.profit, offer.currency)}
        </AppText>
      </Row>
    </>
  );
}

export function ProfitChart({ offers }: { offers: OfferProfit[] }): ReactNode {
  const { t } = useTranslation();
  const [offerWithoutCost, setOfferWithoutCost] = useState<OfferProfit>();
  const maxMagnitude = Math.max(
    1,
    ...offers.map(({ estimate }) => ('profit' in estimate ? Math.abs(estimate.profit) : 0)),
  );
  return (
    <Card gap="md">
      <SectionHeader
        title={t('assistant.charts.profit')}
        caption={t('assistant.charts.bestSellers')}
      />
      {offers.map((offer) => (
        <Row key={offer.sku} gap="md" align="flex-start">
          <ProductThumbnail url={offer.thumbnailUrl} size={44} />
          <Column fill gap="xs">
            <AppText variant="label" numberOfLines={1}>
              {offer.productName}
            </AppText>
            <ProfitBar
              offer={offer}
              maxMagnitude={maxMagnitude}
              onAddUnitCost={() => setOfferWithoutCost(offer)}
            />
          </Column>
        </Row>
      ))}
      <AppText variant="caption" color="neutral">
        {t('assistant.charts.profitNote')}
      </AppText>
      {offerWithoutCost && (
        <UnitCostDialog offer={offerWithoutCost} onClose={() => setOfferWithoutCost(undefined)} />
      )}
    </Card>
  );
}
