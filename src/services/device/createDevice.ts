import { Appearance, AppState, Linking } from 'react-native';
import type { Device } from './Device';
import NativeDevice from './NativeDevice';

export function createDevice(): Device {
  return {
    getInfo: () => NativeDevice.getInfo(),

    openSettings: () => Linking.openSettings(),

    async openUrl(url) {
      await Linking.openURL(url);
    },

    setAppearance(preference) {
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      );
    },

    onActiveChange(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
