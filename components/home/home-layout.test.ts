import { getHomeLayout } from '@/components/home/home-layout';

const SAFE_AREAS = [
  [320, 548],
  [360, 592],
  [390, 763],
  [820, 1136],
  [1024, 1322],
  [1133, 700],
  [1366, 980],
];

test.each(SAFE_AREAS)('keeps the tiles at 96 dp or more in %d x %d', (width, height) => {
  const { tileWidth, tileHeight } = getHomeLayout(width, height);
  expect(Math.min(tileWidth, tileHeight)).toBeGreaterThanOrEqual(96);
});

test.each(SAFE_AREAS)('fits the header and the menu into %d x %d', (width, height) => {
  const { gap, tileHeight, actionHeight } = getHomeLayout(width, height);
  const usedHeight = 64 + 3 * tileHeight + actionHeight + 6 * gap;
  expect(Math.round(usedHeight)).toBeLessThanOrEqual(height);
});
