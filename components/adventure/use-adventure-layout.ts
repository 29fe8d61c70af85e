import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import { THEME } from '@/constants/theme';

/** Keeps a card or a full-width button from stretching across a tablet. */
export const MAX_PANEL_WIDTH_DP = 460;

const COMPACT_HEIGHT_DP = 680;
/** The safe area of the phone for which the sizes are written. */
const REFERENCE_SIZE_DP = { width: 390, height: 780 };
const SCALE_LIMITS = { min: 1, max: 1.5 };

type AdventureLayout = {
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
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact = safeHeight < COMPACT_HEIGHT_DP;
  const fittingScale = Math.min(
    width / REFERENCE_SIZE_DP.width,
    safeHeight / REFERENCE_SIZE_DP.height,
  );
  const gap = isCompact ? THEME.space.sm : THEME.space.lg;
  const paddingTop = insets.top + THEME.space.sm;
  const paddingBottom = insets.bottom + gap;

  return {
    width,
    height,
    isCompact,
    scale: clamp(fittingScale, SCALE_LIMITS),
    columnWidth: Math.min(width - 2 * gap, THEME.maxContentWidth),
    gap,
    paddingTop,
    paddingBottom,
    bodyHeight: height - paddingTop - THEME.touchTarget.child - gap - paddingBottom,
  };
}
