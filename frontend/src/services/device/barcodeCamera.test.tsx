import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { deviceBarcodeCamera } from './barcodeCamera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderCameraView(props) {
  render(<deviceBarcodeCamera.CameraPreview {...props} />);
  return CameraView.mock.lastCall[0];
}

it('reads the permission without prompting', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await deviceBarcodeCamera.hasPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceBarcodeCamera.requestPermission()).toBe(false);
});

it('scans retail barcodes only, with the torch as requested', () => {
  expect(renderCameraView({ isTorchOn: true })).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a'] },
  });
});

it('passes on a scanned code with its leading zero', () => {
  const onScan = jest.fn();

  renderCameraView({ onScan }).onBarcodeScanned({ type: 'upc_a', data: '036000291452' });

  expect(onScan).toHaveBeenCalledWith('036000291452');
});
