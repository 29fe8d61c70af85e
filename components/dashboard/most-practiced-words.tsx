import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountCaption, formatCounts } from '@/components/dashboard/count-caption';
import { WordRow } from '@/components/dashboard/word-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { THEME } from '@/constants/theme';
import { getWordId, type WordTotal } from '@/game/progress/word-totals';

const FOUND_COLOR = THEME.tone.primary.face;
const SAID_COLOR = THEME.color.accent;

type Props = { words: WordTotal[] };

export function MostPracticedWords({ words }: Props): ReactElement {
  const { t } = useTranslation();
  const maxFoundCount = Math.max(...words.map(({ foundCount }) => foundCount));

  return (
    <Card title={t('dashboard.mostPracticed.title')} testID="dashboard-most-practiced">
      <View aria-hidden style={styles.legend}>
        <LegendItem color={SAID_COLOR} label={t('dashboard.mostPracticed.said')} />
        <LegendItem color={FOUND_COLOR} label={t('dashboard.mostPracticed.found')} />
      </View>
      {words.map((word) => (
        <WordRow
          key={getWordId(word)}
          vocabKey={word.vocabKey}
          language={word.language}
          summary={formatCounts(t, word)}
          testID={`dashboard-practiced-${getWordId(word)}`}
        >
          <View style={[styles.foundBar, { width: `${(word.foundCount / maxFoundCount) * 100}%` }]}>
            <View
              style={[styles.saidBar, { width: `${(word.saidCount / word.foundCount) * 100}%` }]}
            />
          </View>
          <CountCaption counts={word} />
        </WordRow>
      ))}
    </Card>
  );
}

function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

const outline = {
  borderWidth: THEME.border.thin,
  borderColor: THEME.color.ink,
  borderRadius: THEME.radius.pill,
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: THEME.space.lg },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flexShrink: 1 },
  swatch: { ...outline, width: 14, height: 14 },
  foundBar: {
    ...outline,
    height: 12,
    marginVertical: 3,
    overflow: 'hidden',
    backgroundColor: FOUND_COLOR,
  },
  saidBar: { height: '100%', backgroundColor: SAID_COLOR },
});
