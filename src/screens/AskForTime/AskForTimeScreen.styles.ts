import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Palette } from '../../constants/palette';

export const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { justifyContent: 'center', paddingTop: SPACING.section },
    icon: {
      alignSelf: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: palette.extra.main,
    },
    choices: { flexDirection: 'row', gap: SPACING.gap },
  });
