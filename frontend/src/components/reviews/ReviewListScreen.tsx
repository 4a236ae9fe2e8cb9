import {
  reviewAnalysisContract,
  SAFETY_TOPIC_ID,
  type HighlightedReview,
  type ReviewFilter,
} from '@shelfgrade/core/review-results';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useJob } from '../../hooks/jobs/useJob';
import { useStartReply } from '../../hooks/replies/useStartReply';
import { useAnalysisReviews } from '../../hooks/reviews/useAnalysisReviews';
import { useFormatMonth } from '../../hooks/reviews/useFormatMonth';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import { spacing } from '../../theme';
import { Button, ChipGroup, EmptyState, QueryView, Row } from '../common';
import { ListScreen } from '../layout';
import { getPagingProps } from '../layout/getPagingProps';
import { ReviewCard } from './ReviewCard';

const ALL_STARS = '0';

/** The reviews of an analysis that match `filter`, with the topic's phrases highlighted. */
export function ReviewListScreen({
  jobId,
  filter,
}: {
  jobId: string;
  filter: ReviewFilter;
}): ReactNode {
  const { t } = useTranslation();
  const { getName } = useTopicText();
  const formatMonth = useFormatMonth();
  const startReply = useStartReply();
  const [stars, setStars] = useState(ALL_STARS);
  const reviews = useAnalysisReviews(jobId, { ...filter, stars: Number(stars) || undefined });
  const { complaints = [], praise = [] } = useJob(reviewAnalysisContract, jobId).data?.output ?? {};
  const topic = [...complaints, ...praise].find(({ id }) => id === filter.topicId);
  const defaultTitle = t(
    filter.topicId === SAFETY_TOPIC_ID ? 'reviews.safety.title' : 'reviews.list.all',
  );
  const title =
    (topic && getName(topic)) ??
    (filter.month && formatMonth(filter.month)) ??
    filter.variant ??
    defaultTitle;

  const renderReview = (review: HighlightedReview): ReactElement => (
    <ReviewCard
      review={review}
      highlights={review.highlights
        .filter(({ topicId }) => !filter.topicId || topicId === filter.topicId)
        .map((highlight) => ({
          ...highlight,
          tone: praise.some(({ id }) => id === highlight.topicId) ? 'primary' : 'error',
        }))}
      action={
        <Row style={styles.action}>
          <Button
            label={t('reviews.draftReply')}
            icon="chatbubble-ellipses-outline"
            variant="text"
            onPress={() => startReply(review)}
          />
        </Row>
      }
    />
  );

  return (
    <ListScreen
      title={title}
      listHeader={
        <ChipGroup
          label={t('reviews.list.starFilter')}
          value={stars}
          onSelect={setStars}
          options={[
            { value: ALL_STARS, label: t('reviews.list.anyStars') },
            ...['1', '2', '3', '4', '5'].map((value) => ({ value, label: `${value} ★` })),
          ]}
        />
      }
      listProps={{
        data: reviews.data,
        renderItem: ({ item }) => renderReview(item),
        ...getPagingProps(reviews),
        ListEmptyComponent: (
          <QueryView query={reviews}>
            {() => (
              <EmptyState
                icon="star-outline"
                title={t('reviews.list.emptyTitle')}
                message={t('reviews.list.emptyMessage')}
                action={{
                  label: t('reviews.list.clearFilter'),
                  onPress: () => setStars(ALL_STARS),
                }}
              />
            )}
          </QueryView>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ action: { marginBottom: -spacing.md } });
