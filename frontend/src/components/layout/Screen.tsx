import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, shadow, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Clears the Assistant button, which rises above the tab bar. */
const TAB_BOTTOM_PADDING = 40;
/** Leaves room for a field's error and the button below it. */
const KEYBOARD_CLEARANCE = 80;

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Hides the offline banner on a screen that needs no connection. */
  worksOffline?: boolean;
}

/** The header and background alone, for a screen that lays out its own body. */
export function ScreenFrame({
  worksOffline,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().screen}>
      <ScreenHeader {...headerProps} />
      {!worksOffline && <OfflineBanner />}
      {children}
    </View>
  );
}

export function useContentBottomPadding(isTab: boolean | undefined): number {
  const insets = useSafeAreaInsets();
  return isTab ? TAB_BOTTOM_PADDING : insets.bottom + spacing.xl;
}

interface ScreenProps extends ScreenFrameProps {
  /** Content that stays above the scrolling part, such as a live result. */
  pinned?: ReactNode;
  /** The main actions. They stay at the bottom and rise with the keyboard. */
  footer?: ReactNode;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  children: ReactNode;
}

/** A scrolling screen whose children are spaced evenly and stay clear of the keyboard. */
export function Screen({
  pinned,
  footer,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useContentBottomPadding(frameProps.isTab);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footer ? footerHeight + spacing.xl : KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinned: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadow.bar,
  },
}));
