import dayjs from 'dayjs';
import { changeLimit } from '../../src/domain/commands';
import { createInitialData } from '../../src/domain/initialData';
import { reconcileData } from '../../src/domain/reconcile';
import {
  createContext,
  createMonitoredData,
  createPausedData,
  createUsage,
  formatLocalTime,
} from '../support/domainData';

function listOutcomes({ dayRecords }) {
  return dayRecords.map(({ date, outcome }) => `${date} ${outcome}`);
}

function saveLimit(data, limitMin, usages, localTime) {
  const context = createContext(localTime);
  return reconcileData(
    changeLimit(reconcileData(data, usages, context), limitMin, context),
    usages,
    context,
  );
}

describe('day outcomes', () => {
  it('creates no record before the first limit is saved', () => {
    const data = createInitialData(dayjs('2027-01-06'));

    expect(
      reconcileData(
        data,
        [createUsage('2027-01-06')],
        createContext('2027-01-07'),
      ).dayRecords,
    ).toEqual([]);
  });

  it('judges each missed day from its usage file, and skips a day without one', () => {
    const usages = [
      createUsage('2027-01-06', { '20:00': 29 }),
      createUsage('2027-01-07', { '20:00': 30 }),
      createUsage('2027-01-09'),
    ];

    const data = reconcileData(
      createMonitoredData(),
      usages,
      createContext('2027-01-10T08:00'),
    );

    expect(listOutcomes(data)).toEqual([
      '2027-01-06 kept',
      '2027-01-07 over',
      '2027-01-09 kept',
      '2027-01-10 open',
    ]);
  });

  it('dates reachedLimitAt from the first threshold at or over the limit', () => {
    const usages = [
      createUsage('2027-01-06', { '10:00': 29, '11:00': 31, '12:00': 30 }),
    ];

    const data = reconcileData(
      createMonitoredData(),
      usages,
      createContext('2027-01-06T18:00'),
    );

    expect(formatLocalTime(data.dayRecords[0].reachedLimitAt)).toBe(
      '2027-01-06 11:00',
    );
  });

  it('clears reachedLimitAt when false thresholds are discarded', () => {
    const data = reconcileData(
      createPausedData(),
      [createUsage('2027-01-06', { '10:00': 4 })],
      createContext('2027-01-06T14:01'),
    );

    expect(data.dayRecords[0]).toMatchObject({
      usedMin: 4,
      reachedLimitAt: null,
    });
  });

  it('leaves a record alone when its usage file is missing', () => {
    const data = reconcileData(
      createPausedData(),
      [],
      createContext('2027-01-06T15:00'),
    );

    expect(data.dayRecords[0].usedMin).toBe(30);
  });

  it('gives no credit for a day on which the app was opened but nothing was monitored', () => {
    const context = createContext('2027-01-08T10:00');
    const openedData = reconcileData(createMonitoredData(), [], context);

    const data = reconcileData(
      openedData,
      [],
      createContext('2027-01-09T10:00'),
    );

    expect(listOutcomes(data)).toContain('2027-01-08 noData');
  });

  it('does not judge usage from before the last limit change whose record was reset', () => {
    const usages = [createUsage('2027-01-05', { '20:00': 45 })];

    const data = reconcileData(
      createMonitoredData(),
      usages,
      createContext('2027-01-06T10:00'),
    );

    expect(listOutcomes(data)).toEqual(['2027-01-06 open']);
  });
});

describe('limit changes', () => {
  it('judges a day by its lowest limit', () => {
    const raisedData = saveLimit(
      createMonitoredData(),
      60,
      [],
      '2027-01-06T10:00',
    );

    const data = reconcileData(
      raisedData,
      [createUsage('2027-01-06', { '20:00': 45 })],
      createContext('2027-01-07T08:00'),
    );

    expect(data.dayRecords[0]).toMatchObject({ limitMin: 30, outcome: 'over' });
  });

  it('starts the next day with the raised limit', () => {
    const raisedData = saveLimit(
      createMonitoredData(),
      60,
      [],
      '2027-01-06T10:00',
    );

    expect(
      reconcileData(raisedData, [], createContext('2027-01-07T08:00'))
        .dayRecords[1].limitMin,
    ).toBe(60);
  });

  it('reaches a lowered limit at the time of the change', () => {
    const usages = [createUsage('2027-01-06', { '10:00': 20 })];

    const data = saveLimit(
      createMonitoredData(),
      15,
      usages,
      '2027-01-06T16:00',
    );

    expect(formatLocalTime(data.dayRecords[0].reachedLimitAt)).toBe(
      '2027-01-06 16:00',
    );
  });

  it('remembers a raise that was undone', () => {
    const raisedData = saveLimit(
      createMonitoredData(),
      60,
      [],
      '2027-01-06T10:00',
    );

    expect(
      saveLimit(raisedData, 30, [], '2027-01-06T11:00').dayRecords[0]
        .limitRaised,
    ).toBe(true);
  });
});
