import * as v from 'valibot';
import { APPEARANCE_PREFERENCES } from './device';
import { CountSchema, DateKeySchema, TimestampSchema } from './primitives';
import { AuthorizationStatusSchema } from './screenTime';
import { LIMIT_MINUTES, UNLOCK_DURATIONS_MIN } from '../constants/rules';

const LimitSchema = v.pipe(
  v.number(),
  v.minValue(LIMIT_MINUTES.minimum),
  v.maxValue(LIMIT_MINUTES.maximum),
  v.multipleOf(LIMIT_MINUTES.step),
);

export const SettingsSchema = v.object({
  dailyLimitMin: LimitSchema,
  /** When `dailyLimitMin` took its value. Null until the first Save, while it is only the default. */
  limitChangedOn: v.nullable(DateKeySchema),
  selectionToken: v.nullable(v.string()),
  appCount: CountSchema,
  categoryCount: CountSchema,
  webDomainCount: CountSchema,
  onboarded: v.boolean(),
  authStatus: AuthorizationStatusSchema,
  appearance: v.picklist(APPEARANCE_PREFERENCES),
  warningsEnabled: v.boolean(),
  notificationPromptDismissed: v.boolean(),
  createdAt: TimestampSchema,
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DayRecordSchema = v.object({
  date: DateKeySchema,
  usedMin: CountSchema,
  /** The lowest limit that was in force on the date. */
  limitMin: LimitSchema,
  limitRaised: v.boolean(),
  reachedLimitAt: v.nullable(TimestampSchema),
  extraWindows: CountSchema,
  outcome: v.picklist(['open', 'kept', 'over', 'noData']),
});
export type DayRecord = v.InferOutput<typeof DayRecordSchema>;
export type DayOutcome = DayRecord['outcome'];

export const UnlockWindowSchema = v.object({
  id: v.string(),
  date: DateKeySchema,
  startedAt: TimestampSchema,
  durationMin: v.picklist(UNLOCK_DURATIONS_MIN),
  endsAt: TimestampSchema,
  endedEarly: v.boolean(),
});
export type UnlockWindow = v.InferOutput<typeof UnlockWindowSchema>;
export type UnlockDurationMin = UnlockWindow['durationMin'];

export const StreakStateSchema = v.object({
  current: CountSchema,
  best: CountSchema,
  lastEvaluatedDate: DateKeySchema,
});
export type StreakState = v.InferOutput<typeof StreakStateSchema>;

export const LogEntrySchema = v.object({
  id: v.string(),
  at: TimestampSchema,
  type: v.picklist([
    'limitReached',
    'shieldOn',
    'shieldOff',
    'unlockStart',
    'unlockEnd',
    'limitChanged',
    'selectionChanged',
    'dayReset',
  ]),
  /** Display text for History. It is never parsed. */
  detail: v.string(),
});
export type LogEntry = v.InferOutput<typeof LogEntrySchema>;
export type LogEntryType = LogEntry['type'];

/** One AsyncStorage key per property. Lists are ordered oldest first. */
export interface StoredData {
  settings: Settings;
  unlockWindows: UnlockWindow[];
  dayRecords: DayRecord[];
  streak: StreakState;
  eventLog: LogEntry[];
}
export type StoredKey = keyof StoredData;

export interface UnreadableKey {
  key: StoredKey;
  cause: 'readFailed' | 'damaged' | 'newerSchema';
}
