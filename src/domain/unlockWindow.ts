import type { Dayjs } from 'dayjs';
import { UNLOCK_REQUEST_MAX_AGE_MIN } from '../constants/rules';
import type { Timestamp } from '../types/primitives';
import type { UnlockDurationMin, UnlockWindow } from '../types/storedData';
import { getNextMidnight } from './calendar';

interface WindowEnd {
  endsAt: Dayjs;
  isCutAtMidnight: boolean;
}

export function calculateWindowEnd(
  startedAt: Dayjs,
  durationMin: UnlockDurationMin,
): WindowEnd {
  const fullLengthEnd = startedAt.add(durationMin, 'minute');
  const midnight = getNextMidnight(startedAt);
  const isCutAtMidnight = fullLengthEnd.isAfter(midnight);
  return {
    endsAt: isCutAtMidnight ? midnight : fullLengthEnd,
    isCutAtMidnight,
  };
}

/** False for a window that lasts until the limit resets, so that no pause follows it. */
export function endsBeforeMidnight(endsAt: Dayjs, now: Dayjs): boolean {
  return endsAt.isBefore(getNextMidnight(now));
}

/** Whether `now` is in the half-open interval [startedAt, endsAt). */
export function isWithinWindow(
  { startedAt, endsAt }: Pick<UnlockWindow, 'startedAt' | 'endsAt'>,
  now: Dayjs,
): boolean {
  return !now.isBefore(startedAt) && now.isBefore(endsAt);
}

/** Only the latest window can be active, even if the clock moves back into an earlier one. */
export function findActiveWindow(
  unlockWindows: UnlockWindow[],
  now: Dayjs,
): UnlockWindow | null {
  const latestWindow = unlockWindows.at(-1);
  return latestWindow && isWithinWindow(latestWindow, now)
    ? latestWindow
    : null;
}

export function isUnlockRequestRecent(
  requestedAt: Timestamp,
  now: Dayjs,
): boolean {
  return Math.abs(now.diff(requestedAt, 'minute')) < UNLOCK_REQUEST_MAX_AGE_MIN;
}
