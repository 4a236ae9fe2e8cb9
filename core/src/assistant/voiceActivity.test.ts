import { expect, it } from 'vitest';
import { detectVoiceActivity } from './voiceActivity';

/** Each segment is [levelDb, durationMs]. */
function createLevels(...segments) {
  return segments.flatMap(([levelDb, durationMs]) => Array(durationMs / 100).fill(levelDb));
}

it.each([
  ['in a quiet room', createLevels([-60, 500], [-25, 2000], [-60, 1400])],
  ['in a loud warehouse', createLevels([-30, 500], [-10, 2000], [-29, 1400])],
  ['that starts at once', createLevels([-20, 2000], [-55, 1400])],
  ['after the microphone starts late', createLevels([-160, 500], [-18, 2000], [-35, 1400])],
  [
    'when noise suppression lowers the first samples',
    createLevels([-90, 500], [-10, 2000], [-42, 1400]),
  ],
])('ends a sentence %s after 1.4 s of silence', (_description, levelsDb) => {
  expect(detectVoiceActivity(levelsDb)).toEqual({ hasSpeech: true, isFinished: true });
});

it('continues through a pause of one second', () => {
  const levelsDb = createLevels([-60, 500], [-25, 2000], [-60, 1000]);

  expect(detectVoiceActivity(levelsDb)).toEqual({ hasSpeech: true, isFinished: false });
});

it('does not take a knock for speech', () => {
  const levelsDb = createLevels([-60, 500], [-5, 200], [-60, 3000]);

  expect(detectVoiceActivity(levelsDb)).toEqual({ hasSpeech: false, isFinished: false });
});

it('ends after 8 s of steady noise', () => {
  expect(detectVoiceActivity(createLevels([-30, 8000]))).toEqual({
    hasSpeech: false,
    isFinished: true,
  });
});
