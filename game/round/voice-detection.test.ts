import { detectVoice } from '@/game/round/voice-detection';

/** Each segment is [levelDb, durationMs], delivered in buffers of 100 ms. */
function analyzeSegments(...segments: [number, number][]) {
  return detectVoice(
    segments.flatMap(([levelDb, durationMs]) =>
      Array.from({ length: durationMs / 100 }, () => ({ levelDb, durationMs: 100 })),
    ),
  );
}

test('detects 300 ms above the noise floor', () => {
  expect(analyzeSegments([-60, 500], [-40, 300]).hasVoice).toBe(true);
});

test('ignores a sound of 200 ms', () => {
  expect(analyzeSegments([-60, 500], [-20, 200], [-60, 500]).hasVoice).toBe(false);
});

test('tolerates a short gap inside the 300 ms', () => {
  expect(analyzeSegments([-60, 500], [-30, 200], [-60, 200], [-30, 100]).hasVoice).toBe(true);
});

test('does not add up separate knocks', () => {
  expect(analyzeSegments([-60, 500], [-30, 200], [-60, 300], [-30, 200]).hasVoice).toBe(false);
});

test('ignores the steady noise of a loud room', () => {
  expect(analyzeSegments([-35, 6000]).hasVoice).toBe(false);
});

test('does not take the silence of a starting microphone for the noise floor', () => {
  expect(analyzeSegments([-120, 200], [-35, 3000]).hasVoice).toBe(false);
});

test('detects a quiet child who speaks from the first sample', () => {
  expect(analyzeSegments([-40, 400], [-60, 100]).hasVoice).toBe(true);
});

test('ignores NaN levels', () => {
  expect(analyzeSegments([-60, 300], [NaN, 500], [-40, 300]).hasVoice).toBe(true);
});

test.each([
  [700, false],
  [800, true],
])('after %i ms of silence the voice has ended: %s', (silenceMs, hasEnded) => {
  expect(analyzeSegments([-60, 500], [-30, 400], [-60, silenceMs]).hasEnded).toBe(hasEnded);
});

test.each([
  [2900, false],
  [3000, true],
])('after %i ms of continuous voice the voice has ended: %s', (voiceMs, hasEnded) => {
  expect(analyzeSegments([-60, 500], [-30, voiceMs]).hasEnded).toBe(hasEnded);
});
