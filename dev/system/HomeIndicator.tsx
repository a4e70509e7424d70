import { StyleSheet, View } from 'react-native';
import { useSimulator } from '../simulator/SimulatorContext';
import { useSystemBarColor } from './systemTheme';
import { Touchable } from './Touchable';

/** A click replaces the swipe from the bottom edge. */
export function HomeIndicator() {
  const simulator = useSimulator();
  const backgroundColor = useSystemBarColor();
  return (
    <Touchable
      aria-label="Leave this app"
      testID="system-home-indicator"
      style={styles.target}
      onPress={() => simulator.showHomeScreen()}
    >
      <View style={[styles.indicator, { backgroundColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: 0, alignSelf: 'center', padding: 8 },
  indicator: { width: 138, height: 5, borderRadius: 3 },
});
