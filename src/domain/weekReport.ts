import type { DateKey } from '../types/primitives';
import type { DayOutcome, DayRecord } from '../types/storedData';
import { addDays, DAYS_PER_WEEK, listWeekDates } from './calendar';
import { findDayRecord, isDayOverLimit } from './dayRecords';

/** Today reads `over` as soon as that outcome is certain. */
export type DayStatus = DayOutcome | 'upcoming';

export interface DaySummary {
  date: DateKey;
  status: DayStatus;
  /** Null when the status is `noData` or `upcoming`. */
  record: DayRecord | null;
}

export interface WeekReport {
  days: DaySummary[];
  previousDays: DaySummary[];
  totalMin: number;
  /** Over the completed days with data, rounded down. Null when there are none. */
  averageMin: number | null;
  previousAverageMin: number | null;
}

function summarizeDay(
  dayRecords: DayRecord[],
  date: DateKey,
  today: DateKey,
): DaySummary {
  if (date > today) {
    return { date, status: 'upcoming', record: null };
  }
  const record = findDayRecord(dayRecords, date);
  if (record === null || record.outcome === 'noData') {
    return { date, status: 'noData', record: null };
  }
  return {
    date,
    status: isDayOverLimit(record) ? 'over' : record.outcome,
    record,
  };
}

export function summarizeWeek(
  dayRecords: DayRecord[],
  weekStart: DateKey,
  today: DateKey,
): DaySummary[] {
  return listWeekDates(weekStart).map(date =>
    summarizeDay(dayRecords, date, today),
  );
}

function calculateTotalMin(days: DaySummary[]): number {
  return days.reduce(
    (totalMin, { record }) => totalMin + (record?.usedMin ?? 0),
    0,
  );
}

function calculateAverageMin(
  days: DaySummary[],
  today: DateKey,
): number | null {
  const completedDays = days.filter(
    ({ date, record }) => date < today && record !== null,
  );
  return completedDays.length === 0
    ? null
    : Math.floor(calculateTotalMin(completedDays) / completedDays.length);
}

export function buildWeekReport(
  dayRecords: DayRecord[],
  weekStart: DateKey,
  today: DateKey,
): WeekReport {
  const days = summarizeWeek(dayRecords, weekStart, today);
  const previousDays = summarizeWeek(
    dayRecords,
    addDays(weekStart, -DAYS_PER_WEEK),
    today,
  );
  return {
    days,
    previousDays,
    totalMin: calculateTotalMin(days),
    averageMin: calculateAverageMin(days, today),
    previousAverageMin: calculateAverageMin(previousDays, today),
  };
}
