import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePanelPalette } from './usePanelPalette';

interface PanelTextProps extends TextProps {
  variant: keyof typeof styles;
  color?: string;
}

export function PanelText({ variant, color, style, ...props }: PanelTextProps) {
  const palette = usePanelPalette();
  const defaultColor = variant === 'hint' ? palette.textMuted : palette.text;
  return (
    <Text
      {...props}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: 'Figtree-ExtraBold', fontSize: 19, lineHeight: 24 },
  label: { fontFamily: 'Figtree-Bold', fontSize: 15, lineHeight: 20 },
  button: { fontFamily: 'Figtree-Bold', fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: 'Figtree-Medium', fontSize: 13, lineHeight: 18 },
});
