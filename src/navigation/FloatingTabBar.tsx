import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import type { Palette } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useStyles';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Report', icon: ChartNoAxesColumn },
  { name: 'Settings', icon: Settings2 },
];

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { palette } = useTheme();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();

  return (
    <>
      <View
        style={[styles.backdrop, { height: bottomInset + SIZE.tabBar / 2 }]}
      />
      <View
        accessibilityRole="tabbar"
        style={[styles.bar, { bottom: bottomInset }]}
      >
        {TABS.map(({ name, icon: Icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? palette.accent.main : palette.textMuted;
          return (
            <Touchable
              key={name}

              aria-label={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon size={22} color={color} />
              <AppText variant="tab" color={color}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Fades out the content that scrolls behind the bar.
    backdrop: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      backgroundColor: palette.background,
      boxShadow: `0 0 24px 20px ${palette.background}`,
    },
    bar: {
      position: 'absolute',
      left: SPACING.gutter,
      right: SPACING.gutter,
      height: SIZE.tabBar,
      flexDirection: 'row',
      padding: 5,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
      boxShadow: `0 8px 24px 4px ${palette.shadow}`,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.pill,
    },
    selectedTab: { backgroundColor: palette.accent.container },
  });
