import { apiBaseUrl } from '../../app.json';
import { isHttpsUrl } from '../../src/services/api/isHttpsUrl';

// A release build makes no call with any other value, and nothing on the phone would show that.
it('sets apiBaseUrl in app.json to null or an https URL without a query or fragment', () => {
  const isValid =
    apiBaseUrl === null || (isHttpsUrl(apiBaseUrl) && !/[?#]/.test(apiBaseUrl));

  expect(isValid).toBe(true);
});
