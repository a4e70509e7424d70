import dayjs, { type Dayjs } from 'dayjs';
import { addDays, getNextMidnight, toDateKey } from '../../src/domain/calendar';
import {
  changeLimit,
  changeSelection,
  startUnlockWindow,
} from '../../src/domain/commands';
import { createInitialData } from '../../src/domain/initialData';
import { reconcileData } from '../../src/domain/reconcile';
import type { RuleContext } from '../../src/domain/RuleContext';
import {
  encodeValue,
  getStorageKey,
} from '../../src/services/storage/storageFormat';
import type { DateKey } from '../../src/types/primitives';
import type { AppSelection } from '../../src/types/screenTime';
import type { StoredData, StoredKey } from '../../src/types/storedData';
import { createPhoneState, type PhoneState } from './PhoneStore';

/** A day's usage, with an optional limit change that morning. Null is a day without monitoring. */
export type SampleDay = { usedMin: number; limitMin?: number } | null;

/** The fake picker's token lists the ids of its ticked items. */
export const SAMPLE_SELECTION: AppSelection = {
  selectionToken: 'app-1,app-2,app-3',
  appCount: 3,
  categoryCount: 0,
  webDomainCount: 0,
};

const SAMPLE_LIMIT_MIN = 30;

// prettier-ignore
const FOUR_WEEKS_USED_MIN = [
  58, 41, 30, 27, 44, 29, 24,
  30, 22, 26, 19, 28, 14, 9,
  25, 21, 17, 23, 11, 30, 16,
  24, 20, 44, 26, 21, 28, 12,
];

/** Repeats four weeks of usage, so that the last four weeks are the same for any `dayCount`. */
export function listSampleDays(dayCount: number): SampleDay[] {
  const repeatCount = Math.ceil(dayCount / FOUR_WEEKS_USED_MIN.length);
  return Array.from({ length: repeatCount }, () => FOUR_WEEKS_USED_MIN)
    .flat()
    .slice(-dayCount)
    .map(usedMin => ({ usedMin }));
}

let idCount = 0;

function createContext(now: Dayjs): RuleContext {
  return {
    now,
    createId: () =>
      `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  };
}

/** Runs one day through the real rules: usage from 18:00, and a window for each 15 minutes over. */
function simulateDay(
  previousData: StoredData,
  date: DateKey,
  day: SampleDay,
): StoredData {
  if (day === null) {
    return previousData;
  }
  const { usedMin, limitMin = previousData.settings.dailyLimitMin } = day;
  const morning = createContext(dayjs(date).hour(8));
  let data = changeLimit(
    reconcileData(previousData, [], morning),
    limitMin,
    morning,
  );

  const getTimeAt = (elapsedMin: number) =>
    dayjs(date)
      .hour(usedMin > 300 ? 9 : 18)
      .add(elapsedMin, 'minute');
  const samples = [Math.min(usedMin, limitMin), usedMin].map(min => ({
    at: getTimeAt(min).toISOString(),
    usedMin: min,
  }));
  const usages = [{ date, samples }];
  for (let elapsedMin = limitMin; elapsedMin < usedMin; elapsedMin += 15) {
    const context = createContext(getTimeAt(elapsedMin));
    data = startUnlockWindow(reconcileData(data, usages, context), 15, context);
    data = reconcileData(data, usages, context);
  }
  return reconcileData(data, usages, createContext(getNextMidnight(date)));
}

/** Returns a phone on which Tilmorrow was set up and used on `pastDays`, the last being yesterday. */
export function createSamplePhoneState(
  nowMs: number,
  pastDays: SampleDay[],
  todayUsedMin: number,
): PhoneState {
  const today = toDateKey(nowMs);
  const firstDate = addDays(today, -pastDays.length);
  const setup = createContext(dayjs(firstDate));
  const initialData = createInitialData(setup.now);
  const authorizedData: StoredData = {
    ...initialData,
    settings: {
      ...initialData.settings,
      onboarded: true,
      authStatus: 'approved',
    },
  };
  const data = pastDays.reduce(
    (previousData, day, dayIndex) =>
      simulateDay(previousData, addDays(firstDate, dayIndex), day),
    changeLimit(
      changeSelection(authorizedData, SAMPLE_SELECTION, setup),
      pastDays[0]?.limitMin ?? SAMPLE_LIMIT_MIN,
      setup,
    ),
  );
  return {
    ...createPhoneState(nowMs),
    authorizationStatus: 'approved',
    notificationPermission: 'granted',
    trueUsageMin: { [today]: todayUsedMin },
    storage: Object.fromEntries(
      Object.entries(data).map(([key, value]) => [
        getStorageKey(key as StoredKey),
        encodeValue(value),
      ]),
    ),
  };
}
