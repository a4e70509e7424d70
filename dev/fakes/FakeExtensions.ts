import dayjs from 'dayjs';
import { isShielded } from '../../src/domain/blockState';
import { toDateKey } from '../../src/domain/calendar';
import { isWithinWindow } from '../../src/domain/unlockWindow';
import { getUsedMin } from '../../src/domain/usage';
import type { Timestamp } from '../../src/types/primitives';
import type { ScreenTimeEvent } from '../../src/types/screenTime';
import { Emitter } from './Emitter';
import type { FakeNotifier } from './FakeNotifier';
import type { PhoneStore } from './PhoneStore';

/** Thresholds are 1 minute apart up to 60, 5 minutes apart up to 600, then hourly. */
function roundDownToThreshold(usedMin: number): number {
  if (usedMin <= 60) {
    return usedMin;
  }
  return usedMin - (usedMin % (usedMin <= 600 ? 5 : 60));
}

/** Plays the monitor and shield extensions, which run whether or not the app does. */
export class FakeExtensions {
  readonly events = new Emitter<ScreenTimeEvent>();

  constructor(
    private readonly store: PhoneStore,
    private readonly notifier: FakeNotifier,
  ) {}

  /** Records the highest threshold that today's usage has passed, then reconciles the shield. */
  runMonitorCallback(event: ScreenTimeEvent): void {
    const { policy, isMonitoring, nowMs, trueUsageMin, usageFiles } =
      this.store.state;
    if (policy === null || !isMonitoring) {
      return;
    }
    const today = toDateKey(nowMs);
    const samples = usageFiles[today] ?? [];
    const usedMin = roundDownToThreshold(trueUsageMin[today] ?? 0);
    const isNewThreshold = usedMin > getUsedMin(samples);
    const newSamples = isNewThreshold
      ? [{ at: dayjs(nowMs).toISOString(), usedMin }]
      : [];
    this.store.update({
      usageFiles: { ...usageFiles, [today]: [...samples, ...newSamples] },
    });

    const isUnlocked =
      policy.unlockWindow !== null &&
      isWithinWindow(policy.unlockWindow, dayjs(nowMs));
    if (
      isNewThreshold &&
      usedMin === policy.limitWarning?.thresholdMin &&
      !isUnlocked
    ) {
      this.notifier.deliverNotification('limit-warning', policy.limitWarning);
    }
    this.reconcileShield();
    this.emitEvent(event);
  }

  reconcileShield(): void {
    const { policy, nowMs, usageFiles } = this.store.state;
    const usedMin = getUsedMin(usageFiles[toDateKey(nowMs)] ?? []);
    const isOn = isShielded(policy, usedMin, dayjs(nowMs));
    this.store.update({ isShielded: isOn });
    if (isOn || !policy?.limitWarning) {
      this.notifier.removeNotification('limit-warning');
    }
    if (!isOn) {
      this.notifier.removeNotification('unlock-request');
    }
  }

  /** The shield's secondary button. */
  pressAskForTime(): void {
    const { policy, nowMs } = this.store.state;
    if (policy !== null) {
      this.store.update({ unlockRequestedAt: dayjs(nowMs).toISOString() });
      this.notifier.deliverNotification(
        'unlock-request',
        policy.unlockRequestNotification,
      );
    }
  }

  consumeUnlockRequest(): Timestamp | null {
    const { unlockRequestedAt } = this.store.state;
    if (unlockRequestedAt !== null) {
      this.store.update({ unlockRequestedAt: null });
      this.notifier.removeNotification('unlock-request');
    }
    return unlockRequestedAt;
  }

  /** An event is lost unless the app is active. */
  emitEvent(event: ScreenTimeEvent): void {
    if (this.store.state.appState === 'active') {
      this.events.emit(event);
    }
  }
}
