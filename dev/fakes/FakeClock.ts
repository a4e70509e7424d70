import dayjs, { type Dayjs } from 'dayjs';
import type { Clock } from '../../src/services/clock/Clock';
import type { Unsubscribe } from '../../src/types/primitives';
import { Emitter } from './Emitter';
import type { PhoneStore } from './PhoneStore';

export class FakeClock implements Clock {
  readonly timers = new Set<{ time: Dayjs; callback: () => void }>();
  readonly timeChanges = new Emitter();
  readonly onTimeChange = this.timeChanges.subscribe;

  constructor(private readonly store: PhoneStore) {}

  getNow(): Dayjs {
    return dayjs(this.store.state.nowMs);
  }

  setTimer(time: Dayjs, callback: () => void): Unsubscribe {
    const timer = { time, callback };
    this.timers.add(timer);
    Promise.resolve().then(() => this.fireDueTimers());
    return () => {
      this.timers.delete(timer);
    };
  }

  /** JavaScript is suspended unless the app is active. */
  fireDueTimers(): void {
    if (this.store.state.appState !== 'active') {
      return;
    }
    for (const timer of [...this.timers]) {
      if (!timer.time.isAfter(this.getNow())) {
        this.timers.delete(timer);
        timer.callback();
      }
    }
  }
}
