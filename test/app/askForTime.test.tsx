import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  getButton,
  openPermission,
  pressButton,
  renderApp,
  renderPausedApp,
  runAndSettle,
  runInBackground,
  startHold,
  takeExtraTime,
  terminateApp,
} from '../support/renderApp';
import {
  createFreshPhone,
  MINUTES_PER_DAY,
  readStoredValue,
} from '../support/testPhone';

async function openAskForTime(phoneOptions) {
  const phone = await renderPausedApp(phoneOptions);
  await pressButton('Ask for time');
  return phone;
}

function countOpenSheets() {
  return screen.queryAllByLabelText('Hold to unlock', {
    includeHiddenElements: true,
  }).length;
}

describe('a request from the pause screen', () => {
  it('opens the sheet once when both the press and the pending request arrive', async () => {
    const phone = await renderPausedApp();
    phone.backgroundApp();
    phone.extensions.pressAskForTime();

    await runAndSettle(() => phone.pressNotification('unlock-request'));

    expect(countOpenSheets()).toBe(1);
  });

  it('opens the sheet from a cold launch when notifications are refused', async () => {
    const phone = await renderPausedApp({ notificationPermission: 'denied' });
    terminateApp(phone);
    phone.extensions.pressAskForTime();

    await renderApp(phone);

    expect(countOpenSheets()).toBe(1);
  });

  it('opens the sheet from a notification pressed after the request expired', async () => {
    const phone = await renderPausedApp();
    phone.backgroundApp();
    phone.extensions.pressAskForTime();
    phone.advanceClock(10);

    await runAndSettle(() => phone.pressNotification('unlock-request'));

    expect(countOpenSheets()).toBe(1);
  });

  it('expires after 2 minutes', async () => {
    const phone = await renderPausedApp();

    await runInBackground(phone, () => {
      phone.extensions.pressAskForTime();
      phone.advanceClock(2);
    });

    expect(countOpenSheets()).toBe(0);
  });

  it('is ignored after the pause has ended', async () => {
    const phone = await renderPausedApp();
    phone.backgroundApp();
    phone.advanceClock(MINUTES_PER_DAY);

    await runAndSettle(() => phone.pressNotification('unlock-request'));

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('is ignored during onboarding', async () => {
    const phone = await renderApp(createFreshPhone());
    await openPermission();

    await runAndSettle(() => phone.pressNotification('unlock-request'));

    expect(getButton('Allow')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  it('keeps each end time true as minutes pass', async () => {
    const phone = await openAskForTime({ now: '2027-01-06T23:29' });

    await runAndSettle(() => phone.advanceClock(2));

    expect(
      screen.getAllByText(/^until/).map(text => text.props.children),
    ).toEqual(['until 23:46', 'until 00:00']);
  });

  it('closes when midnight ends the pause', async () => {
    const phone = await openAskForTime({ now: '2027-01-06T23:59' });

    await runAndSettle(() => phone.advanceClock(1));

    expect(countOpenSheets()).toBe(0);
  });

  it('closes once on a double tap of "Not now"', async () => {
    await openAskForTime();
    const button = getButton('Not now');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('the hold', () => {
  it('plays a tick at the start and a strong impact at the end', async () => {
    const phone = await renderPausedApp();

    await takeExtraTime(15);

    expect(phone.services.haptics.playedHaptics).toEqual([
      'tick',
      'strongImpact',
    ]);
  });

  it('does not add up two short holds', async () => {
    const phone = await openAskForTime();
    const releaseHold = await startHold();
    await advanceTimers(2000);
    await releaseHold();

    await startHold();
    await advanceTimers(2000);

    expect(phone.state.isShielded).toBe(true);
  });

  it('grants one window for two holds at once', async () => {
    const phone = await openAskForTime();

    await startHold();
    await startHold();
    await advanceTimers(6000);

    expect(readStoredValue(phone, 'unlockWindows')).toHaveLength(1);
  });

  it('is cancelled when the app leaves the foreground', async () => {
    const phone = await openAskForTime();
    await startHold();
    await advanceTimers(2000);

    await runAndSettle(() => phone.backgroundApp());
    await advanceTimers(3000);

    expect(phone.state.isShielded).toBe(true);
  });
});

describe('the accessibility action', () => {
  function activateHoldButton() {
    return runAndSettle(() =>
      fireEvent(getButton('Hold to unlock'), 'accessibilityTap'),
    );
  }

  it('asks for confirmation only after 3 s', async () => {
    await openAskForTime();
    await activateHoldButton();

    await advanceTimers(2999);
    expect(screen.queryByText('Unlock for 15 minutes?')).toBeNull();

    await advanceTimers(1);
    expect(screen.getByText('Unlock for 15 minutes?')).toBeOnTheScreen();
  });

  it('is cancelled by a second activation', async () => {
    await openAskForTime();
    await activateHoldButton();

    await activateHoldButton();
    await advanceTimers(3000);

    expect(screen.queryByText('Unlock for 15 minutes?')).toBeNull();
  });

  it.each([
    ['Unlock', false],
    ['Cancel', true],
  ])(
    'answered with %s leaves isShielded %s',
    async (buttonName, expectedIsShielded) => {
      const phone = await openAskForTime();
      await activateHoldButton();
      await advanceTimers(3000);

      await pressButton(buttonName);

      expect(phone.state.isShielded).toBe(expectedIsShielded);
    },
  );
});
