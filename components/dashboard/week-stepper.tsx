import { addDays, addWeeks, isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormats } from '@/components/dashboard/use-date-formats';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { THEME } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/game/progress/weeks';

type Props = {
  weekStart: Date;
  firstWeekStart: Date;
  currentWeekStart: Date;
  onChange(weekStart: Date): void;
};

export function WeekStepper({
  weekStart,
  firstWeekStart,
  currentWeekStart,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { shortDate, year } = useDateFormats();
  const lastDay = addDays(weekStart, DAYS_PER_WEEK - 1);
  const nextWeekStart = addWeeks(weekStart, 1);

  function getCaption(): string {
    if (isSameDay(weekStart, currentWeekStart)) return t('dashboard.week.current');
    if (isSameDay(nextWeekStart, currentWeekStart)) return t('dashboard.week.last');
    return year.format(lastDay);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('dashboard.week.showPrevious')}
        isDisabled={weekStart <= firstWeekStart}
        onPress={() => onChange(addWeeks(weekStart, -1))}
        testID="dashboard-previous-week"
      />
      <View accessible aria-live="polite" style={styles.text} testID="dashboard-week">
        <AppText variant="label" weight="bold" align="center">
          {t('dashboard.week.range', {
            start: shortDate.format(weekStart),
            end: shortDate.format(lastDay),
          })}
        </AppText>
        <AppText variant="caption" align="center">
          {getCaption()}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('dashboard.week.showNext')}
        isDisabled={weekStart >= currentWeekStart}
        onPress={() => onChange(nextWeekStart)}
        testID="dashboard-next-week"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  text: { flex: 1 },
});
