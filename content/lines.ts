import type { Language } from '@/content/enums';
import { expandLines } from '@/content/expand-lines';
import type { LineId } from '@/content/line-ids';
import type { Line, Utterance } from '@/content/utterance';
import { UTTERANCE_FILES } from '@/content/utterances';

export type { LineId };

/** The same in every language. */
export const CHEER_COUNT = UTTERANCE_FILES.en.cheers.length;

/** A language is expanded on first use, so launch does not pay for the other seven. */
const lineIndexCache = new Map<Language, Map<string, Line>>();

function getLineIndex(language: Language): Map<string, Line> {
  let lineIndex = lineIndexCache.get(language);
  if (!lineIndex) {
    const lines = expandLines(UTTERANCE_FILES[language], language);
    lineIndex = new Map(lines.map((line) => [line.id, line]));
    lineIndexCache.set(language, lineIndex);
  }
  return lineIndex;
}

export function getLine(language: Language, id: LineId): Line {
  const line = getLineIndex(language).get(id);
  if (!line) throw new Error(`Language "${language}" has no line with id "${id}".`);
  return line;
}

export function listLines(language: Language): Line[] {
  return [...getLineIndex(language).values()];
}

export function createUtterance(language: Language, ids: readonly LineId[]): Utterance {
  return { language, lines: ids.map((id) => getLine(language, id)) };
}
