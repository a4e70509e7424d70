import { startStandInServer } from '../../dev/server/startStandInServer';
import { createApiClient } from '../../src/services/api/createApiClient';

let server;

function createClient(options = {}) {
  return createApiClient({
    baseUrl: server.url,
    appVersion: '1.9.0',
    osVersion: '18.2',
    fetch,
    ...options,
  });
}

function createError(message, bytecodeOffset = 4711) {
  const error = new RangeError(message);
  error.stack = `RangeError: ${message}\n    at syncState (address at main.jsbundle:1:${bytecodeOffset})`;
  return error;
}

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

describe('reportCrash', () => {
  it('posts the stack and versions, without the token and usage in the message', async () => {
    await createClient().reportCrash(
      createError('selectionToken c2VsZWN0aW9u has usedMin 583'),
    );

    expect(server.requests).toEqual([
      {
        method: 'POST',
        url: '/crash',
        body: '{"stack":"RangeError\\n    at main.jsbundle:1:4711","appVersion":"1.9.0","osVersion":"18.2"}',
      },
    ]);
  });

  it('sends a repeated error once', async () => {
    const client = createClient();

    await client.reportCrash(createError('usedMin is 1'));
    await client.reportCrash(createError('usedMin is 2'));

    expect(server.requests).toHaveLength(1);
  });

  it('sends errors from different locations separately', async () => {
    const client = createClient();

    await client.reportCrash(createError('Sync failed', 100));
    await client.reportCrash(createError('Sync failed', 200));

    expect(server.requests).toHaveLength(2);
  });

  it('waits for the request in flight when an error repeats', async () => {
    const client = createClient();

    client.reportCrash(createError('Sync failed'));
    await client.reportCrash(createError('Sync failed'));

    expect(server.requests).toHaveLength(1);
  });

  it('resolves when reading the error throws', async () => {
    const error = {
      get message() {
        throw new Error('Getter failed');
      },
    };

    await expect(createClient().reportCrash(error)).resolves.toBeUndefined();
  });
});

describe('fetchAvailableUpdate', () => {
  it('sends only the app version', async () => {
    await createClient().fetchAvailableUpdate();

    expect(server.requests).toEqual([
      { method: 'GET', url: '/update?version=1.9.0', body: '' },
    ]);
  });

  it('resolves with a newer version', async () => {
    server.setMode('updateAvailable');

    expect(await createClient().fetchAvailableUpdate()).toEqual({
      version: '1.10.0',
      url: 'https://example.com/tilmorrow',
    });
  });

  it('resolves with null when the app is current', async () => {
    const client = createClient({ appVersion: '1.0.0' });

    expect(await client.fetchAvailableUpdate()).toBeNull();
  });
});

describe('both calls', () => {
  function callBothRoutes(client) {
    return Promise.all([
      client.reportCrash(createError('Sync failed')),
      client.fetchAvailableUpdate(),
    ]);
  }

  it.each(['hang', 'error', 'malformed'])(
    'resolve without a retry in server mode %s',
    async mode => {
      server.setMode(mode);

      expect(await callBothRoutes(createClient())).toEqual([undefined, null]);
      expect(server.requests).toHaveLength(2);
    },
  );

  it('resolve when the connection is refused', async () => {
    await server.close();

    expect(await callBothRoutes(createClient())).toEqual([undefined, null]);
  });

  it.each([
    [4999, [false, false]],
    [5000, [true, true]],
  ])('after %i ms have the aborted states %j', (elapsedMs, expected) => {
    jest.useFakeTimers();
    const pendingFetch = jest.fn(() => new Promise(() => {}));

    callBothRoutes(createClient({ fetch: pendingFetch }));
    jest.advanceTimersByTime(elapsedMs);

    expect(
      pendingFetch.mock.calls.map(([, init]) => init.signal.aborted),
    ).toEqual(expected);
  });

  it("exclude cookies and the user's languages", async () => {
    const fetchSpy = jest.fn(fetch);
    const expected = {
      credentials: 'omit',
      headers: { 'Accept-Language': '*' },
    };

    await callBothRoutes(createClient({ fetch: fetchSpy }));

    expect(fetchSpy.mock.calls.map(([, init]) => init)).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('accept a baseUrl with a trailing slash', async () => {
    await callBothRoutes(createClient({ baseUrl: `${server.url}/` }));

    expect(server.requests.map(({ url }) => url).sort()).toEqual([
      '/crash',
      '/update?version=1.9.0',
    ]);
  });

  it('send nothing when baseUrl is null', async () => {
    const fetchMock = jest.fn();

    await callBothRoutes(createClient({ baseUrl: null, fetch: fetchMock }));

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('send nothing to an http URL in a release build', async () => {
    jest.replaceProperty(global, '__DEV__', false);

    await callBothRoutes(createClient());

    expect(server.requests).toEqual([]);
  });

  it('use an https URL in a release build', async () => {
    jest.replaceProperty(global, '__DEV__', false);
    const fetchMock = jest.fn(async () => new Response('{}'));

    await callBothRoutes(
      createClient({ baseUrl: 'https://example.com/v1', fetch: fetchMock }),
    );

    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([
      'https://example.com/v1/crash',
      'https://example.com/v1/update?version=1.9.0',
    ]);
  });
});
