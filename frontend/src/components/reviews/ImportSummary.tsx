import { SKIP_REASONS } from '@shelfgrade/core/review-import';
import { MIN_RELIABLE_REVIEW_COUNT } from '@shelfgrade/core/review-results';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ReviewSources } from '../../hooks/reviews/useReviewSources';
import {
  AppText,
  Button,
  Card,
  FigureRow,
  Icon,
  IconButton,
  ListRow,
  Row,
  RowGroup,
} from '../common';
import { ReviewCard } from './ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

/** How many reviews were found, duplicated and skipped, and why, with each paste and file. */
export function ImportSummary({ draft }: { draft: ReviewSources }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [hasPreview, setHasPreview] = useState(false);
  const { reviews, duplicateCount, skippedCount, skippedCounts, unreadableDateCount } =
    draft.combined;
  const unratedCount = reviews.filter(({ rating }) => rating === undefined).length;
  const notes = [
    duplicateCount > 0 && t('reviews.import.notes.duplicates', { count: duplicateCount }),
    ...SKIP_REASONS.map(
      (reason) =>
        skippedCounts[reason] &&
        t(`reviews.import.notes.${reason}`, { count: skippedCounts[reason] }),
    ),
    unratedCount > 0 && t('reviews.import.notes.unrated', { count: unratedCount }),
    unreadableDateCount > 0 &&
      t('reviews.import.notes.unreadableDates', { count: unreadableDateCount }),
    reviews.length < MIN_RELIABLE_REVIEW_COUNT &&
      t('reviews.import.notes.smallSample', { minimum: MIN_RELIABLE_REVIEW_COUNT }),
  ].filter((note) => typeof note === 'string');

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            {
              label: t('reviews.import.found'),
              value: formatNumber(reviews.length + duplicateCount + skippedCount),
            },
            { label: t('reviews.import.duplicates'), value: formatNumber(duplicateCount) },
            { label: t('reviews.import.skipped'), value: formatNumber(skippedCount) },
          ]}
        />
        {notes.map((note) => (
          <Row key={note} align="flex-start">
            <Icon name="information-circle-outline" size={16} />
            <AppText variant="caption" color="neutral" fill>
              {note}
            </AppText>
          </Row>
        ))}
        {reviews.length > 0 && (
          <Button
            label={t(hasPreview ? 'reviews.import.hidePreview' : 'reviews.import.showPreview')}
            variant="text"
            onPress={() => setHasPreview(!hasPreview)}
          />
        )}
      </Card>
      {hasPreview &&
        reviews
          .slice(-PREVIEW_REVIEW_COUNT)
          .map((review, index) => <ReviewCard key={index} review={review} />)}
      {draft.sources.length > 0 && (
        <RowGroup>
          {draft.sources.map((source, index) => {
            const name = source.name ?? t('reviews.import.pasteName', { number: index + 1 });
            return (
              <ListRow
                key={source.id}
                icon={source.name ? 'document-attach-outline' : 'clipboard-outline'}
                title={name}
                maxTitleLines={1}
                description={t('reviews.reviewCount', { count: source.reviews.length })}
                trailing={
                  <IconButton
                    icon="close"
                    color="neutral"
                    size={20}
                    label={t('reviews.import.remove', { name })}
                    onPress={() => draft.removeSource(source.id)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
