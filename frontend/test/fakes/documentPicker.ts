export function createFakeDocumentPicker() {
  return { selectDocument: jest.fn().mockResolvedValue({ status: 'cancelled' }) };
}
