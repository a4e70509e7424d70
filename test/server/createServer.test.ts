import { createServer } from '../../server/src/createServer';
import { parseConfig } from '../../server/src/parseConfig';
import { createApiClient } from '../../src/services/api/createApiClient';

const REPORT = {
  stack: 'TypeError\n    at main.jsbundle:1:4711',
  appVersion: '1.9.0',
  osVersion: '18.2',
};

let server;
let baseUrl;
/** The lines logged after start-up. */
let logLines;

async function startServer(environment = {}) {
  const config = parseConfig({
    LATEST_VERSION: '1.10.0',
    UPDATE_URL: 'https://example.com/tilmorrow',
    ...environment,
  });
  logLines = [];
  server = await createServer(config, { write: line => logLines.push(line) });
  baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  logLines = [];
}

async function sendRequest(path, init = {}) {
  const response = await fetch(baseUrl + path, init);
  const text = await response.text();
  return {
    status: response.status,
    message: text ? JSON.parse(text).message : undefined,
  };
}

function postCrash(body, headers = {}) {
  return sendRequest('/crash', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

function postForwardedReport(forwardedFor) {
  return postCrash(JSON.stringify(REPORT), { 'X-Forwarded-For': forwardedFor });
}

function createBody(byteCount) {
  const emptyBody = JSON.stringify({ ...REPORT, stack: '' });
  return JSON.stringify({
    ...REPORT,
    stack: 'a'.repeat(byteCount - emptyBody.length),
  });
}

afterEach(() => server.close());

describe("with the app's client", () => {
  let client;

  beforeEach(async () => {
    await startServer();
    client = createApiClient({
      baseUrl,
      appVersion: '1.9.0',
      osVersion: '18.2',
      fetch,
    });
  });

  it('logs a report as one JSON line without a client address', async () => {
    const error = new TypeError('Sync failed');
    error.stack =
      'TypeError: Sync failed\n    at syncState (address at main.jsbundle:1:4711)';

    await client.reportCrash(error);

    expect(logLines.map(line => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: expect.any(Number),
        hostname: expect.any(String),
        msg: 'Crash report',
        report: REPORT,
      },
    ]);
  });

  it('offers the configured version', async () => {
    expect(await client.fetchAvailableUpdate()).toEqual({
      version: '1.10.0',
      url: 'https://example.com/tilmorrow',
    });
  });

  it('logs nothing for an update check', async () => {
    await client.fetchAvailableUpdate();

    expect(logLines).toEqual([]);
  });
});

describe('responses', () => {
  beforeEach(() => startServer());

  it('forbids caching of the update response', async () => {
    const response = await fetch(`${baseUrl}/update?version=1.9.0`);

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it.each([
    [{ usedMin: 47 }, "body has unknown field 'usedMin'"],
    [{ stack: undefined }, "body must have required property 'stack'"],
    [{ stack: '' }, 'body/stack must NOT have fewer than 1 characters'],
    [{ osVersion: 18.2 }, 'body/osVersion must be string'],
    [
      { appVersion: 'latest' },
      expect.stringContaining('body/appVersion must match pattern'),
    ],
  ])('rejects a report with %p', async (fields, message) => {
    expect(await postCrash(JSON.stringify({ ...REPORT, ...fields }))).toEqual({
      status: 400,
      message,
    });
  });

  it('rejects malformed JSON', async () => {
    expect(await postCrash('{"stack":')).toEqual({
      status: 400,
      message:
        "Body is not valid JSON but content-type is set to 'application/json'",
    });
  });

  it('rejects a content type other than JSON', async () => {
    expect(
      await postCrash('TypeError', { 'Content-Type': 'text/plain' }),
    ).toEqual({
      status: 415,
      message: 'Unsupported Media Type',
    });
  });

  it('accepts a body of 64 KiB', async () => {
    expect(await postCrash(createBody(65536))).toEqual({ status: 204 });
  });

  it('rejects a body over 64 KiB', async () => {
    expect(await postCrash(createBody(65537))).toEqual({
      status: 413,
      message: 'Request body is too large',
    });
  });

  it.each([
    ['/update', 400, "querystring must have required property 'version'"],
    ['/update?version=1.0.0&id=7', 400, "querystring has unknown field 'id'"],
    ['/usage', 404, 'Route GET:/usage not found'],
  ])('rejects GET %s', async (path, status, message) => {
    expect(await sendRequest(path)).toEqual({ status, message });
  });

  it('logs nothing for rejected requests', async () => {
    await postCrash('{"stack":');
    await postCrash(JSON.stringify({ ...REPORT, usedMin: 47 }));
    await postCrash(createBody(65537));
    await sendRequest('/usage');

    expect(logLines).toEqual([]);
  });
});

describe('rate limit without a proxy', () => {
  beforeEach(async () => {
    await startServer({ MAX_REQUESTS_PER_MINUTE: '1' });
    await sendRequest('/update?version=1.9.0');
  });

  it('rejects a request over the limit', async () => {
    expect(await postCrash(JSON.stringify(REPORT))).toEqual({
      status: 429,
      message: expect.stringContaining('Rate limit exceeded, retry in'),
    });
  });

  it('logs nothing for a request over the limit', async () => {
    await postCrash(JSON.stringify(REPORT));

    expect(logLines).toEqual([]);
  });

  it('ignores X-Forwarded-For', async () => {
    expect(await postForwardedReport('192.0.2.2')).toMatchObject({
      status: 429,
    });
  });
});

describe('rate limit behind a trusted proxy', () => {
  beforeEach(async () => {
    await startServer({
      MAX_REQUESTS_PER_MINUTE: '1',
      TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
    });
    await postForwardedReport('192.0.2.1');
  });

  it('counts each forwarded address separately', async () => {
    expect(await postForwardedReport('192.0.2.2')).toEqual({ status: 204 });
  });

  it('uses the address that the proxy appended, not one that the client sent', async () => {
    expect(await postForwardedReport('192.0.2.2, 192.0.2.1')).toMatchObject({
      status: 429,
    });
  });

  it('does not log the forwarded address', () => {
    expect(logLines).toEqual([expect.not.stringContaining('192.0.2.1')]);
  });
});
