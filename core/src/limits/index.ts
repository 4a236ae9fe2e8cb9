export const MAX_TEXT_LENGTH = 20_000;
export const MAX_REVIEW_COUNT = 2_000;
export const MAX_REVIEW_FILE_BYTES = 5_000_000;
export const MAX_PHOTO_BYTES = 900_000;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;
export const MAX_VOICE_TURN_MS = 60_000;
export const MAX_WATCHED_OFFERS_PER_MARKETPLACE = 1_000;
export const MAX_TRACKED_TERM_COUNT = 100;
export const MAX_RUNNING_JOB_COUNT = 5;
export const MAX_DAILY_JOB_COUNT = 500;

/** "Page 1" is this many results of catalogue search; Amazon does not expose shopper rank. */
export const SEARCH_PAGE_SIZE = 20;
