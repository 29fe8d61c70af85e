import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCounts } from '@/components/dashboard/format-counts';
import { WordRow } from '@/components/dashboard/word-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { THEME } from '@/constants/theme';
import { getWordId, type WordTotal } from '@/game/progress/word-totals';

type Props = { words: WordTotal[] };

export function MostPractisedWords({ words }: Props): ReactElement {
  const { t } = useTranslation();
  const maxFoundCount = Math.max(...words.map(({ foundCount }) => foundCount));

  return (
    <Card title={t('dashboard.mostPractised')} testID="dashboard-most-practised">
      {words.map((word) => (
        <WordRow
          key={getWordId(word)}
          vocabKey={word.vocabKey}
          language={word.language}
          summary={formatCounts(t, word)}
          testID={`dashboard-practised-${getWordId(word)}`}
        >
          <View style={[styles.foundBar, { width: `${(word.foundCount / maxFoundCount) * 100}%` }]}>
            <View
              style={[styles.saidBar, { width: `${(word.saidCount / word.foundCount) * 100}%` }]}
            />
          </View>
          <AppText variant="caption">{formatCounts(t, word)}</AppText>
        </WordRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  foundBar: {
    height: 12,
    marginVertical: 3,
    overflow: 'hidden',
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.tone.primary.face,
  },
  saidBar: { height: '100%', backgroundColor: THEME.color.accent },
});
