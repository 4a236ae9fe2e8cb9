export type DocumentSelection =
  | { status: 'selected'; fileName: string; contentBase64: string }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

export interface DocumentPickerService {
  /** Opens the system's file picker. A file over `maxBytes` is not read. */
  selectDocument: (maxBytes: number) => Promise<DocumentSelection>;
}
