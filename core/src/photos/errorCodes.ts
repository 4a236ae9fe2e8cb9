export const PHOTO_ERROR_CODES = [
  'photoUnreadable',
  'photoTooLarge',
  'photoTooManyPixels',
  'photoTooSmall',
  'photoWithoutProduct',
  'dailyPhotoLimitReached',
  'cameraUnavailable',
  'gallerySaveFailed',
] as const;
