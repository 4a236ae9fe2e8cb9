import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** A platform file, because Metro cannot bundle CanvasKit for Android or iOS. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
}
