import { startUnlockWindow } from '../../src/domain/commands';
import { appendEvents, groupEntriesByDay } from '../../src/domain/eventLog';
import { reconcileData } from '../../src/domain/reconcile';
import {
  createContext,
  createMonitoredData,
  createPausedData,
  createUsage,
  formatLocalTime,
} from '../support/domainData';

function listNewEntries(previousData, data) {
  return data.eventLog
    .slice(previousData.eventLog.length)
    .map(({ at, type }) => `${formatLocalTime(at)} ${type}`);
}

describe('derived events', () => {
  it('logs a pause that began and ended while the app was closed at its true times', () => {
    const previousData = createMonitoredData();

    const data = reconcileData(
      previousData,
      [createUsage('2027-01-06', { '14:00': 30 })],
      createContext('2027-01-07T08:00'),
    );

    expect(listNewEntries(previousData, data)).toEqual([
      '2027-01-06 14:00 limitReached',
      '2027-01-06 14:00 shieldOn',
      '2027-01-07 00:00 dayReset',
      '2027-01-07 00:00 shieldOff',
    ]);
  });

  it('logs the end of a window at endsAt', () => {
    const usages = [createUsage('2027-01-06', { '14:00': 30 })];
    const context = createContext('2027-01-06T15:00');
    const previousData = reconcileData(
      startUnlockWindow(createPausedData(), 15, context),
      usages,
      context,
    );

    const data = reconcileData(
      previousData,
      usages,
      createContext('2027-01-06T18:00'),
    );

    expect(listNewEntries(previousData, data)).toEqual([
      '2027-01-06 15:15 unlockEnd',
      '2027-01-06 15:15 shieldOn',
    ]);
  });

  it('ends a pause at midnight even when its usage file is missing', () => {
    const previousData = createPausedData();

    const data = reconcileData(
      previousData,
      [],
      createContext('2027-01-07T08:00'),
    );

    expect(listNewEntries(previousData, data)).toContain(
      '2027-01-07 00:00 shieldOff',
    );
  });

  it('logs no dayReset for the day of set-up', () => {
    expect(createMonitoredData().eventLog.map(({ type }) => type)).toEqual([
      'selectionChanged',
      'limitChanged',
    ]);
  });

  it('removes a limitReached entry that a false threshold caused', () => {
    const data = reconcileData(
      createPausedData(),
      [createUsage('2027-01-06')],
      createContext('2027-01-06T14:01'),
    );

    expect(data.eventLog.map(({ type }) => type)).not.toContain('limitReached');
  });
});

describe('appendEvents', () => {
  it('keeps the newest 1,000 entries', () => {
    const fullLog = Array.from({ length: 1000 }, (_, index) => ({
      id: `old-${index}`,
    }));

    const eventLog = appendEvents(fullLog, [{ type: 'dayReset' }], () => 'new');

    expect([eventLog.length, eventLog[0].id, eventLog[999].id]).toEqual([
      1000,
      'old-1',
      'new',
    ]);
  });
});

describe('groupEntriesByDay', () => {
  const eventLog = [
    { id: 'a', at: '2027-01-05T22:59:00.000Z' },
    { id: 'b', at: '2027-01-05T23:00:00.000Z' },
    { id: 'c', at: '2027-01-05T23:00:00.000Z' },
  ];

  it('groups by local date, newest first', () => {
    const days = groupEntriesByDay(eventLog, '2027-01-06');

    expect(
      days.map(({ date, entries }) => [date, entries.map(({ id }) => id)]),
    ).toEqual([
      ['2027-01-06', ['c', 'b']],
      ['2027-01-05', ['a']],
    ]);
  });

  it('leaves out dates after today', () => {
    expect(
      groupEntriesByDay(eventLog, '2027-01-05').map(({ date }) => date),
    ).toEqual(['2027-01-05']);
  });
});
