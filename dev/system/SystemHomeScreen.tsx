import dayjs from 'dayjs';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toDateKey } from '../../src/domain/calendar';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { AppIcon, TilmorrowIcon } from './AppIcon';
import { CHAT_APP } from './pickerItems';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';
import { Wallpaper } from './Wallpaper';

const ICON_SIZE = 62;
const SETTINGS_ARTWORK = { Icon: Settings, color: '#8E8E93' };

function CalendarWidget() {
  const colors = useSystemColors();
  const today = dayjs(useSimulatorState(({ phone }) => toDateKey(phone.nowMs)));
  return (
    <View style={[styles.widget, { backgroundColor: colors.cell }]}>
      <SystemText variant="subheadlineBold" style={styles.weekday}>
        {today.format('dddd')}
      </SystemText>
      <SystemText style={styles.date}>{today.format('D MMMM')}</SystemText>
      <SystemText variant="subheadline" color="secondaryLabel">
        No events
      </SystemText>
    </View>
  );
}

interface LauncherProps {
  name: string;
  testID: string;
  children: ReactNode;
  onPress: () => void;
}

function Launcher({ name, children, ...props }: LauncherProps) {
  return (
    <Touchable {...props} style={styles.launcher}>
      {children}
      <SystemText variant="footnote" color="onTint">
        {name}
      </SystemText>
    </Touchable>
  );
}

export function SystemHomeScreen() {
  const simulator = useSimulator();
  const insets = useSafeAreaInsets();
  return (
    <View testID="system-home-screen" style={StyleSheet.absoluteFill}>
      <Wallpaper />
      <View style={[styles.content, { marginTop: insets.top }]}>
        <CalendarWidget />
        <View style={styles.launchers}>
          <Launcher
            name="Tilmorrow"
            testID="system-icon-tilmorrow"
            onPress={() => simulator.phone.launchApp()}
          >
            <TilmorrowIcon size={ICON_SIZE} />
          </Launcher>
          <Launcher
            name={CHAT_APP.name}
            testID="system-icon-chat"
            onPress={() => simulator.openChatApp()}
          >
            <AppIcon artwork={CHAT_APP} size={ICON_SIZE} />
          </Launcher>
          <Launcher
            name="Settings"
            testID="system-icon-settings"
            onPress={() => simulator.openSettings()}
          >
            <AppIcon artwork={SETTINGS_ARTWORK} size={ICON_SIZE} />
          </Launcher>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 28, paddingHorizontal: 14, paddingTop: 24 },
  widget: { marginHorizontal: 14, padding: 20, borderRadius: 28 },
  weekday: { color: '#FF3B30', textTransform: 'uppercase' },
  date: { marginBottom: 28, fontSize: 36, lineHeight: 44 },
  launchers: { flexDirection: 'row' },
  launcher: { alignItems: 'center', gap: 5, width: '25%' },
});
