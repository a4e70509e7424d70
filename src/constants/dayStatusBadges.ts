import type { Tone } from './palette';
import type { DayStatus } from '../domain/weekReport';

export const DAY_STATUS_BADGES: Record<
  DayStatus,
  { label: string; tone: Tone }
> = {
  kept: { label: 'kept', tone: 'accent' },
  over: { label: 'over', tone: 'paused' },
  open: { label: 'so far', tone: 'neutral' },
  noData: { label: 'no data', tone: 'neutral' },
  upcoming: { label: 'still to come', tone: 'neutral' },
};
