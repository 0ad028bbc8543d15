import type { SecureStorage } from '@standbook/frontend/src/platform';

export function createMemorySecureStorage(): SecureStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async deleteItem(key) {
      valuesByKey.delete(key);
    },
  };
}
