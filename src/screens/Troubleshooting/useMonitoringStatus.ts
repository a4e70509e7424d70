import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../redux/hooks';
import { syncState } from '../../redux/thunks/syncState';

/** `isMonitoring` is null until iOS has answered. */
export function useMonitoringStatus() {
  const dispatch = useAppDispatch();
  const { device, screenTime } = useServices();
  const [isMonitoring, setIsMonitoring] = useState<boolean | null>(null);

  const readStatus = useCallback(async () => {
    setIsMonitoring(await screenTime.isMonitoring().catch(() => false));
  }, [screenTime]);

  const restartMonitoring = useCallback(async () => {
    await dispatch(syncState());
    await readStatus();
  }, [dispatch, readStatus]);

  useEffect(() => {
    readStatus();
    return device.onActiveChange(isActive => {
      if (isActive) {
        restartMonitoring();
      }
    });
  }, [device, readStatus, restartMonitoring]);

  return { isMonitoring, restartMonitoring };
}
