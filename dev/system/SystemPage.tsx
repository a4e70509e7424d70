import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSimulator } from '../simulator/SimulatorContext';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';

const BACK_BUTTON_SIZE = 44;

interface SystemPageProps {
  title: string;
  background: 'background' | 'groupedBackground';
  testID: string;
  children: ReactNode;
}

/** The screen of another app, with a button that returns to Tilmorrow. */
export function SystemPage({
  title,
  background,
  testID,
  children,
}: SystemPageProps) {
  const simulator = useSimulator();
  const colors = useSystemColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        StyleSheet.absoluteFill,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: colors[background],
        },
      ]}
    >
      <View style={styles.header}>
        <Touchable
          aria-label="Return to Tilmorrow"
          testID="system-back"
          style={[styles.backButton, { backgroundColor: colors.fill }]}
          onPress={() => simulator.phone.launchApp()}
        >
          <ChevronLeft size={26} color={colors.label} />
        </Touchable>
        <SystemText variant="headline" role="heading" style={styles.title}>
          {title}
        </SystemText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  backButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BACK_BUTTON_SIZE,
    height: BACK_BUTTON_SIZE,
    borderRadius: BACK_BUTTON_SIZE / 2,
  },
  title: { flex: 1, marginRight: BACK_BUTTON_SIZE, textAlign: 'center' },
});
