import dayjs, { type Dayjs } from 'dayjs';
import { WINDOW_WARNING_LEAD_MIN } from '../constants/rules';
import type { ScheduledNotification } from '../types/notifications';
import type { ShieldPolicy } from '../types/screenTime';
import type { Settings, StoredData } from '../types/storedData';
import { formatLongDuration } from '../utils/format';
import { getNextMidnight } from './calendar';
import { findActiveWindow } from './unlockWindow';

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
    body: 'A good moment to finish your thought.',
  };
}

/**
 * Returns the same warning for as long as the window is active, so that it stays on screen after
 * it fires. A window that lasts until midnight gets none, because no pause follows it.
 */
export function buildWindowWarning(
  { settings, unlockWindows }: StoredData,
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
  if (!endsAt.isBefore(getNextMidnight(now))) {
    return null;
  }
  return {
    fireAt: fireAt.toISOString(),
    title: `Extra time ends in ${formatLongDuration(WINDOW_WARNING_LEAD_MIN)}`,
    body: 'A good moment to finish your thought.',
  };
}
