import { REQUEST_LIFETIME_MS } from '@cavalletto/domain/common/contract';
import type { KeyValueStorage } from '../device/storage';

const STORAGE_KEY = 'cavalletto.clockOffset';

/** The device's clock, corrected by the `serverTime` of the last callable result. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number(await this.storage.getItem(STORAGE_KEY));
  }

  recordServerTime(serverTime: number): void {
    this.offsetMs = serverTime - Date.now();
    void this.storage.setItem(STORAGE_KEY, String(this.offsetMs));
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  /** Returns the `expiresAt` of a request that is sent now. */
  getRequestExpiry(): number {
    return this.getTime() + REQUEST_LIFETIME_MS;
  }
}
