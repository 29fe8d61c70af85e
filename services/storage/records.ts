import { z } from 'zod';

import { AVATAR_KEYS, LANGUAGES, MODES, SPEECH_LEVELS } from '@/content/enums';
import { VOICES } from '@/services/types';

export const MIN_AGE = 1;
export const MAX_AGE = 8;
export const SAY_BACK_TIMEOUT_OPTIONS_SECONDS = [6, 10, 15] as const;

const timestampSchema = z.iso.datetime();
const languageSchema = z.enum(LANGUAGES);
const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE);

export const childProfileSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  age: ageSchema,
  speechLevel: z.enum(SPEECH_LEVELS),
  languages: z.array(languageSchema).min(1),
  activeLanguage: languageSchema,
  createdAt: timestampSchema,
  avatarKey: z.enum(AVATAR_KEYS),
  shuffleLanguages: z.array(languageSchema).min(1),
  focusWordKeys: z.array(z.string()).default([]),
  /** Things that the home does not have. Only a story's fixed steps still request them. */
  excludedWordKeys: z.array(z.string()).default([]),
  sayBackTimeoutSeconds: z.literal(SAY_BACK_TIMEOUT_OPTIONS_SECONDS).default(6),
  /** Set when a parent raises `age`; cleared when they answer the level proposal. */
  hasAgeIncreased: z.boolean().default(false),
  /** When a parent last changed `speechLevel`, or accepted or dismissed a level proposal. */
  levelReviewedAt: timestampSchema.nullable().default(null),
});
export type ChildProfile = z.infer<typeof childProfileSchema>;

export const settingsSchema = z.object({
  soundOn: z.boolean().default(true),
  voiceWaitOn: z.boolean().default(true),
  activeChildId: z.uuid().nullable().default(null),
  gateLockUntil: timestampSchema.nullable().default(null),
  gateFailureCount: z.int().min(0).default(0),
  /** Only the languages for which a parent has chosen a voice. */
  voiceByLanguage: z.partialRecord(languageSchema, z.enum(VOICES)).default({}),
  /** True from the first entitlement until the Paywall has been offered after its lapse. */
  isLapseNoticeArmed: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const sessionSchema = z.object({
  id: z.uuid(),
  childId: z.uuid(),
  mode: z.enum(MODES),
  languages: z.array(languageSchema),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  state: z.enum(['active', 'completed', 'abandoned']),
  tasksTotal: z.int().min(0),
  tasksDone: z.int().min(0),
  skippedTargetKeys: z.array(z.string()).default([]),
});
export type Session = z.infer<typeof sessionSchema>;

export const findSchema = z.object({
  id: z.uuid(),
  sessionId: z.uuid(),
  childId: z.uuid(),
  /** The item that was seen, which differs from the target when `correct` is false. */
  vocabKey: z.string(),
  language: languageSchema,
  mode: z.enum(MODES),
  correct: z.boolean(),
  saidAloud: z.boolean(),
  at: timestampSchema,
  /** The task's target: a vocabulary key, a category or a letter. Null in Explore. */
  targetKey: z.string().nullable(),
  confirmedBy: z.enum(['recognizer', 'adult']),
  /** The requested count of a Numbers task. */
  count: z.int().min(1).nullable().default(null),
});
export type Find = z.infer<typeof findSchema>;

export const entitlementCacheSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** One child's records, oldest first. */
export type History = { finds: Find[]; sessions: Session[] };
