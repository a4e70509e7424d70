import { isUnlockRequestRecent } from '../../domain/unlockWindow';
import type { ScreenTimeEvent } from '../../types/screenTime';
import { selectBlockState } from '../slices/dataSlice';
import { deviceInfoRead } from '../slices/deviceSlice';
import { unlockRequested, updateChecked } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { checkAuthorization, readNotificationPermission } from './permissions';
import { loadData } from './storage';
import { syncState } from './syncState';

/** A request from the pause screen is dropped unless the apps are still paused. */
export function handleUnlockRequest(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(syncState());
    if (selectBlockState(getState()) === 'paused') {
      dispatch(unlockRequested());
    }
  };
}

function consumeUnlockRequest(): AppThunk {
  return async (dispatch, _getState, { clock, screenTime }) => {
    const requestedAt = await screenTime
      .consumeUnlockRequest()
      .catch(() => null);
    if (
      requestedAt !== null &&
      isUnlockRequestRecent(requestedAt, clock.getNow())
    ) {
      await dispatch(handleUnlockRequest());
    }
  };
}

/** Reads everything that can change while the app is not active. */
function activateApp(updateData: AppThunk<unknown>): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(deviceInfoRead(device.getInfo()));
    // Both are queued at once, so that an event which arrives meanwhile waits for the data.
    await Promise.all([
      dispatch(readNotificationPermission()),
      dispatch(updateData),
    ]);
    await dispatch(consumeUnlockRequest());
    await dispatch(checkAuthorization());
  };
}

export function handleLaunch(): AppThunk {
  return activateApp(loadData());
}

export function handleForeground(): AppThunk {
  return activateApp(syncState());
}

export function handleScreenTimeEvent(event: ScreenTimeEvent): AppThunk {
  return event === 'authRevoked' ? checkAuthorization() : syncState();
}

export function checkForUpdate(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    dispatch(updateChecked(await api.fetchAvailableUpdate()));
  };
}
