import { getLevel, getLevelStartPoints, type AcademyProgress } from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, FigureRow, ProgressBar } from '../common';

export function LevelCard({
  progress: { points, badgeIds },
}: {
  progress: AcademyProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const level = getLevel(points);
  const startPoints = getLevelStartPoints(level);
  const endPoints = getLevelStartPoints(level + 1);
  return (
    <Card>
      <FigureRow
        figures={[
          { label: t('academy.level'), value: formatNumber(level) },
          { label: t('academy.points'), value: formatNumber(points) },
          { label: t('academy.badges'), value: formatNumber(badgeIds.length) },
        ]}
      />
      <ProgressBar ratio={(points - startPoints) / (endPoints - startPoints)} height={8} />
      <AppText variant="caption" color="neutral">
        {t('academy.pointsToLevel', { count: endPoints - points, level: level + 1 })}
      </AppText>
    </Card>
  );
}
