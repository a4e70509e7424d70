import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_SELECTION } from '../../dev/fakes/sampleHistory';
import {
  answerSystemDialog,
  completeOnboarding,
  getButton,
  openPermission,
  openPickApps,
  pickApps,
  pressButton,
  renderApp,
  runAndSettle,
  runInBackground,
  terminateApp,
} from '../support/renderApp';
import {
  countLogEntries,
  createConfiguredPhone,
  createFreshPhone,
  readStoredValue,
} from '../support/testPhone';

describe('Permission', () => {
  it.each([
    ['networkError', /needs a network/],
    ['noPasscode', /Set a passcode first/],
    ['restricted', /Access is restricted/],
    ['invalidAccount', /Sign in to iCloud/],
    ['conflict', /Another app manages/],
  ])('names the cause of %s', async (authorizationError, expectedText) => {
    await renderApp(createFreshPhone({ authorizationError }));
    await openPermission();

    await pressButton('Allow');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('moves on when access is turned on in the Settings app', async () => {
    const phone = await renderApp(createFreshPhone());
    await openPermission();
    await pressButton('Allow');
    await answerSystemDialog(phone, false);

    await runInBackground(phone, () =>
      phone.store.update({ authorizationStatus: 'approved' }),
    );

    expect(screen.getByText('Pick your apps')).toBeOnTheScreen();
  });

  it('ends Welcome for good once it is answered', async () => {
    const phone = await renderApp(createFreshPhone());
    await openPickApps(phone);

    terminateApp(phone);
    await renderApp(phone);

    expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
  });
});

describe('Pick Apps', () => {
  async function openChangeApps() {
    const phone = await renderApp(createConfiguredPhone());
    await pressButton(/^Change apps/);
    return phone;
  }

  it('keeps the selection when the picker is cancelled', async () => {
    await pickApps(await openChangeApps(), null);

    expect(screen.getByText('3 apps, 0 categories selected')).toBeOnTheScreen();
  });

  it('refuses more than 50 apps', async () => {
    await pickApps(await openChangeApps(), {
      ...SAMPLE_SELECTION,
      selectionToken: 'many',
      appCount: 51,
    });

    await pressButton('Save');

    expect(screen.getByText('Pick at most 50 apps')).toBeOnTheScreen();
  });

  it('reopens the picker with a refused selection still ticked', async () => {
    const phone = await openChangeApps();
    await pickApps(phone, {
      ...SAMPLE_SELECTION,
      selectionToken: 'many',
      appCount: 51,
    });

    await pressButton('Choose apps');

    expect(phone.state.systemDialog.request.selectionToken).toBe('many');
  });

  it('applies a changed selection on Save', async () => {
    const phone = await openChangeApps();
    await pickApps(phone, { ...SAMPLE_SELECTION, selectionToken: 'other' });

    await pressButton('Save');

    expect(phone.state.policy.selectionToken).toBe('other');
  });
});

describe('the first Save', () => {
  it('does not judge day one by the default limit', async () => {
    const phone = await renderApp(createFreshPhone());

    await completeOnboarding(phone, 90);

    expect(readStoredValue(phone, 'dayRecords')).toMatchObject([
      { limitMin: 90, limitRaised: false },
    ]);
  });

  it('acts once on a double tap', async () => {
    const phone = await renderApp(createFreshPhone());
    await openPickApps(phone);
    await pickApps(phone);
    await pressButton('Save');
    const button = getButton('Save');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(countLogEntries(phone, 'limitChanged')).toBe(1);
  });
});

describe('the notification prompt', () => {
  it.each([
    [true, 'You used your 30 minutes today'],
    [false, 'You used your 30 minutes today\nOpen the app to ask for time'],
  ])(
    'answered with %s gives the subtitle %j',
    async (isAllowed, expectedSubtitle) => {
      const phone = await renderApp(createFreshPhone());
      await completeOnboarding(phone, 30);

      await pressButton('Turn on');
      await answerSystemDialog(phone, isAllowed);

      expect(phone.state.policy.shieldText.subtitle).toBe(expectedSubtitle);
    },
  );

  it('reads as refused on the shield until it is answered', async () => {
    const phone = await renderApp(
      createConfiguredPhone({ notificationPermission: 'notDetermined' }),
    );

    expect(phone.state.policy.shieldText.subtitle).toContain(
      'Open the app to ask for time',
    );
  });

  it('stays dismissed after "Later"', async () => {
    const phone = await renderApp(
      createConfiguredPhone({ notificationPermission: 'notDetermined' }),
    );
    await pressButton('Later');

    terminateApp(phone);
    await renderApp(phone);

    expect(screen.queryByText('Get a warning first')).toBeNull();
  });
});
