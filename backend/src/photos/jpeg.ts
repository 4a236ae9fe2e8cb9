import { AppError } from '@shelfgrade/core/errors';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXEL_COUNT } from '@shelfgrade/core/limits';
import { createPhotoTooLargeError, MAX_PHOTO_SIDE_PX } from '@shelfgrade/core/photos';
import type { Sharp } from 'sharp';

const JPEG_QUALITIES = [95, 88, 78, 65, 50, 30];
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Encodes `image` as sRGB, without metadata, at the best quality that fits a Firestore document. */
export async function encodeJpeg(image: Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    // Chroma subsampling would tint the white pixels beside a coloured edge.
    const jpeg = await image
      .clone()
      .withIccProfile('srgb')
      .jpeg({ quality, chromaSubsampling: '4:4:4' })
      .toBuffer();
    if (jpeg.length <= MAX_PHOTO_BYTES) {
      return jpeg;
    }
  }
  throw createPhotoTooLargeError();
}

/** Returns an upload as an upright JPEG without metadata, or throws the reason why it is unusable. */
export async function normalizePhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw createPhotoTooLargeError();
  }
  const { default: sharp } = await import('sharp');
  try {
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!PHOTO_FORMATS.includes(format)) {
      throw new AppError('photoUnreadable');
    }
    if (width * height > MAX_PHOTO_PIXEL_COUNT) {
      throw new AppError('photoTooManyPixels', { limit: MAX_PHOTO_PIXEL_COUNT / 1_000_000 });
    }
    return await encodeJpeg(
      sharp(bytes)
        .autoOrient()
        .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' }),
    );
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('photoUnreadable', undefined, { cause: error });
  }
}
