import dayjs from 'dayjs';
import { getNextMidnight, toDateKey } from '../../src/domain/calendar';
import type { DateKey } from '../../src/types/primitives';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeExtensions } from './FakeExtensions';
import { FakeHaptics } from './FakeHaptics';
import { FakeNotifier } from './FakeNotifier';
import { FakeScreenTimeGateway } from './FakeScreenTimeGateway';
import { FakeStorage } from './FakeStorage';
import { PhoneStore, type NotificationId, type PhoneState } from './PhoneStore';

const MS_PER_MINUTE = 60_000;

function assertDuration(minutes: number): void {
  if (!Number.isFinite(minutes) || minutes < 0) {
    throw new RangeError(
      `minutes must be a non-negative number, received ${minutes}`,
    );
  }
}

/**
 * A simulated iPhone for the tests and the dev entry points: the fake services, and the actions
 * that a user or iOS performs outside the app. Its clock moves only when told to.
 */
export class FakePhone {
  readonly store: PhoneStore;
  readonly extensions: FakeExtensions;
  /** Every service but `api`. */
  readonly services;

  constructor(state: PhoneState) {
    this.store = new PhoneStore(state);
    const notifier = new FakeNotifier(this.store);
    this.extensions = new FakeExtensions(this.store, notifier);
    this.services = {
      clock: new FakeClock(this.store),
      device: new FakeDevice(this.store),
      haptics: new FakeHaptics(),
      notifier,
      screenTime: new FakeScreenTimeGateway(this.store, this.extensions),
      storage: new FakeStorage(this.store),
    };
  }

  get state(): PhoneState {
    return this.store.state;
  }

  /** Jumps, as a change in the Settings app does: the skipped dates get no callback. */
  setClock(isoDateTime: string): void {
    const time = dayjs(isoDateTime);
    if (!time.isValid()) {
      throw new RangeError(
        `isoDateTime must be an ISO 8601 date and time, received "${isoDateTime}"`,
      );
    }
    this.store.update({ nowMs: time.valueOf() });
    this.extensions.runMonitorCallback('intervalEnded');
    this.services.clock.fireDueTimers();
    if (this.state.appState === 'active') {
      this.services.clock.timeChanges.emit();
    }
  }

  /** Fires each interval callback and scheduled notification on the way. */
  advanceClock(minutes: number): void {
    assertDuration(minutes);
    const targetMs = this.state.nowMs + Math.round(minutes * MS_PER_MINUTE);
    while (this.state.nowMs < targetMs) {
      const eventMs = this.getNextEventMs();
      this.store.update({ nowMs: Math.min(eventMs, targetMs) });
      if (eventMs <= targetMs) {
        this.services.notifier.deliverDueWarning();
        this.extensions.runMonitorCallback('intervalEnded');
      }
    }
    this.services.clock.fireDueTimers();
  }

  /** Advances the clock in a chat app. Minutes behind the pause screen are not usage. */
  addUsage(minutes: number): void {
    assertDuration(minutes);
    for (let elapsedMin = 0; elapsedMin < minutes; elapsedMin += 1) {
      const wasShielded = this.state.isShielded;
      const date = toDateKey(this.state.nowMs);
      this.advanceClock(1);
      if (!wasShielded) {
        this.countUsageMinute(date);
      }
    }
  }

  /** Counts a minute that has already passed. */
  countUsageMinute(date: DateKey): void {
    const { trueUsageMin } = this.state;
    this.store.update({
      trueUsageMin: { ...trueUsageMin, [date]: (trueUsageMin[date] ?? 0) + 1 },
    });
    this.extensions.runMonitorCallback('thresholdReached');
  }

  /** Starts the app, or brings it to the foreground. */
  launchApp(): void {
    const wasInBackground = this.state.appState === 'background';
    this.store.update({ appState: 'active', openedUrl: null });
    if (wasInBackground) {
      this.services.device.activeChanges.emit(true);
      this.services.clock.fireDueTimers();
    }
  }

  backgroundApp(): void {
    if (this.state.appState === 'active') {
      this.store.update({ appState: 'background' });
      this.services.device.activeChanges.emit(false);
    }
  }

  /** The caller unmounts `<App>` while `appState` is `terminated`. */
  terminateApp(): void {
    this.store.update({
      appState: 'terminated',
      appAppearance: 'system',
      systemDialog: null,
    });
  }

  /** iOS drops the activities and the shield, but leaves the app's files. */
  revokeAuthorization(): void {
    this.store.update({
      authorizationStatus: 'denied',
      isMonitoring: false,
      isShielded: false,
    });
    this.extensions.emitEvent('authRevoked');
  }

  pressNotification(id: NotificationId): void {
    const isColdLaunch = this.state.appState === 'terminated';
    this.services.notifier.removeNotification(id);
    if (id === 'unlock-request' && isColdLaunch) {
      // The scene delegate records the press, because notifee does not report it.
      this.store.update({
        unlockRequestedAt: dayjs(this.state.nowMs).toISOString(),
      });
    }
    this.launchApp();
    if (id === 'unlock-request' && !isColdLaunch) {
      this.services.notifier.unlockRequestPresses.emit();
    }
  }

  private getNextEventMs(): number {
    const { nowMs, policy, windowWarning } = this.state;
    const scheduledTimesMs = [
      policy?.unlockWindow?.endsAt,
      windowWarning?.fireAt,
    ]
      .filter(timestamp => timestamp !== undefined)
      .map(timestamp => Date.parse(timestamp))
      .filter(timeMs => timeMs > nowMs);
    return Math.min(getNextMidnight(nowMs).valueOf(), ...scheduledTimesMs);
  }
}
