import type { AuthorizationResult } from '../../types/screenTime';
import { selectSettings } from '../slices/dataSlice';
import {
  notificationPermissionRead,
  selectNotificationPermission,
} from '../slices/deviceSlice';
import { selectLoadStatus, selectSyncFailure } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { changeSettings, revokeAccess } from './commands';
import { awaitNotifier } from './failures';
import { syncState } from './syncState';

export type AuthorizationOutcome = AuthorizationResult | 'saveFailed';

/** Waits for the system prompt outside the queue, because the prompt can hang. */
export function requestAuthorization(): AppThunk<AuthorizationOutcome> {
  return async (dispatch, _getState, { screenTime }) => {
    const result = await screenTime
      .requestAuthorization()
      .catch(() => 'unavailable' as const);
    if (result !== 'approved' && result !== 'denied') {
      return result;
    }
    const failure = await dispatch(
      changeSettings({ authStatus: result, onboarded: true }),
    );
    return failure ? 'saveFailed' : result;
  };
}

/** Detects that access was turned off or on outside the app. An inconclusive check changes nothing. */
export function checkAuthorization(): AppThunk {
  return async (dispatch, getState, { screenTime }) => {
    const { authStatus: storedStatus } = selectSettings(getState());
    if (
      selectLoadStatus(getState()) !== 'ready' ||
      storedStatus === 'notDetermined'
    ) {
      return;
    }
    const status = await screenTime
      .getAuthorizationStatus(storedStatus === 'approved')
      .catch(() => 'notDetermined' as const);

    // An erase or an answered prompt during the check makes its result obsolete.
    if (selectSettings(getState()).authStatus !== storedStatus) {
      return;
    }
    if (storedStatus === 'approved' && status === 'denied') {
      await dispatch(revokeAccess());
    } else if (storedStatus === 'denied' && status === 'approved') {
      await dispatch(changeSettings({ authStatus: 'approved' }));
    } else if (selectSyncFailure(getState())) {
      // iOS can refuse a registration until the status has settled.
      await dispatch(syncState());
    }
  };
}

/** Shows the system prompt the first time. After that, only the Settings app can change it. */
export function configureNotifications(): AppThunk {
  return async (dispatch, getState, { device, notifier }) => {
    if (selectNotificationPermission(getState()) !== 'notDetermined') {
      await device.openSettings();
      return;
    }
    dispatch(notificationPermissionRead(await notifier.requestPermission()));
    await dispatch(syncState());
  };
}

/** Queued, so that the next sync builds the policy from it. A failed read keeps the last value. */
export function readNotificationPermission(): AppThunk {
  return (dispatch, _getState, { notifier, queue }) =>
    queue.enqueue(async () => {
      const permission = await awaitNotifier(notifier.getPermission());
      if (permission !== null) {
        dispatch(notificationPermissionRead(permission));
      }
    });
}
