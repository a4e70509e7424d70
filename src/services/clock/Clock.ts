import type { Dayjs } from 'dayjs';
import type { Unsubscribe } from '../../types/primitives';

export interface Clock {
  getNow(): Dayjs;
  /** Calls `callback` once, at or after `time`. */
  setTimer(time: Dayjs, callback: () => void): Unsubscribe;
  /** Reports that the device's clock or time zone was changed. */
  onTimeChange(listener: () => void): Unsubscribe;
}
