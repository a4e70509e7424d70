import type { Dayjs } from 'dayjs';
import { DEFAULT_LIMIT_MIN } from '../constants/rules';
import type { StoredData } from '../types/storedData';
import { EMPTY_SELECTION } from './selection';

/** Earlier than any usage, so that the first sync imports all of it. */
const NEVER_EVALUATED_DATE = '2000-01-01';

export function createInitialData(now: Dayjs): StoredData {
  return {
    settings: {
      dailyLimitMin: DEFAULT_LIMIT_MIN,
      limitChangedOn: null,
      ...EMPTY_SELECTION,
      onboarded: false,
      authStatus: 'notDetermined',
      appearance: 'system',
      warningsEnabled: true,
      notificationPromptDismissed: false,
      createdAt: now.toISOString(),
    },
    unlockWindows: [],
    dayRecords: [],
    streak: { current: 0, best: 0, lastEvaluatedDate: NEVER_EVALUATED_DATE },
    eventLog: [],
  };
}
