import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from '../../src/constants/palette';
import { useSimulatorState } from '../simulator/SimulatorContext';
import { selectForegroundApp } from '../simulator/simulatorState';

const LIGHT_COLORS = {
  label: '#000000',
  secondaryLabel: '#6C6C70',
  onTint: '#FFFFFF',
  background: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  sheet: '#F2F2F7',
  cell: '#FFFFFF',
  material: '#F7F7F9',
  materialBorder: '#FFFFFF',
  separator: '#DCDCE0',
  fill: 'rgba(120, 120, 128, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.28)',
  tint: '#007AFF',
};

export type SystemColors = typeof LIGHT_COLORS;

const DARK_COLORS: SystemColors = {
  label: '#FFFFFF',
  secondaryLabel: '#A1A1A8',
  onTint: '#FFFFFF',
  background: '#000000',
  groupedBackground: '#000000',
  sheet: '#161618',
  cell: '#252527',
  material: '#29292C',
  materialBorder: '#414145',
  separator: '#3D3D41',
  fill: 'rgba(120, 120, 128, 0.32)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  tint: '#0A84FF',
};

export const SYSTEM_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SystemColorsContext = createContext(LIGHT_COLORS);

export function useSystemColors(): SystemColors {
  return useContext(SystemColorsContext);
}

export function useDeviceScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Tilmorrow's Appearance setting also applies to the status bar and the sheets above the app. */
export function useForegroundScheme(): ColorScheme {
  const deviceScheme = useDeviceScheme();
  const appearance = useSimulatorState(({ phone }) =>
    phone.appState === 'active' ? phone.appAppearance : 'system',
  );
  return appearance === 'system' ? deviceScheme : appearance;
}

/** The colour of the status bar's content and of the home indicator. */
export function useSystemBarColor(): string {
  const scheme = useForegroundScheme();
  const isOnWallpaper = useSimulatorState(selectForegroundApp) === 'homeScreen';
  return SYSTEM_COLORS[isOnWallpaper ? 'dark' : scheme].label;
}
