import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Picture, type PictureName } from '@/components/ui/picture';
import { RaisedSurface } from '@/components/ui/raised-surface';
import { ANY_CATEGORY, type Task } from '@/game/tasks/task';

function getPictureName({ type, target }: Task): PictureName {
  if (type === 'clue') return `clue/${target}`;
  return target === ANY_CATEGORY ? 'mode/explore' : `word/${target}`;
}

type Props = { task: Task; size: number };

/** States the task for a child who cannot read. */
export function TaskPicture({ task, size }: Props): ReactElement {
  if (task.type !== 'letter') return <Picture name={getPictureName(task)} size={size} />;

  return (
    <RaisedSurface tone="primary" style={[styles.letterBlock, { width: size, height: size }]}>
      <AppText
        variant="childWord"
        size={size * 0.62}
        allowFontScaling={false}
        testID="prompt-letter"
      >
        {task.target}
      </AppText>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  letterBlock: { transform: [{ rotate: '-4deg' }] },
});
