import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { AVATAR_KEYS, LANGUAGES, SPEECH_LEVELS } from '@/content/enums';
import { VOCABULARY } from '@/content/vocabulary';
import {
  MAX_AGE,
  MIN_AGE,
  SAY_BACK_TIMEOUT_OPTIONS_SECONDS,
  type ChildProfile,
} from '@/services/storage/records';

/** In grapheme clusters. */
export const MAX_NAME_LENGTH = 20;
export const MAX_FOCUS_WORD_COUNT = 10;

/** The words that a parent can focus on or switch off. */
export const SELECTABLE_WORDS = VOCABULARY.filter(
  (item) => item.safetyClass === 'requestable' && !item.isGeneral,
);

/** Zero-width spaces and direction overrides, which arrive with pasted text. */
const FORMAT_CHARACTER_PATTERN = /[\u200B\u202A-\u202E\u2060-\u2069]/g;
/** Joiners, direction marks and Hangul fillers are valid in a name, but invisible alone. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u00AD\u115F\u1160\u200C-\u200F\u2800\u3164\uFE0F]/;

/** Each schema message is one of these codes; the form translates it. */
export const FORM_ERROR_CODES = [
  'nameRequired',
  'nameTooLong',
  'ageRequired',
  'speechLevelRequired',
  'languageRequired',
] as const;

export function normalizeName(name: string): string {
  return name.replace(FORMAT_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

export const profileFormSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeName)
    .regex(VISIBLE_CHARACTER_PATTERN, 'nameRequired')
    .refine((name) => countGraphemes(name) <= MAX_NAME_LENGTH, 'nameTooLong'),
  age: z.int('ageRequired').min(MIN_AGE).max(MAX_AGE),
  speechLevel: z.enum(SPEECH_LEVELS, 'speechLevelRequired'),
  languages: z.array(z.enum(LANGUAGES)).min(1, 'languageRequired'),
  avatarKey: z.enum(AVATAR_KEYS),
  sayBackTimeoutSeconds: z.literal(SAY_BACK_TIMEOUT_OPTIONS_SECONDS),
  focusWordKeys: z.array(z.string()).max(MAX_FOCUS_WORD_COUNT),
  excludedWordKeys: z.array(z.string()),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

/** Age and speech level have no default. The avatar is the first that no other child has. */
export function getEmptyFormValues(otherProfiles: ChildProfile[]): Partial<ProfileFormValues> {
  const usedAvatarKeys = otherProfiles.map(({ avatarKey }) => avatarKey);
  return {
    name: '',
    languages: [],
    avatarKey: AVATAR_KEYS.find((key) => !usedAvatarKeys.includes(key)) ?? AVATAR_KEYS[0],
    sayBackTimeoutSeconds: SAY_BACK_TIMEOUT_OPTIONS_SECONDS[0],
    focusWordKeys: [],
    excludedWordKeys: [],
  };
}

export function buildProfile(values: ProfileFormValues, id: string, now: Date): ChildProfile {
  return {
    ...values,
    id,
    activeLanguage: values.languages[0]!,
    shuffleLanguages: values.languages,
    createdAt: now.toISOString(),
    hasAgeIncreased: false,
    levelReviewedAt: null,
  };
}

export function getProfileChanges(
  profile: ChildProfile,
  values: ProfileFormValues,
  now: Date,
): Partial<ChildProfile> {
  const { languages } = values;
  // A new language joins Shuffle; one that a parent took out of Shuffle stays out.
  const shuffleLanguages = languages.filter(
    (language) =>
      profile.shuffleLanguages.includes(language) || !profile.languages.includes(language),
  );
  const hasLevelChanged = values.speechLevel !== profile.speechLevel;
  const hasAgeIncreased =
    values.age === profile.age ? profile.hasAgeIncreased : values.age > profile.age;

  return {
    ...values,
    activeLanguage: languages.includes(profile.activeLanguage)
      ? profile.activeLanguage
      : languages[0],
    shuffleLanguages: shuffleLanguages.length > 0 ? shuffleLanguages : languages,
    // Choosing a level answers the proposal that a higher age would raise.
    hasAgeIncreased: hasAgeIncreased && !hasLevelChanged,
    levelReviewedAt: hasLevelChanged ? now.toISOString() : profile.levelReviewedAt,
  };
}
