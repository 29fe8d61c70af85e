import { isRequestableByName, VOCABULARY } from '@/content/vocabulary';
import { CLASSIFIER_CLASSES, DETECTOR_KEYS } from '@/recognition/labels';

test('lists only labels that the classifier has, besides those of the detector', () => {
  const classLabels = CLASSIFIER_CLASSES.map(({ label }) => label);
  const labels = VOCABULARY.flatMap((item) => item.labels).filter(
    (label) => !label.startsWith('detector:'),
  );

  expect(labels.filter((label) => !classLabels.includes(label))).toEqual([]);
});

test('has a detector class for every countable word', () => {
  const countableKeys = VOCABULARY.filter(({ maxCount }) => maxCount !== null).map(
    ({ key }) => key,
  );

  expect(countableKeys.filter((key) => !DETECTOR_KEYS.includes(key))).toEqual([]);
});

test('shares no label of a hazard with a safe word', () => {
  const sharedClasses = CLASSIFIER_CLASSES.filter(({ items }) => items.length > 1);

  expect(
    sharedClasses.filter(({ items }) => items.some((item) => item.safetyClass === 'hazard')),
  ).toEqual([]);
});

test('requests at least 40 objects by name', () => {
  const objects = VOCABULARY.filter((item) => item.labels.length > 0 && !item.isGeneral);

  expect(objects.filter(isRequestableByName).length).toBeGreaterThanOrEqual(40);
});
