import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../redux/hooks';
import { syncState } from '../../redux/thunks/syncState';

/** `isMonitoring` is null until iOS has answered. */
export function useMonitoringStatus(hasSelection: boolean) {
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

  // Gaining or losing the selection starts or stops monitoring.
  useEffect(() => {
    readStatus();
  }, [hasSelection, readStatus]);

  useEffect(
    () =>
      device.onActiveChange(isActive => {
        if (isActive) {
          restartMonitoring();
        }
      }),
    [device, restartMonitoring],
  );

  return { isMonitoring, restartMonitoring };
}
