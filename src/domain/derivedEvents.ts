import dayjs, { type Dayjs } from 'dayjs';
import type { Timestamp } from '../types/primitives';
import type { DailyUsage } from '../types/screenTime';
import type {
  DayRecord,
  LogEntry,
  LogEntryType,
  StoredData,
} from '../types/storedData';
import { formatDuration } from '../utils/format';
import { getBlockState, getShieldRule, isShielded } from './blockState';
import { getNextMidnight, toDateKey } from './calendar';
import { findDayRecord } from './dayRecords';
import { appendEvents, compareByTime, type LogEvent } from './eventLog';
import type { RuleContext } from './RuleContext';
import { findReachedAt, getUsedMin } from './usage';

/** The time after the newest log entry, up to now. No command ran in it, so the policy was constant. */
interface UnloggedPeriod {
  after: Timestamp;
  until: Timestamp;
}

interface RecordChange {
  previous: DayRecord | null;
  current: DayRecord;
}

function getUnloggedPeriod(eventLog: LogEntry[], now: Dayjs): UnloggedPeriod {
  const until = now.toISOString();
  const after = eventLog.reduce(
    (newest, { at }) => (at > newest && at <= until ? at : newest),
    dayjs(0).toISOString(),
  );
  return { after, until };
}

function isInPeriod(at: Timestamp, { after, until }: UnloggedPeriod): boolean {
  return at > after && at <= until;
}

/** Whether the log has a `startType` entry that no `endType` entry follows. */
function hasUnendedEntry(
  eventLog: LogEntry[],
  startType: LogEntryType,
  endType: LogEntryType,
): boolean {
  return (
    eventLog.findLast(({ type }) => type === startType || type === endType)
      ?.type === startType
  );
}

function listRecordChanges(
  previousRecords: DayRecord[],
  currentRecords: DayRecord[],
): RecordChange[] {
  if (previousRecords === currentRecords) {
    return [];
  }
  const unchangedRecords = new Set(previousRecords);
  return currentRecords
    .filter(record => !unchangedRecords.has(record))
    .map(current => ({
      previous: findDayRecord(previousRecords, current.date),
      current,
    }));
}

function deriveRecordEvents(
  { previous, current }: RecordChange,
  period: UnloggedPeriod,
): LogEvent[] {
  const events: LogEvent[] = [];
  const dayStart = dayjs(current.date).toISOString();
  if (previous === null && isInPeriod(dayStart, period)) {
    events.push({ type: 'dayReset', at: dayStart, detail: '' });
  }
  if (!previous?.reachedLimitAt && current.reachedLimitAt) {
    events.push({
      type: 'limitReached',
      at: current.reachedLimitAt,
      detail: formatDuration(current.limitMin),
    });
  }
  return events;
}

function deriveWindowEndEvents(
  { unlockWindows, eventLog }: StoredData,
  period: UnloggedPeriod,
): LogEvent[] {
  const latestWindow = unlockWindows.at(-1);
  return latestWindow &&
    latestWindow.endsAt <= period.until &&
    hasUnendedEntry(eventLog, 'unlockStart', 'unlockEnd')
    ? [{ type: 'unlockEnd', at: latestWindow.endsAt, detail: '' }]
    : [];
}

function wasShieldedAt(
  at: Timestamp,
  data: StoredData,
  usages: DailyUsage[],
): boolean {
  const time = dayjs(at);
  const date = toDateKey(time);
  const samples = usages.find(usage => usage.date === date)?.samples ?? [];
  const usedMin = getUsedMin(samples.filter(sample => sample.at <= at));
  return isShielded(getShieldRule(data, time), usedMin, time);
}

/** Evaluates the shield at each time of the period at which it could have changed. */
function deriveShieldEvents(
  data: StoredData,
  usages: DailyUsage[],
  period: UnloggedPeriod,
): LogEvent[] {
  const pastStates = [
    ...usages.map(({ samples }) =>
      findReachedAt(samples, data.settings.dailyLimitMin),
    ),
    ...[period.after, ...usages.map(({ date }) => date)].map(time =>
      getNextMidnight(time).toISOString(),
    ),
    data.unlockWindows.at(-1)?.endsAt ?? null,
  ]
    .filter(at => at !== null)
    .filter(at => isInPeriod(at, period))
    .sort()
    .map(at => ({ at, isOn: wasShieldedAt(at, data, usages) }));
  const currentState = {
    at: period.until,
    isOn: getBlockState(data, dayjs(period.until)) === 'paused',
  };

  const events: LogEvent[] = [];
  let wasOn = hasUnendedEntry(data.eventLog, 'shieldOn', 'shieldOff');
  for (const { at, isOn } of [...pastStates, currentState]) {
    if (isOn !== wasOn) {
      events.push({ type: isOn ? 'shieldOn' : 'shieldOff', at, detail: '' });
    }
    wasOn = isOn;
  }
  return events;
}

/** Removes each `limitReached` entry that a discarded false threshold had caused. */
function removeFalseEntries(
  eventLog: LogEntry[],
  changes: RecordChange[],
): LogEntry[] {
  const falseTimestamps = changes.flatMap(({ previous, current }) =>
    previous?.reachedLimitAt && !current.reachedLimitAt
      ? [previous.reachedLimitAt]
      : [],
  );
  return falseTimestamps.length === 0
    ? eventLog
    : eventLog.filter(
        ({ type, at }) =>
          type !== 'limitReached' || !falseTimestamps.includes(at),
      );
}

/** Logs the events that no command caused, each at its true time, even if the app was closed. */
export function logDerivedEvents(
  data: StoredData,
  previousRecords: DayRecord[],
  usages: DailyUsage[],
  { now, createId }: RuleContext,
): LogEntry[] {
  const period = getUnloggedPeriod(data.eventLog, now);
  const changes = listRecordChanges(previousRecords, data.dayRecords);
  const events = [
    ...deriveWindowEndEvents(data, period),
    ...changes.flatMap(change => deriveRecordEvents(change, period)),
    ...deriveShieldEvents(data, usages, period),
  ].sort(compareByTime);
  return appendEvents(
    removeFalseEntries(data.eventLog, changes),
    events,
    createId,
  );
}
