import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { DAY_STATUS_BADGES } from '../../../constants/dayStatusBadges';
import type { DaySummary } from '../../../domain/weekReport';
import { formatCount } from '../../../utils/format';
import { PLOT_HEIGHT, PLOT_TOP } from '../chartGeometry';

function describeBar({ date, record, status }: DaySummary): string {
  const usage = record
    ? `${record.usedMin} of ${formatCount(record.limitMin, 'minute')}, `
    : '';
  return `${dayjs(date).format('dddd')}, ${usage}${DAY_STATUS_BADGES[status].label}`;
}

interface Props {
  day: DaySummary;
  isSelected: boolean;
  isEmphasized: boolean;
  onPress: () => void;
}

/** The tap target, spoken value and label of one bar. */
export function DayColumn({ day, isSelected, isEmphasized, onPress }: Props) {
  const label = (
    <AppText
      variant={isEmphasized ? 'compactBold' : 'compact'}
      muted={!isEmphasized}
      centered
    >
      {dayjs(day.date).format('ddd')}
    </AppText>
  );
  if (day.status === 'upcoming') {
    return <View style={styles.column}>{label}</View>;
  }
  return (
    <Touchable
      aria-label={describeBar(day)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingTop: PLOT_TOP + PLOT_HEIGHT + 6 },
});
