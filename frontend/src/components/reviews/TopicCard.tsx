import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText, Card, Column, Icon, ProgressBar, Row, Tag, Touchable } from '../common';

interface TopicCardProps {
  name: string;
  caption?: string;
  tag?: string;
  tone: Tone;
  /** The length of the bar, from 0 to 1. Undefined draws none. */
  ratio: number | undefined;
  isInitiallyExpanded: boolean;
  children: ReactNode;
}

/** A topic with its figures. A tap shows or hides its quotes and advice. */
export function TopicCard({
  name,
  caption,
  tag,
  tone,
  ratio,
  isInitiallyExpanded,
  children,
}: TopicCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={[name, caption, tag].filter(Boolean).join(', ')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row>
          <Row fill wrap justify="space-between" style={styles.title}>
            <AppText variant="subheading" style={styles.text}>
              {name}
            </AppText>
            {caption ? (
              <AppText variant="caption" color="neutral" style={styles.text}>
                {caption}
              </AppText>
            ) : null}
          </Row>
          {tag ? <Tag label={tag} tone={tone} /> : null}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
        {ratio !== undefined && <ProgressBar ratio={ratio} tone={tone} />}
      </Touchable>
      {isExpanded && <Column style={styles.details}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { padding: spacing.lg, gap: spacing.sm },
  title: { rowGap: 0 },
  text: { flexShrink: 1 },
  details: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
