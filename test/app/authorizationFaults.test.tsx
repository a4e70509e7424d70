import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  answerSystemDialog,
  openPermission,
  pressButton,
  renderApp,
  runAndSettle,
  runInBackground,
  saveAppsAndLimit,
} from '../support/renderApp';
import { createConfiguredPhone, createFreshPhone } from '../support/testPhone';

describe('restored from a backup without authorization', () => {
  function renderRestoredApp() {
    return renderApp(
      createConfiguredPhone({
        pastUsedMin: [10, 10],
        authorizationStatus: 'notDetermined',
      }),
    );
  }

  it('shows the banner', async () => {
    await renderRestoredApp();

    expect(screen.getByText('Screen time access is off')).toBeOnTheScreen();
  });

  it('keeps the history through a new authorization and selection', async () => {
    const phone = await renderRestoredApp();

    await pressButton('Allow access');
    await pressButton('Allow');
    await answerSystemDialog(phone, true);
    await saveAppsAndLimit(phone, 30);

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  });
});

describe.each([
  ['hangs', () => new Promise(() => {})],
  ['throws', () => Promise.reject(new Error('Helper process crashed'))],
])('the authorization request %s', (_name, requestAuthorization) => {
  async function failRequest() {
    const phone = await renderApp(createFreshPhone());
    jest
      .spyOn(phone.services.screenTime, 'requestAuthorization')
      .mockImplementationOnce(requestAuthorization);
    await openPermission();
    await pressButton('Allow');
    await advanceTimers(20_000);
    return phone;
  }

  it('"Try again" works', async () => {
    const phone = await failRequest();

    await pressButton('Try again');
    await answerSystemDialog(phone, true);

    expect(screen.getByText('Pick your apps')).toBeOnTheScreen();
  });

  it('read-only Home is reachable', async () => {
    await failRequest();

    await pressButton('Continue without access');

    expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
  });
});

describe('the authorization status', () => {
  it('shows the banner on foreground after a revocation in the background', async () => {
    const phone = await renderApp(createConfiguredPhone());

    await runInBackground(phone, () => phone.revokeAuthorization());

    expect(screen.getByText('Screen time access is off')).toBeOnTheScreen();
  });

  it('shows the banner although storage is full', async () => {
    const phone = await renderApp(createConfiguredPhone());
    phone.store.update({ isStorageFull: true });

    await runInBackground(phone, () => phone.revokeAuthorization());

    expect(screen.getByText('Screen time access is off')).toBeOnTheScreen();
  });

  it('closes Pick Apps on revocation, so that a void token cannot be saved', async () => {
    const phone = await renderApp(createConfiguredPhone());
    await pressButton(/^Change apps/);

    await runInBackground(phone, () => phone.revokeAuthorization());

    expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
  });

  it('clears the policy on authRevoked', async () => {
    const phone = await renderApp(createConfiguredPhone());

    await runAndSettle(() => phone.revokeAuthorization());

    expect(phone.state.policy).toBeNull();
  });

  it.each([
    ['is notDetermined', () => Promise.resolve('notDetermined')],
    ['cannot be read', () => Promise.reject(new Error('Network error'))],
    ['is still settling', () => new Promise(() => {})],
  ])(
    'changes nothing on a healthy launch when it %s',
    async (_name, getAuthorizationStatus) => {
      const phone = createConfiguredPhone();
      jest
        .spyOn(phone.services.screenTime, 'getAuthorizationStatus')
        .mockImplementation(getAuthorizationStatus);

      await renderApp(phone);

      expect(screen.getByText('Active')).toBeOnTheScreen();
    },
  );
});
