import type { StoredKey, UnreadableKey } from '../../types/storedData';

export const KEY_TEXTS: Record<
  StoredKey,
  { label: string; resetEffect: string }
> = {
  settings: {
    label: 'Your limit and apps',
    resetEffect: 'Pausing stops until you pick your apps and limit again.',
  },
  unlockWindows: {
    label: 'Your extra windows',
    resetEffect: 'Any running extra time ends.',
  },
  dayRecords: {
    label: 'Your daily totals',
    resetEffect: 'The report and your current streak start over.',
  },
  streak: {
    label: 'Your streak',
    resetEffect: 'Your streaks are counted again from your daily totals.',
  },
  eventLog: { label: 'Your history', resetEffect: 'History starts empty.' },
};

export const CAUSE_TEXTS: Record<UnreadableKey['cause'], string> = {
  readFailed: 'Your iPhone could not open the file',
  damaged: 'The saved data is damaged',
  newerSchema: 'Saved by a newer version. Update Tilmorrow to keep it.',
};
