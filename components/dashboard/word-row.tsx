import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Flag } from '@/components/ui/flag';
import { Picture } from '@/components/ui/picture';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { getVocabItem } from '@/content/vocabulary';

type Props = {
  vocabKey: string;
  language: Language;
  /** Everything that the row shows besides the word and its language, for screen readers. */
  summary: string;
  /** Beside the word. */
  badge?: ReactNode;
  /** Replaces the flag. */
  trailing?: ReactNode;
  testID: string;
  /** Below the word. */
  children: ReactNode;
};

export function WordRow({
  vocabKey,
  language,
  summary,
  badge,
  trailing,
  testID,
  children,
}: Props): ReactElement {
  const word = getVocabItem(vocabKey).words[language];

  return (
    <View
      accessible
      aria-label={`${word}, ${LANGUAGE_NAMES[language]}, ${summary}`}
      style={styles.row}
      testID={testID}
    >
      <Picture name={`word/${vocabKey}`} size={44} />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="label" weight="bold" style={styles.word}>
            {word}
          </AppText>
          {badge}
        </View>
        {children}
      </View>
      {trailing ?? <Flag language={language} size={26} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.md,
    paddingTop: THEME.space.sm,
    borderTopWidth: THEME.border.thin,
    borderColor: THEME.color.paper,
  },
  text: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: THEME.space.sm,
  },
  word: { flexShrink: 1 },
});
