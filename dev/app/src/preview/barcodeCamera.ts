import type { BarcodeCameraService } from '@shelfgrade/frontend/src/services/barcodeCamera';

export const previewBarcodeCamera: BarcodeCameraService = {};
