import { AppError } from '@shelfgrade/core/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPickerService, DocumentSelection } from '../documentPicker';

async function selectDocument(maxBytes: number): Promise<DocumentSelection> {
  // There is no type filter: Android's providers disagree on the MIME types of CSV and JSON files.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  const cachedCopy = new File(asset.uri);
  try {
    return cachedCopy.size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'selected', fileName: asset.name, contentBase64: await cachedCopy.base64() };
  } finally {
    cachedCopy.delete();
  }
}

export const deviceDocumentPicker: DocumentPickerService = {
  selectDocument: (maxBytes) =>
    selectDocument(maxBytes).catch((error: unknown) => {
      throw new AppError('reviewFileNotOpened', undefined, { cause: error });
    }),
};
