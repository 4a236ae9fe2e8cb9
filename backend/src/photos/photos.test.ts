import { imageStudioContract, photoListingContract } from '@shelfgrade/core/photos';
import { DAY_MS } from '@shelfgrade/core/time';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawSamplePhoto } from '../../../dev/seed/samplePhoto';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUsageReference } from '../api/quotas';
import { composeFeatureImage } from './composeFeatureImage';
import { readPhoto } from './photoStore';

const backend = await setUpTestBackend();
const user = await backend.createUser();
const samplePhoto = await drawSamplePhoto({ sidePx: 600, backgroundColor: 'white' });

async function uploadPhoto(bytes, { api } = user) {
  return (await api.uploadPhoto({ jpegBase64: bytes.toString('base64') })).photoId;
}

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } }).jpeg();
}

const photoId = await uploadPhoto(samplePhoto);

describe('upload', () => {
  it('applies the orientation and drops the metadata', async () => {
    const bytes = await createImage(60, 40)
      .withExif({ IFD0: { Artist: 'Mara' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { width, height, exif } = await sharp(
      await readPhoto(user.context, await uploadPhoto(bytes)),
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
  });

  it.each([
    ['900 KB', () => Buffer.concat([samplePhoto], 900_000)],
    ['25 megapixels', () => createImage(5000, 5000).toBuffer()],
  ])('accepts %s', async (_, createBytes) => {
    await expect(uploadPhoto(await createBytes())).resolves.toHaveLength(64);
  });

  it.each([
    ['an empty file', 'photoUnreadable', () => Buffer.alloc(0)],
    ['text', 'photoUnreadable', () => Buffer.from('not an image')],
    ['an SVG', 'photoUnreadable', () => Buffer.from('<svg width="900" height="900"/>')],
    ['a truncated JPEG', 'photoUnreadable', () => samplePhoto.subarray(0, samplePhoto.length / 2)],
    ['one byte over 900 KB', 'photoTooLarge', () => Buffer.concat([samplePhoto], 900_001)],
    ['over 25 megapixels', 'photoTooManyPixels', () => createImage(5001, 5000).toBuffer()],
  ])('refuses %s with %s', async (_, code, createBytes) => {
    await expect(uploadPhoto(await createBytes())).rejects.toThrow(code);
  });

  it('refuses the 501st upload of a day', async () => {
    const busyUser = await backend.createUser();
    backend.setNowMs(Date.parse('2027-03-01T12:00Z'));
    await getUsageReference(busyUser.context, 'photos').set({ date: '2027-03-01', count: 499 });
    await uploadPhoto(samplePhoto, busyUser);

    await expect(uploadPhoto(samplePhoto, busyUser)).rejects.toThrow('dailyPhotoLimitReached');
  });

  it('expires after 30 days', async () => {
    backend.setNowMs(Date.now() + 31 * DAY_MS);

    await expect(user.api.getPhoto({ photoId })).rejects.toThrow('notFound');
  });

  it('is neither shown to nor processed for another user', async () => {
    const { api, completeJob } = await backend.createUser();

    await expect(api.getPhoto({ photoId })).rejects.toThrow('notFound');
    expect((await completeJob(imageStudioContract, { photoId })).job.failure.code).toBe('notFound');
  });
});

describe('jobs', () => {
  const listingInput = { photoId, marketplace: 'FR', facts: {} };

  it('names the size of a photo that is too small', async () => {
    const { job } = await user.completeJob(imageStudioContract, {
      photoId: await uploadPhoto(await drawSamplePhoto({ sidePx: 499 })),
    });

    expect(job.failure).toEqual({
      code: 'photoTooSmall',
      parameters: { sidePx: 499, limit: 1000 },
    });
  });

  it('makes a listing with three square sRGB JPEG images', async () => {
    const { output } = await user.completeJob(photoListingContract, listingInput);

    const images = await Promise.all(
      output.images.map(async (image) =>
        sharp(await readPhoto(user.context, image.photoId)).metadata(),
      ),
    );
    expect(output.listing).toMatchObject({
      title: 'Gourde avec bouchon à vis, bleue',
      imageCount: 3,
    });
    expect(images).toMatchObject(
      Array(3).fill({ format: 'jpeg', space: 'srgb', width: 1600, height: 1600 }),
    );
  });

  it.each(['error', 'throttle', 'malformed'])(
    'fails the listing when the AI answers with %s',
    async (mode) => {
      backend.standIn.faults.push({ service: 'ai', mode });

      expect((await user.completeJob(photoListingContract, listingInput)).job.failure.code).toBe(
        'aiUnavailable',
      );
    },
  );
});

it('prints markup characters on the feature image as text', async () => {
  const product = { data: Buffer.alloc(4, 255), width: 1, height: 1, channels: 4 };

  await expect(composeFeatureImage(product, ['Salt & <pepper'])).resolves.toBeInstanceOf(Buffer);
});
