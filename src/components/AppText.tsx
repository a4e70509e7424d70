import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../constants/typography';
import { useTheme } from '../context/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  muted,
  centered,
  style,
  ...textProps
}: Props) {
  const { palette } = useTheme();
  const defaultColor = muted ? palette.textMuted : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: color ?? defaultColor },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
