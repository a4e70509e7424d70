import dayjs from 'dayjs';
import type { Clock } from './Clock';
import NativeClock from './NativeClock';

export function createClock(): Clock {
  return {
    getNow: () => dayjs(),

    setTimer(time, callback) {
      const getRemainingMs = () => Math.max(0, time.valueOf() - Date.now());

      // A timeout ends before `time` if the device's clock was set back while it ran.
      function handleTimeout() {
        const remainingMs = getRemainingMs();
        if (remainingMs > 0) {
          timeoutId = setTimeout(handleTimeout, remainingMs);
        } else {
          callback();
        }
      }

      let timeoutId = setTimeout(handleTimeout, getRemainingMs());
      return () => clearTimeout(timeoutId);
    },

    onTimeChange(listener) {
      const subscription = NativeClock.onTimeChange(() => listener());
      return () => subscription.remove();
    },
  };
}
