import type { AppThunk } from '../store';
import { runSync } from './syncSteps';

/** Imports usage, closes windows and days, saves what changed and applies the policy. Idempotent. */
export function syncState(): AppThunk {
  return (dispatch, _getState, { queue }) =>
    queue.enqueueUnique('sync', () => dispatch(runSync()));
}
