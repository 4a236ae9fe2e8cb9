import type { ReviewAnalysis } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, Column, ProgressBar, Row } from '../common';
import { StarRating } from './StarRating';

/** The average rating and the star distribution. */
export function RatingCard({ analysis }: { analysis: ReviewAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { averageRating, reviewCount, starCounts } = analysis;
  const ratedCount = starCounts.reduce((sum, count) => sum + count, 0);
  const reviewCountText = t('reviews.reviewCount', { count: reviewCount });
  return (
    <Card>
      {averageRating === undefined ? (
        <AppText variant="title">{reviewCountText}</AppText>
      ) : (
        <Row gap="lg">
          <Column align="center" gap="xs" style={styles.average}>
            <AppText variant="display" style={styles.figure}>
              {formatNumber(averageRating, 1)}
            </AppText>
            <StarRating rating={averageRating} />
            <AppText variant="caption" color="neutral" align="center">
              {reviewCountText}
            </AppText>
          </Column>
          <Column fill gap="xs">
            {[5, 4, 3, 2, 1].map((stars) => {
              const ratio = (starCounts[stars - 1] ?? 0) / ratedCount;
              return (
                <Row
                  key={stars}
                  accessible
                  role="group"
                  aria-label={`${t('reviews.starCount', { count: stars })}: ${formatPercent(ratio)}`}
                >
                  <AppText variant="caption" color="neutral">
                    {stars}
                  </AppText>
                  <Column fill>
                    <ProgressBar ratio={ratio} tone="warning" height={8} />
                  </Column>
                  <AppText variant="caption" color="neutral" align="right" style={styles.percent}>
                    {formatPercent(ratio)}
                  </AppText>
                </Row>
              );
            })}
          </Column>
        </Row>
      )}
      {ratedCount < reviewCount && (
        <AppText variant="caption" color="neutral">
          {t('reviews.analysis.unrated', { count: reviewCount - ratedCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { maxWidth: '45%' },
  figure: { fontSize: 40, lineHeight: 44 },
  percent: { minWidth: 36 },
});
