import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import type { DateKey } from '../types/primitives';

export const DAYS_PER_WEEK = 7;

export function toDateKey(time: ConfigType): DateKey {
  return dayjs(time).format('YYYY-MM-DD');
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return toDateKey(dayjs(date).add(dayCount, 'day'));
}

/** Returns the first instant of the next local date, which is 01:00 where DST skips 00:00. */
export function getNextMidnight(time: ConfigType): Dayjs {
  return dayjs(addDays(toDateKey(time), 1));
}

export function getWeekStart(date: DateKey, firstWeekday: number): DateKey {
  const daysSinceWeekStart =
    (dayjs(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceWeekStart);
}

export function listWeekDates(weekStart: DateKey): DateKey[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(weekStart, dayIndex),
  );
}
