import type { KeyValueStorage } from '../services/types';

function getStorageKey(userId: string): string {
  return `last-chance-offered.${userId}`;
}

/** Records that the member was offered Last chance emails. Returns false if they were before. */
export async function recordLastChanceOffer(storage: KeyValueStorage, userId: string) {
  if (await storage.getItem(getStorageKey(userId))) {
    return false;
  }
  await storage.setItem(getStorageKey(userId), 'true');
  return true;
}

export function clearLastChanceOffer(storage: KeyValueStorage, userId: string) {
  return storage.removeItem(getStorageKey(userId));
}
