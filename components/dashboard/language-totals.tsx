import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/components/dashboard/use-is-text-large';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Flag } from '@/components/ui/flag';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import type { LanguageTotal } from '@/game/progress/overall-progress';
import { countWordsInLanguage, type WordCounts, type WordTotal } from '@/game/progress/word-totals';

type Props = { totals: LanguageTotal[]; weekWords: WordTotal[]; isCurrentWeek: boolean };

export function LanguageTotals({ totals, weekWords, isCurrentWeek }: Props): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const weekTitle = t(isCurrentWeek ? 'dashboard.week.current' : 'dashboard.week.selected');

  return (
    <Card title={t('dashboard.languages.title')} testID="dashboard-languages">
      {totals.map((total) => (
        <View
          key={total.language}
          style={styles.language}
          testID={`dashboard-language-${total.language}`}
        >
          <View style={styles.name}>
            <Flag language={total.language} size={26} />
            <AppText variant="label" weight="bold">
              {LANGUAGE_NAMES[total.language]}
            </AppText>
          </View>
          <View style={[styles.periods, !isTextLarge && styles.row]}>
            <PeriodCounts
              title={weekTitle}
              counts={countWordsInLanguage(weekWords, total.language)}
            />
            <PeriodCounts title={t('dashboard.languages.allTime')} counts={total} />
          </View>
        </View>
      ))}
    </Card>
  );
}

type PeriodCountsProps = { title: string; counts: WordCounts };

function PeriodCounts({ title, counts }: PeriodCountsProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={[styles.period, !isTextLarge && styles.half]}>
      <AppText variant="caption">{title}</AppText>
      <AppText variant="label">
        {t('dashboard.languages.found', { count: counts.foundWordCount })}
      </AppText>
      <AppText size={15}>{t('dashboard.languages.said', { count: counts.saidWordCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  language: { gap: THEME.space.sm, marginTop: THEME.space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  periods: { gap: THEME.space.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  period: {
    paddingHorizontal: THEME.space.md,
    paddingVertical: THEME.space.sm,
    borderRadius: THEME.space.md,
    backgroundColor: THEME.color.paper,
  },
});
