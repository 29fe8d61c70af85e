import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PromptText } from '@/components/adventure/prompt-text';
import { TaskPicture } from '@/components/adventure/task-picture';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { getLine } from '@/content/lines';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { getCurrentTask, getPromptLineId, type RoundState } from '@/game/round/round-state';
import { useChildTranslation } from '@/hooks/use-translation';

/** A clue can be three sentences long. */
function getFontSize(text: string, isCompact: boolean): number {
  if (text.length > 60) return isCompact ? 14 : 17;
  if (text.length > 36) return isCompact ? 16 : 20;
  return isCompact ? 19 : 24;
}

type Props = { state: RoundState; onReplay(): void };

export function PromptCard({ state, onReplay }: Props): ReactElement {
  const task = getCurrentTask(state);
  const t = useChildTranslation(task.language);
  const { soundOn } = useDatabaseSnapshot().settings;
  const { isCompact, scale } = useAdventureLayout();
  const { text } = getLine(task.language, getPromptLineId(state));

  return (
    <RaisedPressable
      accessibilityLabel={t('adventure.replay', { text })}
      onPress={onReplay}
      radius={THEME.radius.action}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      testID="prompt-card"
    >
      <TaskPicture task={task} size={isCompact ? 60 : 80 * scale} />
      <PromptText text={text} task={task} size={getFontSize(text, isCompact) * scale} />
      <Icon
        name={soundOn ? 'volume-high' : 'volume-mute'}
        size={28 * scale}
        color={THEME.color.skyEdge}
      />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: THEME.space.md, padding: THEME.space.md },
  compactContent: { gap: THEME.space.sm, padding: THEME.space.sm },
});
