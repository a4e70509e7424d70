import type { TextStyle } from 'react-native';

const MEDIUM = 'Figtree-Medium';
const BOLD = 'Figtree-Bold';
const EXTRA_BOLD = 'Figtree-ExtraBold';

export const TEXT_STYLES = {
  figure: {
    fontFamily: EXTRA_BOLD,
    fontSize: 64,
    letterSpacing: -1.5,
  },
  smallFigure: { fontFamily: EXTRA_BOLD, fontSize: 44, letterSpacing: -1 },
  title: {
    fontFamily: EXTRA_BOLD,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  heading: {
    fontFamily: EXTRA_BOLD,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  button: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: MEDIUM, fontSize: 17, lineHeight: 25 },
  label: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  compact: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 18 },
  compactBold: { fontFamily: EXTRA_BOLD, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: EXTRA_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: BOLD, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large, or that sits inside the ring, the chart or the tab bar, grows less. */
const REDUCED_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.1,
  smallFigure: 1,
  title: 1.4,
  heading: 1.5,
  compact: 1.25,
  compactBold: 1.25,
  tab: 1.3,
};

export function getMaxFontScale(variant: TextVariant): number {
  return REDUCED_FONT_SCALES[variant] ?? 2;
}
