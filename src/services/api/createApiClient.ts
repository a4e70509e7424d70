import type { ApiClient } from './ApiClient';
import { formatCrashStack } from './formatCrashStack';
import { isHttpsUrl } from './isHttpsUrl';
import { parseAvailableUpdate } from './parseAvailableUpdate';

const REQUEST_TIMEOUT_MS = 5000;

interface ApiClientOptions {
  /** Null disables both calls, as does a URL other than `https:` in a release build. */
  baseUrl: string | null;
  appVersion: string;
  osVersion: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

interface RequestOptions {
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

const DISABLED_CLIENT: ApiClient = {
  reportCrash: async () => {},
  fetchAvailableUpdate: async () => null,
};

export function createApiClient({
  baseUrl,
  appVersion,
  osVersion,
  fetch,
}: ApiClientOptions): ApiClient {
  if (baseUrl === null || (!__DEV__ && !isHttpsUrl(baseUrl))) {
    return DISABLED_CLIENT;
  }
  const urlPrefix = baseUrl.replace(/\/+$/, '');
  // Holds promises, so that a fatal repeat of an error waits for the request in flight.
  const crashRequestsByStack = new Map<string, Promise<string>>();

  /** Resolves with the body of a 2xx response and rejects otherwise. */
  async function sendRequest(
    path: string,
    options: RequestOptions,
  ): Promise<string> {
    // React Native's AbortSignal polyfill has no timeout().
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(urlPrefix + path, {
        ...options,
        // By default iOS adds the user's languages and stored cookies to a request.
        headers: { ...options.headers, 'Accept-Language': '*' },
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!response.ok) {
        throw new Error(`${path} returned status ${response.status}`);
      }
      return await response.text();
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    async reportCrash(error) {
      try {
        const stack = formatCrashStack(error);
        const request =
          crashRequestsByStack.get(stack) ??
          sendRequest('/crash', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ stack, appVersion, osVersion }),
          });
        crashRequestsByStack.set(stack, request);
        await request;
      } catch {
        // A rejection here would itself be reported as a crash.
      }
    },

    async fetchAvailableUpdate() {
      try {
        const responseText = await sendRequest(
          `/update?version=${encodeURIComponent(appVersion)}`,
          { method: 'GET' },
        );
        return parseAvailableUpdate(JSON.parse(responseText), appVersion);
      } catch {
        // The app works offline, and the next launch checks again.
        return null;
      }
    },
  };
}
