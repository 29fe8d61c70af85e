import { type ReactElement, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { chunk } from 'remeda';

import { StickerCard } from '@/components/ui/sticker-card';
import { PageHeader } from '@/components/sticker-book/page-header';
import { getShelfItemWidth, Shelf } from '@/components/sticker-book/shelf';
import { THEME } from '@/constants/theme';
import type { Category, Language } from '@/content/enums';
import { type BookSticker, listBookStickers } from '@/game/sticker-book';
import type { Find } from '@/services/storage/records';

const MIN_COLUMN_COUNT = 3;
const TABLET_COLUMN_WIDTH_DP = 165;

type Props = {
  finds: Find[];
  language: Language;
  category: Category;
  width: number;
  isSpeaking: boolean;
  onPress(sticker: BookSticker): void;
};

/** The stickers of one category, on a virtualized list of shelves. */
export function StickerPage({
  finds,
  language,
  category,
  width,
  isSpeaking,
  onPress,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const stickers = useMemo(
    () => listBookStickers(finds, language, category),
    [finds, language, category],
  );
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_COLUMN_WIDTH_DP));
  const stickerWidth = getShelfItemWidth(width, columnCount);

  return (
    <FlatList<BookSticker[]>
      // A new category starts scrolled to the top.
      key={category}
      data={chunk(stickers, columnCount)}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={{ paddingBottom: insets.bottom + THEME.space.xl }}
      ListHeaderComponent={
        <PageHeader
          language={language}
          category={category}
          stickers={stickers}
          kikoSize={stickerWidth * 0.9}
          isSpeaking={isSpeaking}
        />
      }
      renderItem={({ item: shelfStickers }) => (
        <Shelf>
          {shelfStickers.map((sticker) => (
            <StickerCard
              key={sticker.vocabKey}
              {...sticker}
              language={language}
              width={stickerWidth}
              onPress={() => onPress(sticker)}
            />
          ))}
        </Shelf>
      )}
      testID="sticker-book-list"
    />
  );
}
