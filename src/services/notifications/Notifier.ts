import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../types/notifications';
import type { Unsubscribe } from '../../types/primitives';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules the warning before a window's end, unless `fireAt` has passed. Null removes it. */
  setWindowWarning(warning: ScheduledNotification | null): Promise<void>;
  /** Reports a press on the shield's notification, including one that launched the app. */
  onUnlockRequestPress(listener: () => void): Unsubscribe;
}
