import type { AnswerId, LessonId, QuestionId } from '@shelfgrade/core/academy';
import {
  MAX_HIGHLIGHTS_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BULLET_COUNT,
  MIN_IMAGE_FILL_RATIO,
  MIN_ZOOM_SIDE_PX,
  RECOMMENDED_BULLET_COUNT,
  RECOMMENDED_IMAGE_COUNT,
} from '@shelfgrade/core/audit';
import { MAX_SEARCH_TERM_BYTES } from '@shelfgrade/core/search-terms';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

type LessonTextKey =
  | 'title'
  | 'introduction'
  | 'advice'
  | 'goodExample'
  | 'badExample'
  | `quiz.${QuestionId}.${AnswerId | 'question' | 'explanation'}`;

/** Returns the function that translates a lesson's text, with the limits that the audit applies. */
export function useLessonText(): (lessonId: LessonId, key: LessonTextKey) => string {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const limits = {
    maxTitleLength: MAX_TITLE_LENGTH,
    maxHighlightsLength: MAX_HIGHLIGHTS_LENGTH,
    minBulletCount: MIN_BULLET_COUNT,
    recommendedBulletCount: RECOMMENDED_BULLET_COUNT,
    recommendedImageCount: RECOMMENDED_IMAGE_COUNT,
    minImageFill: formatPercent(MIN_IMAGE_FILL_RATIO),
    minZoomSidePx: formatNumber(MIN_ZOOM_SIDE_PX),
    maxSearchTermBytes: MAX_SEARCH_TERM_BYTES,
  };
  return (lessonId, key) => t(`academy.lessons.${lessonId}.${key}`, limits);
}
