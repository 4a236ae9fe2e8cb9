export const PHOTO_ERROR_CODES = [] as const;
