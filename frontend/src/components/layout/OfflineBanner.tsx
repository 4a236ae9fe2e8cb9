import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { createStyles, spacing } from '../../theme';
import { AppText, Icon, Row } from '../common';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-offline" size={18} color="onTone" />
      <AppText variant="label" color="onTone">
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { backgroundColor: colors.error, paddingVertical: 6, paddingHorizontal: spacing.lg },
}));
