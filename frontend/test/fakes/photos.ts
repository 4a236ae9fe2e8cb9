export function createFakePhotos() {
  return {
    selectPhoto: jest.fn(async () => ({
      status: 'selected',
      photo: { uri: 'file:///cache/photo.jpg', jpegBase64: 'cGhvdG8=' },
    })),
    saveToGallery: jest.fn(async () => 'saved'),
  };
}
