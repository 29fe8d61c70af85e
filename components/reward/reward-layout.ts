import { STICKER_ASPECT_RATIO } from '@/components/ui/sticker-card';
import { THEME } from '@/constants/theme';

export const STICKER_GAP_DP = THEME.space.md;
const MAX_STICKER_WIDTH_DP = 210;
/** The rest of the screen's height is for the title, Kiko and the buttons. */
const MAX_GRID_HEIGHT_RATIO = 0.39;
const MAX_SINGLE_ROW_HEIGHT_RATIO = 0.28;

type StickerGridLayout = { columnCount: number; stickerWidth: number };

/** One row in landscape or for up to two stickers, and otherwise two. Sizes are in dp. */
export function getStickerGridLayout(
  stickerCount: number,
  window: { width: number; height: number },
): StickerGridLayout {
  const rowCount = window.width > window.height || stickerCount <= 2 ? 1 : 2;
  const columnCount = Math.ceil(stickerCount / rowCount);
  const gridWidth = window.width - 2 * THEME.space.lg;
  const gridHeight =
    window.height * (rowCount === 1 ? MAX_SINGLE_ROW_HEIGHT_RATIO : MAX_GRID_HEIGHT_RATIO);

  const columnWidth = (gridWidth - (columnCount - 1) * STICKER_GAP_DP) / columnCount;
  const rowHeight = (gridHeight - (rowCount - 1) * STICKER_GAP_DP) / rowCount;
  const stickerWidth = Math.min(
    columnWidth,
    rowHeight / STICKER_ASPECT_RATIO,
    MAX_STICKER_WIDTH_DP,
  );
  return { columnCount, stickerWidth: Math.floor(stickerWidth) };
}
