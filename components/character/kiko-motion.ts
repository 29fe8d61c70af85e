import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export type Loop = CSSAnimationProperties<ViewStyle>;
type Transform = ViewStyle['transform'];

/** Moves back and forth; `durationMs` is one direction. */
function createLoop(from: Transform, to: Transform, durationMs: number): Loop {
  return {
    animationName: { from: { transform: from }, to: { transform: to } },
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

function createSwing(degrees: number, durationMs: number): Loop {
  return createLoop([{ rotate: `${-degrees}deg` }], [{ rotate: `${degrees}deg` }], durationMs);
}

export const LOOPS = {
  breathe: createLoop([{ scaleY: 1 }], [{ scaleY: 1.03 }], 1500),
  breatheSlowly: createLoop([{ scaleY: 0.98 }], [{ scaleY: 1.03 }], 2400),
  hop: createLoop([{ translateY: 0 }], [{ translateY: -8 }], 320),
  talk: createLoop([{ scaleY: 1 }], [{ scaleY: 0.55 }], 150),
  float: createLoop([{ translateY: 2 }], [{ translateY: -4 }], 2400),
  wave: createSwing(14, 420),
  flapLeft: createSwing(14, 320),
  flapRight: createSwing(-14, 320),
  blink: {
    animationName: {
      '0%': { transform: [{ scaleY: 1 }] },
      '94%': { transform: [{ scaleY: 1 }] },
      '97%': { transform: [{ scaleY: 0.1 }] },
      '100%': { transform: [{ scaleY: 1 }] },
    },
    animationDuration: 3800,
    animationIterationCount: 'infinite',
  },
} satisfies Record<string, Loop>;
