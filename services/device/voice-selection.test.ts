import { Platform } from 'react-native';

import { selectVoice } from '@/services/device/voice-selection';

const SPAIN = { languageCode: 'es', regionCode: 'ES' };
const COLOMBIA = { languageCode: 'es', regionCode: 'CO' };

function createVoice(language, overrides = {}) {
  return {
    identifier: `${language}-local`,
    name: language,
    language,
    quality: 'Default',
    ...overrides,
  };
}

afterEach(() => jest.restoreAllMocks());

test('prefers Latin American Spanish in the Americas', () => {
  expect(selectVoice([createVoice('es-ES'), createVoice('es-US')], 'es', COLOMBIA).language).toBe(
    'es-US',
  );
});

test('prefers European Spanish elsewhere', () => {
  expect(selectVoice([createVoice('es-MX'), createVoice('es-ES')], 'es', SPAIN).language).toBe(
    'es-ES',
  );
});

test('prefers the regional variant to a higher quality', () => {
  const voices = [createVoice('pt-PT', { quality: 'Enhanced' }), createVoice('pt-BR')];

  expect(selectVoice(voices, 'pt', SPAIN).language).toBe('pt-BR');
});

test('prefers the enhanced voice of a variant', () => {
  const voices = [createVoice('ko-KR'), createVoice('ko-KR', { quality: 'Enhanced' })];

  expect(selectVoice(voices, 'ko', SPAIN).quality).toBe('Enhanced');
});

test('accepts another variant when the expected one is missing', () => {
  expect(selectVoice([createVoice('nl-BE')], 'nl', SPAIN).language).toBe('nl-BE');
});

test('does not take Konkani for Korean', () => {
  expect(selectVoice([createVoice('kok-IN')], 'ko', SPAIN)).toBeUndefined();
});

test('skips the network voices of Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(
    selectVoice([createVoice('ko-KR', { identifier: 'ko-kr-x-ism-network' })], 'ko', SPAIN),
  ).toBeUndefined();
});

test('skips a voice that declares itself remote', () => {
  expect(selectVoice([createVoice('ko-KR', { localService: false })], 'ko', SPAIN)).toBeUndefined();
});

test('skips the robotic voices of iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const voices = [
    createVoice('en-US', { identifier: 'com.apple.eloquence.en-US.Eddy' }),
    createVoice('en-US', { identifier: 'com.apple.speech.synthesis.voice.Zarvox' }),
    createVoice('en-US', { identifier: 'com.apple.voice.compact.en-US.Samantha' }),
  ];

  expect(selectVoice(voices, 'en', SPAIN).identifier).toBe(
    'com.apple.voice.compact.en-US.Samantha',
  );
});
