import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BarcodeMatch } from '../../hooks/scanner/useBarcodeLookup';
import { openFeeCalculator } from '../calculators/openFeeCalculator';
import { AppText, Button, Card, Column, CopyButton, ProductThumbnail, Row } from '../common';

export function BarcodeMatchCard({
  match,
  marketplace,
}: {
  match: BarcodeMatch;
  marketplace: Marketplace;
}): ReactNode {
  const { t } = useTranslation();
  const { asin, title, departmentRank, categoryId, packageSize } = match;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <ProductThumbnail url={match.thumbnailUrl} size={72} />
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
          <Row gap="none">
            <AppText selectable variant="label" color="neutral">
              {asin}
            </AppText>
            <CopyButton text={asin} subject={asin} />
          </Row>
        </Column>
      </Row>
      <Row wrap style={styles.actions}>
        <Button
          size="small"
          label={t('tools.names.marketCheck')}
          onPress={() =>
            router.push({ pathname: '/market-check', params: { text: title, marketplace } })
          }
        />
        <Button
          size="small"
          variant="outlined"
          label={t('tools.names.listingCheck')}
          onPress={() => router.navigate({ pathname: '/check', params: { asin, marketplace } })}
        />
        <Button
          size="small"
          variant="outlined"
          label={t('market.fees')}
          onPress={() => openFeeCalculator({ marketplace, title, categoryId, packageSize })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: 0 } });
