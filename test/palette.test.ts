import { PALETTES } from '../src/constants/palette';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(palette) {
  const { background, surface, text, textMuted, onAccent } = palette;
  const pairs = [
    ['text on background', text, background],
    ['text on surface', text, surface],
    ['textMuted on background', textMuted, background],
    ['textMuted on surface', textMuted, surface],
  ];
  for (const tone of ['accent', 'paused', 'extra', 'error', 'neutral']) {
    const { main, container } = palette[tone];
    pairs.push(
      [`${tone} on background`, main, background],
      [`${tone} on surface`, main, surface],
      [`${tone} on its container`, main, container],
      [`text on the ${tone} container`, text, container],
      [`textMuted on the ${tone} container`, textMuted, container],
      [`onAccent on ${tone}`, onAccent, main],
    );
  }
  return pairs;
}

describe.each(['light', 'dark'])('the %s palette', colorScheme => {
  it.each(listTextPairs(PALETTES[colorScheme]))(
    'gives %s a contrast of 4.5',
    (_name, foreground, background) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
