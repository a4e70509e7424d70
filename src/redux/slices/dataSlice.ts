import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import dayjs, { type Dayjs } from 'dayjs';
import { getBlockState, getNextBoundary } from '../../domain/blockState';
import { toDateKey } from '../../domain/calendar';
import { findDayRecord } from '../../domain/dayRecords';
import { createInitialData } from '../../domain/initialData';
import { findActiveWindow } from '../../domain/unlockWindow';
import type { DateKey, Timestamp } from '../../types/primitives';
import type { StoredData } from '../../types/storedData';

interface DataState {
  stored: StoredData;
  /** The selectors' `now`. A timer syncs at each boundary, so their results are never stale. */
  syncedAt: Timestamp;
  today: DateKey;
}

function createDataState(stored: StoredData, now: Dayjs): DataState {
  return { stored, syncedAt: now.toISOString(), today: toDateKey(now) };
}

export const dataSlice = createSlice({
  name: 'data',
  initialState: () => createDataState(createInitialData(dayjs(0)), dayjs(0)),
  reducers: {
    dataChanged: {
      prepare: (stored: StoredData, now: Dayjs) => ({
        payload: createDataState(stored, now),
      }),
      reducer: (_state, action: PayloadAction<DataState>) => action.payload,
    },
  },
  selectors: {
    selectStoredData: ({ stored }) => stored,
    selectSettings: ({ stored }) => stored.settings,
    selectHasAccess: ({ stored }) => stored.settings.authStatus === 'approved',
    selectHasSelection: ({ stored }) => stored.settings.selectionToken !== null,
    selectDayRecords: ({ stored }) => stored.dayRecords,
    selectStreak: ({ stored }) => stored.streak,
    selectEventLog: ({ stored }) => stored.eventLog,
    selectToday: ({ today }) => today,
    selectTodayRecord: ({ stored, today }) =>
      findDayRecord(stored.dayRecords, today),
    selectBlockState: ({ stored, syncedAt }) =>
      getBlockState(stored, dayjs(syncedAt)),
    selectActiveWindow: ({ stored, syncedAt }) =>
      findActiveWindow(stored.unlockWindows, dayjs(syncedAt)),
    selectNextBoundary: ({ stored, syncedAt }) =>
      getNextBoundary(stored, dayjs(syncedAt)).toISOString(),
  },
});

export const { dataChanged } = dataSlice.actions;
export const {
  selectActiveWindow,
  selectBlockState,
  selectDayRecords,
  selectEventLog,
  selectHasAccess,
  selectHasSelection,
  selectNextBoundary,
  selectSettings,
  selectStoredData,
  selectStreak,
  selectToday,
  selectTodayRecord,
} = dataSlice.selectors;
