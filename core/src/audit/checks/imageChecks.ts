import { MIN_IMAGE_FILL_RATIO, MIN_ZOOM_SIDE_PX, RECOMMENDED_IMAGE_COUNT } from '../limits';
import { allowsLifestyleImage } from '../productKinds';
import type { RuleId } from '../rules';
import type { RuleCheck } from './ruleCheck';

const FIELDS = ['images'] as const;
const MIN_SIDE_PX = 500;
const MAX_SIDE_PX = 10_000;
const PENALTY_PER_MISSING_IMAGE = 0.1;

function createSizeCheck(
  ruleId: RuleId,
  limit: number,
  isViolated: (longestSidePx: number) => boolean,
): RuleCheck {
  return {
    ruleId,
    fields: FIELDS,
    findViolation: ({ context: { mainImage } }) => {
      const size = mainImage && Math.max(mainImage.widthPx, mainImage.heightPx);
      return size !== undefined && isViolated(size) && { parameters: { size, limit } };
    },
  };
}

export const IMAGE_CHECKS: RuleCheck[] = [
  {
    ruleId: 'imagesMissing',
    fields: FIELDS,
    findViolation: ({ listing }) => listing.imageCount === 0 && { penalty: 1 },
  },
  {
    ruleId: 'imagesTooFew',
    fields: FIELDS,
    findViolation: ({ listing: { imageCount: count = 0 } }) =>
      count > 0 &&
      count < RECOMMENDED_IMAGE_COUNT && {
        parameters: { count, limit: RECOMMENDED_IMAGE_COUNT },
        penalty: PENALTY_PER_MISSING_IMAGE * (RECOMMENDED_IMAGE_COUNT - count),
      },
  },
  createSizeCheck('mainImageTooSmall', MIN_SIDE_PX, (size) => size < MIN_SIDE_PX),
  createSizeCheck(
    'mainImageNoZoom',
    MIN_ZOOM_SIDE_PX,
    (size) => size >= MIN_SIDE_PX && size < MIN_ZOOM_SIDE_PX,
  ),
  createSizeCheck('mainImageTooLarge', MAX_SIDE_PX, (size) => size > MAX_SIDE_PX),
  {
    ruleId: 'mainImageBackground',
    fields: FIELDS,
    findViolation: ({ context, listing }) =>
      context.mainImage?.hasWhiteBackground === false && !allowsLifestyleImage(listing) && {},
  },
  {
    ruleId: 'mainImageFill',
    fields: FIELDS,
    findViolation: ({ context }) => {
      const percent = Math.round(100 * (context.mainImage?.fillRatio ?? 1));
      const limit = Math.round(100 * MIN_IMAGE_FILL_RATIO);
      return percent < limit && { parameters: { percent, limit } };
    },
  },
];
