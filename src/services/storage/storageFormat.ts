import * as v from 'valibot';
import {
  DayRecordSchema,
  LogEntrySchema,
  SettingsSchema,
  StreakStateSchema,
  UnlockWindowSchema,
  type StoredData,
  type StoredKey,
  type UnreadableKey,
} from '../../types/storedData';

const SCHEMA_VERSION = 1;

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.pipe(v.number(), v.minValue(1)),
    // Optional, because a newer schema need not have it.
    value: v.optional(v.unknown()),
  }),
);

const VALUE_SCHEMAS: { [Key in StoredKey]: v.GenericSchema<StoredData[Key]> } =
  {
    settings: SettingsSchema,
    unlockWindows: v.array(UnlockWindowSchema),
    dayRecords: v.pipe(
      v.array(DayRecordSchema),
      v.everyItem(
        (record, index, records) =>
          record.date > (records[index - 1]?.date ?? ''),
      ),
    ),
    streak: StreakStateSchema,
    eventLog: v.array(LogEntrySchema),
  };

export type DecodeResult<Key extends StoredKey> =
  | { isReadable: true; value: StoredData[Key] }
  | { isReadable: false; cause: UnreadableKey['cause'] };

export function getStorageKey(key: StoredKey): string {
  return `tilmorrow.${key}`;
}

export function encodeValue(value: StoredData[StoredKey]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function decodeValue<Key extends StoredKey>(
  key: Key,
  json: string,
): DecodeResult<Key> {
  const envelope = v.safeParse(EnvelopeSchema, json);
  if (!envelope.success) {
    return { isReadable: false, cause: 'damaged' };
  }
  if (envelope.output.schemaVersion > SCHEMA_VERSION) {
    return { isReadable: false, cause: 'newerSchema' };
  }
  const { value } = envelope.output;
  const schema: v.GenericSchema<StoredData[Key]> = VALUE_SCHEMAS[key];
  return v.is(schema, value)
    ? { isReadable: true, value }
    : { isReadable: false, cause: 'damaged' };
}
