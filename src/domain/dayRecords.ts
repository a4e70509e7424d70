import type { Dayjs } from 'dayjs';
import type { DateKey } from '../types/primitives';
import type { DailyUsage } from '../types/screenTime';
import type {
  DayRecord,
  Settings,
  StoredData,
  UnlockWindow,
} from '../types/storedData';
import { applyChanges } from '../utils/applyChanges';
import { toDateKey } from './calendar';
import { findReachedAt, getUsedMin } from './usage';

/** Searches from the newest record, so a recent date costs the same in any length of history. */
export function findDayRecord(
  dayRecords: DayRecord[],
  date: DateKey,
): DayRecord | null {
  const record = dayRecords.findLast(candidate => candidate.date <= date);
  return record?.date === date ? record : null;
}

export function isDayOverLimit(record: DayRecord): boolean {
  return record.reachedLimitAt !== null || record.extraWindows > 0;
}

function createDayRecord(date: DateKey, limitMin: number): DayRecord {
  return {
    date,
    usedMin: 0,
    limitMin,
    limitRaised: false,
    reachedLimitAt: null,
    extraWindows: 0,
    outcome: 'open',
  };
}

function addMissingRecords(
  dayRecords: DayRecord[],
  dates: Set<DateKey>,
  limitMin: number,
): DayRecord[] {
  const newRecords = [...dates]
    .filter(date => findDayRecord(dayRecords, date) === null)
    .map(date => createDayRecord(date, limitMin));
  return newRecords.length === 0
    ? dayRecords
    : [...dayRecords, ...newRecords].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** A saved limit affects only the date of the save, so a clock moved back re-judges no day. */
function applySavedLimit(
  record: DayRecord,
  settings: Settings,
  now: Dayjs,
): DayRecord {
  if (record.date !== settings.limitSavedOn) {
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

/** Usage falls only when false thresholds were discarded, which also clears `reachedLimitAt`. */
function applyUsage(
  record: DayRecord,
  usage: DailyUsage | undefined,
): DayRecord {
  if (!usage) {
    return record;
  }
  const reachedAt = findReachedAt(usage.samples, record.limitMin);
  return applyChanges(record, {
    usedMin: getUsedMin(usage.samples),
    reachedLimitAt:
      reachedAt === null ? null : (record.reachedLimitAt ?? reachedAt),
  });
}

/** The count never falls, so resetting unreadable windows cannot turn an over day into a kept one. */
function applyWindowCount(
  record: DayRecord,
  unlockWindows: UnlockWindow[],
): DayRecord {
  if (record.date !== unlockWindows.at(-1)?.date) {
    return record;
  }
  const windowCount = unlockWindows.filter(
    ({ date }) => date === record.date,
  ).length;
  return applyChanges(record, {
    extraWindows: Math.max(record.extraWindows, windowCount),
  });
}

function applyOutcome(record: DayRecord, today: DateKey): DayRecord {
  const closedOutcome = isDayOverLimit(record) ? 'over' : 'kept';
  return applyChanges(record, {
    outcome: record.date < today ? closedOutcome : 'open',
  });
}

/**
 * Brings the records up to `now`. A date on which monitoring was off gets no record, and reads as
 * `noData`. Returns `data.dayRecords` itself when nothing changed.
 */
export function updateDayRecords(
  data: StoredData,
  usages: DailyUsage[],
  now: Dayjs,
): DayRecord[] {
  const { settings, dayRecords, unlockWindows } = data;
  const today = toDateKey(now);
  const usageByDate = new Map(usages.map(usage => [usage.date, usage]));
  const monitoredDates = new Set(usageByDate.keys());
  if (settings.selectionToken !== null) {
    monitoredDates.add(today);
  }

  const updatedRecords = addMissingRecords(
    dayRecords,
    monitoredDates,
    settings.dailyLimitMin,
  )
    .map(record => applySavedLimit(record, settings, now))
    .map(record => applyUsage(record, usageByDate.get(record.date)))
    .map(record => applyWindowCount(record, unlockWindows))
    .map(record => applyOutcome(record, today))
    .filter(
      ({ date, usedMin }) =>
        date < today ||
        usedMin > 0 ||
        (date === today && monitoredDates.has(today)),
    );

  const isUnchanged =
    updatedRecords.length === dayRecords.length &&
    updatedRecords.every((record, index) => record === dayRecords[index]);
  return isUnchanged ? dayRecords : updatedRecords;
}
