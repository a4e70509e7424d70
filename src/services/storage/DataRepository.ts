import type {
  StoredData,
  StoredKey,
  UnreadableKey,
} from '../../types/storedData';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  decodeValue,
  encodeValue,
  getStorageKey,
  type DecodeResult,
} from './storageFormat';

/**
 * AsyncStorage has no transaction across keys. Each key is derived only from the keys before it,
 * so the next sync completes a save that a kill interrupted.
 */
const WRITE_ORDER: StoredKey[] = [
  'settings',
  'unlockWindows',
  'dayRecords',
  'streak',
  'eventLog',
];

export class StorageWriteError extends Error {
  constructor(key: StoredKey, cause: unknown) {
    super(`Failed to write storage key "${key}"`, { cause });
    this.name = 'StorageWriteError';
  }
}

interface LoadResult {
  data: StoredData;
  /** Nothing may be saved while this is not empty: `data` has only initial values for them. */
  unreadableKeys: UnreadableKey[];
}

/** Reads and writes `StoredData`, and tracks which values are already in storage. */
export class DataRepository {
  private readonly storage: KeyValueStorage;
  private readonly savedValues = new Map<StoredKey, unknown>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** An absent key takes its value from `initialData`. */
  async load(initialData: StoredData): Promise<LoadResult> {
    const data = { ...initialData };
    const unreadableKeys: UnreadableKey[] = [];
    const loadKey = async <Key extends StoredKey>(key: Key) => {
      const result = await this.readValue(key, initialData[key]);
      if (result.isReadable) {
        data[key] = result.value;
        this.savedValues.set(key, result.value);
      } else {
        unreadableKeys.push({ key, cause: result.cause });
      }
    };
    await Promise.all(WRITE_ORDER.map(loadKey));
    return { data, unreadableKeys };
  }

  /** Writes the values of `data` that are not the ones last read or written. */
  async save(data: Partial<StoredData>): Promise<void> {
    for (const key of WRITE_ORDER) {
      const value = data[key];
      if (value !== undefined && value !== this.savedValues.get(key)) {
        await this.awaitWrite(
          key,
          this.storage.setItem(getStorageKey(key), encodeValue(value)),
        );
        this.savedValues.set(key, value);
      }
    }
  }

  async removeKeys(keys: StoredKey[]): Promise<void> {
    for (const key of keys) {
      await this.awaitWrite(key, this.storage.removeItem(getStorageKey(key)));
    }
  }

  /** Removes `settings` last, so that Welcome never appears while other data remains. */
  removeAllKeys(): Promise<void> {
    return this.removeKeys([...WRITE_ORDER].reverse());
  }

  private async readValue<Key extends StoredKey>(
    key: Key,
    initialValue: StoredData[Key],
  ): Promise<DecodeResult<Key>> {
    try {
      const json = await this.storage.getItem(getStorageKey(key));
      return json === null
        ? { isReadable: true, value: initialValue }
        : decodeValue(key, json);
    } catch {
      return { isReadable: false, cause: 'readFailed' };
    }
  }

  private async awaitWrite(
    key: StoredKey,
    write: Promise<void>,
  ): Promise<void> {
    // AsyncStorage keeps a refused change in memory and can persist it with a later write. After a
    // failure the stored value is therefore unknown, and the next save must write the key again.
    this.savedValues.delete(key);
    try {
      await write;
    } catch (cause) {
      throw new StorageWriteError(key, cause);
    }
  }
}
