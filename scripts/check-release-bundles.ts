import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, unique } from 'remeda';

const BYTES_PER_MB = 1_000_000;
const MAX_AUDIO_MB = 60;
const MAX_ASSETS_MB = 110;

type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };

const [exportDirectory] = process.argv.slice(2);
assert(exportDirectory, 'Usage: check-release-bundles <directory of `expo export --source-maps`>');

const resolvePath = (filePath: string): string => path.join(exportDirectory, filePath);
const readJson = <Content>(filePath: string): Content =>
  JSON.parse(readFileSync(resolvePath(filePath), 'utf8'));
const sumMegabytes = (assets: PlatformFiles['assets']): number =>
  sumBy(assets, (asset) => statSync(resolvePath(asset.path)).size) / BYTES_PER_MB;

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformFiles> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const sources = unique(readJson<{ sources: string[] }>(`${bundle}.map`).sources);
  assert(
    sources.includes('/app/app.tsx'),
    `The ${platform} source map does not list /app/app.tsx.`,
  );
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains code from dev/.`);

  const audioMb = sumMegabytes(assets.filter(({ ext }) => ext === 'mp3'));
  const assetsMb = sumMegabytes(assets);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; audio ${audioMb.toFixed(1)} MB; all assets ${assetsMb.toFixed(1)} MB`,
  );
  assert(audioMb <= MAX_AUDIO_MB, `The ${platform} audio exceeds ${MAX_AUDIO_MB} MB.`);
  assert(assetsMb <= MAX_ASSETS_MB, `The ${platform} assets exceed ${MAX_ASSETS_MB} MB.`);
}
