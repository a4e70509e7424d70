import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import type { FastifyInstance, FastifySchemaValidationError } from 'fastify';

import type { Config } from './parseConfig';
import { registerRoutes } from './registerRoutes';

const MAX_BODY_BYTES = 64 * 1024;
// The app aborts after 5 s, so a request that takes longer to arrive only occupies a socket.
const REQUEST_TIMEOUT_MS = 10_000;

/** Adds the name of an unknown field, which Fastify's default message omits. */
function formatSchemaErrors(
  errors: FastifySchemaValidationError[],
  requestPart: string,
): Error {
  const messages = errors.map(({ keyword, instancePath, message, params }) =>
    keyword === 'additionalProperties'
      ? `${requestPart} has unknown field '${params.additionalProperty}'`
      : `${requestPart}${instancePath} ${message}`,
  );
  return new Error(messages.join(', '));
}

export async function createServer(
  config: Config,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: {
      stream: logStream,
      // The default serializer includes the client's address and port.
      serializers: { req: ({ method }) => ({ method }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // By default Fastify drops unknown fields and converts wrong types instead of rejecting them.
    ajv: { customOptions: { removeAdditional: false, coerceTypes: false } },
    schemaErrorFormatter: formatSchemaErrors,
  });
  server.removeContentTypeParser('text/plain');

  await server.register(rateLimit, {
    max: config.MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
  });
  registerRoutes(server, config);
  return server;
}
