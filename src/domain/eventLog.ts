import { MAX_LOG_ENTRIES } from '../constants/rules';
import type { LogEntry } from '../types/storedData';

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
