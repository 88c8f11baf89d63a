import { chunk, range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './storage';

// Some iOS releases refuse values above 2,048 bytes; 500 code points are at most 2,000 bytes.
const CHUNK_LENGTH = 500;

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Locates the chunks of a value. Writes alternate slots, so an interrupted one loses nothing. */
interface Manifest {
  slot: number;
  chunkCount: number;
}

/** SecureStore keys must match /^[\w.-]+$/, and Firebase's contain ":" and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function listChunkKeys(key: string, manifest: Manifest | null): string[] {
  if (!manifest) return [];
  return range(manifest.chunkCount).map((index) => `${encodeKey(key)}.${manifest.slot}.${index}`);
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return json === null ? null : (JSON.parse(json) as Manifest);
}

async function deleteKeys(storeKeys: string[]): Promise<void> {
  for (const storeKey of storeKeys) await SecureStore.deleteItemAsync(storeKey, OPTIONS);
}

/** Storage in the iOS keychain or the Android keystore, for any key and value length. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.join('');
  },

  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const chunks = chunk([...value], CHUNK_LENGTH).map((characters) => characters.join(''));
    const manifest = { slot: previousManifest?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
    for (const [index, chunkKey] of listChunkKeys(key, manifest).entries()) {
      await SecureStore.setItemAsync(chunkKey, chunks[index] ?? '', OPTIONS);
    }
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
    await deleteKeys(listChunkKeys(key, previousManifest));
  },

  async removeItem(key) {
    await deleteKeys([encodeKey(key), ...listChunkKeys(key, await readManifest(key))]);
  },
};
