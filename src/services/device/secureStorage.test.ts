import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'Niccolò 𠮷 '.repeat(500);

const mockValues = new Map();

// Enforces the key pattern of SecureStore and the value limit of some iOS releases.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockValues.get(key) ?? null,
  deleteItemAsync: async (key) => mockValues.delete(key),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
    if (Buffer.byteLength(value) > 2048) throw new Error('Value exceeds 2048 bytes');
    mockValues.set(key, Buffer.from(value).toString());
  }),
}));

beforeEach(() => mockValues.clear());

it('stores a value above 2,048 bytes under a Firebase key', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('returns null for a missing key', async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

it('keeps the previous value when a write is interrupted', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'previous');
  setItemAsync
    .mockImplementationOnce(setItemAsync.getMockImplementation())
    .mockRejectedValueOnce(new Error('Interrupted'));

  await expect(secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('Interrupted');

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('previous');
});

it('leaves nothing in the keychain after a value is replaced and removed', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureStorage.setItem(FIREBASE_KEY, 'short');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockValues.size).toBe(0);
});
