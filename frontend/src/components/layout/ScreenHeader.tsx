import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, spacing, type ColorName } from '../../theme';
import { goBack } from '../../utils/goBack';
import { AppText, IconButton, Row } from '../common';

export interface ScreenHeaderProps {
  title: string;
  titleColor?: ColorName;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons on the right. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  titleColor,
  isTab,
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="none" style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        <AppText
          role="heading"
          variant={isTab ? 'headline' : 'title'}
          color={titleColor}
          align={isTab ? undefined : 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          fill
        >
          {title}
        </AppText>
        <Row gap="none" style={styles.actions}>
          {headerActions}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  bar: { minHeight: 56, paddingHorizontal: spacing.xs },
  tabBar: { minHeight: 60, paddingLeft: spacing.lg },
  actions: { minWidth: MIN_TOUCH_SIZE },
}));
