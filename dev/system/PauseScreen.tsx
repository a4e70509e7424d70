import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTES } from '../../src/constants/palette';
import type { ShieldPolicy } from '../../src/types/screenTime';
import { useSimulator } from '../simulator/SimulatorContext';
import { useDeviceScheme } from './systemTheme';
import { Touchable } from './Touchable';

export function PauseScreen({ text }: { text: ShieldPolicy['shieldText'] }) {
  const simulator = useSimulator();
  const insets = useSafeAreaInsets();
  const palette = PALETTES[useDeviceScheme()];
  return (
    <View
      testID="system-shield"
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom + 8,
          backgroundColor: palette.background,
        },
      ]}
    >
      <View style={styles.message}>
        <Sunset size={76} strokeWidth={1.7} color={palette.paused.main} />
        <Text role="heading" style={[styles.title, { color: palette.text }]}>
          {text.title}
        </Text>
        <Text style={[styles.subtitle, { color: palette.textMuted }]}>
          {text.subtitle}
        </Text>
      </View>
      <Touchable
        testID="system-shield-close"
        style={[styles.button, { backgroundColor: PALETTES.dark.accent.main }]}
        onPress={() => simulator.showHomeScreen()}
      >
        <Text style={[styles.buttonLabel, { color: PALETTES.dark.onAccent }]}>
          {text.primaryButtonLabel}
        </Text>
      </Touchable>
      <Touchable
        testID="system-shield-ask"
        style={styles.button}
        onPress={() => simulator.phone.extensions.pressAskForTime()}
      >
        <Text style={[styles.buttonLabel, { color: palette.accent.main }]}>
          {text.secondaryButtonLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: 6, paddingHorizontal: 20 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  title: {
    marginTop: 18,
    fontFamily: 'Figtree-ExtraBold',
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
    textAlign: 'center',
  },
  subtitle: {
    marginTop: 8,
    fontFamily: 'Figtree-Medium',
    fontSize: 17,
    lineHeight: 24,
    textAlign: 'center',
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: 16,
  },
  buttonLabel: { fontFamily: 'Figtree-Bold', fontSize: 17 },
});
