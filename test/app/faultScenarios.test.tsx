/** The faults of iOS that the app must handle. The Swift tests cover those that the extensions own. */
import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  completeOnboarding,
  pressButton,
  renderApp,
  renderPausedApp,
  runAndSettle,
  runInBackground,
  startHold,
  takeExtraTime,
} from '../support/renderApp';
import {
  countLogEntries,
  createConfiguredPhone,
  createFreshPhone,
  MINUTES_PER_DAY,
  readStoredValue,
  runWithLostCallbacks,
} from '../support/testPhone';

describe('the end callback of a window is lost while the app is open', () => {
  async function loseEndCallback() {
    const phone = await renderPausedApp();
    await takeExtraTime(15);
    await runAndSettle(() =>
      runWithLostCallbacks(phone, () => phone.advanceClock(15)),
    );
    return phone;
  }

  it('pauses on time', async () => {
    const phone = await loseEndCallback();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(phone.state.isShielded).toBe(true);
  });

  it('logs one unlockEnd although the callback arrives late', async () => {
    const phone = await loseEndCallback();

    await runAndSettle(() =>
      phone.extensions.runMonitorCallback('intervalEnded'),
    );

    expect(countLogEntries(phone, 'unlockEnd')).toBe(1);
  });
});

describe('iOS loses the shield and the activities while paused', () => {
  async function loseShield() {
    const phone = await renderPausedApp();
    await runInBackground(phone, () =>
      phone.store.update({ isShielded: false, isMonitoring: false }),
    );
    return phone;
  }

  it('restores both on foreground', async () => {
    expect((await loseShield()).state).toMatchObject({
      isShielded: true,
      isMonitoring: true,
    });
  });

  it('logs no second limitReached', async () => {
    expect(countLogEntries(await loseShield(), 'limitReached')).toBe(1);
  });
});

describe('the daily end callback arrives at 23:59:59 during a window', () => {
  it('does not pause in the last second', async () => {
    const phone = await renderApp(
      createConfiguredPhone({ now: '2027-01-06T23:50', usedMin: 30 }),
    );
    await takeExtraTime(30);

    await runAndSettle(() => phone.setClock('2027-01-06T23:59:59'));

    expect(screen.getByText('Extra time until 00:00')).toBeOnTheScreen();
  });
});

describe('erase during a window', () => {
  it('leaves nothing for late callbacks to restore', async () => {
    const phone = await renderPausedApp();
    await takeExtraTime(15);
    await pressButton('Settings');
    await pressButton('Erase all data');
    await pressButton('Erase');

    await runAndSettle(() => {
      phone.addUsage(20);
      phone.extensions.emitEvent('intervalEnded');
    });

    const { isShielded, isMonitoring, usageFiles, storage, notifications } =
      phone.state;
    expect({
      isShielded,
      isMonitoring,
      usageFiles,
      storage,
      notifications,
    }).toEqual({
      isShielded: false,
      isMonitoring: false,
      usageFiles: {},
      storage: {},
      notifications: [],
    });
  });
});

describe('startMonitoring throws during a grant', () => {
  async function failGrant() {
    const phone = await renderPausedApp();
    phone.store.update({ isRegistrationFailing: true });
    await takeExtraTime(15);
    return phone;
  }

  it('keeps the shield', async () => {
    expect((await failGrant()).state.isShielded).toBe(true);
  });

  it('records no window', async () => {
    expect(readStoredValue(await failGrant(), 'unlockWindows')).toEqual([]);
  });

  it('names the cause', async () => {
    await failGrant();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Screen Time did not accept this/,
    );
  });

  it('lets the user retry', async () => {
    const phone = await failGrant();
    phone.store.update({ isRegistrationFailing: false });

    await startHold();
    await advanceTimers(3000);

    expect(screen.getByText('Extra time until 13:45')).toBeOnTheScreen();
  });
});

describe('false thresholds are imported, then discarded', () => {
  it('keeps the streak intact', async () => {
    const phone = await renderApp(
      createConfiguredPhone({ pastUsedMin: [10], usedMin: 400 }),
    );

    await runInBackground(phone, () => {
      phone.store.update({
        trueUsageMin: {},
        usageFiles: { '2027-01-06': [] },
      });
      phone.advanceClock(MINUTES_PER_DAY);
    });

    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });
});

describe('thresholds 30, 10, 30 and 25 arrive, then 35 during a window', () => {
  async function deliverThresholds() {
    const samples = [30, 10, 30, 25].map(usedMin => ({
      at: '2027-01-06T12:00:00.000Z',
      usedMin,
    }));
    const phone = await renderApp(
      createConfiguredPhone({
        usedMin: 30,
        usageFiles: { '2027-01-06': samples },
      }),
    );
    await takeExtraTime(15);
    await runAndSettle(() => phone.addUsage(5));
    return phone;
  }

  it('shows 35 minutes', async () => {
    await deliverThresholds();

    expect(screen.getByLabelText('Time used today')).toHaveAccessibilityValue({
      text: '35 of 30 minutes',
    });
  });

  it('logs one limitReached', async () => {
    expect(countLogEntries(await deliverThresholds(), 'limitReached')).toBe(1);
  });
});

describe.each([
  ['1 category', { categoryCount: 1, webDomainCount: 0 }],
  ['1 website', { categoryCount: 0, webDomainCount: 1 }],
])('a selection of %s and no apps', (expectedText, counts) => {
  it('is saved, counted and shielded', async () => {
    const phone = await renderApp(createFreshPhone());
    await completeOnboarding(phone, 5, {
      selectionToken: 'token',
      appCount: 0,
      ...counts,
    });

    await runAndSettle(() => phone.addUsage(5));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(phone.state.isShielded).toBe(true);
  });
});
