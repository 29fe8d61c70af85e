import { mapValues } from 'remeda';

import type { Language } from '@/content/enums';
import { getFirstLetter } from '@/content/first-letter';
import recognizerLabels from '@/content/recognizer-labels.json';
import type { VocabRecord } from '@/content/schemas';
import vocabularyRecords from '@/content/vocabulary.json';

type RecognizerEntry = { labels: string[]; isReliablyRecognized: boolean };

export type VocabItem = VocabRecord &
  RecognizerEntry & {
    firstLetter: Record<Language, string>;
    /** Path of the clip of the word alone, relative to the project root. */
    audio: Record<Language, string>;
  };

const RECOGNIZER_ENTRIES: Record<string, RecognizerEntry> = recognizerLabels;
const UNRECOGNIZED_ENTRY: RecognizerEntry = { labels: [], isReliablyRecognized: false };

function createVocabItem(record: VocabRecord): VocabItem {
  return {
    ...record,
    ...(RECOGNIZER_ENTRIES[record.key] ?? UNRECOGNIZED_ENTRY),
    firstLetter: mapValues(record.words, getFirstLetter),
    audio: mapValues(
      record.words,
      (_, language) => `assets/audio/${language}/word.${record.key}.word.mp3`,
    ),
  };
}

// A JSON import widens enums to string. schemas.test.ts validates the file, so launch does not.
export const VOCABULARY: VocabItem[] = (vocabularyRecords as VocabRecord[]).map(createVocabItem);

const ITEMS_BY_KEY = new Map(VOCABULARY.map((item) => [item.key, item]));

/** In ascending order, from one. */
const NUMBER_ITEMS = VOCABULARY.filter((item) => item.category === 'number');

export function findVocabItem(key: string): VocabItem | undefined {
  return ITEMS_BY_KEY.get(key);
}

export function getVocabItem(key: string): VocabItem {
  const item = findVocabItem(key);
  if (!item) throw new Error(`No VocabItem has key "${key}".`);
  return item;
}

/** True if a prompt may name the item: it is safe to look for, and the models find it. */
export function isRequestableByName(item: VocabItem): boolean {
  return item.safetyClass === 'requestable' && item.isReliablyRecognized;
}

export function getNumberItem(count: number): VocabItem {
  const item = NUMBER_ITEMS[count - 1];
  if (!item) {
    throw new RangeError(`count must be an integer from 1 to ${NUMBER_ITEMS.length}: ${count}.`);
  }
  return item;
}
