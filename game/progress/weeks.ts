import { addDays, addWeeks, startOfWeek } from 'date-fns';

export const DAYS_PER_WEEK = 7;

/** ISO timestamps in UTC, which sort as strings, so that no record needs a `Date`. */
type Interval = { start: string; exclusiveEnd: string };

/** Monday 00:00 in local time. */
export function getWeekStart(date: Date): Date {
  return startOfWeek(date, { weekStartsOn: 1 });
}

export function getWeekInterval(weekStart: Date): Interval {
  return { start: weekStart.toISOString(), exclusiveEnd: addWeeks(weekStart, 1).toISOString() };
}

export function getDayInterval(dayStart: Date): Interval {
  return { start: dayStart.toISOString(), exclusiveEnd: addDays(dayStart, 1).toISOString() };
}

export function isInInterval(timestamp: string, interval: Interval): boolean {
  return timestamp >= interval.start && timestamp < interval.exclusiveEnd;
}
