import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/dashboard/chart-label';
import { useDateFormats } from '@/components/dashboard/use-date-formats';
import { Card } from '@/components/ui/card';
import { THEME } from '@/constants/theme';
import type { DatedCount } from '@/game/progress/week-progress';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 10;
const ZERO_BAR_HEIGHT = 4;
/** Keeps a single adventure from filling the chart. */
const MIN_AXIS_COUNT = 3;
const STROKE_WIDTH = THEME.border.thin;

type Props = { days: DatedCount[]; now: Date };

export function AdventuresChart({ days, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { shortWeekday, longWeekday } = useDateFormats();
  const axisCount = Math.max(MIN_AXIS_COUNT, ...days.map(({ count }) => count));
  const summary = days
    .map(({ start, count }) =>
      t('dashboard.charts.daySummary', { day: longWeekday.format(start), value: count }),
    )
    .join(', ');

  return (
    <Card title={t('dashboard.charts.adventuresPerDay')}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        testID="dashboard-adventures-chart"
      >
        {days.map(({ start, count }, index) => {
          const isToday = isSameDay(start, now);
          return (
            <View key={index} style={styles.column}>
              <ChartLabel weight="bold" color={count > 0 ? THEME.color.ink : undefined}>
                {start <= now && count}
              </ChartLabel>
              <Bar ratio={count / axisCount} isToday={isToday} />
              <ChartLabel
                weight={isToday ? 'bold' : 'medium'}
                color={isToday ? THEME.color.ink : undefined}
              >
                {shortWeekday.format(start)}
              </ChartLabel>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

type BarProps = { ratio: number; isToday: boolean };

function Bar({ ratio, isToday }: BarProps): ReactElement {
  const isZero = ratio === 0;
  const height = isZero ? ZERO_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT);
  const fill = isToday ? THEME.tone.primary.face : THEME.color.sky;

  return (
    <Svg width="100%" height={height + STROKE_WIDTH}>
      <Rect
        x="14%"
        width="72%"
        y={STROKE_WIDTH / 2}
        height={height}
        rx={Math.min(7, height / 2)}
        fill={isZero ? THEME.tone.white.edge : fill}
        stroke={isZero ? 'none' : THEME.color.ink}
        strokeWidth={STROKE_WIDTH}
        testID={isZero ? 'dashboard-zero-bar' : 'dashboard-bar'}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: 2 },
});
