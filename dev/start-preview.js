const { once } = require('node:events');
const http = require('node:http');
const Metro = require('metro');
const { createPageMiddleware } = require('./bundler/createPageMiddleware');
const metroConfig = require('./bundler/metro.config');
const { startStandInServer } = require('./server/startStandInServer');

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8090;
const MAX_PORT = 65535;

function parsePort(text) {
  if (!text) {
    return DEFAULT_PORT;
  }
  const port = Number(text);
  if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new RangeError(
      `PORT must be an integer from 1 to ${MAX_PORT}, received "${text}"`,
    );
  }
  return port;
}

function formatStartError(error) {
  return error.code === 'EADDRINUSE'
    ? `Port ${error.port} is in use. Choose another one: PORT=${error.port + 1} npm run dev`
    : `The preview could not start: ${error.message}`;
}

async function startPreview() {
  const port = parsePort(process.env.PORT);
  const standIn = await startStandInServer();
  const servePage = createPageMiddleware(standIn.url);
  const metro = await Metro.createConnectMiddleware(metroConfig);

  const server = http.createServer((request, response) =>
    servePage(request, response, () =>
      metro.middleware(request, response, error =>
        response.writeHead(error ? 500 : 404).end(),
      ),
    ),
  );
  await once(server.listen(port, HOST), 'listening');

  console.log(`Tilmorrow preview: http://${HOST}:${port}`);
  console.log(
    'The first load builds the bundle. Reload the page after an edit.',
  );
}

startPreview().catch(error => {
  console.error(formatStartError(error));
  process.exit(1);
});
