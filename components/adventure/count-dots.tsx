import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';

import { AppText } from '@/components/ui/app-text';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { getNumberItem } from '@/content/vocabulary';
import { findNextDotIndex, getCurrentTask, type RoundState } from '@/game/round/round-state';

const DOTS_PER_ROW = 5;
const DOT_GAP = 6;

type Props = {
  state: RoundState;
  maxWidth: number;
  maxDotSize: number;
  onCount(dotIndex: number): void;
};

export function CountDots({ state, maxWidth, maxDotSize, onCount }: Props): ReactElement {
  const { count, language } = getCurrentTask(state);
  const { countedDotIndexes } = state.progress;
  const dotIndexes = range(0, count ?? 0);
  const nextIndex = findNextDotIndex(state);
  const columnCount = Math.min(dotIndexes.length, DOTS_PER_ROW);
  const size = Math.min(maxDotSize, Math.floor((maxWidth + DOT_GAP) / columnCount) - DOT_GAP);

  return (
    <View style={[styles.grid, { width: columnCount * (size + DOT_GAP) }]}>
      {dotIndexes.map((index) => {
        const isCounted = countedDotIndexes.includes(index);
        const openTone = index === nextIndex ? 'primary' : 'white';
        return (
          <RaisedPressable
            key={index}
            accessibilityLabel={getNumberItem(index + 1).words[language]}
            isSelected={isCounted}
            onPress={() => onCount(index)}
            tone={isCounted ? 'success' : openTone}
            radius={THEME.radius.pill}
            edgeHeight={4}
            style={{ width: size, height: size }}
            testID={`count-dot-${index + 1}`}
          >
            <AppText variant="childTitle" size={size * 0.46} allowFontScaling={false}>
              {index + 1}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: DOT_GAP,
  },
});
