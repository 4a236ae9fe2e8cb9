import type { Review } from '@shelfgrade/core/review-import';
import type { ComponentProps, ReactNode } from 'react';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Card, HighlightedText, Row } from '../common';
import { StarRating } from './StarRating';

interface ReviewCardProps {
  review: Review;
  /** Ranges of `getFullText(review)`. */
  highlights?: ComponentProps<typeof HighlightedText>['ranges'];
  action?: ReactNode;
}

export function ReviewCard({ review, highlights = [], action }: ReviewCardProps): ReactNode {
  const { formatDate } = useFormatters();
  const { rating, title, text, date, variant } = review;
  const textOffset = title ? title.length + 1 : 0;
  const caption = [
    date && formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    variant,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card gap="xs">
      {rating || caption ? (
        <Row>
          {rating ? <StarRating rating={rating} /> : null}
          <AppText variant="caption" color="neutral" fill>
            {caption}
          </AppText>
        </Row>
      ) : null}
      {title ? (
        <HighlightedText
          variant="subheading"
          text={title}
          ranges={highlights.filter(({ startIndex }) => startIndex < textOffset)}
        />
      ) : null}
      {text ? (
        <HighlightedText
          text={text}
          ranges={highlights.map((range) => ({
            ...range,
            startIndex: range.startIndex - textOffset,
            endIndex: range.endIndex - textOffset,
          }))}
        />
      ) : null}
      {action}
    </Card>
  );
}
