/** Skia is a native module on a phone, so there is nothing to load. */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}
