import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { TilmorrowIcon } from './AppIcon';
import { GroupedList, GroupedRow } from './GroupedList';
import { SystemPage } from './SystemPage';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Toggle } from './Toggle';

export function SettingsApp() {
  const simulator = useSimulator();
  const colors = useSystemColors();
  const appVersion = useSimulatorState(
    ({ phone }) => phone.deviceInfo.appVersion,
  );
  const isAuthorized = useSimulatorState(
    ({ phone }) => phone.authorizationStatus === 'approved',
  );
  const canNotify = useSimulatorState(
    ({ phone }) => phone.notificationPermission === 'granted',
  );

  function toggleAuthorization() {
    if (isAuthorized) {
      simulator.phone.revokeAuthorization();
    } else {
      simulator.phone.store.update({ authorizationStatus: 'approved' });
    }
  }

  function toggleNotifications() {
    simulator.phone.store.update({
      notificationPermission: canNotify ? 'denied' : 'granted',
    });
  }

  return (
    <SystemPage
      title="Settings"
      background="groupedBackground"
      testID="system-settings"
    >
      <View style={styles.content}>
        <View style={[styles.summary, { backgroundColor: colors.cell }]}>
          <TilmorrowIcon size={60} />
          <View>
            <SystemText variant="title">Tilmorrow</SystemText>
            <SystemText variant="subheadline" color="secondaryLabel">
              {appVersion}
            </SystemText>
          </View>
        </View>
        <GroupedList title="Allow Tilmorrow to Access">
          <GroupedRow
            label="Screen Time"
            artwork={{ Icon: Hourglass, color: '#5856D6' }}
            role="switch"
            isChecked={isAuthorized}
            accessory={<Toggle isOn={isAuthorized} />}
            testID="system-settings-screen-time"
            onPress={toggleAuthorization}
          />
          <GroupedRow
            label="Notifications"
            artwork={{ Icon: Bell, color: '#FF3B30' }}
            role="switch"
            isChecked={canNotify}
            accessory={<Toggle isOn={canNotify} />}
            testID="system-settings-notifications"
            onPress={toggleNotifications}
          />
        </GroupedList>
      </View>
    </SystemPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: 28, padding: 16 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: 24,
  },
});
