import { StyleSheet, View } from 'react-native';
import { Touchable } from '../system/Touchable';
import { PanelText } from './PanelText';
import { usePanelPalette } from './usePanelPalette';

const TAB_NAMES = ['Tour', 'Device', 'Faults', 'API'] as const;
export type TabName = (typeof TAB_NAMES)[number];

interface PanelTabBarProps {
  selectedTab: TabName;
  onSelect: (tab: TabName) => void;
}

export function PanelTabBar({ selectedTab, onSelect }: PanelTabBarProps) {
  const palette = usePanelPalette();
  return (
    <View role="tablist" style={styles.bar}>
      {TAB_NAMES.map(tab => {
        const isSelected = tab === selectedTab;
        const borderColor = isSelected ? palette.accent.main : palette.border;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            testID={`panel-tab-${tab.toLowerCase()}`}
            style={[styles.tab, { borderColor }]}
            onPress={() => onSelect(tab)}
          >
            <PanelText
              variant="button"
              color={isSelected ? palette.accent.main : palette.textMuted}
            >
              {tab}
            </PanelText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderBottomWidth: 2,
  },
});
