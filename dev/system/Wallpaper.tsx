import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useDeviceScheme } from './systemTheme';

const GRADIENT_COLORS = {
  light: ['#2B5FC7', '#7C83DB', '#F5B596'],
  dark: ['#070B24', '#24235E', '#7A4468'],
};

const HILL_PATHS = [
  'M0 560C90 490 170 510 240 560S350 590 390 560V844H0Z',
  'M0 660C80 690 160 660 230 625S350 600 390 630V844H0Z',
  'M0 720C110 680 230 760 390 700V844H0Z',
];

export function Wallpaper() {
  const gradientColors = GRADIENT_COLORS[useDeviceScheme()];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="0" y2="1">
          {gradientColors.map((color, index) => (
            <Stop key={color} offset={index * 0.36} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={390} height={844} fill="url(#wallpaper)" />
      {HILL_PATHS.map(path => (
        <Path key={path} d={path} fill="#1E1B5C" opacity={0.36} />
      ))}
    </Svg>
  );
}
