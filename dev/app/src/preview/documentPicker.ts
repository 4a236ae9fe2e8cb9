import type { DocumentPickerService } from '@shelfgrade/frontend/src/services/documentPicker';

export const previewDocumentPicker: DocumentPickerService = {};
