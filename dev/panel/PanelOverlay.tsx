import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntranceView } from '../system/EntranceView';
import { useSystemBarColor } from '../system/systemTheme';
import { Touchable } from '../system/Touchable';
import { SimulatorPanel } from './SimulatorPanel';

/** The panel behind a toggle, for a screen that the app fills. `toggleStyle` positions the toggle. */
export function PanelOverlay({
  toggleStyle,
}: {
  toggleStyle: StyleProp<ViewStyle>;
}) {
  const insets = useSafeAreaInsets();
  const barColor = useSystemBarColor();
  const [isOpen, setIsOpen] = useState(false);
  const Icon = isOpen ? X : SlidersHorizontal;
  return (
    <>
      {isOpen && (
        <>
          <Pressable
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.scrim]}
            onPress={() => setIsOpen(false)}
          />
          <EntranceView
            offsetY={-16}
            style={[
              styles.sheet,
              { top: insets.top + 4, bottom: insets.bottom + 6 },
            ]}
          >
            <SimulatorPanel hasFrame={false} />
          </EntranceView>
        </>
      )}
      <Touchable
        aria-label="Simulator panel"
        aria-expanded={isOpen}
        testID="panel-toggle"
        style={[styles.toggle, toggleStyle]}
        onPress={() => setIsOpen(!isOpen)}
      >
        <View style={styles.pill}>
          <Icon
            size={12}
            strokeWidth={2.6}
            color={isOpen ? '#FFFFFF' : barColor}
          />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  sheet: { position: 'absolute', left: 6, right: 6, maxHeight: 690 },
  toggle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
  },
  pill: {
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderRadius: 9,
    backgroundColor: 'rgba(120, 120, 128, 0.24)',
  },
});
