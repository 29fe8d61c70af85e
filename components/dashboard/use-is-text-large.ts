import { useWindowDimensions } from 'react-native';

/** The width that side-by-side text needs at a font scale of 100%. */
const MIN_WIDTH_DP = 300;

/** True when the system font is so large that side-by-side text must be stacked. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_DP;
}
