import { preparePhoto } from '@shelfgrade/frontend/src/services/device/preparePhoto';
import type { PhotosService } from '@shelfgrade/frontend/src/services/photos';
import { getPreviewValue } from './previewState';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/**
 * The browser's file chooser stands in for the camera and the library, and downloads for the gallery.
 * The preview values `cameraPermission` and `galleryPermission` take `denied`.
 */
export const previewPhotos: PhotosService = {
  selectPhoto: async (source) => {
    if (source === 'camera' && getPreviewValue('cameraPermission') === 'denied') {
      return { status: 'denied' };
    }
    const file = await chooseFile();
    return file
      ? { status: 'selected', photo: await preparePhoto(URL.createObjectURL(file)) }
      : { status: 'cancelled' };
  },

  saveToGallery: async (jpegsBase64) => {
    if (getPreviewValue('galleryPermission') === 'denied') {
      return 'denied';
    }
    for (const [index, jpegBase64] of jpegsBase64.entries()) {
      Object.assign(document.createElement('a'), {
        href: `data:image/jpeg;base64,${jpegBase64}`,
        download: `shelfgrade-${index + 1}.jpg`,
      }).click();
    }
    return 'saved';
  },
};
