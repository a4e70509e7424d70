import dayjs from 'dayjs';
import { getBlockState } from '../../src/domain/blockState';
import {
  changeLimit,
  changeSelection,
  endUnlockWindow,
  revokeAccess,
  startUnlockWindow,
} from '../../src/domain/commands';
import { findSelectionProblem } from '../../src/domain/selection';
import {
  createContext,
  createMonitoredData,
  createPausedData,
  formatLocalTime,
} from '../support/domainData';

const context = createContext('2027-01-06T15:05');

function createExtraTimeData() {
  return startUnlockWindow(
    createPausedData(),
    15,
    createContext('2027-01-06T15:00'),
  );
}

describe('startUnlockWindow', () => {
  it('grants nothing while active', () => {
    expect(
      startUnlockWindow(createMonitoredData(), 15, context).unlockWindows,
    ).toEqual([]);
  });

  it('grants no second window during extra time', () => {
    expect(
      startUnlockWindow(createExtraTimeData(), 30, context).unlockWindows,
    ).toHaveLength(1);
  });

  it('marks a window cut at midnight as ended early', () => {
    const data = startUnlockWindow(
      createPausedData(),
      30,
      createContext('2027-01-06T23:50'),
    );

    expect(data.unlockWindows[0].endedEarly).toBe(true);
  });
});

describe('endUnlockWindow', () => {
  it('moves endsAt to now', () => {
    const data = endUnlockWindow(createExtraTimeData(), context);

    expect(formatLocalTime(data.unlockWindows[0].endsAt)).toBe(
      '2027-01-06 15:05',
    );
  });

  it('leaves a window that has already ended', () => {
    const data = endUnlockWindow(
      createExtraTimeData(),
      createContext('2027-01-06T15:15'),
    );

    expect(data.unlockWindows[0].endedEarly).toBe(false);
  });
});

describe('changeLimit', () => {
  it('does not end extra time', () => {
    expect(
      getBlockState(
        changeLimit(createExtraTimeData(), 5, context),
        context.now,
      ),
    ).toBe('extra');
  });

  it('logs nothing when the limit is the same', () => {
    const data = createMonitoredData();

    expect(changeLimit(data, 30, context)).toBe(data);
  });
});

describe('changeSelection', () => {
  it('does not lift a pause', () => {
    const selection = {
      selectionToken: 'other',
      appCount: 1,
      categoryCount: 0,
      webDomainCount: 0,
    };

    expect(
      getBlockState(
        changeSelection(createPausedData(), selection, context),
        context.now,
      ),
    ).toBe('paused');
  });
});

describe('revokeAccess', () => {
  it('ends the active window', () => {
    expect(
      revokeAccess(createExtraTimeData(), context).unlockWindows[0].endedEarly,
    ).toBe(true);
  });
});

describe('getBlockState', () => {
  it('is paused when the clock moves back to before the window', () => {
    expect(
      getBlockState(createExtraTimeData(), dayjs('2027-01-06T14:30')),
    ).toBe('paused');
  });
});

describe('findSelectionProblem', () => {
  it.each([
    [0, 0, 0, 'empty'],
    [50, 50, 50, null],
    [51, 0, 0, 'tooManyApps'],
    [1, 51, 0, 'tooManyCategories'],
    [1, 0, 51, 'tooManyWebDomains'],
  ])(
    'maps %d apps, %d categories and %d websites to %s',
    (appCount, categoryCount, webDomainCount, expectedProblem) => {
      expect(
        findSelectionProblem({ appCount, categoryCount, webDomainCount }),
      ).toBe(expectedProblem);
    },
  );
});
