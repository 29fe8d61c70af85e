import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TaskPicture } from '@/components/adventure/task-picture';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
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
      <AppText variant="childBody" size={getFontSize(text, isCompact) * scale} style={styles.text}>
        {text}
      </AppText>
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
  text: { flex: 1 },
});
