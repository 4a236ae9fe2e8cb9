import {
  MIN_RELIABLE_GROUP_SIZE,
  type ReviewAnalysis,
  type ReviewGroup,
} from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { openAnalysisReviews } from '../../hooks/reviews/useAnalysisReviews';
import { useFormatMonth } from '../../hooks/reviews/useFormatMonth';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import type { Tone } from '../../theme';
import { BarChart } from '../charts/BarChart';
import { AppText, Card, Icon, ListRow, Row, RowGroup, Tag, type IconName } from '../common';
import { EmptySection } from './EmptySection';

/** A group whose rating is this far from the overall average stands out. */
const NOTABLE_RATING_DIFFERENCE = 0.3;

interface ReviewGroupListProps {
  jobId: string;
  analysis: ReviewAnalysis;
  section: 'months' | 'variants';
}

function getRatingAppearance(
  { reviewCount, averageRating = 0 }: ReviewGroup,
  overallRating = 0,
): { tone?: Tone; icon?: IconName } {
  if (
    reviewCount < MIN_RELIABLE_GROUP_SIZE ||
    Math.abs(averageRating - overallRating) < NOTABLE_RATING_DIFFERENCE
  ) {
    return {};
  }
  return averageRating < overallRating
    ? { tone: 'error', icon: 'arrow-down' }
    : { tone: 'primary', icon: 'arrow-up' };
}

/** Compares the months or the variants of an analysis. Each row opens its reviews. */
export function ReviewGroupList({ jobId, analysis, section }: ReviewGroupListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatMonth = useFormatMonth();
  const { getName } = useTopicText();
  const isMonthly = section === 'months';
  const groups = isMonthly ? [...analysis.months].reverse() : analysis.variants;
  if (groups.length < 2) {
    return <EmptySection section={section} />;
  }

  const formatRating = (rating: number): string => `${formatNumber(rating, 1)} ★`;
  const describeGroup = ({ reviewCount, topComplaintId }: ReviewGroup): string => {
    const complaint = analysis.complaints.find(({ id }) => id === topComplaintId);
    const countText = t(
      reviewCount < MIN_RELIABLE_GROUP_SIZE ? 'reviews.analysis.fewReviews' : 'reviews.reviewCount',
      { count: reviewCount },
    );
    return complaint
      ? `${countText}\n${t('reviews.analysis.topComplaint', { name: getName(complaint) })}`
      : countText;
  };
  const bars = analysis.months.flatMap(({ key, averageRating }) =>
    averageRating
      ? { label: formatMonth(key), value: averageRating, valueText: formatRating(averageRating) }
      : [],
  );

  return (
    <>
      {isMonthly && bars.length > 1 && (
        <Card>
          <AppText variant="subheading">{t('reviews.analysis.monthlyRating')}</AppText>
          <BarChart
            label={t('reviews.analysis.monthlyRating')}
            bars={bars}
            tone="warning"
            height={96}
          />
        </Card>
      )}
      <RowGroup>
        {groups.map((group) => (
          <ListRow
            key={group.key}
            title={isMonthly ? formatMonth(group.key) : group.key}
            description={describeGroup(group)}
            onPress={() =>
              openAnalysisReviews(jobId, isMonthly ? { month: group.key } : { variant: group.key })
            }
            trailing={
              <Row gap="xs">
                {group.averageRating !== undefined && (
                  <Tag
                    label={formatRating(group.averageRating)}
                    {...getRatingAppearance(group, analysis.averageRating)}
                  />
                )}
                <Icon name="chevron-forward" />
              </Row>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
