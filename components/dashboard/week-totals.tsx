import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/components/dashboard/use-is-text-large';
import { AnimatedCounter } from '@/components/ui/animated-counter';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { THEME } from '@/constants/theme';
import type { WeekProgress } from '@/game/progress/week-progress';

type Props = { week: WeekProgress };

export function WeekTotals({ week }: Props): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const totals = [
    { name: 'found', tone: 'yellow', count: week.foundWordCount },
    { name: 'new', tone: 'mint', count: week.newWordCount },
    { name: 'said', tone: 'coral', count: week.saidWordCount },
  ] as const;

  return (
    <View style={[styles.totals, !isTextLarge && styles.row]}>
      {totals.map(({ name, tone, count }) => {
        const label = t(`dashboard.totals.${name}`, { count });
        return (
          <Card
            key={name}
            tone={tone}
            accessible
            aria-label={`${count} ${label}`}
            style={isTextLarge ? styles.wideTile : styles.tile}
            testID={`dashboard-total-${name}`}
          >
            <AnimatedCounter value={count} size={28} />
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: THEME.space.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1, gap: 0, paddingVertical: THEME.space.sm, paddingRight: THEME.space.xs },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  label: { flexShrink: 1 },
});
