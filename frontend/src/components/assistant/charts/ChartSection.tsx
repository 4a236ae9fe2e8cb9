import { getMarketplaceShares } from '@shelfgrade/core/assistant';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { getSalesTotals, type MarketplaceSales } from '@shelfgrade/core/seller';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../context/ApiContext';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useSellerDashboard } from '../../../hooks/seller/useSellerDashboard';
import { PERSISTED_QUERY } from '../../../services/queryClient';
import {
  Card,
  EmptyState,
  FigureRow,
  MarketplacePicker,
  QueryView,
  SectionHeader,
} from '../../common';
import { LinkSellerCard } from '../../seller/LinkSellerCard';
import { RelinkBanner } from '../../seller/RelinkBanner';
import { SalesChart } from '../../seller/SalesChart';
import { SyncTimestamp } from '../../seller/SyncTimestamp';
import { MarketplaceChart } from './MarketplaceChart';
import { ProfitChart } from './ProfitChart';

function SalesPanel({ sales }: { sales: MarketplaceSales }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { isError } = useSellerDashboard();
  const figures = getSalesTotals([sales]).flatMap(({ revenue, currency, unitCount }) => [
    { label: t('assistant.charts.revenue'), value: formatMoney(revenue, currency, 0) },
    { label: t('assistant.charts.units'), value: formatNumber(unitCount) },
  ]);
  return (
    <Card gap="md">
      <SectionHeader
        title={t('assistant.charts.sales')}
        action={<SyncTimestamp syncedAtMs={sales.syncedAtMs} hasRefreshFailed={isError} />}
      />
      <FigureRow figures={figures} color="text" />
      <SalesChart allSales={[sales]} />
    </Card>
  );
}

function ProfitPanel({ marketplace }: { marketplace: Marketplace }): ReactNode {
  const query = useQuery(
    useApi().listOfferProfits.queryOptions({ marketplace }, { meta: PERSISTED_QUERY }),
  );
  return (
    <QueryView query={query}>
      {(offers) => offers.length > 0 && <ProfitChart offers={offers} />}
    </QueryView>
  );
}

function SellerCharts({ allSales }: { allSales: MarketplaceSales[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenMarketplace, setChosenMarketplace] = useState<Marketplace>();
  const sales =
    allSales.find(({ marketplace }) => marketplace === chosenMarketplace) ?? allSales[0];
  const shares = getMarketplaceShares(allSales);
  if (!sales) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('assistant.charts.noSalesTitle')}
        message={t('assistant.charts.noSalesMessage')}
      />
    );
  }
  return (
    <>
      {shares.length > 0 && <MarketplaceChart marketplaces={shares} />}
      {allSales.length > 1 && (
        <MarketplacePicker
          marketplaces={allSales.map(({ marketplace }) => marketplace)}
          value={sales.marketplace}
          onSelect={setChosenMarketplace}
        />
      )}
      <SalesPanel sales={sales} />
      <ProfitPanel marketplace={sales.marketplace} />
    </>
  );
}

export function ChartSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useSellerDashboard()}>
      {({ link, marketplaces }) => (
        <>
          {link && <RelinkBanner link={link} />}
          <SellerCharts allSales={marketplaces.flatMap(({ sales }) => sales ?? [])} />
          {!link && <LinkSellerCard message={t('assistant.charts.linkMessage')} />}
        </>
      )}
    </QueryView>
  );
}
