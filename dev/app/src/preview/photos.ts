import type { PhotosService } from '@shelfgrade/frontend/src/services/photos';

export const previewPhotos: PhotosService = {};
