import { screen } from '@testing-library/react-native';
import {
  getButton,
  pressButton,
  renderApp,
  renderPausedApp,
  saveNewLimit,
} from '../support/renderApp';
import { createConfiguredPhone } from '../support/testPhone';

/** Saturday to Tuesday. Today is Wednesday. */
const HISTORY = { pastUsedMin: [28, 24, 20, 10], usedMin: 5 };

async function openReport(phoneOptions) {
  await renderApp(createConfiguredPhone(phoneOptions));
  await pressButton('Report');
}

it('is empty before any usage', async () => {
  await openReport();

  expect(screen.getByText('No usage recorded yet')).toBeOnTheScreen();
});

it.each(['Week total: 35 min', 'Daily average: 15 min'])(
  'shows %j',
  async expectedLabel => {
    await openReport(HISTORY);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows the change from the week before', async () => {
  await openReport(HISTORY);

  expect(
    screen.getByText('11 min a day less than last week'),
  ).toBeOnTheScreen();
});

it('shows the average of last week on a Monday', async () => {
  await openReport({ now: '2027-01-11T08:00', pastUsedMin: [28, 24] });

  expect(screen.getByText('26 min a day last week')).toBeOnTheScreen();
});

it('lists the days of last week on a Monday', async () => {
  await openReport({ now: '2027-01-11T08:00', pastUsedMin: [28, 24] });

  expect(screen.getByText('Sunday')).toBeOnTheScreen();
});

it('pages to an earlier week', async () => {
  await openReport(HISTORY);

  await pressButton('Previous week');

  expect(screen.getByLabelText('Week total: 52 min')).toBeOnTheScreen();
});

it('does not page past the first recorded week', async () => {
  await openReport(HISTORY);

  await pressButton('Previous week');

  expect(getButton('Previous week')).toBeDisabled();
});

it('shows the day whose bar is tapped', async () => {
  await openReport(HISTORY);

  await pressButton('Monday, 20 of 30 minutes, kept');

  expect(screen.getByLabelText('Monday 4 January: 20 min')).toBeOnTheScreen();
});

it('starts the week on the first weekday of the device', async () => {
  await openReport({ ...HISTORY, deviceInfo: { firstWeekday: 0 } });

  expect(screen.getByText('3 – 9 January')).toBeOnTheScreen();
});

it('notes a day that stopped at the limit', async () => {
  await openReport({ pastUsedMin: [30] });

  expect(screen.getByText('Stopped at the limit')).toBeOnTheScreen();
});

it('notes the windows of a day that did not stop', async () => {
  await openReport({ pastUsedMin: [50] });

  expect(screen.getByText('2 extra windows')).toBeOnTheScreen();
});

it('notes a raise in place of a stop', async () => {
  await renderPausedApp();
  await saveNewLimit(60);

  await pressButton('Report');

  expect(screen.getByText('Raised from 30 min')).toBeOnTheScreen();
});
