import { isIP } from 'node:net';
import * as v from 'valibot';

import { VERSION_PATTERN } from './version';

function isHttpsUrl(value: string): boolean {
  return /^https:\/\/\S+$/.test(value) && URL.canParse(value);
}

// Fastify's own parser would accept a hop count such as 1 as the address 0.0.0.1.
function isIpRange(value: string): boolean {
  const [, address = '', prefixLength] =
    /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value.trim()) ?? [];
  const ipVersion = isIP(address);
  const maxPrefixLength = ipVersion === 4 ? 32 : 128;
  return (
    ipVersion !== 0 &&
    Number(prefixLength ?? maxPrefixLength) <= maxPrefixLength
  );
}

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const ConfigSchema = v.object(
  {
    LATEST_VERSION: v.pipe(
      v.string(),
      v.regex(VERSION_PATTERN, 'must be a version such as 1.2.0'),
    ),
    UPDATE_URL: v.pipe(v.string(), v.check(isHttpsUrl, 'must be an https URL')),
    HOST: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^\S+$/, 'must be a host name or an IP address'),
      ),
      '127.0.0.1',
    ),
    PORT: v.optional(createIntegerSchema(0, 65535), '3000'),
    MAX_REQUESTS_PER_MINUTE: v.optional(createIntegerSchema(1, 100000), '60'),
    TRUSTED_PROXIES: v.optional(
      v.pipe(
        v.string(),
        v.check(
          value => value.split(',').every(isIpRange),
          'must be comma-separated IP addresses or CIDR ranges',
        ),
      ),
    ),
  },
  'must be set',
);

export type Config = v.InferOutput<typeof ConfigSchema>;

/** Throws an error with one line for each missing or invalid variable of `environment`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = v.safeParse(ConfigSchema, environment);
  if (!result.success) {
    const lines = result.issues.map(
      issue =>
        `${v.getDotPath(issue)} ${issue.message}, received ${issue.received}`,
    );
    throw new Error(lines.join('\n'));
  }
  return result.output;
}
