import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { THEME } from '@/constants/theme';

const COMPACT_HEIGHT_DP = 680;
const TABLET_SHORT_SIDE_DP = 600;
const TABLET_SCALE = 1.3;

export type AdventureLayout = {
  width: number;
  height: number;
  /** A short phone, on which cards and gaps shrink. Touch targets keep their size. */
  isCompact: boolean;
  /** Enlarges pictures and text on a tablet. */
  scale: number;
  columnWidth: number;
  gap: number;
  paddingTop: number;
  paddingBottom: number;
  /** Height of the column below the top bar. */
  bodyHeight: number;
};

export function useAdventureLayout(): AdventureLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height - insets.top - insets.bottom < COMPACT_HEIGHT_DP;
  const gap = isCompact ? THEME.space.sm : THEME.space.lg;
  const paddingTop = insets.top + THEME.space.sm;
  const paddingBottom = insets.bottom + gap;

  return {
    width,
    height,
    isCompact,
    scale: Math.min(width, height) >= TABLET_SHORT_SIDE_DP ? TABLET_SCALE : 1,
    columnWidth: Math.min(width - 2 * gap, THEME.maxContentWidth),
    gap,
    paddingTop,
    paddingBottom,
    bodyHeight: height - paddingTop - THEME.touchTarget.child - gap - paddingBottom,
  };
}
