import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Fires repeatedly while a code is in view. */
  onScan: (code: string) => void;
  /** Fires when the camera cannot start. */
  onError: () => void;
}

export interface BarcodeCameraService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if the system still allows one. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent and reads EAN-13, EAN-8 and UPC-A codes. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
