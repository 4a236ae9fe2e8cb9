import type { ListingCheck } from '@shelfgrade/core/checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { AppText, Button, Card, Column, Icon, Row, Tag } from '../../common';

const TOPIC_COUNT_PER_SENTIMENT = 3;
const SENTIMENTS = [
  { sentiment: 'negative', icon: 'thumbs-down', tone: 'error' },
  { sentiment: 'positive', icon: 'thumbs-up', tone: 'primary' },
] as const;

export function ReviewFacts({
  check: { asin, listing, context },
}: {
  check: ListingCheck;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { marketplace, rating, reviewCount } = listing;
  const { reviewTopics = [] } = context;
  const figures = [
    rating !== undefined && t('checks.reviews.rating', { rating: formatNumber(rating, 1) }),
    reviewCount !== undefined && t('checks.reviews.count', { count: reviewCount }),
  ].filter(Boolean);
  if (figures.length + reviewTopics.length === 0) {
    return null;
  }
  return (
    <Card>
      {figures.length > 0 && (
        <Row>
          <Icon name="star" size={18} color="warning" />
          <AppText variant="subheading" fill>
            {figures.join(' · ')}
          </AppText>
        </Row>
      )}
      {SENTIMENTS.map(({ sentiment, ...tagProps }) => {
        const topics = reviewTopics
          .filter((topic) => topic.sentiment === sentiment)
          .slice(0, TOPIC_COUNT_PER_SENTIMENT);
        return (
          topics.length > 0 && (
            <Column key={sentiment} gap="xs">
              <AppText variant="caption" color="neutral">
                {t(`checks.reviews.${sentiment}`)}
              </AppText>
              <Row wrap gap="xs">
                {topics.map(({ label, mentionRatio }) => (
                  <Tag
                    key={label}
                    label={`${label} · ${formatPercent(mentionRatio)}`}
                    {...tagProps}
                  />
                ))}
              </Row>
            </Column>
          )
        );
      })}
      {reviewTopics.length > 0 && (
        <Button
          variant="outlined"
          size="small"
          label={t('checks.reviews.analyze')}
          onPress={() => router.push({ pathname: '/reviews', params: { asin, marketplace } })}
        />
      )}
    </Card>
  );
}
