import type { ReactNativeAsyncStorage } from 'firebase/auth';
import type { SecureStorage } from '@/services/device/secureStorage';

/** Some iOS releases refuse a keychain value above 2,048 bytes. */
const CHUNK_PATTERN = /.{1,2000}/g;

/** SecureStore keys allow only letters, digits, ".", "-" and "_". */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/**
 * Adapts secure storage to the keys and value sizes of Firebase Auth. The entry of a key lists the
 * keys of its chunks. A write switches that list only after the new chunks are stored, so an
 * interrupted write leaves the previous session intact.
 */
export function createAuthStorage(secureStorage: SecureStorage): ReactNativeAsyncStorage {
  async function readChunkKeys(key: string): Promise<string[]> {
    const manifest = await secureStorage.getItemAsync(encodeKey(key));
    return manifest ? manifest.split(',') : [];
  }

  async function deleteEntries(keys: string[]): Promise<void> {
    for (const key of keys) await secureStorage.deleteItemAsync(key);
  }

  return {
    async getItem(key) {
      const chunkKeys = await readChunkKeys(key);
      const chunks = await Promise.all(
        chunkKeys.map((chunkKey) => secureStorage.getItemAsync(chunkKey)),
      );
      return chunks.length > 0 ? decodeURIComponent(chunks.join('')) : null;
    },

    async setItem(key, value) {
      const oldChunkKeys = await readChunkKeys(key);
      const slot = oldChunkKeys[0]?.endsWith('.a0') ? 'b' : 'a';
      const chunkKeys: string[] = [];
      // Percent-encoding makes each character one byte.
      for (const chunk of encodeURIComponent(value).match(CHUNK_PATTERN) ?? []) {
        const chunkKey = `${encodeKey(key)}.${slot}${chunkKeys.length}`;
        await secureStorage.setItemAsync(chunkKey, chunk);
        chunkKeys.push(chunkKey);
      }
      await secureStorage.setItemAsync(encodeKey(key), chunkKeys.join(','));
      await deleteEntries(oldChunkKeys);
    },

    async removeItem(key) {
      await deleteEntries([encodeKey(key), ...(await readChunkKeys(key))]);
    },
  };
}
