import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Palette } from '../../constants/palette';

export const createStyles = (palette: Palette) =>
  StyleSheet.create({
    icon: { marginTop: SPACING.gap, backgroundColor: palette.surface },
  });
