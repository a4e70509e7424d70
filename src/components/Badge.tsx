import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon: Icon, style }: Props) {
  const { main, container } = useTheme().palette[tone];
  return (
    <View style={[styles.badge, { backgroundColor: container }, style]}>
      {Icon && <Icon size={16} color={main} />}
      <AppText variant="badge" color={main}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.notice,
  },
});
