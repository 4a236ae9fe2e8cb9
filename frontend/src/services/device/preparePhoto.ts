import { AppError } from '@shelfgrade/core/errors';
import { MAX_PHOTO_BYTES } from '@shelfgrade/core/limits';
import { createPhotoTooLargeError, MAX_PHOTO_SIDE_PX } from '@shelfgrade/core/photos';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { LocalPhoto } from '../photos';

const MAX_BASE64_LENGTH = (MAX_PHOTO_BYTES * 4) / 3;
const ENCODINGS = [
  { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 0.85 },
  { maxSidePx: 2_000, quality: 0.75 },
  { maxSidePx: 1_600, quality: 0.6 },
  { maxSidePx: 1_200, quality: 0.5 },
];

async function encodePhoto(uri: string, maxSidePx: number, quality: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions can precede the EXIF rotation, so they are read from the decoded image.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSidePx) {
      context.resize(
        original.width >= original.height ? { width: maxSidePx } : { height: maxSidePx },
      );
    }
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    original.release();
    resized.release();
    return result;
  } catch (error) {
    throw new AppError('photoUnreadable', undefined, { cause: error });
  } finally {
    context.release();
  }
}

/** Re-encodes the image at `sourceUri`, which applies its orientation and drops its metadata. */
export async function preparePhoto(sourceUri: string): Promise<LocalPhoto> {
  for (const { maxSidePx, quality } of ENCODINGS) {
    const { uri, base64 } = await encodePhoto(sourceUri, maxSidePx, quality);
    if (base64 && base64.length <= MAX_BASE64_LENGTH) {
      return { uri, jpegBase64: base64 };
    }
  }
  throw createPhotoTooLargeError();
}
