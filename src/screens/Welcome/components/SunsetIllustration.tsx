import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { RING_SIZE } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';

/** A sun with a pause symbol, setting over water. */
export function SunsetIllustration() {
  const { paused, surface } = useTheme().palette;
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} viewBox="0 0 236 236">
      <Defs>
        <LinearGradient id="sun" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={paused.highlight} />
          <Stop offset={1} stopColor={paused.main} />
        </LinearGradient>
        <ClipPath id="disc">
          <Circle cx={118} cy={118} r={118} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#disc)">
        <Rect width={236} height={150} fill={paused.container} />
        <Circle
          cx={118}
          cy={122}
          r={100}
          fill={paused.highlight}
          opacity={0.12}
        />
        <Circle
          cx={118}
          cy={122}
          r={78}
          fill={paused.highlight}
          opacity={0.18}
        />
        <Circle cx={118} cy={122} r={56} fill="url(#sun)" />
        <Path
          d="M106 98v30M130 98v30"
          stroke={surface}
          strokeWidth={12}
          strokeLinecap="round"
        />
        <Rect y={150} width={236} height={86} fill={surface} />
        <G stroke={paused.highlight} strokeWidth={7} strokeLinecap="round">
          <Path d="M72 167h92" />
          <Path d="M88 184h60" opacity={0.6} />
          <Path d="M104 201h28" opacity={0.3} />
        </G>
      </G>
    </Svg>
  );
}
