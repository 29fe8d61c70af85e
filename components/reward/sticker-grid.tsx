import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { chunk } from 'remeda';

import type { RewardSticker } from '@/app/routes';
import { PopIn } from '@/components/ui/pop-in';
import { getStickerGridLayout, STICKER_GAP_DP } from '@/components/reward/reward-layout';
import { StickerCard } from '@/components/ui/sticker-card';

const TILTS_DEGREES = [-3, 2, -2, 2.5, -2];
const POP_INTERVAL_MS = 90;

/** `stickers` holds at least one sticker and no repeats. */
type Props = { stickers: RewardSticker[]; onPress(sticker: RewardSticker): void };

export function StickerGrid({ stickers, onPress }: Props): ReactElement {
  const { columnCount, stickerWidth } = getStickerGridLayout(
    stickers.length,
    useWindowDimensions(),
  );

  const cards = stickers.map((sticker, index) => (
    <PopIn key={`${sticker.language}/${sticker.vocabKey}`} delayMs={index * POP_INTERVAL_MS}>
      <View
        style={{ transform: [{ rotate: `${TILTS_DEGREES[index % TILTS_DEGREES.length]}deg` }] }}
      >
        <StickerCard {...sticker} width={stickerWidth} onPress={() => onPress(sticker)} />
      </View>
    </PopIn>
  ));

  return (
    <View style={styles.grid}>
      {chunk(cards, columnCount).map((rowCards, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowCards}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: STICKER_GAP_DP },
  row: { flexDirection: 'row', justifyContent: 'center', gap: STICKER_GAP_DP },
});
