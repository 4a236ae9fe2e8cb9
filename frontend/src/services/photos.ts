export type PhotoSource = 'camera' | 'library';

/** An upright JPEG without metadata that fits the upload limit. */
export interface LocalPhoto {
  uri: string;
  jpegBase64: string;
}

export type PhotoSelection =
  { status: 'selected'; photo: LocalPhoto } | { status: 'cancelled' | 'denied' };

export interface PhotosService {
  /** Throws `photoUnreadable` for a file that is not an image. */
  selectPhoto: (source: PhotoSource) => Promise<PhotoSelection>;
  /** Asks for add-only access. Throws `gallerySaveFailed` when an image cannot be written. */
  saveToGallery: (jpegsBase64: string[]) => Promise<'saved' | 'denied'>;
}
