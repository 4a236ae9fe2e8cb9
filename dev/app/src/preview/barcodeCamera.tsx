import { Icon } from '@shelfgrade/frontend/src/components/common';
import type {
  BarcodeCameraService,
  CameraPreviewProps,
} from '@shelfgrade/frontend/src/services/barcodeCamera';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { subscribeToPreviewEvent } from './previewCommands';
import { getPreviewValue } from './previewState';

function CameraPreview({ onScan }: CameraPreviewProps): ReactNode {
  useEffect(() => subscribeToPreviewEvent('barcode', onScan), [onScan]);
  const promptForCode = (): void => {
    const code = window.prompt('The code that the camera reads:', '4006381333931');
    if (code) {
      onScan(code);
    }
  };
  return (
    <Pressable
      aria-label="Camera stand-in"
      onPress={promptForCode}
      style={[StyleSheet.absoluteFill, styles.preview]}
    >
      <Icon name="barcode-sharp" size={96} color="inputOutline" />
    </Pressable>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', justifyContent: 'center' } });

async function hasPermission(): Promise<boolean> {
  return getPreviewValue('cameraPermission') !== 'denied';
}

/** A click on the preview, or a `preview:barcode` event, stands in for a scan. */
export const previewBarcodeCamera: BarcodeCameraService = {
  hasPermission,
  requestPermission: hasPermission,
  CameraPreview,
};
