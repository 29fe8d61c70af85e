import { groupBy, sortBy } from 'remeda';

import type { Language } from '@/content/enums';
import { getVocabItem, isRequestableByName, VOCABULARY } from '@/content/vocabulary';
import { chooseTargets, STARTER_KEYS, type ChoiceContext } from '@/game/tasks/target-choice';
import { createTask, isObjectWord, type Task } from '@/game/tasks/task';
import type { ChildProfile } from '@/services/storage/records';

const MIN_WORDS_PER_LETTER = 2;

const LETTER_WORDS = sortBy(
  VOCABULARY.filter(
    (item) => isObjectWord(item) && item.safetyClass === 'requestable' && !item.isGeneral,
  ),
  (item) => item.acquisitionMonth,
);

type LetterOption = { letter: string; hintKey: string };

/**
 * The letters with two requestable words in this home, of which the models reliably find at least
 * one, the hint. Ordered by the acquisition of their earliest word.
 */
export function listLetterOptions(profile: ChildProfile, language: Language): LetterOption[] {
  const itemsByLetter = groupBy(
    LETTER_WORDS.filter(({ key }) => !profile.excludedWordKeys.includes(key)),
    (item) => item.firstLetter[language],
  );
  return Object.entries(itemsByLetter).flatMap(([letter, items]) => {
    const reliableItems = items.filter(isRequestableByName);
    const hintItem =
      reliableItems.find(({ key }) => profile.focusWordKeys.includes(key)) ??
      reliableItems.find(({ key }) => STARTER_KEYS.includes(key)) ??
      reliableItems[0];
    return hintItem && items.length >= MIN_WORDS_PER_LETTER
      ? [{ letter, hintKey: hintItem.key }]
      : [];
  });
}

function createLetterTask({ letter, hintKey }: LetterOption, language: Language): Task {
  return createTask({ type: 'letter', target: letter, mode: 'letters', language, hintKey });
}

export function generateLetterTasks(context: ChoiceContext): Task[] {
  const { profile, language } = context;
  const options = listLetterOptions(profile, language);
  const candidates = options.map(({ letter, hintKey }) => ({
    key: letter,
    isFocus: profile.focusWordKeys.includes(hintKey),
    isStarter: STARTER_KEYS.includes(hintKey),
  }));
  return chooseTargets(candidates, context).flatMap((target) =>
    options
      .filter(({ letter }) => letter === target)
      .map((option) => createLetterTask(option, language)),
  );
}

/**
 * Keeps the letter if `language` offers it. Otherwise takes one outside `usedLetters`, preferably
 * that of the hint word. Returns null if `language` offers no letter to this child.
 */
export function translateLetterTask(
  task: Task,
  language: Language,
  profile: ChildProfile,
  usedLetters: string[],
): Task | null {
  const options = listLetterOptions(profile, language);
  const unusedOptions = options.filter(({ letter }) => !usedLetters.includes(letter));
  const hintLetter = getVocabItem(task.hintKey).firstLetter[language];
  const option =
    options.find(({ letter }) => letter === task.target) ??
    unusedOptions.find(({ letter }) => letter === hintLetter) ??
    unusedOptions[0] ??
    options[0];
  return option ? { ...createLetterTask(option, language), isSuggested: task.isSuggested } : null;
}
