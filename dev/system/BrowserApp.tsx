import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useSimulatorState } from '../simulator/SimulatorContext';
import { SystemPage } from './SystemPage';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';

export function BrowserApp() {
  const colors = useSystemColors();
  const url = useSimulatorState(({ phone }) => phone.openedUrl);
  return (
    <SystemPage
      title="Browser"
      background="groupedBackground"
      testID="system-browser"
    >
      <View style={styles.message}>
        <Compass size={64} strokeWidth={1.4} color={colors.tint} />
        <SystemText variant="title">Tilmorrow opened a link</SystemText>
        <SystemText
          variant="subheadline"
          color="secondaryLabel"
          style={styles.explanation}
        >
          An iPhone would load the address below. The simulator makes no
          request.
        </SystemText>
      </View>
      <View style={[styles.addressBar, { backgroundColor: colors.cell }]}>
        <Lock size={14} color={colors.secondaryLabel} />
        <SystemText
          variant="subheadline"
          numberOfLines={1}
          style={styles.address}
        >
          {url}
        </SystemText>
      </View>
    </SystemPage>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  explanation: { maxWidth: 280, textAlign: 'center' },
  addressBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: 48,
    margin: 16,
    paddingHorizontal: 20,
    borderRadius: 24,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.1)',
  },
  address: { flexShrink: 1 },
});
