import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLockStore } from '../../store/lockStore';
import { createStyles, durationMs, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { DialogScrollView } from './DialogScrollView';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

export interface DialogProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for a child that is a virtualised list. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

/** The app's only modal: a bottom sheet. It is hidden while the lock or another screen covers its own. */
export function Dialog({
  title,
  isOpen,
  onClose,
  actions,
  hasOwnList,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : durationMs.normal;
  const isContentHidden = useLockStore((state) => state.isContentHidden);
  // A native modal would stay above a screen that a notification or link opens.
  const isFocused = useIsFocused();
  if (isContentHidden || !isFocused) {
    return null;
  }
  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasOwnList && styles.fill,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="title" fill>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasOwnList ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <DialogScrollView>
              <View style={styles.content}>{children}</View>
            </DialogScrollView>
          )}
          {actions ? <Column style={styles.actions}>{actions}</Column> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fill: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
