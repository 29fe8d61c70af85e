import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryTabs } from '@/components/sticker-book/category-tabs';
import { StickerPage } from '@/components/sticker-book/sticker-page';
import { Button } from '@/components/ui/button';
import { KikoMessage } from '@/components/ui/kiko-message';
import { THEME } from '@/constants/theme';
import type { Category, Language } from '@/content/enums';
import { createUtterance, type LineId } from '@/content/lines';
import type { BookSticker } from '@/game/sticker-book';
import { useFullHistory } from '@/hooks/use-full-history';
import { useSpeech } from '@/hooks/use-speech';
import { useChildTranslation } from '@/hooks/use-translation';

export const MAX_BOOK_WIDTH_DP = 900;

type Props = { childId: string; language: Language };

/** The category tabs above the open page, or above its loading or failed state. */
export function Book({ childId, language }: Props): ReactElement {
  const t = useChildTranslation(language);
  const historyState = useFullHistory(childId);
  const { speak, playSoundEffect, isSpeaking } = useSpeech();
  const [category, setCategory] = useState<Category>('object');
  const width = Math.min(useWindowDimensions().width, MAX_BOOK_WIDTH_DP);
  const { status } = historyState;

  useEffect(() => {
    if (status === 'loading') return;
    void speak(
      createUtterance(language, [
        status === 'loaded' ? 'shared.stickerBookIntro' : 'shared.tryAgain',
      ]),
    );
  }, [language, speak, status]);

  function selectCategory(selectedCategory: Category): void {
    playSoundEffect('pop');
    setCategory(selectedCategory);
  }

  function speakWord({ vocabKey, isEarned }: BookSticker): void {
    const wordLineId: LineId = `word.${vocabKey}.word`;
    void speak(
      createUtterance(language, isEarned ? [wordLineId] : [wordLineId, 'shared.stickerMissing']),
    );
  }

  return (
    <>
      <CategoryTabs
        language={language}
        selectedCategory={category}
        tabSize={width > THEME.maxContentWidth ? THEME.touchTarget.tile : THEME.touchTarget.child}
        onSelect={selectCategory}
      />
      <View style={[styles.page, { width: width + 2 * THEME.border.thick }]}>
        {status === 'loading' && (
          <KikoMessage title={t('stickerBook.loading')} isLoading testID="sticker-book-loading" />
        )}
        {status === 'failed' && (
          <KikoMessage title={t('stickerBook.failed')} testID="sticker-book-failed">
            <Button
              label={t('common.retry')}
              icon="refresh"
              size="child"
              onPress={historyState.retry}
              testID="sticker-book-retry-button"
            />
          </KikoMessage>
        )}
        {status === 'loaded' && (
          <StickerPage
            finds={historyState.history.finds}
            language={language}
            category={category}
            width={width}
            isSpeaking={isSpeaking}
            onPress={speakWord}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On a phone the side borders lie just outside the screen.
  page: {
    flex: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: THEME.border.thick,
    borderBottomWidth: 0,
    borderColor: THEME.color.ink,
    borderTopLeftRadius: THEME.radius.action,
    borderTopRightRadius: THEME.radius.action,
    backgroundColor: THEME.color.paper,
  },
});
