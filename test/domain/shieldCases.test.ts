import dayjs from 'dayjs';
import { isShielded } from '../../src/domain/blockState';
import { toDateKey } from '../../src/domain/calendar';
import { startUnlockWindow } from '../../src/domain/commands';
import { buildShieldPolicy } from '../../src/domain/shieldPolicy';
import { getUsedMin } from '../../src/domain/usage';
import policyFixture from '../fixtures/format-v1/app-group/policy.json';
import shieldCases from '../fixtures/shield-cases.json';
import { createContext, createPausedData } from '../support/domainData';

describe('the cases shared with Swift', () => {
  it.each(shieldCases)(
    'isShielded: $name',
    ({ timeZone, now, policy, usage, expectedIsShielded }) => {
      globalThis.setTimeZone(timeZone);
      const samples =
        usage.find(({ date }) => date === toDateKey(now))?.samples ?? [];

      expect(isShielded(policy, getUsedMin(samples), dayjs(now))).toBe(
        expectedIsShielded,
      );
    },
  );

  it('builds the policy that Swift decodes', () => {
    const context = createContext('2027-01-09T13:00:00.250Z');
    const pausedData = createPausedData();
    const data = startUnlockWindow(
      {
        ...pausedData,
        settings: {
          ...pausedData.settings,
          selectionToken: 'b3BhcXVlLXNlbGVjdGlvbg==',
        },
        dayRecords: [{ ...pausedData.dayRecords[0], date: '2027-01-09' }],
      },
      15,
      context,
    );

    expect(buildShieldPolicy(data, 'granted', context.now)).toEqual(
      policyFixture,
    );
  });
});
