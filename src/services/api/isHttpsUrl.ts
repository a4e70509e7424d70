// React Native's URL polyfill does not validate its input as the standard requires.
const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d][a-z\d.-]*(:\d+)?([/?#]\S*)?$/i;

export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL_PATTERN.test(url);
}
