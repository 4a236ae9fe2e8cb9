import type { Currency } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { spacing, useColors, type Tone } from '../../theme';
import { AppText, Column, Row } from '../common';

const DOT_SIZE = 8;

interface Amount {
  label: string;
  amount: number;
}

export interface AmountPart extends Amount {
  tone: Tone;
  /** Listed when more than one is not zero. */
  items?: Amount[];
}

interface AmountBreakdownProps {
  parts: AmountPart[];
  /** What is left after `parts`; negative for a loss. */
  remainder: Amount;
  currency: Currency;
}

/** A stacked bar of where a price goes, with a legend of the amounts. */
export function AmountBreakdown({ parts, remainder, currency }: AmountBreakdownProps): ReactNode {
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const isLoss = remainder.amount < 0;
  const remainderPart: AmountPart = { ...remainder, tone: isLoss ? 'error' : 'primary' };
  const allParts = [...parts, remainderPart];

  return (
    <Column>
      <View aria-hidden style={styles.bar}>
        {allParts
          .filter(({ amount }) => amount > 0)
          .map(({ label, amount, tone }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: amount * 100, backgroundColor: colors[tone] }]}
            />
          ))}
      </View>
      {allParts.map((part) => {
        const isRemainder = part === remainderPart;
        const items = part.items?.filter(({ amount }) => amount !== 0) ?? [];
        return (
          <Column key={part.label} gap="xs">
            <Row accessible>
              <View style={[styles.dot, { backgroundColor: colors[part.tone] }]} />
              <AppText
                fill
                variant={isRemainder ? 'label' : 'body'}
                color={isRemainder ? 'text' : 'neutral'}
              >
                {part.label}
              </AppText>
              <AppText
                variant={isRemainder ? 'heading' : 'body'}
                color={isRemainder && isLoss ? 'error' : 'text'}
              >
                {formatMoney(part.amount, currency)}
              </AppText>
            </Row>
            {items.length > 1 &&
              items.map(({ label, amount }) => (
                <Row key={label} accessible style={styles.item}>
                  <AppText fill variant="caption" color="neutral">
                    {label}
                  </AppText>
                  <AppText variant="caption" color="neutral">
                    {formatMoney(amount, currency)}
                  </AppText>
                </Row>
              ))}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  segment: { height: 14, minWidth: 3, borderRadius: 4 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  item: { paddingLeft: DOT_SIZE + spacing.lg },
});
