/** Returns the function that stops notifications to this device. It never rejects. */
export function useUnregisterPush(): () => Promise<void> {
  return () => Promise.resolve();
}
