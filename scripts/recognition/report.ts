import { countBy, groupBy, mapValues, sortBy } from 'remeda';

import { VOCABULARY } from '@/content/vocabulary';
import { getCanonicalLabel, getManifestLabel, NAMING_GROUPS } from '@/scripts/recognition/manifest';
import type { Measurements, PhotoResult } from '@/scripts/recognition/measure-photos';
import {
  getNamingMetrics,
  getPredictedLabel,
  getSummary,
  isNamedCorrectly,
  selectGroups,
} from '@/scripts/recognition/metrics';
import { getRate } from '@/scripts/recognition/statistics';

const WORST_WORD_COUNT = 25;
const MIN_RELIABILITY_PHOTO_COUNT = 5;
const MIN_RELIABLE_RECALL = 0.5;

function roundValues(values: Record<string, number>): Record<string, number | null> {
  return mapValues(values, (value) => (Number.isNaN(value) ? null : Number(value.toFixed(3))));
}

function describeMisses(photos: PhotoResult[]): string {
  const misses = photos.filter((photo) => !isNamedCorrectly(photo));
  const counts = countBy(misses, (photo) => getPredictedLabel(photo) ?? 'nothing');
  return sortBy(Object.entries(counts), ([, count]) => -count)
    .map(([label, count]) => `${label} ${count}`)
    .join(', ');
}

function printWorstWords(namingPhotos: PhotoResult[]): void {
  const rows = Object.entries(groupBy(namingPhotos, ({ label }) => getCanonicalLabel(label))).map(
    ([word, photos]) => ({
      word,
      photoCount: photos.length,
      recall: Number(getRate(photos, isNamedCorrectly).toFixed(2)),
      misses: describeMisses(photos),
    }),
  );
  console.table(sortBy(rows, ({ recall }) => recall).slice(0, WORST_WORD_COUNT));
}

/** Lists the words whose `isReliablyRecognized` these photos contradict. */
function printReliabilityChanges(namingPhotos: PhotoResult[]): void {
  for (const { key, category, labels, isReliablyRecognized } of VOCABULARY) {
    if (!NAMING_GROUPS.includes(category)) continue;
    const photos = namingPhotos.filter(
      ({ label }) => getCanonicalLabel(label) === getCanonicalLabel(getManifestLabel(key)),
    );
    const isReliable =
      getRate(photos, isNamedCorrectly) >= MIN_RELIABLE_RECALL ||
      (photos.length < MIN_RELIABILITY_PHOTO_COUNT && labels.length > 0);
    if (isReliable !== isReliablyRecognized) {
      console.log(`These photos set isReliablyRecognized of "${key}" to ${isReliable}.`);
    }
  }
}

export function printReport(measurements: Measurements): void {
  const namingPhotos = selectGroups(measurements.photos, NAMING_GROUPS);
  console.log('Worst words');
  printWorstWords(namingPhotos);
  console.log('Sources');
  console.table(
    mapValues(
      groupBy(
        selectGroups(measurements.photos, [...NAMING_GROUPS, 'none']),
        ({ source }) => source,
      ),
      (photos) => roundValues({ photoCount: photos.length, ...getNamingMetrics(photos) }),
    ),
  );
  console.log('Synthetic counts');
  console.table(
    mapValues(
      groupBy(measurements.syntheticCounts, ({ vocabKey }) => vocabKey),
      (frames) =>
        roundValues({
          frameCount: frames.length,
          accuracy: getRate(frames, ({ count, instanceCount }) => count === instanceCount),
        }),
    ),
  );
  console.log('Summary');
  console.table(roundValues(getSummary(measurements)));
  printReliabilityChanges(namingPhotos);
}

export function serializeReport(measurements: Measurements): string {
  const photos = measurements.photos.map((photo) => ({
    path: photo.path,
    label: photo.label,
    predictedLabel: getPredictedLabel(photo),
  }));
  return `${JSON.stringify({ summary: getSummary(measurements), photos }, null, 2)}\n`;
}
