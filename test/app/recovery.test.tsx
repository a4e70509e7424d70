import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import {
  createConfiguredPhone,
  readStoredValue,
  writeRawValue,
} from '../support/testPhone';

function renderWithEventLog(json) {
  const phone = createConfiguredPhone({ pastUsedMin: [10, 10] });
  writeRawValue(phone, 'eventLog', json);
  return renderApp(phone);
}

it('shows no screen until storage has been read', async () => {
  const phone = createConfiguredPhone();
  jest
    .spyOn(phone.services.storage, 'getItem')
    .mockReturnValue(new Promise(() => {}));

  await renderApp(phone);

  expect(screen.queryAllByText(/./)).toEqual([]);
});

it.each([
  ['{"schemaVersion":1,"val', /is damaged/],
  ['{"schemaVersion":2}', /Saved by a newer version/],
])('names the cause for the stored value %j', async (json, expectedText) => {
  await renderWithEventLog(json);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('recovers from a failed read with "Try again"', async () => {
  const phone = createConfiguredPhone();
  jest
    .spyOn(phone.services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('File is protected'));
  await renderApp(phone);

  await pressButton('Try again');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('follows a readable Appearance setting', async () => {
  const phone = createConfiguredPhone();
  const value = { ...readStoredValue(phone, 'settings'), appearance: 'dark' };
  writeRawValue(phone, 'settings', JSON.stringify({ schemaVersion: 1, value }));
  writeRawValue(phone, 'eventLog', '{');

  await renderApp(phone);

  expect(screen.getByText('Your history')).toHaveStyle({ color: '#F9FAFB' });
});

it('keeps the streak when only the log is reset', async () => {
  await renderWithEventLog('{');

  await pressButton('Reset unreadable data');
  await pressButton('Reset');

  expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
});

it('returns to Welcome after an erase', async () => {
  await renderWithEventLog('{');

  await pressButton('Erase all data');
  await pressButton('Erase');

  expect(
    screen.getByText('One daily limit for your AI chat apps'),
  ).toBeOnTheScreen();
});
