import { unique } from 'remeda';

import type { Category, Language } from '@/content/enums';
import { fillTemplate } from '@/content/fill-template';
import { WORD_LINE_NAMES, type WordLineName } from '@/content/line-ids';
import type { UtteranceFile } from '@/content/schemas';
import type { Line } from '@/content/utterance';
import { VOCABULARY, type VocabItem } from '@/content/vocabulary';

const OBJECT_CATEGORIES: Category[] = ['object', 'clothes', 'furniture'];

function hasWordLine(item: VocabItem, lineName: WordLineName): boolean {
  switch (lineName) {
    case 'word':
    case 'name':
      return true;
    case 'again':
      return OBJECT_CATEGORIES.includes(item.category) && item.safetyClass !== 'hazard';
    default:
      return item.safetyClass === 'requestable';
  }
}

function expandWord(file: UtteranceFile, language: Language, item: VocabItem): Line[] {
  const entry = file.words[item.key];
  if (!entry) throw new Error(`${language}.json has no entry "words.${item.key}".`);
  const { pattern = 'default', forms, lines } = entry;
  if (!file.patterns[pattern]) throw new Error(`${language}.json has no pattern "${pattern}".`);

  const templates = { ...file.patterns.default, ...file.patterns[pattern], ...lines };
  const values = { word: item.words[language], ...forms };
  return WORD_LINE_NAMES.filter((lineName) => hasWordLine(item, lineName)).map((lineName) => {
    const id = `word.${item.key}.${lineName}`;
    const template = templates[lineName];
    if (!template) throw new Error(`${language}.json has no template for line "${id}".`);
    return { id, text: fillTemplate(template, values) };
  });
}

function expandLetters({ letters }: UtteranceFile, language: Language): Line[] {
  const requestableObjects = VOCABULARY.filter(
    (item) => item.safetyClass === 'requestable' && OBJECT_CATEGORIES.includes(item.category),
  );
  return unique(requestableObjects.map((item) => item.firstLetter[language])).map((letter) => ({
    id: `letter.${letter}.prompt`,
    text: fillTemplate(letters.prompt, { letter: letters.names[letter] ?? letter }),
  }));
}

/** Returns one line per property or array index of `texts`, with the id `<prefix>.<name>`. */
function createLines(prefix: string, texts: Record<string, string> | string[]): Line[] {
  return Object.entries(texts).map(([name, text]) => ({ id: `${prefix}.${name}`, text }));
}

/** Returns every line of `language`. Throws if `file` lacks a word, a template or a form. */
export function expandLines(file: UtteranceFile, language: Language): Line[] {
  return [
    ...createLines('shared', file.shared),
    ...createLines('cheer', file.cheers),
    ...createLines('mode', file.modes),
    ...createLines('explore.prompt', file.explorePrompts),
    ...VOCABULARY.flatMap((item) => expandWord(file, language, item)),
    ...Object.entries(file.counts).flatMap(([key, counts]) =>
      counts.flatMap((texts, index) => createLines(`count.${key}.${index + 1}`, texts)),
    ),
    ...file.showJust.map((text, index) => ({ id: `count.showJust.${index + 1}`, text })),
    ...expandLetters(file, language),
    ...Object.entries(file.clues).flatMap(([key, texts]) => createLines(`clue.${key}`, texts)),
    ...Object.entries(file.stories).flatMap(([storyKey, { steps, ...texts }]) => [
      ...createLines(`story.${storyKey}`, texts),
      ...createLines(`story.${storyKey}.step`, steps),
    ]),
  ];
}
