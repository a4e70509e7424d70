import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';

export function BackgroundGradient({ tone }: { tone: Tone }) {
  const { container } = useTheme().palette[tone];
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={460}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.gradient}
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={50}
          cy={0}
          r={100}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={container} />
          <Stop offset={1} stopColor={container} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
