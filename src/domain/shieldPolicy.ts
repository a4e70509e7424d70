import type { Dayjs } from 'dayjs';
import type { NotificationPermission } from '../types/notifications';
import type { ShieldPolicy } from '../types/screenTime';
import type { StoredData } from '../types/storedData';
import { getShieldRule } from './blockState';
import { buildLimitWarning } from './warnings';

/** Returns null when no apps are selected. */
export function buildShieldPolicy(
  data: StoredData,
  notificationPermission: NotificationPermission,
  now: Dayjs,
): ShieldPolicy | null {
  const rule = getShieldRule(data, now);
  if (rule === null) {
    return null;
  }
  const subtitle = `You used your ${rule.limitMin} minutes today`;
  return {
    schemaVersion: 1,
    ...rule,
    shieldText: {
      title: 'Paused by your daily limit',
      subtitle:
        notificationPermission === 'granted'
          ? subtitle
          : `${subtitle}\nOpen the app to ask for time`,
      primaryButtonLabel: 'Close',
      secondaryButtonLabel: 'Ask for time',
    },
    unlockRequestNotification: {
      title: 'Ask for time',
      body: 'Tap to choose 15 or 30 more minutes.',
    },
    limitWarning: buildLimitWarning(data.settings),
  };
}
