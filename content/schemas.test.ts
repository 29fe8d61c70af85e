import adventures from '@/content/adventures.json';
import { LANGUAGES } from '@/content/enums';
import { adventuresSchema, utteranceFileSchema, vocabRecordSchema } from '@/content/schemas';
import { UTTERANCE_FILES } from '@/content/utterances';
import vocabularyRecords from '@/content/vocabulary.json';

test('vocabulary.json matches its schema', () => {
  expect(vocabRecordSchema.array().safeParse(vocabularyRecords).error).toBeUndefined();
});

test('adventures.json matches its schema', () => {
  expect(adventuresSchema.safeParse(adventures).error).toBeUndefined();
});

test.each(LANGUAGES)('%s.json matches its schema', (language) => {
  expect(utteranceFileSchema.safeParse(UTTERANCE_FILES[language]).error).toBeUndefined();
});
