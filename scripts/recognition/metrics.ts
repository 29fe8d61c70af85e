import { BODY_REGIONS } from '@/content/enums';
import {
  findItemByLabel,
  getCanonicalLabel,
  getManifestLabel,
  NAMING_GROUPS,
} from '@/scripts/recognition/manifest';
import {
  hasHazard,
  type Measurements,
  type PhotoResult,
} from '@/scripts/recognition/measure-photos';
import { getQuantile, getRate } from '@/scripts/recognition/statistics';

type Metrics = Record<string, number>;

const CATEGORY_GROUPS = ['clothes', 'furniture'];

/** The Explore result in the manifest's words. */
export function getPredictedLabel({ items: [item] }: PhotoResult): string | null {
  return item ? getManifestLabel(item.key) : null;
}

/** A general word is neither named nor wrong. */
function isNamed({ items: [item] }: PhotoResult): boolean {
  return item !== undefined && !item.isGeneral;
}

export function isNamedCorrectly(photo: PhotoResult): boolean {
  return (
    isNamed(photo) &&
    getCanonicalLabel(getPredictedLabel(photo)!) === getCanonicalLabel(photo.label)
  );
}

export function selectGroups(photos: PhotoResult[], groups: string[]): PhotoResult[] {
  return photos.filter(({ group }) => groups.includes(group));
}

function matchesCategory({ items }: PhotoResult, category: string): boolean {
  return !hasHazard(items) && items.some((item) => item.category === category);
}

function isRejected({ color, status }: PhotoResult): boolean {
  return color?.isRejected ?? status !== 'analyzed';
}

export function getNamingMetrics(photos: PhotoResult[]): Metrics {
  const namingPhotos = selectGroups(photos, NAMING_GROUPS);
  return {
    namingRecall: getRate(namingPhotos, isNamedCorrectly),
    namingPrecision: getRate(namingPhotos.filter(isNamed), isNamedCorrectly),
    emptyFrameNameRate: getRate(selectGroups(photos, ['none']), isNamed),
  };
}

/** False-match rates are those of the worst task. */
function getCategoryMetrics(photos: PhotoResult[]): Metrics {
  const categoryPhotos = selectGroups(photos, CATEGORY_GROUPS);
  const matchesOwnGroup = (photo: PhotoResult): boolean => matchesCategory(photo, photo.group);
  const getFalseMatchRate = (category: string): number => {
    const otherGroups = [...NAMING_GROUPS, 'none'].filter((group) => group !== category);
    return getRate(selectGroups(photos, otherGroups), (photo) => matchesCategory(photo, category));
  };
  return {
    categoryMatchRate: getRate(categoryPhotos, matchesOwnGroup),
    // A manifest may list as furniture what the game does not, such as a bathtub or a TV.
    categoryMatchRateOfGameWords: getRate(
      categoryPhotos.filter(({ label, group }) => findItemByLabel(label)?.category === group),
      matchesOwnGroup,
    ),
    categoryFalseMatchRate: Math.max(...CATEGORY_GROUPS.map(getFalseMatchRate)),
  };
}

function getBodyMetrics(photos: PhotoResult[]): Metrics {
  const bodyPhotos = selectGroups(photos, ['body']).filter(({ label }) =>
    BODY_REGIONS.some((region) => region === label),
  );
  const namingPhotos = selectGroups(photos, NAMING_GROUPS);
  const getFalseMatchRate = (task: string): number =>
    getRate(namingPhotos, ({ matchedRegions = [] }) =>
      matchedRegions.some((region) => region === task),
    );
  return {
    bodyMatchRate: getRate(bodyPhotos, ({ label, matchedRegions = [] }) =>
      matchedRegions.some((region) => region === label),
    ),
    bodyFalseMatchRate: Math.max(...BODY_REGIONS.map(getFalseMatchRate)),
    bodyCrossMatchRate: getRate(bodyPhotos, ({ label, matchedRegions = [] }) =>
      matchedRegions.some((region) => region !== label),
    ),
  };
}

function getCountMetrics({ photos, syntheticCounts }: Measurements): Metrics {
  const countPhotos = photos.filter(({ instanceCount }) => instanceCount !== undefined);
  return {
    countAccuracy: getRate(countPhotos, ({ count, instanceCount }) => count === instanceCount),
    countSampleSize: countPhotos.length,
    syntheticCountAccuracy: getRate(
      syntheticCounts,
      ({ count, instanceCount }) => count === instanceCount,
    ),
  };
}

function getQualityMetrics(photos: PhotoResult[]): Metrics {
  const getRejectionRate = (label: string): number =>
    getRate(
      selectGroups(photos, ['quality']).filter((photo) => photo.label === label),
      isRejected,
    );
  return {
    darkFrameRejectionRate: getRejectionRate('dark'),
    blurryFrameRejectionRate: getRejectionRate('blurry'),
    usableFrameRejectionRate: getRate(
      selectGroups(photos, [...NAMING_GROUPS, 'color']),
      isRejected,
    ),
  };
}

function getLatencyMetrics({ photos, classifierTimesMs }: Measurements): Metrics {
  const latenciesMs = photos.map(({ latencyMs }) => latencyMs);
  return {
    medianLatencyMs: getQuantile(latenciesMs, 0.5),
    p95LatencyMs: getQuantile(latenciesMs, 0.95),
    latencyRatio: getQuantile(latenciesMs, 0.5) / getQuantile(classifierTimesMs, 0.5),
  };
}

export function getSummary(measurements: Measurements): Metrics {
  const { photos } = measurements;
  return {
    ...getNamingMetrics(photos),
    ...getCategoryMetrics(photos),
    colorAccuracy: getRate(
      selectGroups(photos, ['color']),
      ({ label, color }) => color?.key === label,
    ),
    ...getBodyMetrics(photos),
    ...getCountMetrics(measurements),
    ...getQualityMetrics(photos),
    ...getLatencyMetrics(measurements),
  };
}
