/** Resolves when `signal` aborts, as a recording or speech that nothing else ends does. */
export function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(undefined)));
}

export function createFakeVoice() {
  const recordUtterance = jest.fn(({ signal }) => waitForAbort(signal));
  return {
    recordUtterance,
    requestMicrophonePermission: jest.fn(async () => true),
    useUtteranceRecorder: () => recordUtterance,
    speakText: jest.fn(async () => undefined),
  };
}
