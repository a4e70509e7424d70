import { StyleSheet, View } from 'react-native';

/** The drawing of an iOS switch, whose row handles the press. `Switch` looks like Android's in a browser. */
export function Toggle({ isOn }: { isOn: boolean }) {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 2,
    borderRadius: 14,
    backgroundColor: 'rgba(120, 120, 128, 0.32)',
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: '#34C759' },
  thumb: {
    width: 28,
    height: 24,
    borderRadius: 12,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  },
});
