import type { PhotosService } from '../photos';

export const devicePhotos: PhotosService = {};
