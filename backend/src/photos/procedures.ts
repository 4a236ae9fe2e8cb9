import { documentIdSchema } from '@shelfgrade/core/ids';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import { readPhoto, storeUploadedPhoto } from './photoStore';

export const photoProcedures = {
  uploadPhoto: procedure
    .input(z.strictObject({ jpegBase64: z.string() }))
    .mutation(async ({ ctx, input }) => ({
      photoId: await storeUploadedPhoto(ctx, Buffer.from(input.jpegBase64, 'base64')),
    })),

  getPhoto: procedure
    .input(z.strictObject({ photoId: documentIdSchema }))
    .query(async ({ ctx, input }) => ({
      jpegBase64: (await readPhoto(ctx, input.photoId)).toString('base64'),
    })),
};
