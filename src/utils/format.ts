import dayjs, { type ConfigType } from 'dayjs';
import type { DateKey } from '../types/primitives';

/** "1 day", "3 days". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "35 min", "1 h", "1 h 35 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** For use in a sentence: "1 minute", "35 minutes", "1 h 35 min". */
export function formatLongDuration(durationMin: number): string {
  return durationMin < 60
    ? formatCount(durationMin, 'minute')
    : formatDuration(durationMin);
}

/** "21:56" or "9:56 PM". */
export function formatTime(time: ConfigType, uses24HourClock: boolean): string {
  return dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** "Saturday 9 January". */
export function formatDate(date: DateKey): string {
  return dayjs(date).format('dddd D MMMM');
}

/** "4 – 10 January" or "25 Jan – 1 Feb", with the year when it is not that of `today`. */
export function formatDateRange(
  firstDate: DateKey,
  lastDate: DateKey,
  today: DateKey,
): string {
  const first = dayjs(firstDate);
  const last = dayjs(lastDate);
  const range = first.isSame(last, 'month')
    ? `${first.format('D')} – ${last.format('D MMMM')}`
    : `${first.format('D MMM')} – ${last.format('D MMM')}`;
  return last.year() < dayjs(today).year() ? `${range} ${last.year()}` : range;
}
