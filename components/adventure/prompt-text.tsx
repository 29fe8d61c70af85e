import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';
import { getVocabItem } from '@/content/vocabulary';
import { isOpenTask, type Task } from '@/game/tasks/task';

/** A color word is set in its own color, if that has a contrast of 3 on white. */
const TEXT_COLOR_BY_COLOR_KEY: Record<string, string> = {
  red: 'crimson',
  green: 'forestgreen',
  blue: 'royalblue',
  purple: 'darkorchid',
  pink: 'deeppink',
  brown: 'saddlebrown',
  gray: 'dimgray',
};

function getHighlightColor({ type, target }: Task): string {
  if (type !== 'findColor') return THEME.color.link;
  return TEXT_COLOR_BY_COLOR_KEY[target] ?? THEME.color.ink;
}

/** Returns the text before the target word, the word, and the text after it. */
function splitAtTarget(text: string, task: Task): [string, string, string] {
  if (isOpenTask(task) || task.type === 'clue') return [text, '', ''];
  const word = getVocabItem(task.target).words[task.language];
  // The last occurrence that starts a word, with any inflection: "cup" in "Find two cups!".
  const match = new RegExp(`^(.*[\\s'’]|¡?)(${word}[a-zà-ÿ]*)(.*)$`, 'i').exec(text);
  const [, before = text, target = '', after = ''] = match ?? [];
  return [before, target, after];
}

type Props = { text: string; task: Task; size: number };

/** The prompt, with the requested word highlighted. */
export function PromptText({ text, task, size }: Props): ReactElement {
  const [before, target, after] = splitAtTarget(text, task);

  return (
    <AppText variant="childBody" size={size} style={styles.text}>
      {before}
      <Text style={{ color: getHighlightColor(task) }}>{target}</Text>
      {after}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
