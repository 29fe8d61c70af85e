import type { Language } from '@/content/enums';

/** One whole sentence or word. `id` is the same in every language and names the clip. */
export type Line = { id: string; text: string };

/** Lines that Kiko speaks one after another. */
export type Utterance = { language: Language; lines: Line[] };
