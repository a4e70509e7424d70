import type { Device } from '../../src/services/device/Device';
import type { AppearancePreference, DeviceInfo } from '../../src/types/device';
import { Emitter } from './Emitter';
import type { PhoneStore } from './PhoneStore';

export const SETTINGS_URL = 'app-settings:';

export class FakeDevice implements Device {
  readonly activeChanges = new Emitter<boolean>();
  readonly onActiveChange = this.activeChanges.subscribe;

  constructor(private readonly store: PhoneStore) {}

  getInfo(): DeviceInfo {
    return this.store.state.deviceInfo;
  }

  openSettings(): Promise<void> {
    return this.openUrl(SETTINGS_URL);
  }

  async openUrl(url: string): Promise<void> {
    this.store.update({ openedUrl: url, appState: 'background' });
    this.activeChanges.emit(false);
  }

  setAppearance(preference: AppearancePreference): void {
    this.store.update({ appAppearance: preference });
  }
}
