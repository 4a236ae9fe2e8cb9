export type PhotosService = object;
