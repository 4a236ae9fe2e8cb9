import { AppError } from '@shelfgrade/core/errors';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotosService } from '../photos';
import { preparePhoto } from './preparePhoto';

const IS_WRITE_ONLY = true;

async function addToGallery(jpegBase64: string): Promise<void> {
  const file = new File(Paths.cache, `shelfgrade-${randomUUID()}.jpg`);
  try {
    file.create();
    file.write(jpegBase64, { encoding: 'base64' });
    await Asset.create(file.uri);
  } catch (error) {
    throw new AppError('gallerySaveFailed', undefined, { cause: error });
  } finally {
    if (file.exists) {
      file.delete();
    }
  }
}

export const devicePhotos: PhotosService = {
  selectPhoto: async (source) => {
    const isCamera = source === 'camera';
    // The system's photo picker needs no permission.
    if (isCamera && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = isCamera ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'], quality: 1 }).catch(
      (error: unknown) => {
        throw new AppError(isCamera ? 'cameraUnavailable' : 'photoUnreadable', undefined, {
          cause: error,
        });
      },
    );
    const uri = assets?.[0]?.uri;
    return uri ? { status: 'selected', photo: await preparePhoto(uri) } : { status: 'cancelled' };
  },

  saveToGallery: async (jpegsBase64) => {
    if (!(await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted) {
      return 'denied';
    }
    for (const jpegBase64 of jpegsBase64) {
      await addToGallery(jpegBase64);
    }
    return 'saved';
  },
};
