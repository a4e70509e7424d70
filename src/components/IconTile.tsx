import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '../constants/layout';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = SIZE.iconTile,
  style,
}: Props) {
  const { main, container } = useTheme().palette[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.31,
    backgroundColor: container,
  };
  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      <Icon size={Math.round(size / 2)} color={main} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
  },
});
