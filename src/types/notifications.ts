import type { Timestamp } from './primitives';
import type { NotificationText } from './screenTime';

export type NotificationPermission = 'notDetermined' | 'granted' | 'denied';

export interface ScheduledNotification extends NotificationText {
  fireAt: Timestamp;
}
