import { getStickerGridLayout } from '@/components/reward/reward-layout';

test('five stickers on a 320 dp phone stay above the 64 dp touch target', () => {
  expect(getStickerGridLayout(5, { width: 320, height: 568 })).toEqual({
    columnCount: 3,
    stickerWidth: 85,
  });
});

test('five stickers share one row in landscape', () => {
  expect(getStickerGridLayout(5, { width: 1180, height: 820 }).columnCount).toBe(5);
});

test('a single sticker is drawn large', () => {
  expect(getStickerGridLayout(1, { width: 390, height: 844 }).stickerWidth).toBe(193);
});
