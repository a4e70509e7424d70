import { act, screen } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import * as weekReport from '../../src/domain/weekReport';
import { createApiClient } from '../../src/services/api/createApiClient';
import {
  advanceTimers,
  completeOnboarding,
  getButton,
  pressButton,
  renderApp,
  runInBackground,
  takeExtraTime,
} from '../support/renderApp';
import {
  createConfiguredPhone,
  createFreshPhone,
  MINUTES_PER_DAY,
} from '../support/testPhone';

let server;
let fetchSpy;

beforeEach(async () => {
  // Node's HTTP stack needs these to be real.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  server = await startStandInServer();
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});

afterEach(async () => {
  fetchSpy.mockRestore();
  await server.close();
});

function renderWithApi(phone) {
  const api = createApiClient({
    ...phone.state.deviceInfo,
    baseUrl: server.url,
    fetch: globalThis.fetch,
  });
  const calls = [
    jest.spyOn(api, 'fetchAvailableUpdate'),
    jest.spyOn(api, 'reportCrash'),
  ];
  return renderApp(phone, { services: { api } }).then(() => ({
    waitForCalls: () =>
      act(() =>
        Promise.all(
          calls.flatMap(call => call.mock.results.map(({ value }) => value)),
        ),
      ),
  }));
}

describe('the update check', () => {
  it('adds a row to Settings that opens the URL of a newer version', async () => {
    server.setMode('updateAvailable');
    const phone = createConfiguredPhone();
    await (await renderWithApi(phone)).waitForCalls();
    await pressButton('Settings');

    await pressButton('Update available, 1.10.0');

    expect(phone.state.openedUrl).toBe('https://example.com/tilmorrow');
  });

  it('does not delay the first screen', async () => {
    server.setMode('hang');

    await renderWithApi(createConfiguredPhone());

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it.each([
    ['the current version', () => server.setMode('current'), 0],
    ['a hang', () => server.setMode('hang'), 5000],
    ['a 500', () => server.setMode('error'), 0],
    ['a malformed reply', () => server.setMode('malformed'), 0],
    ['a refused connection', () => server.close(), 0],
  ])(
    'leaves the app working and shows nothing after %s',
    async (_name, prepareServer, elapsedMs) => {
      await prepareServer();
      const phone = createConfiguredPhone({ usedMin: 30 });
      const { waitForCalls } = await renderWithApi(phone);
      await advanceTimers(elapsedMs);
      await waitForCalls();

      await takeExtraTime(15);
      await pressButton('Settings');

      expect(phone.state.isShielded).toBe(false);
      expect(
        screen.queryByText(/update|try again/i, {
          includeHiddenElements: true,
        }),
      ).toBeNull();
    },
  );

  it('is the only request of the whole flow', async () => {
    const phone = createFreshPhone();
    await (await renderWithApi(phone)).waitForCalls();

    await completeOnboarding(phone, 5);
    await runInBackground(phone, () => phone.addUsage(5));
    await takeExtraTime(15);
    await runInBackground(phone, () => phone.advanceClock(MINUTES_PER_DAY));
    await pressButton('Report');
    await pressButton('Settings');
    await pressButton('Erase all data');
    await pressButton('Erase');

    expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual([
      `${server.url}/update?version=1.0.0`,
    ]);
  });
});

describe('a render error', () => {
  async function failReportRender() {
    const { waitForCalls } = await renderWithApi(createConfiguredPhone());
    await waitForCalls();
    const buildWeekReport = jest
      .spyOn(weekReport, 'buildWeekReport')
      .mockImplementation(() => {
        throw new RangeError('selectionToken secret-token has usedMin 47');
      });
    await pressButton('Report');
    await waitForCalls();
    buildWeekReport.mockRestore();
    // React logs each error that a boundary catches.
    console.error.mockClear();
  }

  it('is reported without its message', async () => {
    await failReportRender();

    const { body } = server.requests.find(request => request.url === '/crash');
    expect(JSON.parse(body)).toEqual({
      stack: expect.stringMatching(/^RangeError\n/),
      appVersion: '1.0.0',
      osVersion: '26.2',
    });
    expect(body).not.toMatch(/secret-token|usedMin/);
  });

  it('recovers with "Try again"', async () => {
    await failReportRender();

    await pressButton('Try again');

    expect(getButton(/^Daily limit/)).toBeOnTheScreen();
  });
});
