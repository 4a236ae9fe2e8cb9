export function createFakeBarcodeCamera() {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    CameraPreview: jest.fn(() => null),
  };
}
