import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText, Column, Icon, Row, Touchable } from '../common';

interface CollapsibleFieldsProps {
  label: string;
  /** States the values of the fields while they are hidden. */
  summary?: string;
  /** Expands the fields, so that one which blocks the result is never hidden. */
  isIncomplete: boolean;
}

export function CollapsibleFields({
  label,
  summary,
  isIncomplete,
  children,
}: PropsWithChildren<CollapsibleFieldsProps>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isIncomplete && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Row>
          <Column fill gap="none">
            <AppText variant="label" color="primary">
              {label}
            </AppText>
            {summary && !isExpanded ? (
              <AppText variant="caption" color="neutral">
                {summary}
              </AppText>
            ) : null}
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
        </Row>
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.xs },
});
