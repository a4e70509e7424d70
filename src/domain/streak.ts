import type { DateKey } from '../types/primitives';
import type { DayRecord, StreakState } from '../types/storedData';
import { applyChanges } from '../utils/applyChanges';
import { addDays } from './calendar';

/** Counts the runs of kept days before `today`. Days without data neither extend nor end a run. */
export function calculateStreak(
  dayRecords: DayRecord[],
  today: DateKey,
): { current: number; longest: number } {
  let current = 0;
  let longest = 0;
  for (const { date, outcome } of dayRecords) {
    if (date >= today) {
      break;
    }
    if (outcome === 'kept') {
      current += 1;
      longest = Math.max(longest, current);
    } else if (outcome === 'over') {
      current = 0;
    }
  }
  return { current, longest };
}

export function updateStreak(
  streak: StreakState,
  dayRecords: DayRecord[],
  today: DateKey,
): StreakState {
  const { current, longest } = calculateStreak(dayRecords, today);
  return applyChanges(streak, {
    current,
    best: Math.max(streak.best, longest),
    lastEvaluatedDate: addDays(today, -1),
  });
}
