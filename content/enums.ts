export const LANGUAGES = ['en', 'es', 'fr', 'pt', 'it', 'de', 'nl', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** In ascending order. */
export const SPEECH_LEVELS = ['firstWords', 'phrases', 'sentences'] as const;
export type SpeechLevel = (typeof SPEECH_LEVELS)[number];

/** In the order of the tiles on Home. */
export const MODES = [
  'colors',
  'clothes',
  'body',
  'furniture',
  'explore',
  'mystery',
  'stories',
  'numbers',
  'letters',
  'shuffle',
] as const;
export type Mode = (typeof MODES)[number];

export const CATEGORIES = ['color', 'clothes', 'body', 'furniture', 'object', 'number'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SAFETY_CLASSES = ['requestable', 'nameOnly', 'hazard'] as const;

export const STORY_KEYS = ['picnic', 'bath', 'bedtime', 'birthday'] as const;
export type StoryKey = (typeof STORY_KEYS)[number];

export const AVATAR_KEYS = [
  'fox',
  'panda',
  'lion',
  'frog',
  'koala',
  'rabbit',
  'tiger',
  'monkey',
  'penguin',
  'unicorn',
  'cat',
  'dog',
] as const;
export type AvatarKey = (typeof AVATAR_KEYS)[number];

/** The part of the body that a model must see before a body word counts as shown. */
export const BODY_REGIONS = ['face', 'hand', 'foot'] as const;
export type BodyRegion = (typeof BODY_REGIONS)[number];
