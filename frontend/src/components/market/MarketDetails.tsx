import { AppError } from '@shelfgrade/core/errors';
import { marketCheckContract, type MarketResult } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { getProductUrl } from '@shelfgrade/core/product-id';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { openFeeCalculator } from '../calculators/openFeeCalculator';
import {
  Button,
  CopyButton,
  EmptyState,
  ErrorState,
  Icon,
  ListRow,
  ProductThumbnail,
  RowGroup,
} from '../common';
import { DemandCard } from './DemandCard';
import { formatAssessment } from './formatAssessment';
import { PriceCard } from './PriceCard';

export function MarketDetails({
  result,
  productName,
}: {
  result: MarketResult;
  productName: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const retry = useCreateJob(marketCheckContract);
  const { marketplace } = result;
  const { currency, domain } = MARKETPLACE_DETAILS[marketplace];

  if (result.status === 'failed') {
    return (
      <ErrorState
        error={retry.error ?? new AppError(result.failure.code, result.failure.parameters)}
        isRetrying={retry.isPending}
        onRetry={() => retry.mutate({ text: productName, marketplaces: [marketplace] })}
      />
    );
  }
  if (result.status === 'noMatches') {
    return (
      <EmptyState
        icon="search"
        title={t('market.statuses.noMatches')}
        message={t('market.noMatches', { searchTerm: result.searchTerm, domain })}
      />
    );
  }

  const { categoryId, packageSize, comparables } = result;
  return (
    <>
      <ListRow
        icon="storefront"
        tone="primary"
        title={domain}
        description={t('market.searchTerm', { searchTerm: result.searchTerm })}
        trailing={
          <CopyButton
            hasLabel
            text={formatAssessment(productName, result, t, formatters)}
            subject={domain}
          />
        }
      />
      <DemandCard demand={result.demand} />
      <PriceCard assessment={result} />
      <Button
        icon="calculator"
        label={t('market.openFees')}
        onPress={() =>
          openFeeCalculator({
            marketplace,
            title: productName,
            categoryId,
            packageSize,
            price: result.priceBand?.typical,
          })
        }
      />
      {comparables.length > 0 && (
        <RowGroup title={t('market.comparables')}>
          {comparables.map(({ asin, title, thumbnailUrl, price, salesRank }) => (
            <ListRow
              key={asin}
              leading={<ProductThumbnail url={thumbnailUrl} />}
              title={title}
              maxTitleLines={2}
              description={[
                price && formatters.formatMoney(price, currency),
                salesRank && t('market.rank', { rank: salesRank }),
                asin,
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={<Icon name="open-outline" size={16} />}
              onPress={() => void openURL(getProductUrl({ asin, marketplace }))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
