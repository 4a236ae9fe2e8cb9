import type { MarketplaceShare } from '@shelfgrade/core/assistant';
import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useColors, type Tone } from '../../../theme';
import { AppText, Card, Column, Row, SectionHeader } from '../../common';
import { getRingPath } from '../getRingPath';

const CHART_SIZE = 112;
const RING_WIDTH = 20;
const RING_PATH = getRingPath(CHART_SIZE / 2, (CHART_SIZE - RING_WIDTH) / 2);
const SEGMENT_GAP_RATIO = 0.006;
/** Further marketplaces repeat these tones at half opacity. */
const SEGMENT_TONES: Tone[] = ['primary', 'info', 'warning', 'ai', 'neutral'];

interface MarketplaceChartProps {
  /** Units are compared because the currencies differ. */
  marketplaces: MarketplaceShare[];
}

export function MarketplaceChart({ marketplaces }: MarketplaceChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const colors = useColors();
  const gapRatio = marketplaces.length > 1 ? SEGMENT_GAP_RATIO : 0;
  const segments = marketplaces.map((entry, index) => ({
    ...entry,
    startRatio: marketplaces.slice(0, index).reduce((sum, { unitRatio }) => sum + unitRatio, 0),
    color: colors[SEGMENT_TONES[index % SEGMENT_TONES.length] ?? 'neutral'],
    opacity: index < SEGMENT_TONES.length ? 1 : 0.5,
  }));
  return (
    <Card gap="md">
      <SectionHeader
        title={t('assistant.charts.marketplaces')}
        caption={t('assistant.charts.byUnits')}
      />
      <Row gap="lg">
        <Canvas aria-hidden style={{ width: CHART_SIZE, height: CHART_SIZE }}>
          {segments.map(({ marketplace, startRatio, unitRatio, color, opacity }) => (
            <Path
              key={marketplace}
              path={RING_PATH}
              style="stroke"
              strokeWidth={RING_WIDTH}
              start={startRatio}
              end={startRatio + Math.max(unitRatio - gapRatio, 0)}
              color={color}
              opacity={opacity}
            />
          ))}
        </Canvas>
        <Column fill>
          {segments.map(({ marketplace, unitCount, unitRatio, color, opacity }) => (
            <Row key={marketplace} accessible>
              <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
              <Column fill gap="none">
                <AppText variant="label">{t(`common.marketplaces.${marketplace}`)}</AppText>
                <AppText variant="caption" color="neutral">
                  {t('assistant.charts.unitCount', { count: unitCount })}
                </AppText>
              </Column>
              <AppText variant="label">{formatPercent(unitRatio)}</AppText>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 4 } });
