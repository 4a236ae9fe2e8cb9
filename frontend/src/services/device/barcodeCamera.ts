import type { BarcodeCameraService } from '../barcodeCamera';

export const deviceBarcodeCamera: BarcodeCameraService = {};
