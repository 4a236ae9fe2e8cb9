import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useColors, type Tone } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  /** May overlap and be in any order. */
  ranges: readonly { startIndex: number; endIndex: number; tone?: Tone }[];
  tone?: Tone;
}

export function HighlightedText({
  text,
  ranges,
  tone: defaultTone = 'error',
  ...textProps
}: HighlightedTextProps): ReactNode {
  const colors = useColors();
  const parts: ReactNode[] = [];
  let textIndex = 0;
  for (const { startIndex, endIndex, tone = defaultTone } of [...ranges].sort(
    (first, second) => first.startIndex - second.startIndex,
  )) {
    if (endIndex > textIndex) {
      parts.push(
        text.slice(textIndex, Math.max(startIndex, textIndex)),
        <Text
          key={endIndex}
          style={{ color: colors[tone], backgroundColor: colors[`${tone}Tint`], fontWeight: '600' }}
        >
          {text.slice(Math.max(startIndex, textIndex), endIndex)}
        </Text>,
      );
      textIndex = endIndex;
    }
  }
  return (
    <AppText {...textProps}>
      {parts}
      {text.slice(textIndex)}
    </AppText>
  );
}
