import type { Dayjs } from 'dayjs';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Re-renders at each minute, so only a component that shows a running time may use it. */
export function useCurrentMinute(): Dayjs {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refresh = () => setNow(clock.getNow());
    const cancelTimer = clock.setTimer(
      truncateToMinute(now).add(1, 'minute'),
      refresh,
    );
    const unsubscribe = clock.onTimeChange(refresh);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, now]);

  return truncateToMinute(now);
}

// startOf('minute') uses local fields, which are ambiguous in the hour that repeats when DST ends.
function truncateToMinute(time: Dayjs): Dayjs {
  return time.subtract(time.valueOf() % 60_000, 'millisecond');
}
