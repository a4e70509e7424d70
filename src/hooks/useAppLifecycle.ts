import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectNextBoundary } from '../redux/slices/dataSlice';
import { selectLoadStatus } from '../redux/slices/sessionSlice';
import {
  checkForUpdate,
  handleForeground,
  handleLaunch,
  handleScreenTimeEvent,
  handleUnlockRequest,
} from '../redux/thunks/lifecycle';
import { syncState } from '../redux/thunks/syncState';

/** Connects every trigger of a sync. Between triggers, the app does no work. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock, device, notifier, screenTime } = useServices();
  const nextBoundary = useAppSelector(state =>
    selectLoadStatus(state) === 'ready' ? selectNextBoundary(state) : null,
  );

  useEffect(() => {
    const subscriptions = [
      screenTime.onEvent(event => dispatch(handleScreenTimeEvent(event))),
      notifier.onUnlockRequestPress(() => dispatch(handleUnlockRequest())),
      clock.onTimeChange(() => dispatch(syncState())),
      device.onActiveChange(isActive => {
        if (isActive) {
          dispatch(handleForeground());
        }
      }),
    ];
    dispatch(handleLaunch());
    dispatch(checkForUpdate());
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [clock, device, dispatch, notifier, screenTime]);

  useEffect(() => {
    if (nextBoundary !== null) {
      return clock.setTimer(dayjs(nextBoundary), () => dispatch(syncState()));
    }
  }, [clock, dispatch, nextBoundary]);
}
