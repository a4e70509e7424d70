import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { apiBaseUrl, name as appName } from './app.json';
import { App } from './src/App';
import { createApiClient } from './src/services/api/createApiClient';
import { installCrashHandlers } from './src/services/api/installCrashHandlers';
import { createClock } from './src/services/clock/createClock';
import { createDevice } from './src/services/device/createDevice';
import { createHaptics } from './src/services/haptics/createHaptics';
import { createNotifier } from './src/services/notifications/createNotifier';
import { createScreenTimeGateway } from './src/services/screenTime/createScreenTimeGateway';

const device = createDevice();
const { appVersion, osVersion } = device.getInfo();
const api = createApiClient({
  baseUrl: apiBaseUrl,
  appVersion,
  osVersion,
  fetch,
});
installCrashHandlers(api);

const services = {
  api,
  clock: createClock(),
  device,
  haptics: createHaptics(),
  notifier: createNotifier(),
  screenTime: createScreenTimeGateway(),
  storage: AsyncStorage,
};

function ReleaseApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
