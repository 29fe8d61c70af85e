import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES, type Language } from '@/content/enums';
import { listLines } from '@/content/lines';
import { AUDIO_DIRECTORY, getClipPath, getOverridePath } from '@/scripts/audio/clip-paths';
import { ENGINES, getEngineText } from '@/scripts/audio/engines';
import {
  decodeAudio,
  encodeClip,
  measureLevels,
  runCommand,
  trimSilence,
} from '@/scripts/audio/signal';

const MIN_RMS_DB = -26;
const MAX_PEAK_DB = -0.1;
const MAX_TAIL_PEAK_DB = -35;
/** Speech at 85% speed takes at least twice this long, so a shorter clip has lost words. */
const MIN_SECONDS_PER_LETTER = 0.03;

export type Clip = {
  language: Language;
  lineId: string;
  text: string;
  clipPath: string;
  /** The studio recording that replaces the engine, if there is one. */
  overridePath: string | null;
  /** The engine's input text or the recording's digest. A clip is stale when this has changed. */
  source: string;
};

export function listClips(): Clip[] {
  return LANGUAGES.flatMap((language) =>
    listLines(language).map(({ id, text }) => {
      const overridePath = getOverridePath(language, id);
      const hasOverride = existsSync(overridePath);
      return {
        language,
        lineId: id,
        text,
        clipPath: getClipPath(language, id),
        overridePath: hasOverride ? overridePath : null,
        source: hasOverride
          ? createHash('sha256').update(readFileSync(overridePath)).digest('hex')
          : getEngineText(language, text),
      };
    }),
  );
}

async function synthesizeSpeech({ language, source }: Clip): Promise<Float32Array> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sayfari-audio-'));
  const textPath = path.join(temporaryDirectory, 'line.txt');
  const wavPath = path.join(temporaryDirectory, 'line.wav');
  try {
    await writeFile(textPath, source);
    await runCommand(
      ENGINES[language].command,
      ENGINES[language].getArguments(source, textPath, wavPath),
    );
    return await decodeAudio(['-v', '0.8', wavPath]);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/** Writes the clip, decodes it again, and throws if it is silent, clipped or cut short. */
export async function generateClip(clip: Clip): Promise<void> {
  const outputPath = path.join(AUDIO_DIRECTORY, clip.clipPath);
  const samples = clip.overridePath
    ? await decodeAudio([clip.overridePath])
    : await synthesizeSpeech(clip);
  await encodeClip(trimSilence(samples), outputPath);

  const levels = measureLevels(await decodeAudio([outputPath]));
  const letterCount = clip.text.match(/\p{L}/gu)?.length ?? 0;
  const faults = Object.entries({
    silent: !(levels.rmsDb > MIN_RMS_DB),
    clipped: levels.peakDb > MAX_PEAK_DB,
    'cut short':
      levels.tailPeakDb > MAX_TAIL_PEAK_DB ||
      levels.durationSeconds < letterCount * MIN_SECONDS_PER_LETTER,
  }).flatMap(([fault, isPresent]) => (isPresent ? [fault] : []));
  if (faults.length > 0) {
    throw new Error(
      `${outputPath} ("${clip.text}") is ${faults.join(' and ')}: ${JSON.stringify(levels)}`,
    );
  }
}
