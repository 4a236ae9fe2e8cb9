import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Keeps the label above the focused field in view. */
const LABEL_CLEARANCE = 32;

/** Scrolls to the focused field once the keyboard has shrunk the sheet, which iOS does not do. */
export function DialogScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentView.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentView.current, (_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(y - LABEL_CLEARANCE, 0) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={contentView} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
