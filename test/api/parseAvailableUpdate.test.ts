import { parseAvailableUpdate } from '../../src/services/api/parseAvailableUpdate';

const url = 'https://example.com/app/id1?mt=8';

it.each([
  ['1.10.0', '1.9.0'],
  ['2.0.0', '1.99.99'],
  ['1.0.1', '1.0'],
])('treats %s as newer than %s', (latest, appVersion) => {
  expect(parseAvailableUpdate({ latest, url }, appVersion)).toEqual({
    version: latest,
    url,
  });
});

it.each([
  ['1.9.0', '1.10.0'],
  ['1.99.99', '2.0.0'],
  ['1.0.0', '1.0.0'],
  ['1.0.0', '1.0'],
])('does not treat %s as newer than %s', (latest, appVersion) => {
  expect(parseAvailableUpdate({ latest, url }, appVersion)).toBeNull();
});

it.each([
  'http://example.com',
  'itms-apps://example.com',
  'tel:123#https://example.com',
  'https://',
  'https://user@example.com',
  'https://example.com/\ntel:123',
])('ignores an update with the URL %j', invalidUrl => {
  expect(
    parseAvailableUpdate({ latest: '2.0.0', url: invalidUrl }, '1.0.0'),
  ).toBeNull();
});

it.each([
  null,
  '2.0.0',
  { url },
  { latest: '2.0.0' },
  { latest: 2, url },
  { latest: '2.0.0-beta', url },
])('ignores the malformed body %j', responseBody => {
  expect(parseAvailableUpdate(responseBody, '1.0.0')).toBeNull();
});

it('accepts fields that a later server adds', () => {
  expect(
    parseAvailableUpdate({ latest: '2.0.0', url, notes: 'New' }, '1.0.0'),
  ).toEqual({ version: '2.0.0', url });
});
