import { z } from 'zod';

import {
  BODY_REGIONS,
  CATEGORIES,
  LANGUAGES,
  MODES,
  SAFETY_CLASSES,
  SPEECH_LEVELS,
  STORY_KEYS,
} from '@/content/enums';
import { SHARED_LINE_NAMES, WORD_LINE_NAMES } from '@/content/line-ids';

// Tests validate the bundled files against these schemas. The app imports only the types.

const STORY_STEP_COUNT = 5;

const textSchema = z.string().min(1);
const textByLevelSchema = z.record(z.enum(SPEECH_LEVELS), textSchema);
const wordTemplatesSchema = z.partialRecord(z.enum(WORD_LINE_NAMES), textSchema);

export const vocabRecordSchema = z.strictObject({
  key: z.string().regex(/^[a-z][A-Za-z]*$/),
  category: z.enum(CATEGORIES),
  safetyClass: z.enum(SAFETY_CLASSES),
  minLevel: z.enum(SPEECH_LEVELS),
  /** Age in months at which half of English-learning children say the word. */
  acquisitionMonth: z.number().positive(),
  /** True for the name of a group of items, such as "clothes". */
  isGeneral: z.boolean(),
  /** Highest count that Numbers may request; null if the word is not countable. */
  maxCount: z.int().min(1).max(10).nullable(),
  /** Null outside category `body`, and for body parts that no model detects. */
  bodyRegion: z.enum(BODY_REGIONS).nullable(),
  /** Without an article. */
  words: z.record(z.enum(LANGUAGES), textSchema),
});
export type VocabRecord = z.infer<typeof vocabRecordSchema>;

export const adventuresSchema = z.strictObject({
  stories: z.record(
    z.enum(STORY_KEYS),
    z.strictObject({ stepKeys: z.array(textSchema).length(STORY_STEP_COUNT) }),
  ),
  mysteries: z.array(z.strictObject({ vocabKey: textSchema, cluePicture: textSchema })),
});

export const utteranceFileSchema = z.strictObject({
  shared: z.record(z.enum(SHARED_LINE_NAMES), textSchema),
  cheers: z.array(textSchema),
  modes: z.record(z.enum(MODES), textSchema),
  explorePrompts: textByLevelSchema,
  /** Templates by pattern name. `default` supplies every template that another pattern omits. */
  patterns: z.record(z.string(), wordTemplatesSchema),
  words: z.record(
    z.string(),
    z.strictObject({
      pattern: textSchema.optional(),
      /** Values of the templates' placeholders, by placeholder name. */
      forms: z.record(z.string(), textSchema).optional(),
      /** Takes precedence over the pattern's templates. */
      lines: wordTemplatesSchema.optional(),
    }),
  ),
  /** By vocabulary key. Index 0 is the count 1, here and in `showJust`. */
  counts: z.record(z.string(), z.array(z.strictObject({ prompt: textSchema, total: textSchema }))),
  showJust: z.array(textSchema),
  letters: z.strictObject({
    prompt: textSchema,
    /** Spoken name of each letter that a speech engine misreads as a single character. */
    names: z.record(z.string(), textSchema),
  }),
  clues: z.record(z.string(), textByLevelSchema),
  stories: z.record(
    z.enum(STORY_KEYS),
    z.strictObject({
      title: textSchema,
      opening: textSchema,
      steps: z.array(textSchema).length(STORY_STEP_COUNT),
      ending: textSchema,
    }),
  ),
});
export type UtteranceFile = z.infer<typeof utteranceFileSchema>;
