import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { createStyles, MIN_TOUCH_SIZE, radius, shadow, spacing } from '../../theme';
import { AppText, Row, Touchable } from '../common';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 7_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer =
      toast && setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Row role="status" style={styles.toast}>
        <AppText color="surface" fill style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="heading" color="primaryTint">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: shadow.floating,
  },
  message: { paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));
