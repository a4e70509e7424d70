import { changeLimit, startUnlockWindow } from '../../src/domain/commands';
import {
  buildLimitWarning,
  buildWindowWarning,
} from '../../src/domain/warnings';
import {
  createContext,
  createPausedData,
  formatLocalTime,
} from '../support/domainData';

describe('buildLimitWarning', () => {
  it.each([
    [5, 4, '1 minute left today'],
    [10, 9, '1 minute left today'],
    [15, 10, '5 minutes left today'],
    [600, 595, '5 minutes left today'],
  ])(
    'warns for a limit of %d at minute %d',
    (dailyLimitMin, thresholdMin, title) => {
      expect(
        buildLimitWarning({ warningsEnabled: true, dailyLimitMin }),
      ).toMatchObject({ thresholdMin, title });
    },
  );
});

describe('buildWindowWarning', () => {
  function buildWarningAt(localTime) {
    const context = createContext(localTime);
    return buildWindowWarning(
      startUnlockWindow(createPausedData(), 15, context),
      context.now,
    );
  }

  it('fires 2 minutes before the window ends', () => {
    expect(formatLocalTime(buildWarningAt('2027-01-06T15:00').fireAt)).toBe(
      '2027-01-06 15:13',
    );
  });

  it('is null when a raised limit cannot be reached within the window', () => {
    const context = createContext('2027-01-06T15:00');
    const data = changeLimit(
      startUnlockWindow(createPausedData(), 15, context),
      50,
      context,
    );

    expect(buildWindowWarning(data, context.now)).toBeNull();
  });

  it('is null for a window that lasts until midnight', () => {
    expect(buildWarningAt('2027-01-06T23:50')).toBeNull();
  });
});
