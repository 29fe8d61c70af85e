import adventures from '@/content/adventures.json';
import type { StoryKey } from '@/content/enums';

/** `stepKeys` are the vocabulary keys to find, in order. */
export const STORIES: Record<StoryKey, { stepKeys: string[] }> = adventures.stories;

/** `cluePicture` is an icon name of @iconify-json/fluent-emoji that does not show the answer. */
export const MYSTERIES: { vocabKey: string; cluePicture: string }[] = adventures.mysteries;
