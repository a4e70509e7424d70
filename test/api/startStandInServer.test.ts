import { startStandInServer } from '../../dev/server/startStandInServer';

let server;

function putMode(mode) {
  return fetch(`${server.url}/control`, {
    method: 'PUT',
    body: JSON.stringify({ mode }),
  });
}

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(() => server.close());

it('returns the mode and only the product requests from GET /control', async () => {
  await fetch(`${server.url}/crash`, { method: 'OPTIONS' });
  await fetch(`${server.url}/crash`, { method: 'POST', body: '{}' });

  const response = await fetch(`${server.url}/control`);

  expect(await response.json()).toEqual({
    mode: 'current',
    requests: [{ method: 'POST', url: '/crash', body: '{}' }],
  });
});

it('changes the mode on PUT /control', async () => {
  await putMode('error');

  const response = await fetch(`${server.url}/update?version=1.0.0`);

  expect(response.status).toBe(500);
});

it('names the valid modes when it receives an unknown one', async () => {
  const response = await putMode('slow');

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    message:
      'mode must be one of current, updateAvailable, hang, error, malformed, received slow',
  });
});

it('answers a CORS preflight even in hang mode', async () => {
  server.setMode('hang');

  const response = await fetch(`${server.url}/crash`, { method: 'OPTIONS' });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET, POST, PUT',
    'access-control-allow-headers': 'Content-Type',
  });
});
