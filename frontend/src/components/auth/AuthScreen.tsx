import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, BrandGradient, BrandMark, Column } from '../common';

const SHEET_OVERLAP = 30;
/** Keeps the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

export function AuthScreen({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
    >
      <StatusBar style="light" />
      <BrandGradient
        style={[
          styles.hero,
          { minHeight: height * 0.3 + SHEET_OVERLAP, paddingTop: insets.top + spacing.lg },
        ]}
      >
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
        <BrandMark />
        <AppText color="onBrand" align="center">
          {t('auth.tagline')}
        </AppText>
      </BrandGradient>
      <Column gap="md" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
        {children}
        <AppText variant="caption" color="neutral" align="center">
          {t('common.independence')}
        </AppText>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: SHEET_OVERLAP + spacing.lg,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.brandOverlay },
  largeCircle: { width: 220, height: 220, top: -90, right: -80 },
  smallCircle: { width: 120, height: 120, bottom: -20, left: -60 },
  sheet: {
    marginTop: -SHEET_OVERLAP,
    padding: spacing.xl,
    borderTopLeftRadius: SHEET_OVERLAP,
    borderTopRightRadius: SHEET_OVERLAP,
    backgroundColor: colors.surface,
  },
}));
