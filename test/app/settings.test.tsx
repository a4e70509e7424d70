import { fireEvent, screen } from '@testing-library/react-native';
import {
  getButton,
  pressButton,
  renderApp,
  runAndSettle,
  runInBackground,
  saveNewLimit,
  terminateApp,
} from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

async function openSettings(phoneOptions) {
  const phone = await renderApp(createConfiguredPhone(phoneOptions));
  await pressButton('Settings');
  return phone;
}

describe('Notifications', () => {
  it('follows a change made in the Settings app', async () => {
    const phone = await openSettings();

    await runInBackground(phone, () =>
      phone.store.update({ notificationPermission: 'denied' }),
    );

    expect(getButton('Notifications, Off')).toBeOnTheScreen();
  });

  it('opens the Settings app once refused', async () => {
    const phone = await openSettings({ notificationPermission: 'denied' });

    await pressButton('Notifications, Off');

    expect(phone.state.openedUrl).toBe('app-settings:');
  });
});

describe('Appearance', () => {
  async function chooseDark() {
    const phone = await openSettings();
    await pressButton('Appearance, System');
    await runAndSettle(() =>
      fireEvent.press(screen.getByRole('radio', { name: 'Dark' })),
    );
    return phone;
  }

  it('reaches native views', async () => {
    expect((await chooseDark()).state.appAppearance).toBe('dark');
  });

  it('applies to the next launch', async () => {
    const phone = await chooseDark();

    terminateApp(phone);
    await renderApp(phone);

    expect(screen.getByText('Today')).toHaveStyle({ color: '#F9FAFB' });
  });
});

describe('History', () => {
  it('describes a limit change in plain words', async () => {
    await renderApp(createConfiguredPhone());
    await saveNewLimit(95);
    await pressButton('Settings');

    await pressButton('History');

    expect(
      screen.getByText('Raised from 30 min to 1 h 35 min'),
    ).toBeOnTheScreen();
  });

  it('renders only the first rows of a long log', async () => {
    await openSettings({ pastUsedMin: Array(100).fill(10) });

    await pressButton('History');

    expect(screen.getAllByText('New day started').length).toBeLessThan(20);
  });
});

describe('Not pausing?', () => {
  it('restarts monitoring that iOS lost', async () => {
    const phone = await openSettings();
    phone.store.update({ isMonitoring: false });
    await pressButton('Not pausing?');

    await pressButton('Restart');

    expect(screen.getByText('Running')).toBeOnTheScreen();
  });

  it('shows a revocation that happens while it is open', async () => {
    const phone = await openSettings();
    await pressButton('Not pausing?');

    await runAndSettle(() => phone.revokeAuthorization());

    expect(
      screen.getAllByText(/^(Not allowed|None picked|Stopped)$/),
    ).toHaveLength(3);
  });
});

describe('About', () => {
  it.each([/not affiliated/, /not a parental control/])(
    'has the disclaimer %s',
    async expectedText => {
      await openSettings();

      await pressButton('About, 1.0.0');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('Erase all data', () => {
  it('erases once on a double tap', async () => {
    const phone = await openSettings();
    const eraseData = jest.spyOn(phone.services.screenTime, 'eraseData');
    await pressButton('Erase all data');
    const button = getButton('Erase');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(eraseData).toHaveBeenCalledTimes(1);
  });

  it('cannot be cancelled once it runs', async () => {
    const phone = await openSettings();
    jest
      .spyOn(phone.services.screenTime, 'eraseData')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Erase all data');
    await pressButton('Erase');

    await pressButton('Cancel');

    expect(screen.getByText('Erase all data?')).toBeOnTheScreen();
  });

  it('erases nothing when cancelled', async () => {
    const phone = await openSettings({ usedMin: 30 });
    const { storage } = phone.state;
    await pressButton('Erase all data');

    await pressButton('Cancel');

    expect(phone.state).toMatchObject({ storage, isShielded: true });
  });
});
