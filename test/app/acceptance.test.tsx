import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Path } from 'react-native-svg';
import { createApiClient } from '../../src/services/api/createApiClient';
import {
  advanceTimers,
  answerSystemDialog,
  completeOnboarding,
  enterLimit,
  getButton,
  getLimitField,
  openPermission,
  openPickApps,
  pickApps,
  pressButton,
  renderApp,
  renderPausedApp,
  runAndSettle,
  runInBackground,
  saveAppsAndLimit,
  saveNewLimit,
  startHold,
  takeExtraTime,
  terminateApp,
} from '../support/renderApp';
import {
  createConfiguredPhone,
  createFreshPhone,
  MINUTES_PER_DAY,
  readStoredValue,
} from '../support/testPhone';

describe('1. fresh install, permission denied', () => {
  beforeEach(async () => {
    const phone = await renderApp(createFreshPhone());
    await openPermission();
    await pressButton('Allow');
    await answerSystemDialog(phone, false);
  });

  it('shows the denied message with an Open Settings button', () => {
    expect(screen.getByText(/cannot pause anything/)).toBeOnTheScreen();
    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  it('leads on to an empty Home', async () => {
    await pressButton('Continue without access');

    expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
  });
});

describe('2. approved permission', () => {
  it('refuses to save an empty selection', async () => {
    const phone = await renderApp(createFreshPhone());
    await openPickApps(phone);
    await pickApps(phone, {
      selectionToken: 'empty',
      appCount: 0,
      categoryCount: 0,
      webDomainCount: 0,
    });

    await pressButton('Save');

    expect(screen.getByText('Pick at least one app')).toBeOnTheScreen();
    expect(screen.queryByText('Set your daily limit')).toBeNull();
  });
});

describe('3. limit entry', () => {
  it.each([
    ['3', '5'],
    ['605', '600'],
  ])('clamps %s to %s', async (typedText, expectedText) => {
    await renderApp(createConfiguredPhone());
    await pressButton(/^Daily limit/);

    enterLimit(typedText);

    expect(getLimitField()).toHaveDisplayValue(expectedText);
  });
});

describe('4. limit reached', () => {
  async function reachFiveMinuteLimit() {
    const phone = await renderApp(
      createFreshPhone({ notificationPermission: 'granted' }),
    );
    await completeOnboarding(phone, 5);
    await runInBackground(phone, () => phone.addUsage(5));
    return phone;
  }

  it('shields the apps with the limit in the subtitle', async () => {
    const phone = await reachFiveMinuteLimit();

    expect(phone.state).toMatchObject({
      isShielded: true,
      policy: { shieldText: { subtitle: 'You used your 5 minutes today' } },
    });
  });

  it('shows Paused on Home', async () => {
    await reachFiveMinuteLimit();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('5. unlock window', () => {
  it('lifts the shield after a 3 s hold', async () => {
    const phone = await renderPausedApp();

    await takeExtraTime(15);

    expect(phone.state.isShielded).toBe(false);
  });

  it('returns to Home, which shows the end time', async () => {
    await renderPausedApp();

    await takeExtraTime(15);

    expect(screen.getByText('Extra time until 13:45')).toBeOnTheScreen();
  });

  it('restores the shield after 15 minutes with the app closed', async () => {
    const phone = await renderPausedApp();
    await takeExtraTime(15);
    terminateApp(phone);

    phone.advanceClock(15);

    expect(phone.state.isShielded).toBe(true);
  });
});

describe('6. deliberate hold', () => {
  it.each([2000, 2999])(
    'grants no window when released at %d ms',
    async durationMs => {
      const phone = await renderPausedApp();
      await pressButton('Ask for time');
      const releaseHold = await startHold();

      await advanceTimers(durationMs);
      await releaseHold();
      await advanceTimers(3000);

      expect(readStoredValue(phone, 'unlockWindows')).toEqual([]);
    },
  );
});

describe('7. midnight crossing', () => {
  it('ends a window taken at 23:50 at 00:00', async () => {
    await renderPausedApp({ now: '2027-01-06T23:50' });

    await takeExtraTime(30);

    expect(screen.getByText('Extra time until 00:00')).toBeOnTheScreen();
  });

  it('starts the new day Active', async () => {
    const phone = await renderPausedApp({ now: '2027-01-06T23:50' });
    await takeExtraTime(30);

    await runAndSettle(() => phone.advanceClock(10));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('8. kept days', () => {
  async function keepThreeDays() {
    const phone = await renderApp(createConfiguredPhone());
    await runInBackground(phone, () => phone.advanceClock(3 * MINUTES_PER_DAY));
    return phone;
  }

  it('shows a streak and a best of 3', async () => {
    await keepThreeDays();

    expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 3 days')).toBeOnTheScreen();
  });

  it('shows a streak of 0 and a best of 3 after a day with extra time', async () => {
    const phone = await keepThreeDays();
    await runInBackground(phone, () => phone.addUsage(30));
    await takeExtraTime(15);

    await runInBackground(phone, () => phone.advanceClock(MINUTES_PER_DAY));

    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 3 days')).toBeOnTheScreen();
  });
});

describe('9. raising the limit', () => {
  it('lifts the pause', async () => {
    const phone = await renderPausedApp();

    await saveNewLimit(60);

    expect(phone.state.isShielded).toBe(false);
  });

  it('still ends the day over', async () => {
    const phone = await renderPausedApp();
    await saveNewLimit(60);

    await runAndSettle(() => phone.advanceClock(MINUTES_PER_DAY));

    expect(readStoredValue(phone, 'dayRecords')[0].outcome).toBe('over');
  });
});

describe('10. report', () => {
  beforeEach(async () => {
    const phone = await renderApp(createConfiguredPhone());
    await runInBackground(phone, () => {
      phone.addUsage(12);
      phone.advanceClock(MINUTES_PER_DAY);
      phone.addUsage(7);
    });
  });

  it('draws two bars with the minutes of the two days', async () => {
    await pressButton('Report');

    expect(
      screen.UNSAFE_getByType(BarChart).props.data.map(bar => bar.value),
    ).toEqual([0, 0, 12, 7, 0, 0, 0]);
  });

  it('draws the limit line across the week', async () => {
    await pressButton('Report');

    const chart = screen.getByTestId('week-chart', {
      includeHiddenElements: true,
    });
    expect(chart.findByType(Path).props.d).toMatch(/^M0 14H.*V14H326$/);
  });

  it('shows the same total for today as Home', async () => {
    expect(screen.getByLabelText('Time used today')).toHaveAccessibilityValue({
      text: '7 of 30 minutes',
    });

    await pressButton('Report');

    expect(screen.getByLabelText('Today: 7 min')).toBeOnTheScreen();
  });
});

describe('11. airplane mode', () => {
  it('runs the whole flow after Permission with no error shown', async () => {
    const phone = createFreshPhone();
    const api = createApiClient({
      ...phone.state.deviceInfo,
      baseUrl: 'https://api.example',
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    });
    await renderApp(phone, { services: { api } });
    await openPickApps(phone);
    phone.store.update({ isAirplaneMode: true });

    for (const runStep of [
      () => saveAppsAndLimit(phone, 5),
      () => runInBackground(phone, () => phone.addUsage(5)),
      () => takeExtraTime(15),
      () => runInBackground(phone, () => phone.advanceClock(MINUTES_PER_DAY)),
      () => pressButton('Settings'),
      () => pressButton('Report'),
    ]) {
      await runStep();
      expect(screen.queryByText(/try again/i)).toBeNull();
    }

    expect(getButton('Wednesday, 5 of 5 minutes, over')).toBeOnTheScreen();
  });
});

describe('12. erase all data', () => {
  async function eraseWhilePaused() {
    const phone = await renderPausedApp();
    await pressButton('Settings');
    await pressButton('Erase all data');
    await pressButton('Erase');
    return phone;
  }

  it('removes the shield', async () => {
    expect((await eraseWhilePaused()).state.isShielded).toBe(false);
  });

  it('returns to Welcome', async () => {
    await eraseWhilePaused();

    expect(
      screen.getByText('One daily limit for your AI chat apps'),
    ).toBeOnTheScreen();
  });

  it('leaves no records', async () => {
    const { storage, usageFiles } = (await eraseWhilePaused()).state;

    expect({ storage, usageFiles }).toEqual({ storage: {}, usageFiles: {} });
  });
});
