import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';
import { isFaceTask, type Task } from '@/game/tasks/task';

/** The share of each side of the frame in which a color is measured. */
const COLOR_REGION_RATIO = 0.4;
const CORNER_SIZE = 48;
const CORNER_RADIUS = 26;
const LINE_WIDTH = 7;

const CORNER_STYLES = [
  {
    top: 0,
    left: 0,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  {
    top: 0,
    right: 0,
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
];

type Props = { task: Task; isRecognizing: boolean };

/** Shows where to aim. It is centered on the whole preview, as the analyzed region is. */
export function Viewfinder({ task, isRecognizing }: Props): ReactElement {
  const { width, height } = useAdventureLayout();
  const side = Math.min(width * 0.66, height * 0.34);
  const size =
    task.type === 'findColor'
      ? { width: width * COLOR_REGION_RATIO, height: height * COLOR_REGION_RATIO }
      : { width: side, height: side };
  const borderColor = isRecognizing ? THEME.tone.primary.face : THEME.color.white;

  return (
    <View style={styles.overlay}>
      {isFaceTask(task) ? (
        <Picture name="ui/faceOutline" size={side * 1.3} />
      ) : (
        <View style={size} testID="viewfinder">
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle, { borderColor }]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
});
