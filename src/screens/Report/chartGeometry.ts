import type { DaySummary } from '../../domain/weekReport';

export const PLOT_HEIGHT = 132;

export const PLOT_TOP = 14;

export function getChartMaxMin(days: DaySummary[]): number {
  return Math.max(
    1,
    ...days.flatMap(({ record }) =>
      record ? [record.usedMin, record.limitMin] : [],
    ),
  );
}

/** Returns each day's limit. A day without a record repeats the day before, or the week's first limit. */
export function listDailyLimits(days: DaySummary[]): number[] {
  const firstRecord = days.find(day => day.record)?.record;
  if (!firstRecord) {
    return [];
  }
  let limitMin = firstRecord.limitMin;
  return days.map(({ record }) => {
    limitMin = record?.limitMin ?? limitMin;
    return limitMin;
  });
}

/** Returns an SVG path that is level across each day's column and steps between columns. */
export function buildLimitPath(
  limitsMin: number[],
  maxMin: number,
  columnWidth: number,
): string {
  return limitsMin
    .map((limitMin, dayIndex) => {
      const y = PLOT_TOP + PLOT_HEIGHT * (1 - limitMin / maxMin);
      return `${dayIndex === 0 ? 'M0 ' : 'V'}${y}H${(dayIndex + 1) * columnWidth}`;
    })
    .join('');
}
