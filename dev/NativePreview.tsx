import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { PanelOverlay } from './panel/PanelOverlay';
import type { Simulator } from './simulator/Simulator';
import { SimulatorContext } from './simulator/SimulatorContext';
import { SimulatedScreen } from './system/SimulatedScreen';

export function NativePreview({ simulator }: { simulator: Simulator }) {
  return (
    <SimulatorContext value={simulator}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SimulatedScreen />
        <PanelOverlay toggleStyle={styles.toggle} />
      </SafeAreaProvider>
    </SimulatorContext>
  );
}

const styles = StyleSheet.create({
  // iOS does not deliver touches in the real status bar to the app.
  toggle: { top: '30%', right: -12, height: 44 },
});
