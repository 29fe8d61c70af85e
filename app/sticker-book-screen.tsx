import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/app/routes';
import { fitFontSize } from '@/components/ui/fit-font-size';
import { Book, MAX_BOOK_WIDTH_DP } from '@/components/sticker-book/book';
import { IconButton } from '@/components/ui/icon-button';
import { Landscape } from '@/components/ui/landscape';
import { LanguageButton } from '@/components/ui/language-button';
import { OutlinedTitle } from '@/components/ui/outlined-title';
import { THEME } from '@/constants/theme';
import { useActiveProfile } from '@/contexts/database-context';
import { useChildTranslation } from '@/hooks/use-translation';

/** The width of the top bar's two buttons, with its padding and gaps. */
const TITLE_INSET_DP = 2 * (THEME.touchTarget.child + THEME.space.lg + THEME.space.sm);

export function StickerBookScreen({ navigation }: RootScreenProps<'StickerBook'>): ReactElement {
  const profile = useActiveProfile();
  const language = profile?.activeLanguage ?? 'en';
  const t = useChildTranslation(language);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const title = t('stickerBook.title');
  const titleSize = fitFontSize(title, {
    width: width - TITLE_INSET_DP,
    minSize: 16,
    maxSize: Math.min(width * 0.075, 48),
  });

  return (
    <Landscape hasHouse={false} style={styles.screen} testID="sticker-book-screen">
      <View style={[styles.topBar, { marginTop: insets.top + THEME.space.sm }]}>
        <IconButton
          icon="home"
          size="child"
          accessibilityLabel={t('common.home')}
          onPress={() => navigation.popTo('Home')}
          testID="sticker-book-home-button"
        />
        <OutlinedTitle text={title} size={titleSize} style={styles.title} />
        <LanguageButton testID="sticker-book-language-button" />
      </View>
      {profile && <Book childId={profile.id} language={language} />}
    </Landscape>
  );
}

const styles = StyleSheet.create({
  screen: { gap: THEME.space.md },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: THEME.space.sm,
    width: '100%',
    maxWidth: MAX_BOOK_WIDTH_DP,
    paddingHorizontal: THEME.space.lg,
  },
  title: { flex: 1 },
});
