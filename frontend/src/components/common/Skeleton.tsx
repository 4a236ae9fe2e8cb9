import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Flex';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column fill>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: 48, height: 48, borderRadius: radius.md, backgroundColor: colors.neutralTint },
  line: { height: 12, width: '85%', borderRadius: radius.sm, backgroundColor: colors.neutralTint },
  shortLine: { width: '50%' },
}));
