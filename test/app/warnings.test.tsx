import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  renderPausedApp,
  runAndSettle,
  takeExtraTime,
  terminateApp,
} from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

function listNotificationsAfterUsage(phone, minutes) {
  terminateApp(phone);
  phone.addUsage(minutes);
  return phone.state.notifications.map(({ title }) => title);
}

async function disableWarnings() {
  await pressButton('Settings');
  await runAndSettle(() =>
    fireEvent.press(screen.getByRole('switch', { checked: true })),
  );
}

it('warns 5 minutes before the limit by default', async () => {
  const phone = await renderApp(createConfiguredPhone());

  expect(listNotificationsAfterUsage(phone, 25)).toEqual([
    '5 minutes left today',
  ]);
});

it('does not warn before the limit when the switch is off', async () => {
  const phone = await renderApp(createConfiguredPhone());

  await disableWarnings();

  expect(listNotificationsAfterUsage(phone, 25)).toEqual([]);
});

it('warns 2 minutes before extra time ends', async () => {
  const phone = await renderPausedApp();

  await takeExtraTime(15);

  expect(listNotificationsAfterUsage(phone, 13)).toEqual([
    'Extra time ends in 2 minutes',
  ]);
});

it.each([
  ['an early end', () => pressButton('Pause again now')],
  ['revocation', phone => runAndSettle(() => phone.revokeAuthorization())],
  ['the switch', disableWarnings],
])(
  '%s cancels the warning before extra time ends',
  async (_name, cancelWarning) => {
    const phone = await renderPausedApp();
    await takeExtraTime(15);

    await cancelWarning(phone);

    expect(listNotificationsAfterUsage(phone, 13)).toEqual([]);
  },
);
