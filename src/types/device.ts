export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

export interface DeviceInfo {
  appVersion: string;
  osVersion: string;
  /** 0 is Sunday and 6 is Saturday, as in dayjs. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
