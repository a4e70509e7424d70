import type { DayRecord } from '../types/storedData';
import type { BlockState } from './blockState';

export type LimitConsequence =
  | 'none'
  | 'pausesNow'
  | 'pausesAfterWindow'
  | 'staysPaused'
  | 'liftsPause'
  | 'judgedByLowerLimit';

/** Returns what saving `newLimitMin` would do to today. */
export function getLimitConsequence(
  newLimitMin: number,
  todayRecord: DayRecord,
  blockState: BlockState,
): LimitConsequence {
  if (todayRecord.usedMin >= newLimitMin) {
    if (blockState === 'extra') {
      return 'pausesAfterWindow';
    }
    return blockState === 'paused' ? 'staysPaused' : 'pausesNow';
  }
  if (blockState === 'paused') {
    return 'liftsPause';
  }
  return newLimitMin > todayRecord.limitMin ? 'judgedByLowerLimit' : 'none';
}
