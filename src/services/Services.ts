import type { ApiClient } from './api/ApiClient';
import type { Clock } from './clock/Clock';
import type { Device } from './device/Device';
import type { Haptics } from './haptics/Haptics';
import type { Notifier } from './notifications/Notifier';
import type { ScreenTimeGateway } from './screenTime/ScreenTimeGateway';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Every side effect of the app. The entry point passes the implementations to `<App>`. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  notifier: Notifier;
  screenTime: ScreenTimeGateway;
  storage: KeyValueStorage;
}
