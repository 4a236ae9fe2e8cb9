export function createFakeDocumentPicker() {
  return {};
}
