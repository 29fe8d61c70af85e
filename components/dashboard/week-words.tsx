import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountCaption, formatCounts } from '@/components/dashboard/count-caption';
import { WordRow } from '@/components/dashboard/word-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { TextButton } from '@/components/ui/text-button';
import { THEME } from '@/constants/theme';
import type { WeekWord } from '@/game/progress/week-progress';
import { getWordId } from '@/game/progress/word-totals';

const COLLAPSED_WORD_COUNT = 5;

type Props = { words: WeekWord[]; isCurrentWeek: boolean };

export function WeekWords({ words, isCurrentWeek }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWords = isExpanded ? words : words.slice(0, COLLAPSED_WORD_COUNT);

  return (
    <Card
      title={t(isCurrentWeek ? 'dashboard.words.title' : 'dashboard.words.pastTitle')}
      testID="dashboard-words"
    >
      {visibleWords.map((word) => (
        <WeekWordRow key={getWordId(word)} word={word} />
      ))}
      {words.length > COLLAPSED_WORD_COUNT && (
        <TextButton
          label={
            isExpanded
              ? t('dashboard.words.showFewer')
              : t('dashboard.words.showAll', { count: words.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          testID="dashboard-toggle-words"
        />
      )}
    </Card>
  );
}

function WeekWordRow({ word }: { word: WeekWord }): ReactElement {
  const { t } = useTranslation();
  const modesText = word.modes.map((mode) => t(`common.mode.${mode}`)).join(', ');
  const newText = word.isNew && t('dashboard.words.new');

  return (
    <WordRow
      vocabKey={word.vocabKey}
      language={word.language}
      summary={[newText, modesText, formatCounts(t, word)].filter(Boolean).join(', ')}
      badge={
        <>
          {word.saidCount > 0 && <Picture name="ui/star" size={18} />}
          {newText && (
            <View style={styles.badge}>
              <AppText size={12} weight="semiBold">
                {newText}
              </AppText>
            </View>
          )}
        </>
      }
      testID={`dashboard-word-${getWordId(word)}`}
    >
      <AppText variant="caption">{modesText}</AppText>
      <CountCaption counts={word} />
    </WordRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: THEME.space.sm,
    paddingVertical: 2,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.tone.mint.edge,
  },
});
