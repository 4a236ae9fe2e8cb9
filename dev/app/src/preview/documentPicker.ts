import type { DocumentPickerService } from '@shelfgrade/frontend/src/services/documentPicker';
import { getDocumentAsync } from 'expo-document-picker';

/** The browser has no file system, but its picker returns the content as a data URL. */
export const previewDocumentPicker: DocumentPickerService = {
  selectDocument: async (maxBytes) => {
    const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    const { name, size = 0, base64 = '' } = asset;
    return size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'selected', fileName: name, contentBase64: base64.split(',')[1] ?? '' };
  },
};
