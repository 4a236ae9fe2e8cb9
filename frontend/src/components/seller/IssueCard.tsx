import { getIssueTopic, type OfferIssue } from '@shelfgrade/core/seller';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenOfferCheck } from '../../hooks/seller/useOpenOfferCheck';
import { spacing } from '../../theme';
import { AppText, Button, Card, Column, Notice, ProductThumbnail, Row, Tag } from '../common';
import { openSellerCentral } from './openSellerCentral';

export function IssueCard({ issue }: { issue: OfferIssue }): ReactNode {
  const { t } = useTranslation();
  const { asin, marketplace, suppression, severity } = issue;
  const { openCheck, pendingOffer } = useOpenOfferCheck();
  const topic = getIssueTopic(issue);
  const tone = suppression || severity === 'error' ? 'error' : 'warning';
  return (
    <Card stripeTone={tone} style={styles.card}>
      <Row gap="md">
        <ProductThumbnail url={issue.thumbnailUrl} />
        <Column fill gap="none">
          <AppText role="heading" variant="subheading" numberOfLines={2}>
            {issue.title}
          </AppText>
          <AppText variant="caption" color="neutral" selectable>
            {issue.sku}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        <Tag
          tone={tone}
          icon={suppression ? 'eye-off' : undefined}
          label={t(`seller.issues.statuses.${suppression ?? severity}`)}
        />
        <Tag label={t(`common.marketplaces.${marketplace}`)} />
      </Row>
      <AppText selectable>{issue.message}</AppText>
      <Notice
        tone="primary"
        icon="bulb"
        title={t('seller.issues.nextStep')}
        message={t(`seller.issueSteps.${topic}`)}
      />
      <Row justify="flex-end" wrap style={styles.actions}>
        <Button
          size="small"
          variant="outlined"
          label={t('seller.issues.actions.sellerCentral')}
          onPress={() => openSellerCentral(marketplace, 'fixProducts')}
        />
        {topic === 'image' && (
          <Button
            size="small"
            label={t('seller.issues.actions.imageStudio')}
            onPress={() => router.push('/image-studio')}
          />
        )}
        {topic === 'text' && asin !== undefined && (
          <Button
            size="small"
            label={t('seller.issues.actions.check')}
            isLoading={pendingOffer === issue}
            onPress={() => openCheck(issue)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  actions: { rowGap: 0, marginTop: -spacing.xs },
});
