import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Kiko } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { THEME } from '@/constants/theme';
import type { Category, Language } from '@/content/enums';
import type { BookSticker } from '@/game/sticker-book';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = {
  language: Language;
  category: Category;
  stickers: BookSticker[];
  kikoSize: number;
  isSpeaking: boolean;
};

export function PageHeader({
  language,
  category,
  stickers,
  kikoSize,
  isSpeaking,
}: Props): ReactElement {
  const t = useChildTranslation(language);
  const totalCount = stickers.length;
  const earnedCount = stickers.filter(({ isEarned }) => isEarned).length;

  return (
    <View style={styles.header}>
      <Kiko
        pose={earnedCount === totalCount ? 'cheer' : 'wave'}
        size={kikoSize}
        isSpeaking={isSpeaking}
      />
      <SpeechBubble style={styles.bubble}>
        <AppText variant="childBody" weight="bold" role="heading">
          {t(`stickerBook.category.${category}`)}
        </AppText>
        {earnedCount === 0 ? (
          <AppText
            variant="childLabel"
            color={THEME.color.mutedText}
            testID="sticker-book-empty-page"
          >
            {t('stickerBook.emptyPage')}
          </AppText>
        ) : (
          <View style={styles.progress}>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(earnedCount / totalCount) * 100}%` }]} />
            </View>
            <AppText
              variant="childLabel"
              color={THEME.color.mutedText}
              testID="sticker-book-progress"
            >
              {t('stickerBook.progress', { earnedCount, totalCount })}
            </AppText>
          </View>
        )}
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.lg,
    paddingTop: THEME.space.md,
  },
  bubble: { flex: 1, maxWidth: 420, gap: 0, paddingVertical: THEME.space.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.skyTint,
  },
  bar: { minWidth: 8, height: '100%', backgroundColor: THEME.tone.success.face },
});
