export function createFakeBarcodeCamera() {
  return {};
}
