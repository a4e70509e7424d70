import { startStandInServer } from '../../dev/server/startStandInServer';
import { createApiClient } from '../../src/services/api/createApiClient';
import { installCrashHandlers } from '../../src/services/api/installCrashHandlers';

const originalHandler = ErrorUtils.getGlobalHandler();
const error = new TypeError('Sync failed');

let server;
let api;
let defaultHandler;
let enablePromiseRejectionTracker;

function installHandlers({ isDevelopment }) {
  // Created while __DEV__ is still true, because a release client refuses the stand-in's http URL.
  api = createApiClient({
    baseUrl: server.url,
    appVersion: '1.0.0',
    osVersion: '18.2',
    fetch,
  });
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  installCrashHandlers(api);
}

function callGlobalHandler({ isFatal }) {
  return ErrorUtils.getGlobalHandler()(error, isFatal);
}

function getReportedTypes() {
  return server.requests.map(
    ({ body }) => JSON.parse(body).stack.split('\n')[0],
  );
}

beforeEach(async () => {
  server = await startStandInServer();
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker };
});

afterEach(async () => {
  jest.restoreAllMocks();
  ErrorUtils.setGlobalHandler(originalHandler);
  delete global.HermesInternal;
  await server.close();
});

describe('in a release build', () => {
  beforeEach(() => installHandlers({ isDevelopment: false }));

  it('delivers the report of a fatal error before the default handler runs', async () => {
    defaultHandler.mockImplementation(getReportedTypes);

    await callGlobalHandler({ isFatal: true });

    expect(defaultHandler).toHaveReturnedWith(['TypeError']);
  });

  it('passes a fatal error to the default handler when the report fails', async () => {
    await server.close();

    await callGlobalHandler({ isFatal: true });

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  it('passes a non-fatal error to the default handler synchronously', () => {
    callGlobalHandler({ isFatal: false });

    expect(defaultHandler.mock.calls).toEqual([[error, false]]);
  });

  it('reports a non-fatal error', async () => {
    const reportCrash = jest.spyOn(api, 'reportCrash');

    await callGlobalHandler({ isFatal: false });

    expect(reportCrash.mock.calls).toEqual([[error]]);
  });

  it('reports an unhandled rejection', async () => {
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    await onUnhandled(0, error);

    expect(getReportedTypes()).toEqual(['TypeError']);
  });
});

describe('in development', () => {
  beforeEach(() => installHandlers({ isDevelopment: true }));

  it('passes a fatal error to the default handler synchronously', () => {
    callGlobalHandler({ isFatal: true });

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  it("keeps React Native's rejection tracker", () => {
    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });
});
