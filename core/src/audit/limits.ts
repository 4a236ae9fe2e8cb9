// Amazon's limits as of 2027-01-07. A product type's own schema can override them.

/** Since 2026-07-27. */
export const MAX_TITLE_LENGTH = 75;
export const MAX_HIGHLIGHTS_LENGTH = 125;
export const MIN_BULLET_COUNT = 3;
export const RECOMMENDED_BULLET_COUNT = 5;
export const MAX_BULLET_LENGTH = 255;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const RECOMMENDED_IMAGE_COUNT = 7;
export const MIN_ZOOM_SIDE_PX = 1_000;
export const MIN_IMAGE_FILL_RATIO = 0.85;
