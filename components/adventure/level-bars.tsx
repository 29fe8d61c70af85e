import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';

/** Each bar's height at full level, in dp. */
const BAR_HEIGHTS = [18, 28, 40, 30, 40, 26, 16];
/** The share of its height that a bar keeps in silence. */
const MIN_HEIGHT_RATIO = 0.35;
const BUFFER_DURATION_MS = 100;

type Props = { level: SharedValue<number>; label: string };

export function LevelBars({ level, label }: Props): ReactElement {
  const levelStyle = useAnimatedStyle(() => {
    const ratio = MIN_HEIGHT_RATIO + (1 - MIN_HEIGHT_RATIO) * level.get();
    return { transform: [{ scaleY: withTiming(ratio, { duration: BUFFER_DURATION_MS }) }] };
  });

  return (
    <View accessible aria-label={label} style={styles.row} testID="level-bars">
      <Icon name="mic" size={28} color={THEME.color.skyEdge} />
      <Animated.View style={[styles.row, levelStyle]}>
        {BAR_HEIGHTS.map((height, index) => (
          <View key={index} style={[styles.bar, { height }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  bar: { width: 8, borderRadius: 4, backgroundColor: THEME.color.sky },
});
