import { listingCheckContract } from '@shelfgrade/core/checks';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import type { BarcodeMatch } from '../../hooks/scanner/useBarcodeLookup';
import { openFeeCalculator } from '../calculators/openFeeCalculator';
import {
  AppText,
  Button,
  Card,
  Column,
  CopyButton,
  ErrorNotice,
  ProductThumbnail,
  Row,
} from '../common';

export function BarcodeMatchCard({
  match,
  marketplace,
}: {
  match: BarcodeMatch;
  marketplace: Marketplace;
}): ReactNode {
  const { t } = useTranslation();
  const listingCheck = useCreateJob(listingCheckContract);
  const { asin, title, departmentRank, categoryId, packageSize } = match;
  return (
    <Card gap="none">
      <Row gap="md">
        <ProductThumbnail url={match.thumbnailUrl} size={64} />
        <Column fill gap="none">
          <AppText variant="subheading" numberOfLines={3}>
            {title}
          </AppText>
          {departmentRank && (
            <AppText variant="caption" color="neutral">
              {t('market.scanner.rank', {
                rank: departmentRank.rank,
                department: departmentRank.title,
              })}
            </AppText>
          )}
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Row gap="none">
          <AppText selectable variant="label">
            ASIN {asin}
          </AppText>
          <CopyButton text={asin} subject={asin} />
        </Row>
        <Button
          variant="text"
          icon="calculator"
          label={t('market.fees')}
          onPress={() => openFeeCalculator({ marketplace, title, categoryId, packageSize })}
        />
      </Row>
      <Row>
        <Button
          fill
          size="small"
          label={t('tools.names.marketCheck')}
          onPress={() =>
            router.push({ pathname: '/market-check', params: { text: title, marketplace } })
          }
        />
        <Button
          fill
          size="small"
          variant="outlined"
          label={t('tools.names.listingCheck')}
          isLoading={listingCheck.isPending}
          onPress={() => listingCheck.mutate({ source: 'amazon', product: { asin, marketplace } })}
        />
      </Row>
      <ErrorNotice error={listingCheck.error} />
    </Card>
  );
}
