import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import type { PhoneStore } from './PhoneStore';

export class FakeStorage implements KeyValueStorage {
  constructor(private readonly store: PhoneStore) {}

  async getItem(key: string): Promise<string | null> {
    return this.store.state.storage[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.store.state.isStorageFull) {
      throw new Error(`No space left on device for key "${key}"`);
    }
    this.store.update({
      storage: { ...this.store.state.storage, [key]: value },
    });
  }

  async removeItem(key: string): Promise<void> {
    const storage = { ...this.store.state.storage };
    delete storage[key];
    this.store.update({ storage });
  }
}
