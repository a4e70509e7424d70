import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../src/constants/palette';
import type { SystemDialog } from '../fakes/PhoneStore';
import { useSimulatorState } from '../simulator/SimulatorContext';
import { selectForegroundApp } from '../simulator/simulatorState';
import { AppHost } from './AppHost';
import { AppPicker } from './AppPicker';
import { BrowserApp } from './BrowserApp';
import { ChatApp } from './ChatApp';
import { NotificationBanner } from './NotificationBanner';
import { SettingsApp } from './SettingsApp';
import { SystemHomeScreen } from './SystemHomeScreen';
import { SystemPrompt } from './SystemPrompt';
import {
  SYSTEM_COLORS,
  SystemColorsContext,
  useForegroundScheme,
} from './systemTheme';

function Dialog({ dialog }: { dialog: SystemDialog }) {
  return dialog.kind === 'appPicker' ? (
    <AppPicker request={dialog.request} onRespond={dialog.respond} />
  ) : (
    <SystemPrompt kind={dialog.kind} onRespond={dialog.respond} />
  );
}

/** Tilmorrow, and everything that iOS would draw over it but the status bar and home indicator. */
export function SimulatedScreen() {
  const scheme = useForegroundScheme();
  const launchScreenColor = PALETTES[scheme].background;
  const foregroundApp = useSimulatorState(selectForegroundApp);
  const isAppRunning = useSimulatorState(
    ({ phone }) => phone.appState !== 'terminated',
  );
  const dialog = useSimulatorState(({ phone }) => phone.systemDialog);
  const isAppCovered = foregroundApp !== 'tilmorrow' || dialog !== null;

  return (
    <SystemColorsContext value={SYSTEM_COLORS[scheme]}>
      <View
        testID="tilmorrow-app"
        aria-hidden={isAppCovered}
        style={[styles.app, { backgroundColor: launchScreenColor }]}
      >
        {isAppRunning && <AppHost />}
      </View>
      {foregroundApp === 'tilmorrow' && dialog && <Dialog dialog={dialog} />}
      {foregroundApp === 'homeScreen' && <SystemHomeScreen />}
      {foregroundApp === 'chat' && <ChatApp />}
      {foregroundApp === 'settings' && <SettingsApp />}
      {foregroundApp === 'browser' && <BrowserApp />}
      <NotificationBanner />
    </SystemColorsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
