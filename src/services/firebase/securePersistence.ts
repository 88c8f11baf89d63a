import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { secureStorage } from '../device/secureStorage';

/** Keeps Firebase's ID token and refresh token in the device's secure storage. */
export function createSecurePersistence(): Persistence {
  return getReactNativePersistence(secureStorage);
}
