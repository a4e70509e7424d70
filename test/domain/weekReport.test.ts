import { buildWeekReport } from '../../src/domain/weekReport';
import {
  buildLimitPath,
  listDailyLimits,
} from '../../src/screens/Report/chartGeometry';
import { createDayRecord } from '../support/domainData';

const report = buildWeekReport(
  [
    createDayRecord('2027-01-03', { usedMin: 25 }),
    createDayRecord('2027-01-04', { usedMin: 21, limitMin: 60 }),
    createDayRecord('2027-01-06', { usedMin: 0 }),
    createDayRecord('2027-01-07', {
      usedMin: 30,
      reachedLimitAt: '2027-01-07T09:00:00.000Z',
      outcome: 'open',
    }),
  ],
  '2027-01-04',
  '2027-01-07',
);

describe('buildWeekReport', () => {
  it('gives each day a status, and calls today over once that is certain', () => {
    expect(report.days.map(({ status }) => status)).toEqual([
      'kept',
      'noData',
      'kept',
      'over',
      'upcoming',
      'upcoming',
      'upcoming',
    ]);
  });

  it('includes today in the total', () => {
    expect(report.totalMin).toBe(51);
  });

  it('averages the completed days with data, rounding down', () => {
    expect(report.averageMin).toBe(10);
  });

  it('averages the previous week', () => {
    expect(report.previousAverageMin).toBe(25);
  });
});

describe('the limit line', () => {
  it('repeats the previous limit on a day without a record', () => {
    expect(listDailyLimits(report.days)).toEqual([60, 60, 30, 30, 30, 30, 30]);
  });

  it('steps between days with different limits', () => {
    expect(buildLimitPath([60, 30], 60, 40)).toBe('M0 14H40V80H80');
  });
});
