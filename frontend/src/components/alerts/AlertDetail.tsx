import {
  getPrimaryCondition,
  getProductName,
  isAlertResolved,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import { useAlertText } from '../../hooks/alerts/useAlertText';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import {
  AppText,
  Card,
  Column,
  IconTile,
  ListRow,
  Notice,
  ProductThumbnail,
  Row,
  SectionHeader,
  Tag,
} from '../common';
import { AlertTags, getAlertTone } from './AlertTags';
import { AlertTimeline } from './AlertTimeline';
import { EvidenceCard } from './EvidenceCard';
import { FixSteps } from './FixSteps';

export function AlertDetail({ alert }: { alert: WatchAlert }): ReactNode {
  const { t } = useTranslation();
  const { getTitle, getSummary, formatSalesAtStake } = useAlertText();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const primary = getPrimaryCondition(alert);
  const isResolved = isAlertResolved(alert);
  const sales = formatSalesAtStake(alert);

  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <IconTile
            icon={NOTIFICATION_APPEARANCES[alert.type].icon}
            tone={getAlertTone(alert)}
            size={48}
          />
          <Column fill gap="xs">
            <AppText role="heading" variant="title">
              {getTitle(alert)}
            </AppText>
            <Row wrap gap="xs">
              <AlertTags alert={alert} />
              {alert.state === 'dismissed' && (
                <Tag label={t('alerts.handled')} icon="checkmark-done" />
              )}
            </Row>
          </Column>
        </Row>
        <Divider />
        <ListRow
          leading={<ProductThumbnail url={primary.thumbnailUrl} />}
          title={primary.title || getProductName(primary)}
          description={primary.asin ?? t('alerts.detail.noAsin')}
          maxTitleLines={3}
        />
        {isResolved && <Notice tone="primary" message={getSummary(alert)} />}
        {!isResolved && sales ? (
          <Notice
            tone={getAlertTone(alert)}
            icon="cash"
            title={t('alerts.usualSales', { sales })}
            message={t('alerts.detail.salesBasis')}
          />
        ) : null}
      </Card>

      <SectionHeader
        title={t('alerts.detail.evidence')}
        caption={t('alerts.detail.lastSeen', { age: formatAge(alert.updatedAtMs, nowMs) })}
      />
      {alert.conditions.map((condition) => (
        <EvidenceCard
          key={`${condition.marketplace} ${condition.asin}`}
          condition={condition}
          term={alert.term}
        />
      ))}
      {alert.type === 'rankDrop' && (
        <AppText variant="caption" color="neutral">
          {t('alerts.terms.positionNote', { pageSize: SEARCH_PAGE_SIZE })}
        </AppText>
      )}

      {!isResolved && <FixSteps condition={primary} />}
      <AlertTimeline events={alert.timeline} />
    </>
  );
}
