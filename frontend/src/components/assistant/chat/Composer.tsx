import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, typography, useColors } from '../../../theme';
import { Row, useFieldStyles } from '../../common';
import { RoundButton } from './RoundButton';

interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Blocks sending, but not typing. */
  isBusy: boolean;
  onSend: () => void;
  onStartVoice: () => void;
}

/** The microphone button becomes the send button once there is text. */
export function Composer({
  text,
  onChangeText,
  isBusy,
  onSend,
  onStartVoice,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  // With `numberOfLines={1}`, Android would keep that limit after the prop is removed.
  const emptyHeight =
    typography.bodyLarge.lineHeight * useWindowDimensions().fontScale + 2 * spacing.md;
  return (
    <Row align="flex-end">
      <Row fill style={[fieldStyles.box, styles.box]}>
        <TextInput
          multiline
          aria-label={t('assistant.chat.placeholder')}
          placeholder={t('assistant.chat.placeholder')}
          placeholderTextColor={colors.hint}
          cursorColor={colors.primary}
          value={text}
          onChangeText={onChangeText}
          style={[fieldStyles.input, styles.input, text === '' && { height: emptyHeight }]}
        />
      </Row>
      {text.trim() === '' ? (
        <RoundButton
          icon="mic"
          label={t('assistant.voice.start')}
          isDisabled={isBusy}
          onPress={onStartVoice}
        />
      ) : (
        <RoundButton
          icon="arrow-up"
          label={t('assistant.chat.send')}
          isDisabled={isBusy}
          onPress={onSend}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.sheet },
  input: { maxHeight: 110 },
});
