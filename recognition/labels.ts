import recognizerLabels from '@/content/recognizer-labels.json';
import imagenetClasses from '@/recognition/imagenet-classes.json';

const DETECTOR_CLASSES = [
  'background',
  'Bicycle',
  'Boot',
  'Laptop',
  'Person',
  'Chair',
  'Cattle',
  'Desk',
  'Cat',
  'Computer mouse',
  'Computer monitor',
  'Box',
  'Mug',
  'Coffee cup',
  'Stationary bicycle',
  'Table',
  'Bottle',
  'High heels',
  'Vehicle',
  'Footwear',
  'Dog',
  'Book',
  'Camera',
  'Car',
];

const VOCAB_KEY_BY_LABEL = new Map(
  Object.entries<{ labels: string[] }>(recognizerLabels).flatMap(([vocabKey, { labels }]) =>
    labels.map((label) => [label, vocabKey] as const),
  ),
);

/** The vocabulary key of each classifier output, or null for a class that is no word. */
export const CLASSIFIER_KEYS = imagenetClasses.map(
  (className) => VOCAB_KEY_BY_LABEL.get(className) ?? null,
);

/** The same for the detector, whose labels have the prefix `detector:` in the label map. */
export const DETECTOR_KEYS = DETECTOR_CLASSES.map(
  (className) => VOCAB_KEY_BY_LABEL.get(`detector:${className}`) ?? null,
);
