import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { CardMessage } from '../../../components/CardMessage';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';

const WIDTH = 210;
const HEIGHT = 110;
const BAR_HEIGHTS = [84, 66, 76, 52, 60, 40, 30];

export function EmptyReportCard() {
  const { palette } = useTheme();
  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * 30 + 5}
            y={HEIGHT - height}
            width={20}
            height={height}
            rx={7}
            fill={palette.accent.container}
          />
        ))}
        <Line
          x2={WIDTH}
          y1={12}
          y2={12}
          stroke={palette.accent.main}
          strokeWidth={1.5}
          strokeDasharray={[4, 4]}
        />
      </Svg>
      <CardMessage
        title="No usage recorded yet"
        message="Your days appear here after the first minute in an app you picked."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.gutter, paddingVertical: 40 },
});
