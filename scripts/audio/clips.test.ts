import { existsSync } from 'node:fs';

import { CLIPS } from '@/assets/audio';
import manifest from '@/assets/audio/manifest.json';
import { getEngineText } from '@/scripts/audio/engines';
import { listClips } from '@/scripts/audio/generate-clip';

const clips = listClips();
const listPaths = (predicate) => clips.filter(predicate).map((clip) => clip.clipPath);

test('every line has a clip file', () => {
  expect(listPaths((clip) => !existsSync(`assets/audio/${clip.clipPath}`))).toEqual([]);
});

test('every line is in the clip index', () => {
  expect(listPaths((clip) => !CLIPS[clip.language][clip.lineId])).toEqual([]);
});

test('every clip was generated from the current text and passed the level checks', () => {
  expect(listPaths((clip) => manifest[clip.clipPath] !== clip.source)).toEqual([]);
});

test('no two clips share an Android resource name', () => {
  const resourceNames = clips.map((clip) =>
    clip.clipPath.toLowerCase().replace(/[^a-z0-9_/]/g, ''),
  );
  expect(new Set(resourceNames).size).toBe(clips.length);
});

test('a mispronounced word is respelled for the engine', () => {
  expect(getEngineText('pt', 'Cadê a colher?')).toBe('Cadê a colhér?');
});
