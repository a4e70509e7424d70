import dayjs from 'dayjs';
import { SAMPLE_SELECTION } from '../../dev/fakes/sampleHistory';
import { changeLimit, changeSelection } from '../../src/domain/commands';
import { createInitialData } from '../../src/domain/initialData';
import { reconcileData } from '../../src/domain/reconcile';

export function createContext(localTime) {
  return { now: dayjs(localTime), createId: () => 'id' };
}

export function createDayRecord(date, changes = {}) {
  return {
    date,
    usedMin: 10,
    limitMin: 30,
    limitRaised: false,
    reachedLimitAt: null,
    extraWindows: 0,
    outcome: 'kept',
    ...changes,
  };
}

/** `usedMinByTime` maps local times, such as `'14:00'`, to thresholds. */
export function createUsage(date, usedMinByTime = {}) {
  const samples = Object.entries(usedMinByTime).map(([time, usedMin]) => ({
    at: dayjs(`${date}T${time}`).toISOString(),
    usedMin,
  }));
  return { date, samples };
}

/** Returns the data after a first Save of a 30-minute limit at 09:00 on 2027-01-06. */
export function createMonitoredData() {
  const context = createContext('2027-01-06T09:00');
  const selectedData = changeSelection(
    createInitialData(context.now),
    SAMPLE_SELECTION,
    context,
  );
  return reconcileData(changeLimit(selectedData, 30, context), [], context);
}

/** Returns the data after that limit was reached at 14:00. */
export function createPausedData() {
  return reconcileData(
    createMonitoredData(),
    [createUsage('2027-01-06', { '14:00': 30 })],
    createContext('2027-01-06T14:00'),
  );
}

export function formatLocalTime(time) {
  return dayjs(time).format('YYYY-MM-DD HH:mm');
}
