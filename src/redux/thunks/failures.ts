import { StorageWriteError } from '../../services/storage/DataRepository';
import type { FailureSource } from '../../types/failure';
import type { AppThunk } from '../store';

// A native call that never returns must not block the queue. iOS is known to stall a registration
// for about 30 s.
const SCREEN_TIME_TIMEOUT_MS = 40_000;
const NOTIFIER_TIMEOUT_MS = 2000;

class ScreenTimeError extends Error {}

function applyTimeout<T>(call: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No result after ${timeoutMs} ms`)),
      timeoutMs,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export async function awaitScreenTime<T>(call: Promise<T>): Promise<T> {
  try {
    return await applyTimeout(call, SCREEN_TIME_TIMEOUT_MS);
  } catch (cause) {
    throw new ScreenTimeError('A ScreenTimeGateway call failed', { cause });
  }
}

/** Resolves null on a failure, because pausing must not depend on notifications. */
export function awaitNotifier<T>(call: Promise<T>): Promise<T | null> {
  return applyTimeout(call, NOTIFIER_TIMEOUT_MS).catch(() => null);
}

/** Resolves with the source of the failure of `step`, or null. A bug is also reported as a crash. */
export function captureFailure(
  step: AppThunk<unknown>,
): AppThunk<FailureSource | null> {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(step);
      return null;
    } catch (error) {
      if (error instanceof StorageWriteError) {
        return 'storage';
      }
      if (error instanceof ScreenTimeError) {
        return 'screenTime';
      }
      api.reportCrash(error);
      return 'app';
    }
  };
}
