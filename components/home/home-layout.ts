import { clamp } from 'remeda';

import { THEME } from '@/constants/theme';

const MAX_MENU_WIDTH_DP = 760;
const MIN_HERO_HEIGHT_DP = 80;
/** Below this height the gaps and the bottom row shrink, so that the tiles keep their size. */
const MIN_REGULAR_HEIGHT_DP = 700;

/** All lengths are in dp. */
export type HomeLayout = {
  /** Kiko stands beside the menu instead of above it. */
  isLandscape: boolean;
  padding: number;
  gap: number;
  menuWidth: number;
  tileWidth: number;
  tileHeight: number;
  /** The height of the row with Shuffle and the Sticker Book. */
  actionHeight: number;
  heroHeight: number;
  kikoSize: number;
};

/** Fits Home, without scrolling, into the safe area's `width` and `height`. */
export function getHomeLayout(width: number, height: number): HomeLayout {
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT_DP;
  const isTablet = Math.min(width, height) >= 600;
  const gap = isTablet ? 20 : isCompact ? 8 : 12;
  const padding = width < 360 ? 8 : Math.max(gap, 16);
  const actionHeight = isCompact ? THEME.touchTarget.child : isTablet ? 112 : 88;

  const availableWidth = (width - 2 * padding) * (isLandscape ? 0.56 : 1);
  const menuWidth = Math.min(availableWidth, MAX_MENU_WIDTH_DP);
  const tileWidth = (menuWidth - 2 * gap) / 3;

  const bodyHeight = height - THEME.touchTarget.child - 3 * gap;
  const reservedHeroHeight = isLandscape ? 0 : Math.max(bodyHeight * 0.2, MIN_HERO_HEIGHT_DP);
  const tileHeight = clamp((bodyHeight - reservedHeroHeight - actionHeight - 3 * gap) / 3, {
    min: THEME.touchTarget.tile,
    max: Math.max(tileWidth * 1.15, THEME.touchTarget.tile),
  });
  const menuHeight = 3 * (tileHeight + gap) + actionHeight;
  const heroHeight = isLandscape ? bodyHeight : Math.max(bodyHeight - menuHeight, 0);
  const kikoSize = isLandscape
    ? Math.min(width * 0.3, bodyHeight * 0.6)
    : Math.min(heroHeight * 1.08, menuWidth * 0.46);

  return {
    isLandscape,
    padding,
    gap,
    menuWidth,
    tileWidth,
    tileHeight,
    actionHeight,
    heroHeight,
    kikoSize,
  };
}
