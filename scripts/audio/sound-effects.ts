import { mkdir } from 'node:fs/promises';

import { AUDIO_DIRECTORY } from '@/scripts/audio/clip-paths';
import { decodeAudio, encodeClip } from '@/scripts/audio/signal';
import type { SoundEffect } from '@/services/types';

/** `pitch` is a sox frequency: a note name, or a sweep in Hz. */
type Note = [pitch: string, durationSeconds: number];

export const SOUND_EFFECT_NOTES: Record<SoundEffect, Note[]> = {
  pop: [['380-900', 0.09]],
  chime: [
    ['E5', 0.11],
    ['A5', 0.11],
    ['E6', 0.45],
  ],
  fanfare: [
    ['C5', 0.13],
    ['E5', 0.13],
    ['G5', 0.13],
    ['C6', 0.26],
    ['G5', 0.13],
    ['C6', 0.7],
  ],
};

function synthesizeNote([pitch, durationSeconds]: Note): Promise<Float32Array> {
  const duration = `${durationSeconds}`;
  const fadeOut = `${durationSeconds * 0.9}`;
  return decodeAudio(
    ['-n'],
    ['synth', duration, 'sine', pitch, 'fade', 'q', '0.005', duration, fadeOut, 'gain', '-6'],
  );
}

export async function generateSoundEffects(): Promise<void> {
  await mkdir(`${AUDIO_DIRECTORY}/effects`, { recursive: true });
  for (const [name, notes] of Object.entries(SOUND_EFFECT_NOTES)) {
    const noteSamples = await Promise.all(notes.map(synthesizeNote));
    const samples = Float32Array.from(noteSamples.flatMap((note) => [...note]));
    await encodeClip(samples, `${AUDIO_DIRECTORY}/effects/${name}.mp3`);
  }
}
