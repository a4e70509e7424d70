import { StyleSheet, Text, type TextProps } from 'react-native';
import { useSystemColors, type SystemColors } from './systemTheme';

interface SystemTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof SystemColors;
}

export function SystemText({
  variant = 'body',
  color = 'label',
  style,
  ...props
}: SystemTextProps) {
  const colors = useSystemColors();
  return (
    <Text
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  subheadline: { fontSize: 15, lineHeight: 20 },
  subheadlineBold: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
});
