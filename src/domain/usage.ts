import type { Timestamp } from '../types/primitives';
import type { DailyUsage } from '../types/screenTime';

type Samples = DailyUsage['samples'];

export function getUsedMin(samples: Samples): number {
  return samples.reduce(
    (highestMin, sample) => Math.max(highestMin, sample.usedMin),
    0,
  );
}

/** Returns when usage first met `limitMin`, or null if it did not. */
export function findReachedAt(
  samples: Samples,
  limitMin: number,
): Timestamp | null {
  return samples.find(sample => sample.usedMin >= limitMin)?.at ?? null;
}
