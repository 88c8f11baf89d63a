import type { KeyValueStorage } from '../../src/services/device/storage';

export class MemoryStorage implements KeyValueStorage {
  private readonly valuesByKey = new Map<string, string>();

  getItem = async (key: string) => this.valuesByKey.get(key) ?? null;

  setItem = async (key: string, value: string) => void this.valuesByKey.set(key, value);

  removeItem = async (key: string) => void this.valuesByKey.delete(key);

  /** Returns every key and value as one string. */
  getContents() {
    return [...this.valuesByKey].flat().join('\n');
  }
}
