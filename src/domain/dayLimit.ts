/** Which limit a date is judged by. Only the current limit and the date of its change are stored. */
import type { Dayjs } from 'dayjs';
import type { DateKey } from '../types/primitives';
import type { DayRecord, Settings } from '../types/storedData';
import { applyChanges } from '../utils/applyChanges';
import { addDays } from './calendar';
import { isDayOverLimit } from './dayRecords';

/** A change dated after `today` was made under a wrong clock, so it precedes every new date. */
export function isBeforeLimitChange(
  date: DateKey,
  { limitChangedOn }: Settings,
  today: DateKey,
): boolean {
  return (
    limitChangedOn !== null && date < limitChangedOn && limitChangedOn <= today
  );
}

/** A change affects only its own date, so a clock that is moved back re-judges no day. */
export function applyLowestLimit(
  record: DayRecord,
  settings: Settings,
  now: Dayjs,
): DayRecord {
  if (record.date !== settings.limitChangedOn) {
    return record;
  }
  const limitMin = Math.min(record.limitMin, settings.dailyLimitMin);
  return applyChanges(record, {
    limitMin,
    limitRaised: record.limitRaised || settings.dailyLimitMin > limitMin,
    reachedLimitAt:
      record.reachedLimitAt ??
      (record.usedMin >= limitMin ? now.toISOString() : null),
  });
}

/**
 * After travel west, tomorrow can already have a record. It takes a limit that is changed today,
 * unless that would alter the result of its usage so far.
 */
export function applyLimitToTomorrow(
  record: DayRecord,
  { dailyLimitMin, limitChangedOn }: Settings,
  today: DateKey,
): DayRecord {
  const isTomorrow = record.date > today && record.date === addDays(today, 1);
  return isTomorrow &&
    limitChangedOn === today &&
    !isDayOverLimit(record) &&
    record.usedMin < dailyLimitMin
    ? applyChanges(record, { limitMin: dailyLimitMin })
    : record;
}
