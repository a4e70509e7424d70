import * as v from 'valibot';
import type { AvailableUpdate } from './ApiClient';
import { isHttpsUrl } from './isHttpsUrl';

// The format of CFBundleShortVersionString: one to three integers.
const VERSION_PATTERN = /^\d{1,9}(\.\d{1,9}){0,2}$/;

const UpdateResponseSchema = v.object({
  latest: v.pipe(v.string(), v.regex(VERSION_PATTERN)),
  url: v.pipe(v.string(), v.check(isHttpsUrl)),
});

function parseVersion(version: string) {
  const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
  return { major, minor, patch };
}

function isNewerVersion(latestVersion: string, appVersion: string): boolean {
  const latest = parseVersion(latestVersion);
  const installed = parseVersion(appVersion);
  const firstDifference =
    latest.major - installed.major ||
    latest.minor - installed.minor ||
    latest.patch - installed.patch;
  return firstDifference > 0;
}

/** Returns null if `responseBody` is malformed or names no version above `appVersion`. */
export function parseAvailableUpdate(
  responseBody: unknown,
  appVersion: string,
): AvailableUpdate | null {
  if (!v.is(UpdateResponseSchema, responseBody)) {
    return null;
  }
  const { latest, url } = responseBody;
  return isNewerVersion(latest, appVersion) ? { version: latest, url } : null;
}
