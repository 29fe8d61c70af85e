import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { ChartLabel } from '@/components/dashboard/chart-label';
import { useDateFormats } from '@/components/dashboard/use-date-formats';
import { Card } from '@/components/ui/card';
import { THEME } from '@/constants/theme';
import type { DatedCount } from '@/game/progress/week-progress';

const PLOT_HEIGHT = 108;
/** Room for the value above the highest point. */
const TOP_MARGIN = 28;
const BOTTOM_MARGIN = 8;
const DATE_ROW_HEIGHT = 18;
const MIN_AXIS_COUNT = 4;

/** `x` is a percentage of the width, so that the chart needs no layout pass; `y` is in dp. */
type Point = DatedCount & { x: number; y: number };

type Props = { weeks: DatedCount[] };

export function NewWordsChart({ weeks }: Props): ReactElement {
  const { t } = useTranslation();
  const { shortDate, longDate } = useDateFormats();
  const hasNewWords = weeks.some(({ count }) => count > 0);
  const height = hasNewWords ? PLOT_HEIGHT : TOP_MARGIN + BOTTOM_MARGIN;
  const points = getPoints(weeks, height - BOTTOM_MARGIN);
  const summary = weeks
    .map(({ start, count }) =>
      t('dashboard.charts.weekSummary', { date: longDate.format(start), value: count }),
    )
    .join(', ');

  return (
    <Card title={t('dashboard.charts.newWords')}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        testID="dashboard-new-words-chart"
      >
        <Plot points={points} height={height} />
        {points.map(({ x, y, count }) => (
          <ChartLabel
            key={x}
            weight="bold"
            color={count > 0 ? THEME.color.ink : undefined}
            style={[styles.label, { left: `${x}%`, top: y - 25 }]}
          >
            {count}
          </ChartLabel>
        ))}
        {points
          .filter((_, index) => index % 2 === 1)
          .map(({ x, start }) => (
            <ChartLabel key={x} size={12} style={[styles.label, { left: `${x}%`, bottom: 0 }]}>
              {shortDate.format(start)}
            </ChartLabel>
          ))}
      </View>
    </Card>
  );
}

function getPoints(weeks: DatedCount[], baselineY: number): Point[] {
  const axisCount = Math.max(MIN_AXIS_COUNT, ...weeks.map(({ count }) => count));
  return weeks.map((week, index) => ({
    ...week,
    x: ((index + 0.5) / weeks.length) * 100,
    y: baselineY - (week.count / axisCount) * (baselineY - TOP_MARGIN),
  }));
}

function Plot({ points, height }: { points: Point[]; height: number }): ReactElement {
  const area = [
    ...points.map(({ x, y }) => `${x},${y}`),
    ...points.map(({ x }) => `${x},${height - BOTTOM_MARGIN}`).reverse(),
  ];

  return (
    <View style={{ height, marginBottom: DATE_ROW_HEIGHT }}>
      {/* A polygon takes no percentages, so the area is stretched in a layer of its own. */}
      <Svg width="100%" height={height} viewBox={`0 0 100 ${height}`} preserveAspectRatio="none">
        <Polygon points={area.join(' ')} fill={THEME.tone.mint.face} />
      </Svg>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        {points.map(({ x, y }, index) => {
          const next = points[index + 1];
          return (
            next && (
              <Line
                key={x}
                x1={`${x}%`}
                y1={y}
                x2={`${next.x}%`}
                y2={next.y}
                stroke={THEME.tone.success.edge}
                strokeWidth={3}
              />
            )
          );
        })}
        {points.map(({ x, y }, index) => {
          const isSelectedWeek = index === points.length - 1;
          return (
            <Circle
              key={x}
              cx={`${x}%`}
              cy={y}
              r={isSelectedWeek ? 6.5 : 4.5}
              fill={isSelectedWeek ? THEME.tone.primary.face : THEME.color.white}
              stroke={THEME.color.ink}
              strokeWidth={THEME.border.thin}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginRight: THEME.space.sm },
  /** Centered on its `left`. */
  label: { position: 'absolute', width: '28%', marginLeft: '-14%' },
});
