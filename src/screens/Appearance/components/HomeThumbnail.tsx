import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PALETTES, type ColorScheme } from '../../../constants/palette';

export function HomeThumbnail({ colorScheme }: { colorScheme: ColorScheme }) {
  const { accent, background, border, surface, text } = PALETTES[colorScheme];
  return (
    <Svg aria-hidden width={80} height={140}>
      <Rect width={80} height={140} fill={background} />
      <Rect x={10} y={14} width={24} height={6} rx={3} fill={text} />
      <Circle
        cx={40}
        cy={54}
        r={20}
        fill={surface}
        stroke={border}
        strokeWidth={5}
      />
      <Path
        d="M40 34a20 20 0 1 1 -17.3 30"
        fill="none"
        stroke={accent.main}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={10} y={88} width={60} height={22} rx={7} fill={border} />
      <Rect
        x={10}
        y={118}
        width={60}
        height={12}
        rx={6}
        fill={accent.container}
      />
    </Svg>
  );
}
