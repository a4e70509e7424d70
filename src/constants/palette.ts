export type ColorScheme = 'light' | 'dark';

/** Colour means state: `accent` is Active, `paused` is Paused and `extra` is Extra time. */
export type Tone = 'accent' | 'paused' | 'extra' | 'error' | 'neutral';

interface ToneColors {
  main: string;
  /** For gradients only: it lacks the contrast that text needs. */
  highlight: string;
  container: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  border: string;
  text: string;
  textMuted: string;
  /** Text on the `main` colour of any tone. */
  onAccent: string;
  shadow: string;
  scrim: string;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F6F9F7',
    surface: '#FFFFFF',
    border: '#E3E8E5',
    text: '#111827',
    textMuted: '#5B6572',
    onAccent: '#FFFFFF',
    shadow: 'rgba(17, 24, 39, 0.06)',
    scrim: 'rgba(11, 17, 13, 0.45)',
    accent: { main: '#047857', highlight: '#10B981', container: '#D1FAE5' },
    paused: { main: '#B45309', highlight: '#F59E0B', container: '#FEF3C7' },
    extra: { main: '#4338CA', highlight: '#818CF8', container: '#E0E7FF' },
    error: { main: '#B91C1C', highlight: '#F87171', container: '#FEE2E2' },
    neutral: { main: '#5B6572', highlight: '#C3CBC7', container: '#EBF0ED' },
  },
  dark: {
    background: '#0B110D',
    surface: '#15201A',
    border: '#24382D',
    text: '#F9FAFB',
    textMuted: '#9CA3AF',
    onAccent: '#0B110D',
    shadow: 'rgba(0, 0, 0, 0.3)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    accent: { main: '#34D399', highlight: '#A7F3D0', container: '#0B3D2E' },
    paused: { main: '#FBBF24', highlight: '#FDE68A', container: '#3D2A0B' },
    extra: { main: '#A5B4FC', highlight: '#E0E7FF', container: '#23245A' },
    error: { main: '#F87171', highlight: '#FECACA', container: '#3B1414' },
    neutral: { main: '#9CA3AF', highlight: '#43544A', container: '#1E2C24' },
  },
};
