import type { DateKey } from '../types/primitives';
import type { DayRecord } from '../types/storedData';

/** Searches from the newest record, so a recent date costs the same in any length of history. */
export function findDayRecord(
  dayRecords: DayRecord[],
  date: DateKey,
): DayRecord | null {
  const record = dayRecords.findLast(candidate => candidate.date <= date);
  return record?.date === date ? record : null;
}

export function getRecordedUsageMin(
  dayRecords: DayRecord[],
  date: DateKey,
): number {
  return findDayRecord(dayRecords, date)?.usedMin ?? 0;
}

export function isDayOverLimit(record: DayRecord): boolean {
  return record.reachedLimitAt !== null || record.extraWindows > 0;
}

export function isStoppedAtLimit(record: DayRecord): boolean {
  return (
    record.reachedLimitAt !== null &&
    record.extraWindows === 0 &&
    !record.limitRaised
  );
}
