import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const job = {
  id: 'job1',
  kind: 'imageStudio',
  status: 'done',
  subject: '',
  createdAtMs: 0,
  isSeen: true,
  isReported: false,
};
const output = {
  sourcePhotoId: 'source',
  mainPhotoId: 'main',
  images: [{ role: 'main', photoId: 'main' }],
  mainImage: { widthPx: 1600, heightPx: 1600, hasWhiteBackground: true, fillRatio: 0.9 },
  warnings: ['uncertainMask'],
};
const api = {
  getJob: () => ({ job, output }),
  getPhoto: ({ photoId }) => ({ jpegBase64: `${photoId}Bytes` }),
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('keeps the photo when its upload fails', async () => {
  await renderApp({ route: '/image-studio', isOnline: false });
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Remove photo' });

  await pressButton('Make main image');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

it('suggests a retake for an uncertain cut-out', async () => {
  await renderApp({ route: '/image-studio/job1', api });
  await screen.findByText(/We weren’t sure where the product ends/);

  await pressButton('New photo');

  expect(await screen.findByText('Add a photo of your product')).toBeOnTheScreen();
});

it('saves the cut-out while the original is shown', async () => {
  const { photos } = await renderApp({ route: '/image-studio/job1', api });
  fireEvent.press(await screen.findByRole('radio', { name: 'Before' }));

  await pressButton('Save to gallery');

  await screen.findByText('Saved to your gallery');
  expect(photos.saveToGallery).toHaveBeenCalledWith(['mainBytes']);
});

it('links to the system settings when gallery access is denied', async () => {
  const { photos, openSystemSettings } = await renderApp({ route: '/image-studio/job1', api });
  photos.saveToGallery.mockResolvedValue('denied');

  await pressButton('Save to gallery');
  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalled();
});
