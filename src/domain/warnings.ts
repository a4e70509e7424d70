import dayjs, { type Dayjs } from 'dayjs';
import { WINDOW_WARNING_LEAD_MIN } from '../constants/rules';
import type { ScheduledNotification } from '../types/notifications';
import type { ShieldPolicy } from '../types/screenTime';
import type { Settings, StoredData } from '../types/storedData';
import { formatLongDuration } from '../utils/format';
import { toDateKey } from './calendar';
import { getRecordedUsageMin } from './dayRecords';
import { endsBeforeMidnight, findActiveWindow } from './unlockWindow';

const WARNING_BODY = 'A good moment to finish your thought.';

/** Returns the usage at which the day's time counts as nearly used up. */
export function getWarningThresholdMin(limitMin: number): number {
  return limitMin - (limitMin <= 10 ? 1 : 5);
}

export function buildLimitWarning({
  warningsEnabled,
  dailyLimitMin,
}: Settings): ShieldPolicy['limitWarning'] {
  if (!warningsEnabled) {
    return null;
  }
  const thresholdMin = getWarningThresholdMin(dailyLimitMin);
  return {
    thresholdMin,
    title: `${formatLongDuration(dailyLimitMin - thresholdMin)} left today`,
    body: WARNING_BODY,
  };
}

/**
 * Returns the same warning for as long as the window is active, so that it stays on screen after
 * it fires. A window that no pause can follow gets none.
 */
export function buildWindowWarning(
  { settings, unlockWindows, dayRecords }: StoredData,
  now: Dayjs,
): ScheduledNotification | null {
  const activeWindow = findActiveWindow(unlockWindows, now);
  if (
    !settings.warningsEnabled ||
    settings.selectionToken === null ||
    activeWindow === null
  ) {
    return null;
  }
  const endsAt = dayjs(activeWindow.endsAt);
  const fireAt = endsAt.subtract(WINDOW_WARNING_LEAD_MIN, 'minute');
  const usedMin = getRecordedUsageMin(dayRecords, toDateKey(now));
  const canReachLimit =
    usedMin + endsAt.diff(now, 'minute') >= settings.dailyLimitMin;
  if (!canReachLimit || !endsBeforeMidnight(endsAt, now)) {
    return null;
  }
  return {
    fireAt: fireAt.toISOString(),
    title: `Extra time ends in ${formatLongDuration(WINDOW_WARNING_LEAD_MIN)}`,
    body: WARNING_BODY,
  };
}
