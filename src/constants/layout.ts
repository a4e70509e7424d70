export const SPACING = {
  tight: 4,
  small: 8,
  gap: 12,
  card: 18,
  gutter: 20,
  section: 28,
};

export const RADIUS = { notice: 20, card: 24, pill: 999 };

export const SIZE = { touchTarget: 44, button: 56, iconTile: 38, tabBar: 66 };
