import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../types/notifications';
import type { Unsubscribe } from '../../types/primitives';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the warning that precedes the end of an unlock window. Null cancels it. */
  setWindowWarning(warning: ScheduledNotification | null): Promise<void>;
  /** Reports a press on the shield's notification, including one that launched the app. */
  onUnlockRequestPress(listener: () => void): Unsubscribe;
}
