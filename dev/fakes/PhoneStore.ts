import { version } from '../../package.json';
import type { AppearancePreference, DeviceInfo } from '../../src/types/device';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../src/types/notifications';
import type { DateKey, Timestamp } from '../../src/types/primitives';
import type {
  AppPickerRequest,
  AppSelection,
  AuthorizationResult,
  AuthorizationStatus,
  DailyUsage,
  NotificationText,
  ShieldPolicy,
} from '../../src/types/screenTime';
import { Emitter } from './Emitter';

export type SystemDialog =
  | {
      kind: 'authorization' | 'notifications';
      respond: (isAllowed: boolean) => void;
    }
  | {
      kind: 'appPicker';
      request: AppPickerRequest;
      respond: (selection: AppSelection | null) => void;
    };

export type NotificationId =
  'unlock-request' | 'limit-warning' | 'window-warning';

export interface DeliveredNotification extends NotificationText {
  id: NotificationId;
}

/** The whole simulated iPhone. Everything but `systemDialog` is JSON. */
export interface PhoneState {
  nowMs: number;
  deviceInfo: DeviceInfo;
  appState: 'active' | 'background' | 'terminated';
  appAppearance: AppearancePreference;
  systemDialog: SystemDialog | null;
  /** `app-settings:` for the Settings app. Null once Tilmorrow is active again. */
  openedUrl: string | null;

  isAirplaneMode: boolean;
  isStorageFull: boolean;
  isRegistrationFailing: boolean;
  /** When set, `requestAuthorization` resolves with it and shows no prompt. */
  authorizationError: AuthorizationResult | null;

  authorizationStatus: AuthorizationStatus;
  /** The time that iOS counted in the chat apps, whether or not it was monitored. */
  trueUsageMin: Record<DateKey, number>;
  isMonitoring: boolean;
  isShielded: boolean;

  policy: ShieldPolicy | null;
  usageFiles: Record<DateKey, DailyUsage['samples']>;
  unlockRequestedAt: Timestamp | null;
  storage: Record<string, string>;

  notificationPermission: NotificationPermission;
  windowWarning: ScheduledNotification | null;
  notifications: DeliveredNotification[];
}

export function createPhoneState(nowMs: number): PhoneState {
  return {
    nowMs,
    deviceInfo: {
      appVersion: version,
      osVersion: '26.2',
      firstWeekday: 1,
      uses24HourClock: true,
    },
    appState: 'active',
    appAppearance: 'system',
    systemDialog: null,
    openedUrl: null,
    isAirplaneMode: false,
    isStorageFull: false,
    isRegistrationFailing: false,
    authorizationError: null,
    authorizationStatus: 'notDetermined',
    trueUsageMin: {},
    isMonitoring: false,
    isShielded: false,
    policy: null,
    usageFiles: {},
    unlockRequestedAt: null,
    storage: {},
    notificationPermission: 'notDetermined',
    windowWarning: null,
    notifications: [],
  };
}

export class PhoneStore {
  state: PhoneState;
  readonly changes = new Emitter();

  constructor(state: PhoneState) {
    this.state = state;
  }

  update(changes: Partial<PhoneState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  /** Resolves with the user's answer. */
  showPrompt(kind: 'authorization' | 'notifications'): Promise<boolean> {
    return new Promise<boolean>(respond =>
      this.update({ systemDialog: { kind, respond } }),
    ).finally(() => this.update({ systemDialog: null }));
  }

  showAppPicker(request: AppPickerRequest): Promise<AppSelection | null> {
    return new Promise<AppSelection | null>(respond =>
      this.update({ systemDialog: { kind: 'appPicker', request, respond } }),
    ).finally(() => this.update({ systemDialog: null }));
  }
}
