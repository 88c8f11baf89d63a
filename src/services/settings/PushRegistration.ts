import { callFunction, sendRequest } from '../firebase/callFunction';
import { runWithTimeout } from '../runWithTimeout';
import { createSerialQueue } from '../serialQueue';
import type { Services } from '../types';

/** Outlives a sign-out, until both the system and the server have dropped the token. */
const STORAGE_KEY = 'cavalletto.pushToken';

/** Both methods are safe to repeat, and reject when the network fails. */
export class PushRegistration {
  // A slow unregistration must not remove the token that the next sign-in has registered.
  private readonly runSerially = createSerialQueue();

  constructor(private readonly services: Pick<Services, 'backend' | 'storage' | 'pushGateway'>) {}

  /** Stores the device's token on the signed-in profile. */
  registerToken(profileId: string): Promise<void> {
    const { backend, storage, pushGateway } = this.services;
    return this.runSerially(async () => {
      const token = await runWithTimeout(() => pushGateway.registerDevice(profileId));
      await storage.setItem(STORAGE_KEY, token);
      const result = await callFunction(backend, 'registerPushToken', { token });
      if (!result.ok) throw new Error(`registerPushToken was refused with code ${result.code}`);
    });
  }

  /** Invalidates the last registered token, if there is one, and removes it from its profile. */
  unregisterToken(): Promise<void> {
    const { backend, storage, pushGateway } = this.services;
    return this.runSerially(async () => {
      const token = await storage.getItem(STORAGE_KEY);
      if (token === null) return;
      // Either step alone stops the pushes, so neither waits for the other to succeed.
      await Promise.all([
        runWithTimeout(pushGateway.unregisterDevice),
        sendRequest(backend, 'unregisterPushToken', { token }),
      ]);
      await storage.removeItem(STORAGE_KEY);
    });
  }
}
