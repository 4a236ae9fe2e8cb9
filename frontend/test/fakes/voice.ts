export function createFakeVoice() {
  return {};
}
