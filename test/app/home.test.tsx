import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTimers,
  pressButton,
  renderApp,
  renderPausedApp,
  runAndSettle,
  runInBackground,
  saveNewLimit,
  takeExtraTime,
} from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

describe('while Active', () => {
  it.each([
    [24, '6 minutes left. Resets at midnight.'],
    [25, 'Nearly used up: 5 minutes left'],
    [29, 'Nearly used up: 1 minute left'],
  ])('at %d minutes reads %j', async (usedMin, expectedText) => {
    await renderApp(createConfiguredPhone({ usedMin }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has no "Ask for time" button', async () => {
    await renderApp(createConfiguredPhone({ usedMin: 29 }));

    expect(screen.queryByText('Ask for time')).toBeNull();
  });

  it('says that a raised limit does not change how today is judged', async () => {
    await renderApp(createConfiguredPhone());

    await saveNewLimit(60);

    expect(
      screen.getByText(/today is still judged by 30 minutes/),
    ).toBeOnTheScreen();
  });

  it('warns when monitoring cannot be registered', async () => {
    await renderApp(createConfiguredPhone({ isRegistrationFailing: true }));

    expect(screen.getByText('Pausing may not be working')).toBeOnTheScreen();
  });

  it('shows the figure at once with Reduce Motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    await renderApp(createConfiguredPhone({ usedMin: 18 }));

    expect(screen.getByText('18')).toBeOnTheScreen();
  });
});

describe('during extra time', () => {
  async function renderExtraTime() {
    const phone = await renderPausedApp();
    await takeExtraTime(15);
    return phone;
  }

  it('has no "Ask for time" button', async () => {
    await renderExtraTime();

    expect(screen.queryByText('Ask for time')).toBeNull();
  });

  it('counts down the minutes', async () => {
    const phone = await renderExtraTime();

    await runAndSettle(() => phone.advanceClock(4));

    expect(
      screen.getByText('11 minutes left. Switch back to your app.'),
    ).toBeOnTheScreen();
  });

  it('"Pause again now" restores the shield', async () => {
    const phone = await renderExtraTime();

    await pressButton('Pause again now');

    expect(phone.state.isShielded).toBe(true);
  });

  it('follows a change to the 12-hour clock', async () => {
    const phone = await renderExtraTime();

    await runInBackground(phone, () =>
      phone.store.update({
        deviceInfo: { ...phone.state.deviceInfo, uses24HourClock: false },
      }),
    );

    expect(screen.getByText('Extra time until 1:45 PM')).toBeOnTheScreen();
  });

  it('follows a time zone change in the foreground', async () => {
    const phone = await renderExtraTime();

    globalThis.setTimeZone('Asia/Kolkata');
    await runAndSettle(() => phone.services.clock.timeChanges.emit());

    expect(screen.getByText('Extra time until 18:15')).toBeOnTheScreen();
  });
});

describe('the streak card', () => {
  it('marks the seven days of the week', async () => {
    await renderApp(
      createConfiguredPhone({
        now: '2027-01-08T12:00',
        pastUsedMin: [10, 30, null, 0],
      }),
    );

    expect(
      screen.getAllByRole('img').map(mark => mark.props['aria-label']),
    ).toEqual([
      'Monday: kept',
      'Tuesday: over',
      'Wednesday: no data',
      'Thursday: kept',
      'Friday: so far',
      'Saturday: still to come',
      'Sunday: still to come',
    ]);
  });

  it.each([
    [[], /^This is day one/],
    [[30], /^Today is a fresh start/],
  ])(
    'gives a streak of 0 after %j a next step',
    async (pastUsedMin, expectedText) => {
      await renderApp(createConfiguredPhone({ pastUsedMin }));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('idle while Active', () => {
  it('has no running timer or animation', async () => {
    await renderApp(createConfiguredPhone({ usedMin: 18 }));

    await advanceTimers(2000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('waits only for midnight', async () => {
    const phone = await renderApp(createConfiguredPhone());

    expect(
      [...phone.services.clock.timers].map(({ time }) =>
        time.format('DD HH:mm'),
      ),
    ).toEqual(['07 00:00']);
  });

  it('does not re-render for a sync with nothing new', async () => {
    const onRender = jest.fn();
    const phone = await renderApp(createConfiguredPhone({ usedMin: 18 }), {
      onRender,
    });
    await advanceTimers(2000);
    onRender.mockClear();

    await runInBackground(phone, () => phone.advanceClock(5));

    expect(onRender).not.toHaveBeenCalled();
  });
});
