import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Icon, Row, type IconName } from '../common';

function getStarIcon(fillRatio: number): IconName {
  if (fillRatio >= 0.75) {
    return 'star';
  }
  return fillRatio >= 0.25 ? 'star-half' : 'star-outline';
}

export function StarRating({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('reviews.starsOutOfFive', { rating: formatNumber(rating, 1) })}
    >
      {[0, 1, 2, 3, 4].map((starIndex) => (
        <Icon key={starIndex} name={getStarIcon(rating - starIndex)} size={16} color="warning" />
      ))}
    </Row>
  );
}
