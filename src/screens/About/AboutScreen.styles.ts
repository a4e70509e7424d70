import { StyleSheet } from 'react-native';
import type { Palette } from '../../constants/palette';

export const createStyles = (palette: Palette) =>
  StyleSheet.create({
    icon: { alignSelf: 'center', backgroundColor: palette.surface },
  });
