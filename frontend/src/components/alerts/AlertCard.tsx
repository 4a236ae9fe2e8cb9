import { isAlertResolved, type Alert } from '@shelfgrade/core/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import { useAlertText } from '../../hooks/alerts/useAlertText';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { spacing } from '../../theme';
import { AppText, Button, Card, Column, IconTile, Row, Touchable } from '../common';
import { findActionRoute, getAlertRoute } from './alertRoutes';
import { AlertTags, getAlertTone } from './AlertTags';

const TILE_SIZE = 48;

interface AlertCardProps {
  alert: Alert;
  /** Dismisses an open alert, and restores a dismissed one. */
  onToggleState: () => void;
}

export function AlertCard({ alert, onToggleState }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle, getSummary, formatSalesAtStake } = useAlertText();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const isOpen = alert.state === 'open';
  const needsAction = isOpen && !isAlertResolved(alert);
  const sales = needsAction && alert.type !== 'jobDone' ? formatSalesAtStake(alert) : '';
  const actionRoute = findActionRoute(alert);

  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        accessibilityActions={isOpen ? [{ name: 'dismiss', label: t('alerts.markHandled') }] : []}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'dismiss' && onToggleState()
        }
        onPress={() => router.navigate(getAlertRoute(alert))}
      >
        <Row gap="md" align="flex-start">
          <IconTile
            icon={NOTIFICATION_APPEARANCES[alert.type].icon}
            tone={getAlertTone(alert)}
            size={TILE_SIZE}
          />
          <Column fill gap="xs">
            <Row align="baseline">
              <AppText variant="subheading" fill>
                {getTitle(alert)}
              </AppText>
              <AppText variant="caption" color="neutral">
                {formatAge(alert.dismissedAtMs ?? alert.createdAtMs, nowMs)}
              </AppText>
            </Row>
            <AppText color="neutral" numberOfLines={4}>
              {getSummary(alert)}
            </AppText>
            {sales ? <AppText variant="chip">{t('alerts.usualSales', { sales })}</AppText> : null}
          </Column>
        </Row>
      </Touchable>
      <Row wrap justify="flex-end" style={styles.footer}>
        <Row wrap gap="xs" style={styles.tags}>
          <AlertTags alert={alert} />
        </Row>
        {needsAction ? (
          <Button
            size="small"
            label={t(`alerts.actions.${actionRoute ? alert.type : 'details'}`)}
            onPress={() => router.navigate(actionRoute ?? getAlertRoute(alert))}
          />
        ) : (
          <Button
            size="small"
            variant="outlined"
            label={t(isOpen ? 'alerts.dismiss' : 'alerts.restore')}
            onPress={onToggleState}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingBottom: 6 },
  footer: { marginLeft: TILE_SIZE + spacing.md, rowGap: 0 },
  tags: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
