import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../utils/format';
import { buildLimitPath } from '../chartGeometry';

function DashedPath({ path }: { path: string }) {
  const { palette } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={palette.text}
      strokeOpacity={0.6}
      strokeWidth={1.5}
      strokeDasharray={[4, 3]}
    />
  );
}

interface Props {
  limitsMin: number[];
  maxMin: number;
  columnWidth: number;
}

/** BarChart's own reference line has one value, but a week can have several limits. */
export function LimitLine({ limitsMin, maxMin, columnWidth }: Props) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <DashedPath path={buildLimitPath(limitsMin, maxMin, columnWidth)} />
    </Svg>
  );
}

export function LimitLegend({ limitsMin }: Pick<Props, 'limitsMin'>) {
  if (limitsMin.length === 0) {
    return null;
  }
  const lowest = formatDuration(Math.min(...limitsMin));
  const highest = formatDuration(Math.max(...limitsMin));
  return (
    <View style={styles.legend}>
      <Svg aria-hidden width={18} height={2}>
        <DashedPath path="M0 1H18" />
      </Svg>
      <AppText variant="caption" muted>
        Limit {lowest === highest ? lowest : `${lowest} to ${highest}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
});
