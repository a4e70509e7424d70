import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../constants/layout';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon: Icon,
  isCompact = variant === 'plain',
  isBusy = false,
}: Props) {
  const { palette } = useTheme();
  const toneColor = palette[tone].main;
  const contentColor = variant === 'filled' ? palette.onAccent : toneColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.fullSize,
        variant === 'filled' && { backgroundColor: toneColor },
        variant === 'outlined' && [styles.outlined, { borderColor: toneColor }],
      ]}
    >
      {isBusy && <ActivityIndicator color={contentColor} />}
      {!isBusy && Icon && <Icon size={20} color={contentColor} />}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={contentColor}
        centered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: SIZE.button / 2,
  },
  fullSize: { minHeight: SIZE.button },
  outlined: { borderWidth: 1.5 },
});
