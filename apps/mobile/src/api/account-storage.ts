import { createContext } from 'react';
import type { EnumerableStorage, KeyValueStorage } from '../platform/capabilities';
import { useRequiredContext } from '../required-context';

const KEY_PREFIX = 'account:';

/** The device storage of one account. Its content survives an expired session and is erased on sign-out. */
export interface AccountStorage extends KeyValueStorage {
  /** Ignores later writes, so that a throttled write cannot recreate a key after sign-out. */
  close: () => void;
}

export function createAccountStorage(storage: EnumerableStorage, userId: string): AccountStorage {
  const getKey = (key: string): string => `${KEY_PREFIX}${userId}:${key}`;
  let isClosed = false;
  return {
    getItem: (key) => storage.getItem(getKey(key)),
    setItem: (key, value) => (isClosed ? Promise.resolve() : storage.setItem(getKey(key), value)),
    removeItem: (key) => storage.removeItem(getKey(key)),
    close() {
      isClosed = true;
    },
  };
}

/** Erases the data of every account except `keptUserId`. */
export async function eraseAccountData(storage: EnumerableStorage, keptUserId: string | null): Promise<void> {
  const keys = await storage.getAllKeys();
  const erasedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${keptUserId}:`));
  await Promise.all(erasedKeys.map((key) => storage.removeItem(key)));
}

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  return useRequiredContext(AccountStorageContext, 'AccountProvider');
}
