import type { AppearancePreference, DeviceInfo } from '../../types/device';
import type { Unsubscribe } from '../../types/primitives';

export interface Device {
  getInfo(): DeviceInfo;
  /** Opens the app's page in the Settings app. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Applies the preference to native views: the status bar, sheets, the keyboard and the app picker. */
  setAppearance(preference: AppearancePreference): void;
  /** Reports that the app became active (true), or inactive or backgrounded (false). */
  onActiveChange(listener: (isActive: boolean) => void): Unsubscribe;
}
