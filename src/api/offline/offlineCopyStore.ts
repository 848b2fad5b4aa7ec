import { create } from 'zustand';

import type { OfflineCopy } from './offlineCopy';

interface OfflineCopyState {
  /** Undefined until a copy is restored or downloaded. */
  copy?: OfflineCopy;
  etag?: string;
  /** When the server last sent or confirmed the copy, in epoch milliseconds. */
  checkedAt: number;
  /** The server has withdrawn a listing that the copy holds. */
  isOutdated: boolean;
}

export const useOfflineCopyStore = create<OfflineCopyState>(() => ({
  checkedAt: 0,
  isOutdated: false,
}));
