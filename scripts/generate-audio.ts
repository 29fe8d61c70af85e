import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';
import { unique } from 'remeda';
import which from 'which';

import { LANGUAGES } from '@/content/enums';
import { AUDIO_DIRECTORY, MANIFEST_PATH } from '@/scripts/audio/clip-paths';
import { ENGINES, type Engine } from '@/scripts/audio/engines';
import { generateClip, listClips, type Clip } from '@/scripts/audio/generate-clip';
import { generateSoundEffects } from '@/scripts/audio/sound-effects';
import { writeIndex } from '@/scripts/audio/write-index';

const CODEC_TOOLS: Omit<Engine, 'getArguments'>[] = [
  { command: 'sox', debianPackages: 'sox libsox-fmt-mp3' },
  { command: 'lame', debianPackages: 'lame' },
];

function assertEnginesInstalled(clips: Clip[]): void {
  const engines = unique(
    clips.filter((clip) => !clip.overridePath).map((clip) => ENGINES[clip.language]),
  );
  const missingPackages = [...CODEC_TOOLS, ...engines]
    .filter(
      ({ command, voicePath }) =>
        !which.sync(command, { nothrow: true }) || (voicePath && !existsSync(voicePath)),
    )
    .map(({ debianPackages }) => debianPackages);
  if (missingPackages.length > 0) {
    throw new Error(
      `Missing engines. Their Debian packages are: ${unique(missingPackages).join(' ')}`,
    );
  }
}

async function generateAudio(): Promise<void> {
  const oldManifest: Record<string, string> = JSON.parse(await readFile(MANIFEST_PATH, 'utf8'));
  const clips = listClips();
  const staleClips = clips.filter(
    ({ clipPath, source }) =>
      oldManifest[clipPath] !== source || !existsSync(path.join(AUDIO_DIRECTORY, clipPath)),
  );
  assertEnginesInstalled(staleClips);

  const manifest = Object.fromEntries(clips.map(({ clipPath, source }) => [clipPath, source]));
  for (const clipPath of Object.keys(oldManifest)) {
    if (!(clipPath in manifest)) await rm(path.join(AUDIO_DIRECTORY, clipPath), { force: true });
  }
  for (const language of LANGUAGES)
    await mkdir(path.join(AUDIO_DIRECTORY, language), { recursive: true });

  await generateSoundEffects();
  await pMap(
    staleClips,
    (clip) =>
      generateClip(clip).catch((error: Error) => {
        // A faulty clip stays out of the manifest, so the next run retries it and a test fails.
        delete manifest[clip.clipPath];
        console.error(error.message);
        process.exitCode = 1;
      }),
    { concurrency: availableParallelism() },
  );
  await writeFile(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  await writeIndex(clips);
  console.log(`Generated ${staleClips.length} of ${clips.length} clips.`);
}

void generateAudio();
