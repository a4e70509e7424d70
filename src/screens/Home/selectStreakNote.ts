import { isDayOverLimit } from '../../domain/dayRecords';
import {
  selectDayRecords,
  selectHasSelection,
  selectSettings,
  selectStreak,
  selectTodayRecord,
} from '../../redux/slices/dataSlice';
import type { RootState } from '../../redux/store';
import { formatLongDuration } from '../../utils/format';

/** Returns what today means for the streak, or null when the streak simply continues. */
export function selectStreakNote(state: RootState): string | null {
  const record = selectTodayRecord(state);
  const isOver = record !== null && isDayOverLimit(record);
  if (record === null || (!selectHasSelection(state) && !isOver)) {
    return 'A whole day without a limit leaves your streak as it is.';
  }

  const limitText = formatLongDuration(record.limitMin);
  if (selectSettings(state).dailyLimitMin > record.limitMin) {
    const nextStep = isOver
      ? 'A new streak starts tomorrow.'
      : 'Stay under that to keep the day.';
    return `You raised the limit, but today is still judged by ${limitText}. ${nextStep}`;
  }
  if (isOver) {
    return 'You reached the limit. A new streak starts tomorrow.';
  }
  if (selectStreak(state).current > 0) {
    return null;
  }
  const firstSentence =
    selectDayRecords(state)[0] === record
      ? 'This is day one.'
      : 'Today is a fresh start.';
  return `${firstSentence} Stay under ${limitText} and your streak begins at midnight.`;
}
