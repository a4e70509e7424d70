import { useMemo } from 'react';
import type { Palette } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';

export function useStyles<Styles>(
  createStyles: (palette: Palette) => Styles,
): Styles {
  const { palette } = useTheme();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
