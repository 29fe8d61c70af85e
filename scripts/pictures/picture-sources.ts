import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, pick } from 'remeda';

import { MYSTERIES, STORIES } from '@/content/adventures';
import {
  AVATAR_EMOJI_NAMES,
  MODE_EMOJI_NAMES,
  UI_EMOJI_NAMES,
  WORD_EMOJI_NAMES,
} from '@/scripts/pictures/emoji-names';
import { getEmojiSvg, getFlagSvg } from '@/scripts/pictures/icon-sets';
import { addInkOutline } from '@/scripts/pictures/ink-outline';

/** `name` is `<group>/<key>`, which is also the picture's path below assets/pictures/. */
export type PictureSource = { name: string; svg: string };

const DRAWINGS_DIRECTORY = 'assets/drawings';
const FLAG_COUNTRY_CODES = ['us', 'es', 'mx', 'fr', 'br', 'it', 'de', 'nl', 'kr'];

function readDrawings(group: string): Record<string, string> {
  const directory = path.join(DRAWINGS_DIRECTORY, group);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      path.basename(fileName, '.svg'),
      readFileSync(path.join(directory, fileName), 'utf8'),
    ]),
  );
}

export function listPictureSources(): PictureSource[] {
  const wordSvgs = { ...mapValues(WORD_EMOJI_NAMES, getEmojiSvg), ...readDrawings('word') };
  const storyStepKeys = Object.values(STORIES).flatMap(({ stepKeys }) => stepKeys);
  const svgsByGroup: Record<string, Record<string, string>> = {
    avatar: mapValues(AVATAR_EMOJI_NAMES, getEmojiSvg),
    clue: Object.fromEntries(
      MYSTERIES.map(({ vocabKey, cluePicture }) => [vocabKey, getEmojiSvg(cluePicture)]),
    ),
    flag: Object.fromEntries(FLAG_COUNTRY_CODES.map((code) => [code, getFlagSvg(code)])),
    mode: mapValues(MODE_EMOJI_NAMES, getEmojiSvg),
    story: mapValues(pick(wordSvgs, storyStepKeys), addInkOutline),
    ui: { ...mapValues(UI_EMOJI_NAMES, getEmojiSvg), ...readDrawings('ui') },
    word: wordSvgs,
  };
  return Object.entries(svgsByGroup).flatMap(([group, svgs]) =>
    Object.entries(svgs).map(([key, svg]) => ({ name: `${group}/${key}`, svg })),
  );
}
