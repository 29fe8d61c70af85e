import { VOCABULARY, type VocabItem } from '@/content/vocabulary';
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

const FRUIT_KEYS = ['fruit', 'apple', 'banana', 'lemon', 'orangeFruit', 'pineapple', 'strawberry'];

const ITEMS_BY_LABEL = new Map<string, VocabItem[]>();
for (const item of VOCABULARY) {
  for (const label of item.labels) {
    ITEMS_BY_LABEL.set(label, [...(ITEMS_BY_LABEL.get(label) ?? []), item]);
  }
}

/** Each classifier output with the words that list its label: none, one, or several. */
export const CLASSIFIER_CLASSES = imagenetClasses.map((label) => ({
  label,
  items: ITEMS_BY_LABEL.get(label) ?? [],
}));

/** The word of each detector class, or null. Its label has the prefix `detector:`. */
export const DETECTOR_KEYS = DETECTOR_CLASSES.map(
  (className) => ITEMS_BY_LABEL.get(`detector:${className}`)?.[0]?.key ?? null,
);

/** The general word that covers `item`, or null. A general word covers itself. */
export function getGeneralKey({ key, category }: VocabItem): string | null {
  if (category === 'clothes' || category === 'furniture') return category;
  return FRUIT_KEYS.includes(key) ? 'fruit' : null;
}
