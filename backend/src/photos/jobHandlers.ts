import {
  imageStudioContract,
  photoListingContract,
  PHOTO_RETENTION_DAYS,
  type ProductImage,
  type StudioResult,
} from '@shelfgrade/core/photos';
import { measureMainImage } from '../checks/measureMainImage';
import {
  defineJobHandler,
  type JobContext,
  type JobHandler,
  type JobResult,
} from '../jobs/defineJobHandler';
import { composeFeatureImage } from './composeFeatureImage';
import { composeCloseUp, composeMainImage } from './composeImages';
import { cutOutProduct, type CutOut } from './cut-out/cutOutProduct';
import { readPhoto, writePhoto } from './photoStore';
import { writeListing } from './writeListing';

interface ProcessedPhoto extends CutOut {
  photoId: string;
  jpeg: Buffer;
}

async function processPhoto(context: JobContext, photoId: string): Promise<ProcessedPhoto> {
  const jpeg = await readPhoto(context, photoId);
  return { photoId, jpeg, ...(await cutOutProduct(context.segmenter, jpeg)) };
}

async function buildStudioResult(
  context: JobContext,
  source: ProcessedPhoto,
  furtherImages: { role: ProductImage['role']; jpeg: Buffer }[] = [],
): Promise<JobResult<StudioResult>> {
  const getPhotoId = (role: ProductImage['role']): string => `${context.jobId}-${role}`;
  const mainImage = { role: 'main', jpeg: await composeMainImage(source.product) } as const;
  const images = [mainImage, ...furtherImages].map((image) => ({
    ...image,
    photoId: getPhotoId(image.role),
  }));
  return {
    output: {
      sourcePhotoId: source.photoId,
      mainPhotoId: getPhotoId('main'),
      images: images.map(({ role, photoId }) => ({ role, photoId })),
      mainImage: await measureMainImage(mainImage.jpeg),
      warnings: source.warnings,
    },
    writeRecords: (transaction) => {
      // The source is written again so that it lasts as long as this result.
      for (const { photoId, jpeg } of [source, ...images]) {
        writePhoto(context, transaction, photoId, jpeg);
      }
    },
  };
}

export const photoJobHandlers: JobHandler[] = [
  defineJobHandler(imageStudioContract, {
    retentionDays: PHOTO_RETENTION_DAYS,
    getSubject: () => '',
    run: async (context, { photoId }) =>
      buildStudioResult(context, await processPhoto(context, photoId)),
  }),

  defineJobHandler(photoListingContract, {
    retentionDays: PHOTO_RETENTION_DAYS,
    getSubject: ({ facts }) => facts.brand ?? '',
    run: async (context, input) => {
      await context.reportStage('cutOut');
      const source = await processPhoto(context, input.photoId);
      await context.reportStage('text');
      const { listing, benefits, missingFacts } = await writeListing(context, source.jpeg, input);
      await context.reportStage('images');
      const { output, writeRecords } = await buildStudioResult(context, source, [
        { role: 'closeUp', jpeg: await composeCloseUp(source.product) },
        { role: 'feature', jpeg: await composeFeatureImage(source.product, benefits) },
      ]);
      return {
        output: {
          ...output,
          listing: { ...listing, imageCount: output.images.length },
          facts: input.facts,
          missingFacts,
        },
        subject: listing.title,
        writeRecords,
      };
    },
  }),
];
