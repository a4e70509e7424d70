import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Badge } from '../../../components/Badge';
import type { WeekReport } from '../../../domain/weekReport';
import { formatDuration } from '../../../utils/format';

interface Props {
  report: WeekReport;
  isCurrentWeek: boolean;
}

/** Compares daily averages, so that a week in progress is comparable with a whole one. */
export function TrendBadge({
  report: { averageMin, previousAverageMin },
  isCurrentWeek,
}: Props) {
  const previousWeek = isCurrentWeek ? 'last week' : 'the week before';
  if (previousAverageMin === null) {
    return (
      <Badge tone="neutral" label={`Nothing from ${previousWeek} to compare`} />
    );
  }
  if (averageMin === null) {
    return (
      <Badge
        tone="neutral"
        label={`${formatDuration(previousAverageMin)} a day ${previousWeek}`}
      />
    );
  }
  if (averageMin === previousAverageMin) {
    return (
      <Badge tone="neutral" icon={Equal} label={`Same as ${previousWeek}`} />
    );
  }
  const change = formatDuration(Math.abs(averageMin - previousAverageMin));
  return averageMin < previousAverageMin ? (
    <Badge
      tone="accent"
      icon={TrendingDown}
      label={`${change} a day less than ${previousWeek}`}
    />
  ) : (
    <Badge
      tone="paused"
      icon={TrendingUp}
      label={`${change} a day more than ${previousWeek}`}
    />
  );
}
