import { useMemo, useState } from 'react';
import { Card } from '../../components/Card';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Statistic } from '../../components/Statistic';
import { addDays, DAYS_PER_WEEK } from '../../domain/calendar';
import { buildWeekReport, type DaySummary } from '../../domain/weekReport';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentWeekStart } from '../../redux/selectors';
import {
  selectDayRecords,
  selectSettings,
  selectToday,
  selectTodayRecord,
} from '../../redux/slices/dataSlice';
import { formatDateRange, formatDuration } from '../../utils/format';
import { DayRow } from './components/DayRow';
import { EmptyReportCard } from './components/EmptyReportCard';
import { WeekOverview } from './components/WeekOverview';
import { WeekPager } from './components/WeekPager';
import { styles } from './ReportScreen.styles';

export function ReportScreen() {
  const dayRecords = useAppSelector(selectDayRecords);
  const today = useAppSelector(selectToday);
  const todayRecord = useAppSelector(selectTodayRecord);
  const { dailyLimitMin } = useAppSelector(selectSettings);
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(
    useAppSelector(selectCurrentWeekStart),
    weekOffset * DAYS_PER_WEEK,
  );
  const report = useMemo(
    () => buildWeekReport(dayRecords, weekStart, today),
    [dayRecords, weekStart, today],
  );
  const firstDate = dayRecords[0]?.date ?? today;

  function renderDayRows(days: DaySummary[]) {
    return days
      .filter(({ date }) => date >= firstDate && date <= today)
      .map(day => <DayRow key={day.date} day={day} />);
  }

  if (!dayRecords.some(record => record.usedMin > 0)) {
    return (
      <Screen hasTabBar>
        <ScreenTitle title="Report" />
        <EmptyReportCard />
      </Screen>
    );
  }

  return (
    <Screen hasTabBar>
      <ScreenTitle title="Report" />
      <Card style={styles.todayCard}>
        <Statistic
          label="Today"
          value={formatDuration(todayRecord?.usedMin ?? 0)}
        />
        <Statistic label="Limit" value={formatDuration(dailyLimitMin)} />
        <Statistic
          label="Extra windows"
          value={String(todayRecord?.extraWindows ?? 0)}
        />
      </Card>
      <Card style={styles.weekCard}>
        <WeekPager
          title={formatDateRange(
            weekStart,
            addDays(weekStart, DAYS_PER_WEEK - 1),
            today,
          )}
          hasPrevious={weekStart > firstDate}
          hasNext={weekOffset < 0}
          onPage={direction => setWeekOffset(weekOffset + direction)}
        />
        <WeekOverview
          report={report}
          today={today}
          isCurrentWeek={weekOffset === 0}
        />
      </Card>
      <ListSection>{renderDayRows(report.days)}</ListSection>
      {weekStart === today && firstDate < today && (
        <ListSection title="Last week">
          {renderDayRows(report.previousDays)}
        </ListSection>
      )}
    </Screen>
  );
}
