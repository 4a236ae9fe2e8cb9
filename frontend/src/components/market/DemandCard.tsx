import { DEMAND_LEVELS, type Demand, type DemandLevel } from '@shelfgrade/core/market';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '../../theme';
import { AppText, Card, Notice, Row } from '../common';

export const DEMAND_TONES: Record<DemandLevel, Tone> = {
  low: 'warning',
  medium: 'info',
  high: 'primary',
};
const BAR_HEIGHT_STEP = 10;

export function DemandCard({ demand }: { demand: Demand | undefined }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!demand) {
    return <Notice message={t('market.demand.unknown')} />;
  }
  const { level, basis } = demand;
  const tone = DEMAND_TONES[level];
  return (
    <Card>
      <Row gap="md">
        <Row aria-hidden gap="xs" align="flex-end">
          {DEMAND_LEVELS.map((barLevel, index) => (
            <View
              key={barLevel}
              style={[
                styles.bar,
                {
                  height: (index + 1) * BAR_HEIGHT_STEP,
                  backgroundColor:
                    index <= DEMAND_LEVELS.indexOf(level) ? colors[tone] : colors.divider,
                },
              ]}
            />
          ))}
        </Row>
        <AppText role="heading" variant="title" color={tone} fill>
          {t(`market.demand.levels.${level}`)}
        </AppText>
      </Row>
      <AppText>{basis ? t('market.demand.basis', basis) : t('market.demand.aiBasis')}</AppText>
      {basis && (
        <AppText variant="caption" color="neutral">
          {t('market.demand.scale', basis)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { width: 10, borderRadius: 3 } });
