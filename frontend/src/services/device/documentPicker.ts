import type { DocumentPickerService } from '../documentPicker';

export const deviceDocumentPicker: DocumentPickerService = {};
