import type { Dayjs } from 'dayjs';
import type { DateKey } from '../types/primitives';
import type { DailyUsage } from '../types/screenTime';
import type {
  DayOutcome,
  DayRecord,
  StoredData,
  UnlockWindow,
} from '../types/storedData';
import { applyChanges } from '../utils/applyChanges';
import { toDateKey } from './calendar';
import {
  applyLimitToTomorrow,
  applyLowestLimit,
  isBeforeLimitChange,
} from './dayLimit';
import { findDayRecord, isDayOverLimit } from './dayRecords';
import { findReachedAt, getUsedMin } from './usage';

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
  { settings, dayRecords }: StoredData,
  usages: DailyUsage[],
  today: DateKey,
): DayRecord[] {
  // After a reset of unreadable data, the limit that applied to older usage is unknown.
  const dates = new Set(
    usages
      .filter(
        ({ date, samples }) =>
          samples.length === 0 || !isBeforeLimitChange(date, settings, today),
      )
      .map(({ date }) => date),
  );
  if (settings.selectionToken !== null) {
    dates.add(today);
  }
  const newRecords = [...dates]
    .filter(date => findDayRecord(dayRecords, date) === null)
    .map(date => createDayRecord(date, settings.dailyLimitMin));
  return newRecords.length === 0
    ? dayRecords
    : [...dayRecords, ...newRecords].sort((a, b) => (a.date < b.date ? -1 : 1));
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

function getOutcome(
  record: DayRecord,
  hasUsageFile: boolean,
  today: DateKey,
): DayOutcome {
  if (record.date >= today) {
    return 'open';
  }
  if (isDayOverLimit(record)) {
    return 'over';
  }
  const wasMonitored =
    hasUsageFile || record.usedMin > 0 || record.outcome === 'kept';
  return wasMonitored ? 'kept' : 'noData';
}

/** Brings the records up to `now`. Returns `data.dayRecords` itself when nothing changed. */
export function updateDayRecords(
  data: StoredData,
  usages: DailyUsage[],
  now: Dayjs,
): DayRecord[] {
  const { settings, dayRecords, unlockWindows } = data;
  const today = toDateKey(now);
  const usageByDate = new Map(usages.map(usage => [usage.date, usage]));

  const updatedRecords = addMissingRecords(data, usages, today)
    .map(record => applyLowestLimit(record, settings, now))
    .map(record => applyUsage(record, usageByDate.get(record.date)))
    .map(record => applyWindowCount(record, unlockWindows))
    .map(record => applyLimitToTomorrow(record, settings, today))
    .map(record => {
      const outcome = getOutcome(record, usageByDate.has(record.date), today);
      // This runs for every record, where `applyChanges` would allocate each time.
      return outcome === record.outcome ? record : { ...record, outcome };
    })
    // A later date remains from a clock that was ahead, or from travel west.
    .filter(record => record.date <= today || record.usedMin > 0);

  const isUnchanged =
    updatedRecords.length === dayRecords.length &&
    updatedRecords.every((record, index) => record === dayRecords[index]);
  return isUnchanged ? dayRecords : updatedRecords;
}
