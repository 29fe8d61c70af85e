import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { STAR_SLOT_WIDTH, STICKER_FLIGHT_MS } from '@/components/adventure/progress-stars';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';

const STICKER_SIZE = 120;
/** The word card's picture, as a share of the window's height. */
const START_TOP_RATIO = 0.35;

type Props = { vocabKey: string; taskIndex: number; taskCount: number };

/** Flies from the word card to the task's star, in the middle of the top bar. */
export function FlyingSticker({ vocabKey, taskIndex, taskCount }: Props): ReactElement | null {
  const { width, height, paddingTop } = useAdventureLayout();
  const isMotionReduced = useReducedMotion();
  const startY = height * START_TOP_RATIO;
  const offsetX = (taskIndex - (taskCount - 1) / 2) * STAR_SLOT_WIDTH;
  const offsetY = paddingTop + THEME.touchTarget.child / 2 - startY;

  const keyframes = useMemo(
    () => ({
      from: { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 0.5 }] },
      '30%': { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1.15 }] },
      '92%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: 0.2 }],
      },
    }),
    [offsetX, offsetY],
  );
  if (isMotionReduced) return null;

  return (
    <Animated.View
      style={[
        styles.sticker,
        { left: (width - STICKER_SIZE) / 2, top: startY - STICKER_SIZE / 2 },
        {
          animationName: keyframes,
          animationDuration: STICKER_FLIGHT_MS,
          animationTimingFunction: 'ease-in-out',
        },
      ]}
      testID="flying-sticker"
    >
      <Picture name={`word/${vocabKey}`} size={STICKER_SIZE * 0.68} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    position: 'absolute',
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.tone.yellow.face,
    opacity: 0,
    pointerEvents: 'none',
  },
});
