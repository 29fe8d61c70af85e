import { getVoice } from '@/services/voice';

const NO_CHOICE = { voiceByLanguage: {} };

test.each([
  ['en', 'US', 'clips'],
  ['es', 'ES', 'clips'],
  ['es', 'MX', 'device'],
  ['es', 'US', 'device'],
  ['nl', 'NL', 'device'],
  ['ko', null, 'device'],
])('%s in region %s defaults to the %s voice', (language, regionCode, expectedVoice) => {
  expect(getVoice(language, NO_CHOICE, { languageCode: 'en', regionCode })).toBe(expectedVoice);
});

test("a parent's choice overrides the default voice", () => {
  const settings = { voiceByLanguage: { ko: 'clips' } };
  expect(getVoice('ko', settings, { languageCode: 'ko', regionCode: 'KR' })).toBe('clips');
});
