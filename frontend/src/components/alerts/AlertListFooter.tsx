import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Column, ListRow, RowGroup } from '../common';

export function AlertListFooter({
  hasAlerts,
  hasSellerLink,
}: {
  hasAlerts: boolean;
  hasSellerLink: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={!hasAlerts && styles.belowEmptyCard}>
      {hasAlerts && (
        <AppText variant="caption" color="neutral" align="center">
          {t('alerts.swipeHint')}
        </AppText>
      )}
      <RowGroup>
        <ListRow
          icon="checkmark-done"
          title={t('alerts.handledList.title')}
          onPress={() => router.navigate('/alerts/handled')}
        />
        {hasSellerLink && (
          <ListRow
            icon="search"
            title={t('alerts.terms.title')}
            onPress={() => router.navigate('/tracked-terms')}
          />
        )}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ belowEmptyCard: { paddingTop: spacing.md } });
