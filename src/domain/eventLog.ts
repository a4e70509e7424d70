import dayjs from 'dayjs';
import { MAX_LOG_ENTRIES } from '../constants/rules';
import type { DateKey } from '../types/primitives';
import type { LogEntry } from '../types/storedData';
import { getNextMidnight, toDateKey } from './calendar';

export type LogEvent = Omit<LogEntry, 'id'>;

/** Returns `eventLog` itself when `events` is empty. */
export function appendEvents(
  eventLog: LogEntry[],
  events: LogEvent[],
  createId: () => string,
): LogEntry[] {
  if (events.length === 0) {
    return eventLog;
  }
  const entries = events.map(event => ({ id: createId(), ...event }));
  return [...eventLog, ...entries].slice(-MAX_LOG_ENTRIES);
}

interface LogDay {
  date: DateKey;
  entries: LogEntry[];
}

/** Groups by local date, newest first. Entries from a clock that was set ahead are left out. */
export function groupEntriesByDay(
  eventLog: LogEntry[],
  today: DateKey,
): LogDay[] {
  const endOfToday = getNextMidnight(today).toISOString();
  const newestFirst = eventLog
    .filter(entry => entry.at < endOfToday)
    .sort(compareByTime)
    .reverse();

  const days: LogDay[] = [];
  let dayStart = endOfToday;
  for (const entry of newestFirst) {
    if (entry.at < dayStart) {
      const date = toDateKey(entry.at);
      dayStart = dayjs(date).toISOString();
      days.push({ date, entries: [] });
    }
    days.at(-1)?.entries.push(entry);
  }
  return days;
}

export function compareByTime(a: LogEvent, b: LogEvent): number {
  return Date.parse(a.at) - Date.parse(b.at);
}
