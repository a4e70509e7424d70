import { PALETTES, type Palette } from '../../src/constants/palette';
import { useDeviceScheme } from '../system/systemTheme';

export function usePanelPalette(): Palette {
  return PALETTES[useDeviceScheme()];
}
