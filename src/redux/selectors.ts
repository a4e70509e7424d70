/** The selectors that combine slices or build new objects. */
import { createSelector } from '@reduxjs/toolkit';
import { getWeekStart } from '../domain/calendar';
import { summarizeWeek } from '../domain/weekReport';
import type { AppSelection } from '../types/screenTime';
import { formatTime } from '../utils/format';
import {
  selectActiveWindow,
  selectDayRecords,
  selectHasSelection,
  selectSettings,
  selectToday,
} from './slices/dataSlice';
import {
  selectDeviceInfo,
  selectNotificationPermission,
} from './slices/deviceSlice';
import type { RootState } from './store';

export const selectSavedSelection = createSelector(
  [selectSettings],
  ({
    selectionToken,
    appCount,
    categoryCount,
    webDomainCount,
  }): AppSelection | null =>
    selectionToken === null
      ? null
      : { selectionToken, appCount, categoryCount, webDomainCount },
);

export const selectCurrentWeekStart = createSelector(
  [selectToday, selectDeviceInfo],
  (today, { firstWeekday }) => getWeekStart(today, firstWeekday),
);

export const selectCurrentWeekDays = createSelector(
  [selectDayRecords, selectCurrentWeekStart, selectToday],
  summarizeWeek,
);

export function selectIsNotificationPromptDue(state: RootState): boolean {
  return (
    selectHasSelection(state) &&
    selectNotificationPermission(state) === 'notDetermined' &&
    !selectSettings(state).notificationPromptDismissed
  );
}

/** Not memoized, because the text also depends on the device's time zone. */
export function selectWindowEndText(state: RootState): string | null {
  const activeWindow = selectActiveWindow(state);
  return (
    activeWindow &&
    formatTime(activeWindow.endsAt, selectDeviceInfo(state).uses24HourClock)
  );
}
