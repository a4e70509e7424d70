import { parseConfig } from '../../server/src/parseConfig';

const REQUIRED_VARIABLES = {
  LATEST_VERSION: '1.2.0',
  UPDATE_URL: 'https://example.com/tilmorrow',
};

it('applies the defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    LATEST_VERSION: '1.2.0',
    UPDATE_URL: 'https://example.com/tilmorrow',
    HOST: '127.0.0.1',
    PORT: 3000,
    MAX_REQUESTS_PER_MINUTE: 60,
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'LATEST_VERSION must be set, received undefined\nUPDATE_URL must be set, received undefined',
  );
});

it.each([
  ['LATEST_VERSION', 'v2', 'must be a version such as 1.2.0'],
  ['UPDATE_URL', 'http://example.com', 'must be an https URL'],
  ['HOST', '', 'must be a host name or an IP address'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PORT', '65536', 'must be an integer from 0 to 65535'],
  ['MAX_REQUESTS_PER_MINUTE', '0', 'must be an integer from 1 to 100000'],
  [
    'TRUSTED_PROXIES',
    '10.0.0.0/33',
    'must be comma-separated IP addresses or CIDR ranges',
  ],
  [
    'TRUSTED_PROXIES',
    '1',
    'must be comma-separated IP addresses or CIDR ranges',
  ],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `${name} ${expectedMessage}`,
  );
});
