import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { devicePhotos } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const image = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
const file = {
  uri: 'file:///cache/image.jpg',
  exists: true,
  create: jest.fn(),
  write: jest.fn(),
  delete: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic' }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockResolvedValue({ uri: 'file:///photo.jpg', base64: 'small' });
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  File.mockImplementation(() => file);
});

it('shrinks a picked photo until it fits the upload limit', async () => {
  image.saveAsync.mockResolvedValueOnce({
    uri: 'file:///large.jpg',
    base64: 'A'.repeat(1_200_004),
  });

  const selection = await devicePhotos.selectPhoto('library');

  expect(selection).toEqual({
    status: 'selected',
    photo: { uri: 'file:///photo.jpg', jpegBase64: 'small' },
  });
  expect(context.resize.mock.calls).toEqual([[{ height: 2400 }], [{ height: 2000 }]]);
});

it('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotos.selectPhoto('library')).toEqual({ status: 'cancelled' });
});

it('reports a file that cannot be decoded', async () => {
  context.renderAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(devicePhotos.selectPhoto('library')).rejects.toThrow('photoUnreadable');
});

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotos.selectPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('saves each image with add-only access', async () => {
  await devicePhotos.saveToGallery(['first', 'second']);

  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(file.write.mock.calls).toEqual([
    ['first', { encoding: 'base64' }],
    ['second', { encoding: 'base64' }],
  ]);
  expect(Asset.create).toHaveBeenCalledTimes(2);
});

it('saves nothing without gallery access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotos.saveToGallery(['first'])).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

it('deletes the temporary file when saving fails', async () => {
  Asset.create.mockRejectedValue(new Error('no space left'));

  await expect(devicePhotos.saveToGallery(['first'])).rejects.toThrow('gallerySaveFailed');
  expect(file.delete).toHaveBeenCalled();
});
