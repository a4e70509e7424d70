import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Stop } from 'react-native-svg';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';

export const RING_SIZE = 236;
const CENTER = RING_SIZE / 2;
const STROKE_WIDTH = 18;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;
const TICK_OUTER_RADIUS = CENTER - STROKE_WIDTH - 7;
const TICK_WIDTH = 1.5;

/** Draws the ticks as the dashes of one circle. */
function Ticks({ count, length }: { count: number; length: number }) {
  const { palette } = useTheme();
  const radius = TICK_OUTER_RADIUS - length / 2;
  const gap = (2 * Math.PI * radius) / count - TICK_WIDTH;
  return (
    <Circle
      r={radius}
      stroke={palette.neutral.highlight}
      strokeWidth={length}
      strokeDasharray={[TICK_WIDTH, gap]}
      strokeDashoffset={TICK_WIDTH / 2}
    />
  );
}

interface Props extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  tone: Tone;
}

export function ProgressRing({ progress, tone, children }: Props) {
  const { palette } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.ring}>
      <Svg
        aria-hidden
        width={RING_SIZE}
        height={RING_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={1} y1={0.3} x2={0} y2={0.7}>
            <Stop offset={0} stopColor={palette[tone].highlight} />
            <Stop offset={1} stopColor={palette[tone].main} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${CENTER} ${CENTER}) rotate(-90)`} fill="none">
          <Circle
            r={ARC_RADIUS}
            fill={palette.surface}
            stroke={palette.border}
            strokeWidth={STROKE_WIDTH}
          />
          <Ticks count={60} length={4} />
          <Ticks count={12} length={8} />

          <Circle
            r={ARC_RADIUS}
            stroke={`url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[Math.max(1, ARC_LENGTH * progress), ARC_LENGTH]}
          />
        </G>
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  content: { alignItems: 'center', paddingHorizontal: STROKE_WIDTH + 14 },
});
