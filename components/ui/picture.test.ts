import { PICTURES } from '@/assets/pictures';
import { MYSTERIES, STORIES } from '@/content/adventures';
import { AVATAR_KEYS, MODES } from '@/content/enums';
import { VOCABULARY } from '@/content/vocabulary';

test.each([
  ['word', VOCABULARY.map(({ key }) => key)],
  ['clue', MYSTERIES.map(({ vocabKey }) => vocabKey)],
  ['story', Object.values(STORIES).flatMap(({ stepKeys }) => stepKeys)],
  ['avatar', AVATAR_KEYS],
  ['mode', MODES],
])('every key of group %s has a picture', (group, keys) => {
  expect(keys.filter((key) => !(`${group}/${key}` in PICTURES))).toEqual([]);
});
