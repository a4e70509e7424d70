import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Statistic } from '../../../components/Statistic';
import { DAY_STATUS_BADGES } from '../../../constants/dayStatusBadges';
import { SPACING } from '../../../constants/layout';
import type { DaySummary, WeekReport } from '../../../domain/weekReport';
import type { DateKey } from '../../../types/primitives';
import { formatDate, formatDuration } from '../../../utils/format';
import { getDayNote } from '../getDayNote';
import { TrendBadge } from './TrendBadge';
import { WeekChart } from './WeekChart';

function DayFigures({ day }: { day: DaySummary }) {
  const { date, record, status } = day;
  return (
    <>
      <View style={styles.row}>
        <Statistic
          variant="title"
          label={formatDate(date)}
          value={record ? formatDuration(record.usedMin) : 'No data'}
        />
        {record && (
          <Statistic
            label="Limit that day"
            value={formatDuration(record.limitMin)}
            alignEnd
          />
        )}
      </View>
      <View style={styles.row}>
        <Badge
          tone={DAY_STATUS_BADGES[status].tone}
          label={getDayNote(day) ?? 'Under the limit'}
        />
      </View>
    </>
  );
}

function WeekFigures({ report, isCurrentWeek }: Omit<Props, 'today'>) {
  const { averageMin, totalMin } = report;
  return (
    <>
      <View style={styles.row}>
        {averageMin === null ? (
          <Statistic
            variant="title"
            label="Week total"
            value={formatDuration(totalMin)}
          />
        ) : (
          <>
            <Statistic
              variant="title"
              label="Daily average"
              value={formatDuration(averageMin)}
            />
            <Statistic
              label="Week total"
              value={formatDuration(totalMin)}
              alignEnd
            />
          </>
        )}
      </View>
      <View style={styles.row}>
        <TrendBadge report={report} isCurrentWeek={isCurrentWeek} />
      </View>
    </>
  );
}

interface Props {
  report: WeekReport;
  today: DateKey;
  isCurrentWeek: boolean;
}

/** The chart, under the figures of the week or of the day whose bar was tapped. */
export function WeekOverview({ report, today, isCurrentWeek }: Props) {
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const selectedDay = report.days.find(day => day.date === selectedDate);

  return (
    <>
      {selectedDay ? (
        <DayFigures day={selectedDay} />
      ) : (
        <WeekFigures report={report} isCurrentWeek={isCurrentWeek} />
      )}
      <WeekChart
        days={report.days}
        today={today}
        selectedDay={selectedDay}
        onPressDay={date =>
          setSelectedDate(date === selectedDate ? null : date)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
});
