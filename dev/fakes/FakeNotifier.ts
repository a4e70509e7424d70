import type { Notifier } from '../../src/services/notifications/Notifier';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../src/types/notifications';
import type { NotificationText } from '../../src/types/screenTime';
import { Emitter } from './Emitter';
import type { NotificationId, PhoneStore } from './PhoneStore';

export class FakeNotifier implements Notifier {
  readonly unlockRequestPresses = new Emitter();
  readonly onUnlockRequestPress = this.unlockRequestPresses.subscribe;

  constructor(private readonly store: PhoneStore) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.store.state.notificationPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.store.state.notificationPermission === 'notDetermined') {
      const isAllowed = await this.store.showPrompt('notifications');
      this.store.update({
        notificationPermission: isAllowed ? 'granted' : 'denied',
      });
    }
    return this.store.state.notificationPermission;
  }

  async setWindowWarning(
    windowWarning: ScheduledNotification | null,
  ): Promise<void> {
    this.store.update({ windowWarning });
    if (windowWarning === null) {
      this.removeNotification('window-warning');
    }
  }

  deliverDueWarning(): void {
    const { windowWarning, nowMs } = this.store.state;
    if (windowWarning && Date.parse(windowWarning.fireAt) === nowMs) {
      this.deliverNotification('window-warning', windowWarning);
    }
  }

  /** A notification replaces an earlier one with the same id. */
  deliverNotification(
    id: NotificationId,
    { title, body }: NotificationText,
  ): void {
    if (this.store.state.notificationPermission === 'granted') {
      this.removeNotification(id);
      this.store.update({
        notifications: [...this.store.state.notifications, { id, title, body }],
      });
    }
  }

  removeNotification(id: NotificationId): void {
    this.store.update({
      notifications: this.store.state.notifications.filter(
        notification => notification.id !== id,
      ),
    });
  }
}
