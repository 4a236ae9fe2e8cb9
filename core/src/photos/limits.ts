import { AppError } from '../errors';
import { MAX_PHOTO_BYTES } from '../limits';

export const MAX_PHOTO_SIDE_PX = 2_400;
export const PHOTO_RETENTION_DAYS = 30;

export function createPhotoTooLargeError(): AppError {
  return new AppError('photoTooLarge', { limit: MAX_PHOTO_BYTES / 1_000 });
}
