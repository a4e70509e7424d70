import dayjs, { type Dayjs } from 'dayjs';
import type { ShieldPolicy } from '../types/screenTime';
import type { StoredData } from '../types/storedData';
import { getNextMidnight, toDateKey } from './calendar';
import { getRecordedUsageMin } from './dayRecords';
import { findActiveWindow, isWithinWindow } from './unlockWindow';

export type BlockState = 'inactive' | 'active' | 'paused' | 'extra';

/** The part of the policy that decides whether the shield is on. */
type ShieldRule = Pick<
  ShieldPolicy,
  'selectionToken' | 'limitMin' | 'unlockWindow'
>;

/** The shield predicate. `test/fixtures/shield-cases.json` keeps it equal to the Swift one. */
export function isShielded(
  rule: ShieldRule | null,
  usedMin: number,
  now: Dayjs,
): boolean {
  if (rule === null || usedMin < rule.limitMin) {
    return false;
  }
  return rule.unlockWindow === null || !isWithinWindow(rule.unlockWindow, now);
}

export function getShieldRule(
  { settings, unlockWindows }: StoredData,
  now: Dayjs,
): ShieldRule | null {
  if (settings.selectionToken === null) {
    return null;
  }
  const latestWindow = unlockWindows.at(-1);
  return {
    selectionToken: settings.selectionToken,
    limitMin: settings.dailyLimitMin,
    unlockWindow:
      latestWindow && now.isBefore(latestWindow.endsAt)
        ? { startedAt: latestWindow.startedAt, endsAt: latestWindow.endsAt }
        : null,
  };
}

export function getBlockState(data: StoredData, now: Dayjs): BlockState {
  const rule = getShieldRule(data, now);
  if (rule === null) {
    return 'inactive';
  }
  if (findActiveWindow(data.unlockWindows, now)) {
    return 'extra';
  }
  const usedMin = getRecordedUsageMin(data.dayRecords, toDateKey(now));
  return isShielded(rule, usedMin, now) ? 'paused' : 'active';
}

/** Returns the next time at which the block state or the date can change without any usage. */
export function getNextBoundary(
  { unlockWindows }: StoredData,
  now: Dayjs,
): Dayjs {
  const midnight = getNextMidnight(now);
  const latestWindow = unlockWindows.at(-1);
  const windowEdges = latestWindow
    ? [dayjs(latestWindow.startedAt), dayjs(latestWindow.endsAt)]
    : [];
  return (
    windowEdges.find(edge => edge.isAfter(now) && edge.isBefore(midnight)) ??
    midnight
  );
}
