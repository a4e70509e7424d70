import { isStoppedAtLimit } from '../../domain/dayRecords';
import type { DaySummary } from '../../domain/weekReport';
import { formatCount, formatDuration } from '../../utils/format';

export function getDayNote({ record }: DaySummary): string | undefined {
  if (record === null) {
    return 'Nothing was counted';
  }
  if (record.extraWindows > 0) {
    return formatCount(record.extraWindows, 'extra window');
  }
  if (isStoppedAtLimit(record)) {
    return 'Stopped at the limit';
  }
  return record.limitRaised
    ? `Raised from ${formatDuration(record.limitMin)}`
    : undefined;
}
