import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deviceDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function selectFile(size) {
  const file = { size, base64: jest.fn().mockResolvedValue('dGV4dA=='), delete: jest.fn() };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'reviews.csv', uri: 'file:///cache/1.csv' }],
  });
  return file;
}

it('returns a file at the size limit and deletes its cached copy', async () => {
  const file = selectFile(4);

  expect(await deviceDocumentPicker.selectDocument(4)).toEqual({
    status: 'selected',
    fileName: 'reviews.csv',
    contentBase64: 'dGV4dA==',
  });
  expect(file.delete).toHaveBeenCalledTimes(1);
});

it('does not read a file past the size limit', async () => {
  const file = selectFile(5);

  expect(await deviceDocumentPicker.selectDocument(4)).toEqual({ status: 'tooLarge' });
  expect(file.base64).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.selectDocument(4)).toEqual({ status: 'cancelled' });
});

it('throws reviewFileNotOpened when the file cannot be read', async () => {
  selectFile(4).base64.mockRejectedValue(new Error('EACCES'));

  await expect(deviceDocumentPicker.selectDocument(4)).rejects.toThrow('reviewFileNotOpened');
});
