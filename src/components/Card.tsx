import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import type { Palette } from '../constants/palette';
import { useStyles } from '../hooks/useStyles';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACING.gap,
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      borderCurve: 'continuous',
      backgroundColor: palette.surface,
      boxShadow: `0 4px 16px ${palette.shadow}`,
    },
  });
