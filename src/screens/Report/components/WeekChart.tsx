import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { useTheme } from '../../../context/ThemeContext';
import type { DaySummary } from '../../../domain/weekReport';
import type { DateKey } from '../../../types/primitives';
import {
  getChartMaxMin,
  listDailyLimits,
  PLOT_HEIGHT,
  PLOT_TOP,
} from '../chartGeometry';
import { DayColumn } from './DayColumn';
import { LimitLegend, LimitLine } from './LimitLine';

const BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 4;
/** Less than the card's padding, so that each column is a 44 pt target on a 375 pt phone. */
const CARD_INSET = SPACING.gap;

function getBarColor(
  { record, status }: DaySummary,
  isDimmed: boolean,
  palette: Palette,
): string {
  if (!record?.usedMin) {
    return palette.border;
  }
  const { main, container } =
    status === 'over' ? palette.paused : palette.accent;
  return isDimmed ? container : main;
}

interface Props {
  days: DaySummary[];
  today: DateKey;
  selectedDay?: DaySummary;
  onPressDay: (date: DateKey) => void;
}

export function WeekChart({ days, today, selectedDay, onPressDay }: Props) {
  const { palette } = useTheme();
  const width = useSafeAreaFrame().width - 2 * (SPACING.gutter + CARD_INSET);
  const columnWidth = width / days.length;
  const barSpacing = columnWidth - BAR_WIDTH;
  const maxMin = getChartMaxMin(days);
  const limitsMin = listDailyLimits(days);
  const bars = days.map(day => ({
    value: day.record?.usedMin ?? 0,
    frontColor: getBarColor(
      day,
      selectedDay !== undefined && day !== selectedDay,
      palette,
    ),
  }));

  return (
    <>
      <View style={styles.chart}>
        <View aria-hidden testID="week-chart" style={styles.drawing}>
          {/* initialSpacing pads an absolute child, which layout engines position differently. */}
          <View style={{ marginLeft: barSpacing / 2 }}>
            <BarChart
              data={bars}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={maxMin}
              minHeight={MIN_BAR_HEIGHT}
              barWidth={BAR_WIDTH}
              barBorderRadius={8}
              spacing={barSpacing}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              yAxisExtraHeight={PLOT_TOP}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </View>
          <LimitLine
            limitsMin={limitsMin}
            maxMin={maxMin}
            columnWidth={columnWidth}
          />
        </View>
        {days.map(day => (
          <DayColumn
            key={day.date}
            day={day}
            isSelected={day === selectedDay}
            isEmphasized={day.date === (selectedDay?.date ?? today)}
            onPress={() => onPressDay(day.date)}
          />
        ))}
      </View>
      <LimitLegend limitsMin={limitsMin} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: CARD_INSET - SPACING.card },
  drawing: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
