import type { Condition, Evidence } from '@shelfgrade/core/alerts';
import { getIssueTopic } from '@shelfgrade/core/seller';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Row, SectionHeader, Tag } from '../common';
import { openSellerCentral } from '../seller/openSellerCentral';

function listSteps(evidence: Evidence, t: TFunction): string[] {
  switch (evidence.type) {
    case 'suppressed':
      return [
        ...new Set(evidence.issues.map((issue) => t(`seller.issueSteps.${getIssueTopic(issue)}`))),
        t('alerts.steps.awaitReview'),
        t('alerts.steps.openCase'),
      ];
    case 'outOfStock':
      return [
        t(evidence.inboundUnitCount > 0 ? 'alerts.steps.trackInbound' : 'alerts.steps.restock'),
        t('alerts.steps.bridgeGap'),
        t('alerts.steps.planReorder'),
      ];
    case 'buyBoxLost':
      return evidence.hasWinner
        ? [
            t('alerts.steps.checkMargin'),
            t('alerts.steps.compareDelivery'),
            t('alerts.steps.checkOtherSeller'),
          ]
        : [
            t('alerts.steps.compareOtherShops'),
            t('alerts.steps.checkMargin'),
            t('alerts.steps.checkAccountHealth'),
          ];
    case 'rankDrop':
      return [
        t('alerts.steps.runIndexCheck'),
        t('alerts.steps.placeTerm'),
        t('alerts.steps.checkSalesDrivers'),
      ];
  }
}

export function FixSteps({
  condition: { evidence, marketplace },
}: {
  condition: Condition;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('alerts.detail.steps')} />
      <Card gap="md">
        {listSteps(evidence, t).map((step, index) => (
          <Row key={step} gap="md" align="flex-start">
            <Tag label={String(index + 1)} tone="primary" />
            <AppText fill>{step}</AppText>
          </Row>
        ))}
        {evidence.type === 'rankDrop' ? (
          <Button
            size="small"
            variant="outlined"
            icon="search"
            label={t('alerts.terms.title')}
            onPress={() => router.navigate('/tracked-terms')}
          />
        ) : (
          <Button
            size="small"
            variant="outlined"
            icon="open-outline"
            label={t('alerts.detail.openSellerCentral')}
            onPress={() =>
              openSellerCentral(
                marketplace,
                evidence.type === 'suppressed' ? 'fixProducts' : 'inventory',
              )
            }
          />
        )}
      </Card>
    </>
  );
}
