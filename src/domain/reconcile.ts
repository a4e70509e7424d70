import type { Dayjs } from 'dayjs';
import type { DateKey } from '../types/primitives';
import type { DailyUsage } from '../types/screenTime';
import type { StoredData } from '../types/storedData';
import { applyChanges } from '../utils/applyChanges';
import { addDays, toDateKey } from './calendar';
import { logDerivedEvents } from './derivedEvents';
import type { RuleContext } from './RuleContext';
import { updateStreak } from './streak';
import { updateDayRecords } from './updateDayRecords';

/**
 * Returns the first date whose usage can have changed since the last sync. Time zones span 26
 * hours, so travel can add usage to the date before the last evaluated one.
 */
export function getImportStartDate(
  { streak }: StoredData,
  now: Dayjs,
): DateKey {
  const today = toDateKey(now);
  return today < streak.lastEvaluatedDate
    ? today
    : addDays(streak.lastEvaluatedDate, -1);
}

/**
 * Derives the day records, the streak and the log from the settings, the windows and the usage.
 * It is idempotent, and every unchanged part keeps its identity.
 */
export function reconcileData(
  data: StoredData,
  usages: DailyUsage[],
  context: RuleContext,
): StoredData {
  if (data.settings.limitChangedOn === null) {
    return data;
  }
  const dayRecords = updateDayRecords(data, usages, context.now);
  return applyChanges(data, {
    dayRecords,
    streak: updateStreak(data.streak, dayRecords, toDateKey(context.now)),
    eventLog: logDerivedEvents(
      { ...data, dayRecords },
      data.dayRecords,
      usages,
      context,
    ),
  });
}
