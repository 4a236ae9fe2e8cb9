import type { Services } from '@shelfgrade/frontend/src/services';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** A file of its own, because Metro cannot bundle CanvasKit for Android or iOS. */
export async function loadPlatformServices(): Promise<Services> {
  // CanvasKit must be loaded before any module imports Skia.
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  return (await import('./preview')).createPreviewServices();
}
