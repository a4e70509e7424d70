const { once } = require('node:events');
const http = require('node:http');
const consumers = require('node:stream/consumers');

const HOST = '127.0.0.1';
const UPDATE_URL = 'https://example.com/tilmorrow';

// The browser preview is served from another port, which makes it another origin.
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, POST, PUT'],
  ['Access-Control-Allow-Headers', 'Content-Type'],
]);

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function sendSuccess(response, route, latest) {
  if (route === 'POST /crash') {
    response.writeHead(204).end();
  } else {
    sendJson(response, 200, { latest, url: UPDATE_URL });
  }
}

const RESPONDERS_BY_MODE = {
  current: (response, route) => sendSuccess(response, route, '1.0.0'),
  updateAvailable: (response, route) => sendSuccess(response, route, '1.10.0'),
  hang: () => {},
  error: response => sendJson(response, 500, { message: 'Simulated failure' }),
  malformed: response =>
    response
      .writeHead(200, { 'Content-Type': 'application/json' })
      .end('{"latest":'),
};
const MODES = Object.keys(RESPONDERS_BY_MODE);

/**
 * Starts a stand-in for the service in server/ on a free loopback port. `requests` lists the
 * `{ method, url, body }` of each call to /crash and /update; `body` is the unparsed text.
 */
async function startStandInServer() {
  const requests = [];
  let mode = 'current';

  function setMode(nextMode) {
    if (!MODES.includes(nextMode)) {
      throw new RangeError(
        `mode must be one of ${MODES.join(', ')}, received ${nextMode}`,
      );
    }
    mode = nextMode;
  }

  async function handleRequest(request, response) {
    const { method, url } = request;
    const route = `${method} ${url.split('?')[0]}`;
    const body = await consumers.text(request);

    if (method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (route === 'POST /crash' || route === 'GET /update') {
      requests.push({ method, url, body });
      RESPONDERS_BY_MODE[mode](response, route);
    } else if (route === 'GET /control') {
      sendJson(response, 200, { mode, requests });
    } else if (route === 'PUT /control') {
      setMode(JSON.parse(body).mode);
      sendJson(response, 200, { mode, requests });
    } else {
      sendJson(response, 404, { message: `Route ${route} not found` });
    }
  }

  const server = http.createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    handleRequest(request, response).catch(error =>
      sendJson(response, 400, { message: error.message }),
    );
  });
  await once(server.listen(0, HOST), 'listening');

  async function close() {
    server.close();
    // A request in `hang` mode would otherwise keep the server open.
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    url: `http://${HOST}:${server.address().port}`,
    requests,
    setMode,
    close,
  };
}

module.exports = { startStandInServer };
