import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../src/utils/format';
import { useSimulatorState } from '../simulator/SimulatorContext';
import {
  selectShieldText,
  selectTodayUsedMin,
} from '../simulator/simulatorState';
import { PanelText } from './PanelText';
import { usePanelPalette } from './usePanelPalette';

const APP_STATE_TEXTS = {
  active: 'Tilmorrow is in the foreground',
  background: 'Tilmorrow is in the background',
  terminated: 'Tilmorrow is not running',
};

function Figure({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID: string;
}) {
  return (
    <View style={styles.figure}>
      <PanelText variant="hint">{label}</PanelText>
      <PanelText variant="heading" testID={testID}>
        {value}
      </PanelText>
    </View>
  );
}

export function StatusCard() {
  const palette = usePanelPalette();
  const date = useSimulatorState(({ phone }) =>
    dayjs(phone.nowMs).format('ddd D MMM'),
  );
  const time = useSimulatorState(({ phone }) =>
    formatTime(phone.nowMs, phone.deviceInfo.uses24HourClock),
  );
  const usedMin = useSimulatorState(selectTodayUsedMin);
  const shieldText = useSimulatorState(selectShieldText);
  const appState = useSimulatorState(({ phone }) => phone.appState);
  const isMonitoring = useSimulatorState(({ phone }) => phone.isMonitoring);

  // Always two lines, so that the controls below do not move when the shield goes on.
  const summary = shieldText ?? {
    title: isMonitoring
      ? 'iOS is measuring the chosen apps'
      : 'iOS is not measuring any app',
    subtitle: APP_STATE_TEXTS[appState],
  };
  const backgroundColor = shieldText
    ? palette.paused.container
    : palette.background;

  return (
    <View testID="panel-status" style={[styles.card, { backgroundColor }]}>
      <View style={styles.figures}>
        <Figure label={date} value={time} testID="panel-clock" />
        <Figure label="Chat time" value={`${usedMin}m`} testID="panel-usage" />
        <Figure
          label="Shield"
          value={shieldText ? 'On' : 'Off'}
          testID="panel-shield"
        />
      </View>
      <View>
        <PanelText variant="button">{summary.title}</PanelText>
        <PanelText variant="hint">{summary.subtitle}</PanelText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
  },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
