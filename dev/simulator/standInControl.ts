export type ApiMode =
  'current' | 'updateAvailable' | 'hang' | 'error' | 'malformed';

export interface StandInStatus {
  mode: ApiMode;
  requests: { method: string; url: string; body: string }[];
}

async function sendControlRequest(
  standInUrl: string,
  init: RequestInit,
): Promise<StandInStatus> {
  const response = await fetch(`${standInUrl}/control`, init);
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

export function fetchStandInStatus(standInUrl: string): Promise<StandInStatus> {
  return sendControlRequest(standInUrl, { method: 'GET' });
}

export function setStandInMode(
  standInUrl: string,
  mode: ApiMode,
): Promise<StandInStatus> {
  return sendControlRequest(standInUrl, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode }),
  });
}
