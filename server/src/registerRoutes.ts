import type { FastifyInstance } from 'fastify';

import type { Config } from './parseConfig';
import { VERSION_PATTERN } from './version';

interface CrashReport {
  stack: string;
  appVersion: string;
  osVersion: string;
}

const VERSION_SCHEMA = { type: 'string', pattern: VERSION_PATTERN.source };

const CRASH_REPORT_SCHEMA = {
  type: 'object',
  properties: {
    stack: { type: 'string', minLength: 1 },
    appVersion: VERSION_SCHEMA,
    osVersion: VERSION_SCHEMA,
  },
  required: ['stack', 'appVersion', 'osVersion'],
  additionalProperties: false,
};

const UPDATE_QUERY_SCHEMA = {
  type: 'object',
  properties: { version: VERSION_SCHEMA },
  required: ['version'],
  additionalProperties: false,
};

export function registerRoutes(server: FastifyInstance, config: Config): void {
  server.post<{ Body: CrashReport }>(
    '/crash',
    { schema: { body: CRASH_REPORT_SCHEMA } },
    async (request, reply) => {
      server.log.info({ report: request.body }, 'Crash report');
      return reply.code(204).send();
    },
  );

  server.get(
    '/update',
    { schema: { querystring: UPDATE_QUERY_SCHEMA } },
    async (_request, reply) =>
      reply
        // Keeps the request and its response out of the phone's on-disk URL cache.
        .header('Cache-Control', 'no-store')
        .send({ latest: config.LATEST_VERSION, url: config.UPDATE_URL }),
  );
}
