import { isAlertResolved, type Alert } from '@shelfgrade/core/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import { useAlertAction } from '../../hooks/alerts/useAlertAction';
import { useAlertText } from '../../hooks/alerts/useAlertText';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { spacing } from '../../theme';
import { getAlertRoute } from '../../utils/getAlertRoute';
import { AppText, Button, Card, Column, IconTile, Row, Touchable } from '../common';
import { AlertTags, getAlertTone } from './AlertTags';

const TILE_SIZE = 48;

interface AlertCardProps {
  alert: Alert;
  /** Dismisses an open alert, and restores a dismissed one. */
  onToggleState: () => void;
  /** A swiped card moves with the pointer, so its release would otherwise count as a press. */
  isSwiping?: () => boolean;
}

export function AlertCard({ alert, onToggleState, isSwiping }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const { getTitle, getSubject, getSummary, formatSalesAtStake } = useAlertText();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const isOpen = alert.state === 'open';
  const needsAction = isOpen && !isAlertResolved(alert);
  const sales = needsAction && alert.type !== 'jobDone' ? formatSalesAtStake(alert) : '';
  const openAlert = (): void => router.navigate(getAlertRoute(alert));
  const action = useAlertAction(alert) ?? {
    label: t('alerts.actions.details'),
    onPress: openAlert,
  };
  const ignoreWhileSwiping = (onPress: () => void) => () => isSwiping?.() || onPress();
  const subject = getSubject(alert);

  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        accessibilityActions={isOpen ? [{ name: 'dismiss', label: t('alerts.markHandled') }] : []}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'dismiss' && onToggleState()
        }
        onPress={ignoreWhileSwiping(openAlert)}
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
            <Column gap="none">
              {subject ? <AppText numberOfLines={1}>{subject}</AppText> : null}
              <AppText color="neutral" numberOfLines={3}>
                {getSummary(alert)}
              </AppText>
            </Column>
            {sales ? <AppText variant="chip">{t('alerts.usualSales', { sales })}</AppText> : null}
          </Column>
        </Row>
      </Touchable>
      <Row wrap justify="flex-end" style={styles.footer}>
        <Row wrap gap="xs" style={styles.tags}>
          <AlertTags alert={alert} />
        </Row>
        {needsAction ? (
          <Button size="small" {...action} onPress={ignoreWhileSwiping(action.onPress)} />
        ) : (
          <Button
            size="small"
            variant="outlined"
            label={t(isOpen ? 'alerts.dismiss' : 'alerts.restore')}
            onPress={ignoreWhileSwiping(onToggleState)}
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
