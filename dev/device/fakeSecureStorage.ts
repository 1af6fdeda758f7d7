import type { SecureStorage } from '@/services/device/secureStorage';

const MAX_VALUE_BYTES = 2_048;

/** An in-memory store with the key and size limits of SecureStore. */
export function createFakeSecureStorage(): SecureStorage & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItemAsync: async (key) => entries.get(key) ?? null,
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key ${key}`);
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      entries.set(key, value);
    },
    async deleteItemAsync(key) {
      entries.delete(key);
    },
  };
}
