import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../types/notifications';
import type { Notifier } from './Notifier';

/** The shield action extension posts the notification with this id. */
const UNLOCK_REQUEST_ID = 'unlock-request';
const WINDOW_WARNING_ID = 'window-warning';

function toPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function scheduleWindowWarning({
  title,
  body,
  fireAt,
}: ScheduledNotification): Promise<void> {
  const timestamp = Date.parse(fireAt);
  // After a relaunch late in the window, the warning has already been delivered.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id: WINDOW_WARNING_ID,
      title,
      body,
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

/** Call it from the entry point, because a press can arrive before the first render. */
export function createNotifier(): Notifier {
  let pressListener: (() => void) | null = null;
  let hasUndeliveredPress = false;
  // Undefined until the first call, because an earlier launch can have left a warning scheduled.
  let scheduledFireAt: string | null | undefined;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (
      type === EventType.PRESS &&
      detail.notification?.id === UNLOCK_REQUEST_ID
    ) {
      hasUndeliveredPress = pressListener === null;
      pressListener?.();
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      toPermission(
        await notifee.requestPermission({ badge: false, carPlay: false }),
      ),

    async setWindowWarning(warning) {
      const fireAt = warning?.fireAt ?? null;
      if (fireAt === scheduledFireAt) {
        return;
      }
      await (warning
        ? scheduleWindowWarning(warning)
        : notifee.cancelNotification(WINDOW_WARNING_ID));
      scheduledFireAt = fireAt;
    },

    onUnlockRequestPress(listener) {
      pressListener = listener;
      if (hasUndeliveredPress) {
        hasUndeliveredPress = false;
        listener();
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
